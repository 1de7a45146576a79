import type { TextLine } from "@/domain/findings";
import type { Picture } from "@/domain/images";
import { mergePieces, planPieces } from "@/domain/text/pieces";
import { readBestWayUp } from "@/domain/text/turns";
import type { EngineOptions } from "./engine";
import { engines } from "./engines";
import { type ReadOptions, readPieces, readRedrawn } from "./readPieces";

function readAnyWayUp(
	image: Picture,
	{ signal, live }: EngineOptions,
): Promise<TextLine[]> {
	const find = ({ uri }: Picture) => engines.text.find(uri, { signal, live });
	if (engines.text.readsAnyWayUp || live) return find(image);
	return readBestWayUp(image, (turn) =>
		turn === 0 ? find(image) : readRedrawn(image, { turn }, { signal }, find),
	);
}

/** Every line of an image, whichever way up it is and however long. */
export async function readLines(
	image: Picture,
	options: ReadOptions,
): Promise<TextLine[]> {
	const boxes = planPieces(image);
	if (boxes.length === 1) return readAnyWayUp(image, options);
	return mergePieces(
		await readPieces(image, boxes, options, async (piece, box) => ({
			box,
			lines: await readAnyWayUp(piece, options),
		})),
	);
}
