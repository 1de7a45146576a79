import type { TextRange } from "../findings";
import type { Quad } from "../geometry";
import { heightOf, lengthOf, type Outlined, spanAlong } from "./lineGeometry";

/** Print that an engine saw but could not read, and the offset in the text where it belongs. */
export type UnreadLine = { corners: Quad; at: number };

type ReadLine = Outlined & { block: number; range: TextRange };
type ReadText = { fullText: string; lines: ReadLine[] };

/** A gap along the text counts this many times one across it, so the next column isn't nearest. */
const SIDEWAYS_COST = 4;

function seenFrom(line: ReadLine, unread: Outlined) {
	const { start, end, startDrop, endDrop } = spanAlong(line, unread);
	const drop = (startDrop + endDrop) / 2;
	const length = lengthOf(line);
	const sameRow = Math.abs(drop) < heightOf(line) / 2;
	return {
		line,
		sameRow,
		after: sameRow ? start + end > length : drop > 0,
		distance:
			Math.abs(drop) + SIDEWAYS_COST * Math.max(0, start - length, -end),
	};
}

/** In the nearest block: beside a line of its own row, or else before or after the nearest row. */
function offsetOf(unread: Outlined, { fullText, lines }: ReadText): number {
	if (lines.length === 0) return 0;
	const views = lines.map((line) => seenFrom(line, unread));
	const nearest = views.reduce((a, b) => (b.distance < a.distance ? b : a));
	const [beside] = views
		.filter(({ line, sameRow }) => sameRow && line.block === nearest.line.block)
		.sort((a, b) => a.distance - b.distance);
	if (beside) return beside.line.range[beside.after ? 1 : 0];
	const [start, end] = nearest.line.range;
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
