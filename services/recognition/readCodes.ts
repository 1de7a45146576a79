import {
	type CodePiece,
	mergeCodePieces,
	planCodePieces,
} from "@/domain/codePieces";
import { codeResultOf } from "@/domain/codes";
import type { Box } from "@/domain/geometry";
import { type Picture, RECOGNIZER_SIDE } from "@/domain/images";
import type { CodeResult } from "@/domain/scan";
import { engines } from "./engines";
import { type ReadOptions, readPieces, readRedrawn } from "./readPieces";

async function findInPieces(
	image: Picture,
	options: ReadOptions,
): Promise<CodePiece[]> {
	const find = async (piece: Picture, box: Box) => ({
		box,
		scale: Math.max(piece.width, piece.height) / Math.max(box[2], box[3]),
		codes: await engines.code.find(piece.uri, { signal: options.signal }),
	});
	const findInWhole = (whole: Picture) =>
		find(whole, [0, 0, image.width, image.height]);
	const boxes = planCodePieces(image);
	if (boxes.length === 1) return [await findInWhole(image)];
	return [
		...(await readPieces(image, boxes, options, find)),
		// A closely cropped barcode is itself a strip, and no piece holds all its bars.
		await readRedrawn(
			image,
			{ longSide: RECOGNIZER_SIDE },
			options,
			findInWhole,
		),
	];
}

/** Every code of an image, however long the image is. */
export async function readCodes(
	image: Picture,
	options: ReadOptions,
): Promise<CodeResult> {
	const pieces = await findInPieces(image, options);
	const { limit } = engines.code;
	// The engine's limit binds each piece, not their sum.
	const mayHaveMore = pieces.some(({ codes }) => codes.length >= limit);
	return codeResultOf(mergeCodePieces(pieces), image, mayHaveMore);
}
