import { File, FileMode } from "expo-file-system";
import { type ImageRef, SaveFormat } from "expo-image-manipulator";
import type { Size } from "@/domain/geometry";
import {
	GROUND_SAMPLE_PIXELS,
	groundEstimator,
	OPACITY_SAMPLE_PIXELS,
} from "@/domain/ground";
import { longSideWithin, type Picture } from "@/domain/images";
import { bitmapHeader, bitmapRow } from "./bitmapFile";
import { saveRedrawn, withBitmap } from "./manipulator";
import { readPngRows } from "./pngRows";
import { temporaryImages } from "./temporaryImages";

// On phones the manipulator can neither flatten nor pad, and gives JavaScript pixels only as a file.

async function withPng<Result>(
	bitmap: ImageRef,
	maxPixels: number,
	use: (png: Picture & { bytes: Uint8Array }) => Promise<Result>,
): Promise<Result> {
	// Resizing, even to the same size, makes iOS redraw a palette image in true colour.
	const png = await saveRedrawn(
		bitmap,
		{ longSide: longSideWithin(bitmap, maxPixels) },
		{ format: SaveFormat.PNG },
	);
	try {
		return await use({ ...png, bytes: await new File(png.uri).bytes() });
	} finally {
		temporaryImages.release(png.uri);
	}
}

function sampleGround(
	bitmap: ImageRef,
	pixels: number,
): Promise<number | null> {
	return withPng(bitmap, pixels, async ({ bytes, width }) => {
		const estimator = groundEstimator(width);
		await readPngRows(bytes, estimator.addRow);
		return estimator.ground();
	});
}

/** Draws the bitmap at the top left of a grey ground of this size. */
function saveOnGround(
	bitmap: ImageRef,
	ground: number,
	{ width, height }: Size,
): Promise<Picture> {
	return withPng(bitmap, Infinity, async (png) => {
		const file = new File(`${png.uri}.bmp`);
		file.create();
		try {
			const handle = file.open(FileMode.WriteOnly);
			const writeRow = (rgba: Uint8Array) =>
				handle.writeBytes(bitmapRow(rgba, width, ground));
			try {
				handle.writeBytes(bitmapHeader({ width, height }));
				await readPngRows(png.bytes, writeRow);
				for (let row = png.height; row < height; row++)
					writeRow(new Uint8Array());
			} finally {
				handle.close();
			}
			return await saveRedrawn(file.uri, {});
		} finally {
			temporaryImages.release(file.uri);
		}
	});
}

/** JPEG alone would turn transparency black or white, whatever the colour of the ink. */
export async function saveOpaque(bitmap: ImageRef): Promise<Picture> {
	const rough = await sampleGround(bitmap, OPACITY_SAMPLE_PIXELS);
	if (rough === null) return saveRedrawn(bitmap, {});
	const ground = await sampleGround(bitmap, GROUND_SAMPLE_PIXELS);
	return saveOnGround(bitmap, ground ?? rough, bitmap);
}

/** The commonest level of green, which stands in for brightness. */
function backgroundGrey(bitmap: ImageRef): Promise<number> {
	return withPng(bitmap, OPACITY_SAMPLE_PIXELS, async ({ bytes }) => {
		const counts = new Uint32Array(256);
		await readPngRows(bytes, (rgba) => {
			for (let at = 1; at < rgba.length; at += 4) counts[rgba[at]]++;
		});
		return counts.indexOf(Math.max(...counts));
	});
}

/** Extends the background to the right and below, so positions in the image stay as they are. */
export function savePadded(uri: string, minSide: number): Promise<Picture> {
	return withBitmap(uri, {}, async (bitmap) =>
		saveOnGround(bitmap, await backgroundGrey(bitmap), {
			width: Math.max(minSide, bitmap.width),
			height: Math.max(minSide, bitmap.height),
		}),
	);
}
