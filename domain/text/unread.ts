import type { TextRange } from "../findings";
import type { Quad } from "../geometry";
import { heightOf, lengthOf, spanAlong } from "./stitch";

/** Print that an engine saw but could not read, and the offset in the text where it belongs. */
export type UnreadLine = { corners: Quad; at: number };

type ReadText = {
	fullText: string;
	lines: { corners: Quad; range: TextRange }[];
};

/** A gap along the text counts this many times one across it, so the next column isn't nearest. */
const SIDEWAYS_COST = 4;

/** Beside the nearest line that was read if they share a row, or else before or after its row. */
function offsetOf(
	unread: { corners: Quad },
	{ fullText, lines }: ReadText,
): number {
	let nearest:
		| { range: TextRange; sameRow: boolean; after: boolean }
		| undefined;
	let least = Infinity;
	for (const line of lines) {
		const { start, end, startDrop, endDrop } = spanAlong(line, unread);
		const drop = (startDrop + endDrop) / 2;
		const gap = Math.max(0, start - lengthOf(line), -end);
		const distance = Math.abs(drop) + SIDEWAYS_COST * gap;
		if (distance >= least) continue;
		least = distance;
		const sameRow = Math.abs(drop) < heightOf(line) / 2;
		nearest = {
			range: line.range,
			sameRow,
			after: sameRow ? start + end > lengthOf(line) : drop > 0,
		};
	}
	if (!nearest) return 0;
	const [start, end] = nearest.range;
	if (nearest.sameRow) return nearest.after ? end : start;
	if (!nearest.after) return fullText.lastIndexOf("\n", start) + 1;
	const rowEnd = fullText.indexOf("\n", end);
	return rowEnd < 0 ? fullText.length : rowEnd;
}

export function placeUnread(
	unread: { corners: Quad }[],
	text: ReadText,
): UnreadLine[] {
	return unread
		.map((line) => ({ corners: line.corners, at: offsetOf(line, text) }))
		.sort((a, b) => a.at - b.at);
}
