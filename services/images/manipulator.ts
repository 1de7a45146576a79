import {
	ImageManipulator,
	type ImageRef,
	type ImageResult,
	SaveFormat,
	type SaveOptions,
} from "expo-image-manipulator";
import { type Redrawing, shrunkTo } from "@/domain/images";
import { JPEG_QUALITY } from "./types";

export type Drawable = Parameters<typeof ImageManipulator.manipulate>[0];

const AS_JPEG = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };

/** Runs `use` on the decoded, upright image, and frees the native bitmaps afterwards. */
export async function withBitmap<Result>(
	source: Drawable,
	{ crop, longSide, turn }: Redrawing,
	use: (bitmap: ImageRef) => Promise<Result>,
): Promise<Result> {
	const context = ImageManipulator.manipulate(source);
	const held: { release(): void }[] = [context];
	const render = async () => {
		const bitmap = await context.renderAsync();
		held.push(bitmap);
		return bitmap;
	};
	try {
		if (crop)
			context.crop({
				originX: crop[0],
				originY: crop[1],
				width: crop[2],
				height: crop[3],
			});
		// The manipulator's resize also enlarges, and only the decoded image knows which way EXIF turned it.
		if (longSide) context.resize(shrunkTo(await render(), longSide));
		if (turn) context.rotate(turn);
		return await use(await render());
	} finally {
		for (const native of held) native.release();
	}
}

export function saveRedrawn(
	source: Drawable,
	redrawing: Redrawing,
	options: SaveOptions = AS_JPEG,
): Promise<ImageResult> {
	return withBitmap(source, redrawing, (bitmap) => bitmap.saveAsync(options));
}
