import type { Cell } from "./cells";
import { findChannels, isDisplayType } from "./channels";
import { flanksAlong } from "./flanks";
import { placeInRow, type Row } from "./rows";
import { columnSections } from "./sections";

/** The line that parts two columns, down the rows `from` up to `to`. */
type Gutter = { x: number; from: number; to: number };
/** Rows that are set in columns, and the gutters between those from left to right. */
export type Spread = { gutters: number[]; from: number; to: number };

/** In line heights. Anything narrower is a column's bullets or prices. */
const NARROWEST_COLUMN = 6;
const MOST_SPANNING_LINES = 2;

export function crosses({ left, right, height }: Cell, x: number): boolean {
	return left < x - height && right > x + height;
}

/**
 * The furthest row to which the columns flow on without a pause, past an inset caption, a box that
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
		if (Math.max(top - before.bottom, before.top - bottom) > 0.7 * lineHeight)
			break;
		if (cells.every((cell) => isDisplayType(cell, lineHeight))) break;
		const place = placeInRow(rows[index], x);
		const blocker = [place - 1, place].find(
			(at) => cells[at] && crosses(cells[at], x),
		);
		if (blocker !== undefined) {
			const { left, right } = cells[blocker];
			const spans =
				Math.min(x - left, right - x) > NARROWEST_COLUMN * lineHeight;
			if (blocker > 0 && blocker < cells.length - 1) spanning = 0;
			else if (
				!(spans || cells.length === 1) ||
				++spanning > MOST_SPANNING_LINES
			)
				break;
		} else if (cells[place]?.wordy) {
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
			const flanks = flanksAlong(rows.slice(from, to), x);
			return columnSections(flanks, lineHeight).map((section) => {
				const first = from + flanks.indexOf(section[0]);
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

/** The spreads with the longest gutters, from the top down. Shorter gutters lie within their columns. */
export function findSpreads(rows: Row[], lineHeight: number): Spread[] {
	const spreads: Spread[] = [];
	const longestFirst = findGutters(rows, lineHeight).sort(
		(a, b) => b.to - b.from - (a.to - a.from) || a.x - b.x,
	);
	for (const { x, from, to } of longestFirst) {
		const taken = spreads.find(
			(spread) => spread.from < to && from < spread.to,
		);
		if (!taken) spreads.push({ gutters: [x], from, to });
		else if (
			taken.from === from &&
			taken.to === to &&
			taken.gutters.every((other) => x - other > NARROWEST_COLUMN * lineHeight)
		)
			taken.gutters.push(x);
	}
	return spreads.sort((a, b) => a.from - b.from);
}
