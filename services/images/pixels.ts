import UPNG from "@pdf-lib/upng";
import { File } from "expo-file-system";
import { Image } from "expo-image";
import { type ImageRef, SaveFormat } from "expo-image-manipulator";
import { Failure, reasonOf } from "@/domain/failure";
import {
	GROUND_SAMPLE_SIDE,
	groundFor,
	longSideLimit,
	longSideWithin,
	type Picture,
	redrawingFor,
} from "@/domain/images";
import { bestEffort } from "../bestEffort";
import { flattenToBitmapFile } from "./bitmapFile";
import { type Drawable, saveRedrawn, withBitmap } from "./manipulator";
import { temporaryImages } from "./temporaryImages";
import type { ImageProcessor, Redrawing } from "./types";

// The manipulator decodes at full size, four bytes a pixel.
const MOST_PIXELS_DECODED_WHOLE = 25e6;

/** Native code gives JavaScript pixels only as a file. */
async function readPixels(bitmap: ImageRef, redrawing: Redrawing) {
	const { uri, width, height } = await saveRedrawn(bitmap, redrawing, {
		format: SaveFormat.PNG,
	});
	try {
		const [frame] = UPNG.toRGBA8(
			UPNG.decode(await new File(uri).arrayBuffer()),
		);
		return { rgba: new Uint8Array(frame), size: { width, height }, uri };
	} finally {
		temporaryImages.release(uri);
	}
}

/** The manipulator can't flatten, and JPEG would turn transparency black under dark ink. */
async function saveOpaque(bitmap: ImageRef): Promise<Picture> {
	const ground = groundFor(
		(await readPixels(bitmap, { longSide: GROUND_SAMPLE_SIDE })).rgba,
	);
	if (ground === null) return saveRedrawn(bitmap, {});
	const { rgba, size, uri } = await readPixels(bitmap, {});
	const flat = new File(`${uri}.bmp`);
	try {
		flat.write(flattenToBitmapFile(rgba, size, ground));
		return await saveRedrawn(flat.uri, {});
	} finally {
		temporaryImages.release(flat.uri);
	}
}

async function withDownsampled(
	uri: string,
	longSide: number,
	use: (loaded: Drawable) => Promise<Picture>,
): Promise<Picture> {
	const loaded = await Image.loadAsync(uri, {
		maxWidth: longSide,
		maxHeight: longSide,
	});
	try {
		return await use(loaded);
	} finally {
		loaded.release();
		// The loader leaves a copy of the photo in its own cache.
		await bestEffort(() => Image.clearDiskCache());
	}
}

export const pixels: ImageProcessor = {
	async decode(source, kind, view) {
		// Only the decoded image knows which way EXIF turned it.
		const save = (drawable: Drawable) =>
			withBitmap(drawable, {}, (upright) =>
				withBitmap(upright, redrawingFor(upright, kind, view), saveOpaque),
			);
		try {
			if (source.width * source.height <= MOST_PIXELS_DECODED_WHOLE)
				return await save(source.uri);
			const isCut = view.area[2] < 1 || view.area[3] < 1;
			const longSide = Math.max(
				longSideLimit(source, kind),
				isCut ? longSideWithin(source, MOST_PIXELS_DECODED_WHOLE) : 0,
			);
			return await withDownsampled(source.uri, longSide, save);
		} catch (cause) {
			throw new Failure(reasonOf(cause, "unreadableImage"), { cause });
		}
	},
	redraw: saveRedrawn,
};
