import type { TextLine } from "../findings";
import { type Box, boxAround, type Quad, type Size } from "../geometry";

const PIECE = 2048;
const OVERLAP = 384;

export function planPieces({ width, height }: Size): Box[] {
	const length = Math.max(width, height);
	if (length <= PIECE) return [[0, 0, width, height]];
	const count = Math.ceil((length - OVERLAP) / (PIECE - OVERLAP));
	return Array.from({ length: count }, (_, index) => {
		const start = Math.round((index * (length - PIECE)) / (count - 1));
		return height >= width
			? [0, start, width, PIECE]
			: [start, 0, PIECE, height];
	});
}

export function mergePieces(
	pieces: { box: Box; lines: TextLine[] }[],
): TextLine[] {
	const axis = pieces.some(({ box }) => box[0] > 0) ? 0 : 1;
	const seam = (a?: Box, b?: Box) =>
		a && b && (a[axis] + a[axis + 2] + b[axis]) / 2;
	return pieces.flatMap(({ box, lines }, index) =>
		lines
			.map(({ text, corners }) => ({
				text,
				corners: corners.map(({ x, y }) => ({
					x: x + box[0],
					y: y + box[1],
				})) as Quad,
			}))
			.filter(({ corners }) => {
				const around = boxAround(corners);
				const middle = around[axis] + around[axis + 2] / 2;
				return (
					middle >= (seam(pieces[index - 1]?.box, box) ?? -Infinity) &&
					middle < (seam(box, pieces[index + 1]?.box) ?? Infinity)
				);
			}),
	);
}
