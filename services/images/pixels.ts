import UPNG from "@pdf-lib/upng";
import { File } from "expo-file-system";
import { Image } from "expo-image";
import { type ImageRef, SaveFormat } from "expo-image-manipulator";
import { reasonOf } from "@/domain/failure";
import { GROUND_SAMPLE_SIDE, groundFor, type Picture } from "@/domain/images";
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

async function decodeDownsampled(
	uri: string,
	longSide: number,
): Promise<Picture> {
	const loaded = await Image.loadAsync(uri, {
		maxWidth: longSide,
		maxHeight: longSide,
	});
	try {
		return await decodeWhole(loaded, longSide);
	} finally {
		loaded.release();
		// The loader leaves a copy of the photo in its own cache.
		await bestEffort(() => Image.clearDiskCache());
	}
}

function decodeWhole(source: Drawable, longSide: number): Promise<Picture> {
	return withBitmap(source, { longSide }, saveOpaque);
}

export const pixels: ImageProcessor = {
	async decode({ uri, width, height }, longSide) {
		try {
			return await (width * height > MOST_PIXELS_DECODED_WHOLE
				? decodeDownsampled
				: decodeWhole)(uri, longSide);
		} catch (error) {
			if (reasonOf(error, "unreadableImage") === "unreadableImage") return null;
			throw error;
		}
	},
	redraw: saveRedrawn,
};
