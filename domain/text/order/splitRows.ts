import { hasSeveralWords, startsListItem } from "../cues";
import { quantile } from "../statistics";
import type { Cell } from "./cells";
import { insertionIndex, type Row, textOf } from "./rows";

/** The words of one row that stand next to a channel. */
export type Phrase = Omit<Cell, "line" | "slope">;

/** What a row has on each side of a channel, which runs before the cell at `place`. */
export type SplitRow = {
	row: Row;
	place: number;
	left?: Phrase;
	right?: Phrase;
};

const MAX_CELLS_IN_PHRASE = 12;
/** Characters, as in "(iv)". */
const MAX_MARKER_LENGTH = 4;
/** A quantile, so that a few boxes that overshoot don't set the column's edge. */
const COLUMN_EDGE_QUANTILE = 0.15;

// In line heights.
const MAX_WORD_GAP = 1;
const MAX_GAP_AFTER_MARKER = 3;
const MAX_LEVEL_OFFSET = 0.3;

/** Engines split a line at wide spaces, so close cells are gathered until they make a phrase. */
function phraseFrom(
	cells: Cell[],
	start: number,
	step: 1 | -1,
): Phrase | undefined {
	const nearest = cells[start];
	if (!nearest || nearest.multiword) return nearest;
	const isMarker =
		step > 0 &&
		nearest.text.length <= MAX_MARKER_LENGTH &&
		startsListItem(`${nearest.text} `);
	const widestGap =
		(isMarker ? MAX_GAP_AFTER_MARKER : MAX_WORD_GAP) * nearest.height;
	let end = start;
	for (let next = cells[end + step]; next; next = cells[end + step]) {
		const gap =
			step > 0 ? next.left - cells[end].right : cells[end].left - next.right;
		if (gap > widestGap || Math.abs(end - start) >= MAX_CELLS_IN_PHRASE) break;
		end += step;
	}
	if (end === start) return nearest;
	const gathered = cells.slice(Math.min(start, end), Math.max(start, end) + 1);
	const text = textOf(gathered);
	const { middle, height } = nearest;
	return {
		text,
		multiword: hasSeveralWords(text),
		left: gathered[0].left,
		right: gathered[gathered.length - 1].right,
		middle,
		height,
	};
}

export function sideOf(
	splitRows: SplitRow[],
	side: "left" | "right",
): Phrase[] {
	return splitRows
		.map((each) => each[side])
		.filter((phrase) => phrase !== undefined);
}

export function splitRowsAt(rows: Row[], x: number): SplitRow[] {
	return rows.map((row) => {
		const place = insertionIndex(row, x);
		return {
			row,
			place,
			left: phraseFrom(row.cells, place - 1, -1),
			right: phraseFrom(row.cells, place, 1),
		};
	});
}

/** The phrases of the column beside the channel, without those of further columns in rows where it is blank. */
export function nearestColumn(
	splitRows: SplitRow[],
	side: "left" | "right",
): Phrase[] {
	const phrases = sideOf(splitRows, side);
	const near =
		side === "right"
			? phrases.map(({ left }) => left)
			: phrases.map(({ right }) => -right);
	const edge = quantile(near, COLUMN_EDGE_QUANTILE);
	let depth = edge;
	phrases.forEach(({ left, right, height }, index) => {
		if (near[index] <= edge + height)
			depth = Math.max(depth, near[index] + right - left);
	});
	return phrases.filter((_, index) => near[index] <= depth);
}

export function areLevel(a: Phrase, b: Phrase): boolean {
	return (
		Math.abs(a.middle - b.middle) <
		MAX_LEVEL_OFFSET * Math.max(a.height, b.height)
	);
}
