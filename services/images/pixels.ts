import { File, FileMode } from "expo-file-system";
import { Image } from "expo-image";
import { Failure, reasonOf } from "@/domain/failure";
import {
	decodeProblem,
	type FileFormat,
	fileFormatOf,
	SIGNATURE_BYTES,
} from "@/domain/fileFormats";
import {
	longSideLimit,
	longSideWithin,
	type Picture,
	redrawingFor,
} from "@/domain/images";
import { bestEffort } from "../bestEffort";
import { saveOpaque } from "./flatten";
import { type Drawable, saveRedrawn, withBitmap } from "./manipulator";
import type { ImageProcessor } from "./types";

// The manipulator decodes at full size, four bytes a pixel.
const MOST_PIXELS_DECODED_WHOLE = 25e6;

function formatOf(file: File): FileFormat | undefined {
	if (!file.exists) return undefined;
	const handle = file.open(FileMode.ReadOnly);
	try {
		return fileFormatOf(handle.readBytes(SIGNATURE_BYTES));
	} finally {
		handle.close();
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
			const problem = decodeProblem(formatOf(new File(source.uri)));
			throw new Failure(reasonOf(cause, problem), { cause });
		}
	},
	redraw: saveRedrawn,
};
