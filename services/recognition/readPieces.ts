import type { Box } from "@/domain/geometry";
import type { Picture, Redrawing } from "@/domain/images";
import { pixels } from "../images/pixels";
import { temporaryImages } from "../images/temporaryImages";
import type { EngineOptions } from "./engine";

export type Progress = { piece: number; pieces: number };
export type ReadOptions = EngineOptions & {
	onProgress?(progress: Progress): void;
};

/** Reads a cropped, turned or shrunk copy of an image, and then deletes the copy. */
export async function readRedrawn<Result>(
	{ uri }: Picture,
	redrawing: Redrawing,
	{ signal }: EngineOptions,
	read: (copy: Picture) => Promise<Result>,
): Promise<Result> {
	// ML Kit can't be stopped, but it need not be given the remaining pieces and turns.
	if (signal?.aborted) throw new Error("Cancelled");
	const copy = await pixels.redraw(uri, redrawing);
	try {
		return await read(copy);
	} finally {
		temporaryImages.release(copy.uri);
	}
}

/** Reads the pieces of a long image one at a time, and answers in their order. */
export async function readPieces<Result>(
	image: Picture,
	boxes: Box[],
	options: ReadOptions,
	read: (piece: Picture, box: Box) => Promise<Result>,
): Promise<Result[]> {
	const results: Result[] = [];
	for (const box of boxes) {
		options.onProgress?.({ piece: results.length + 1, pieces: boxes.length });
		results.push(
			await readRedrawn(image, { crop: box }, options, (piece) =>
				read(piece, box),
			),
		);
	}
	return results;
}
