import { isWordy, startsListItem } from "../cues";
import { quantile } from "../statistics";
import type { Cell } from "./cells";
import { placeInRow, type Row, textOf } from "./rows";

/** The words of one row that stand next to a channel. */
export type Phrase = Omit<Cell, "line" | "slope">;

/** What a row has on each side of a channel, which runs before the cell at `place`. */
export type Flanks = { row: Row; place: number; left?: Phrase; right?: Phrase };

const MOST_CELLS_IN_PHRASE = 12;

/** Engines split a line at wide spaces, so close cells are gathered until they make a phrase. */
function phraseFrom(
	cells: Cell[],
	start: number,
	step: 1 | -1,
): Phrase | undefined {
	const nearest = cells[start];
	if (!nearest || nearest.wordy) return nearest;
	const isMarker =
		step > 0 && nearest.text.length <= 4 && startsListItem(`${nearest.text} `);
	const widestGap = (isMarker ? 3 : 1) * nearest.height;
	let end = start;
	for (let next = cells[end + step]; next; next = cells[end + step]) {
		const gap =
			step > 0 ? next.left - cells[end].right : cells[end].left - next.right;
		if (gap > widestGap || Math.abs(end - start) >= MOST_CELLS_IN_PHRASE) break;
		end += step;
	}
	if (end === start) return nearest;
	const gathered = cells.slice(Math.min(start, end), Math.max(start, end) + 1);
	const text = textOf(gathered);
	const { middle, height } = nearest;
	return {
		text,
		wordy: isWordy(text),
		left: gathered[0].left,
		right: gathered[gathered.length - 1].right,
		middle,
		height,
	};
}

export function sideOf(flanks: Flanks[], side: "left" | "right"): Phrase[] {
	return flanks
		.map((each) => each[side])
		.filter((phrase) => phrase !== undefined);
}

export function flanksAlong(rows: Row[], x: number): Flanks[] {
	return rows.map((row) => {
		const place = placeInRow(row, x);
		return {
			row,
			place,
			left: phraseFrom(row.cells, place - 1, -1),
			right: phraseFrom(row.cells, place, 1),
		};
	});
}

/** The phrases of the column beside the channel, without those seen through its blank rows. */
export function nearestColumn(
	flanks: Flanks[],
	side: "left" | "right",
): Phrase[] {
	const phrases = sideOf(flanks, side);
	const near =
		side === "right"
			? phrases.map(({ left }) => left)
			: phrases.map(({ right }) => -right);
	const edge = quantile(near, 0.15);
	let depth = edge;
	phrases.forEach(({ left, right, height }, index) => {
		if (near[index] <= edge + height)
			depth = Math.max(depth, near[index] + right - left);
	});
	return phrases.filter((_, index) => near[index] <= depth);
}

export function areLevel(a: Phrase, b: Phrase): boolean {
	return Math.abs(a.middle - b.middle) < 0.3 * Math.max(a.height, b.height);
}
