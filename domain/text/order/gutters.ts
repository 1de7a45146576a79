import type { Cell } from "./cells";
import { findChannels, isDisplayType } from "./channels";
import { insertionIndex, type Row } from "./rows";
import { columnSections } from "./sections";
import { splitRowsAt } from "./splitRows";

/** The line that parts two columns, down the rows `from` up to `to`. */
type Gutter = { x: number; from: number; to: number };
/** Rows that are set in columns, and the gutters between those from left to right. */
export type ColumnSet = { gutters: number[]; from: number; to: number };

/** In line heights. Anything narrower is a column's bullets or prices. */
const MIN_COLUMN_WIDTH = 6;
const MAX_SPANNING_LINES = 2;
/** In line heights. A taller blank between rows ends the columns. */
const MAX_ROW_GAP = 0.7;

export function crosses({ left, right, height }: Cell, x: number): boolean {
	return left < x - height && right > x + height;
}

/**
 * The furthest row to which the columns continue with no vertical gap, past an inset caption, a box that
 * overshoots or a line that an engine read across the gutter.
 */
function lastRowReached(
	{ x, from, to }: Gutter,
	step: 1 | -1,
	rows: Row[],
	lineHeight: number,
): number {
	const edge = step > 0 ? to - 1 : from;
	let reached = edge;
	let spanning = 0;
	for (
		let index = edge + step;
		rows[index] && Math.abs(index - edge) <= to - from;
		index += step
	) {
		const { cells, top, bottom } = rows[index];
		const before = rows[index - step];
		if (
			Math.max(top - before.bottom, before.top - bottom) >
			MAX_ROW_GAP * lineHeight
		)
			break;
		if (cells.every((cell) => isDisplayType(cell, lineHeight))) break;
		const place = insertionIndex(rows[index], x);
		const blocker = [place - 1, place].find(
			(at) => cells[at] && crosses(cells[at], x),
		);
		if (blocker !== undefined) {
			const { left, right } = cells[blocker];
			const spans =
				Math.min(x - left, right - x) > MIN_COLUMN_WIDTH * lineHeight;
			if (blocker > 0 && blocker < cells.length - 1) spanning = 0;
			else if (
				!(spans || cells.length === 1) ||
				++spanning > MAX_SPANNING_LINES
			)
				break;
		} else if (cells[place]?.multiword) {
			reached = index;
			spanning = 0;
		}
	}
	return reached;
}

function findGutters(rows: Row[], lineHeight: number): Gutter[] {
	const stretches = findChannels(rows, lineHeight).flatMap(
		({ left, right, from, to }) => {
			const x = (left + right) / 2;
			const splitRows = splitRowsAt(rows.slice(from, to), x);
			return columnSections(splitRows, lineHeight).map((section) => {
				const first = from + splitRows.indexOf(section[0]);
				const stretch = { x, from: first, to: first + section.length };
				return {
					x,
					from: lastRowReached(stretch, -1, rows, lineHeight),
					to: lastRowReached(stretch, 1, rows, lineHeight) + 1,
				};
			});
		},
	);
	const gutters: Gutter[] = [];
	for (const stretch of stretches.sort((a, b) => a.from - b.from)) {
		const upper = gutters.find(
			({ x, to }) => to > stretch.from && Math.abs(x - stretch.x) < lineHeight,
		);
		if (upper) upper.to = Math.max(upper.to, stretch.to);
		else gutters.push(stretch);
	}
	return gutters;
}

/** The column sets with the longest gutters, from the top down. Shorter gutters lie within their columns. */
export function findColumnSets(rows: Row[], lineHeight: number): ColumnSet[] {
	const columnSets: ColumnSet[] = [];
	const longestFirst = findGutters(rows, lineHeight).sort(
		(a, b) => b.to - b.from - (a.to - a.from) || a.x - b.x,
	);
	for (const { x, from, to } of longestFirst) {
		const taken = columnSets.find(
			(columnSet) => columnSet.from < to && from < columnSet.to,
		);
		if (!taken) columnSets.push({ gutters: [x], from, to });
		else if (
			taken.from === from &&
			taken.to === to &&
			taken.gutters.every((other) => x - other > MIN_COLUMN_WIDTH * lineHeight)
		)
			taken.gutters.push(x);
	}
	return columnSets.sort((a, b) => a.from - b.from);
}
