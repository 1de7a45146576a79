import type { TextLine } from "@/domain/findings";
import type { Box, Turn } from "@/domain/geometry";
import type { Picture } from "@/domain/images";
import { mergePieces, planPieces } from "@/domain/text/pieces";
import { readBestWayUp } from "@/domain/text/turns";
import { pixels } from "../images/pixels";
import { temporaryImages } from "../images/temporaryImages";
import type { Redrawing } from "../images/types";
import type { EngineOptions } from "./engine";
import { engines } from "./engines";

export type Progress = { piece: number; pieces: number };
export type ReadOptions = EngineOptions & {
	onProgress?(progress: Progress): void;
};

async function withRedrawn<Result>(
	uri: string,
	redrawing: Redrawing,
	use: (image: Picture) => Promise<Result>,
) {
	const redrawn = await pixels.redraw(uri, redrawing);
	return use(redrawn).finally(() => temporaryImages.release(redrawn.uri));
}

function readPiece(
	image: Picture,
	{ signal, live }: EngineOptions,
): Promise<TextLine[]> {
	const find = ({ uri }: Picture) => {
		// ML Kit can't be stopped, but it need not be given the remaining pieces and turns.
		if (signal?.aborted) throw new Error("Cancelled");
		return engines.text.find(uri, { signal, live });
	};
	if (engines.text.readsAnyWayUp || live) return find(image);
	return readBestWayUp(image, async (turn: Turn) =>
		turn === 0 ? find(image) : withRedrawn(image.uri, { turn }, find),
	);
}

/** Every line of an image, whichever way up it is and however long. */
export async function readLines(
	image: Picture,
	options: ReadOptions,
): Promise<TextLine[]> {
	const boxes = planPieces(image);
	if (boxes.length === 1) return readPiece(image, options);
	const pieces: { box: Box; lines: TextLine[] }[] = [];
	for (const box of boxes) {
		options.onProgress?.({ piece: pieces.length + 1, pieces: boxes.length });
		pieces.push({
			box,
			lines: await withRedrawn(image.uri, { crop: box }, async (piece) =>
				readPiece(piece, options),
			),
		});
	}
	return mergePieces(pieces);
}
