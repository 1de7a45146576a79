import { type Weighted, weightedMedian } from "../statistics";
import type { Cell } from "./cells";

/** Cells that share a printed line, left to right. */
export type Row = { cells: Cell[]; top: number; bottom: number };

/** On a bent page a cell may belong to a row that began before the latest one. */
const OPEN_ROWS = 3;
/** In line heights. Cells that are offset and overlap by more than these are stacked, not side by side. */
const MAX_LEVEL_OFFSET = 0.3;
const MAX_OVERLAP = 1.2;
/** Skew is measured on rows at least this many line heights long. */
const MIN_SKEW_RUN = 4;
const MIN_SKEW_ROWS = 3;
/** A smaller slope is noise. */
const MIN_SKEW = 0.004;
/** How far one end of a row may lie below the other. All three limits apply. */
const MAX_DRIFT = { pitches: 0.6, lineHeights: 1, slope: 0.08 };

/** Where a cell centred on x would go among the row's cells. */
export function insertionIndex({ cells }: Row, x: number): number {
	let low = 0;
	let high = cells.length;
	while (low < high) {
		const index = (low + high) >> 1;
		if (cells[index].left + cells[index].right <= 2 * x) low = index + 1;
		else high = index;
	}
	return low;
}

/** 0 for cells on one centre line, and 1 or more for cells that can't share a row. */
function misalignment(a: Cell, b: Cell): number {
	const offset = Math.abs(a.middle - b.middle);
	const small = Math.min(a.height, b.height);
	if (offset > MAX_LEVEL_OFFSET * small) {
		const overlap = Math.min(a.right, b.right) - Math.max(a.left, b.left);
		const narrow = Math.min(a.right - a.left, b.right - b.left);
		if (overlap > Math.min(narrow / 2, MAX_OVERLAP * small)) return Infinity;
	}
	return (2 * offset) / (a.height + b.height - small);
}

/** Going by top edges puts a drop capital or a big price on the first line beside it. */
export function groupRows(cells: Cell[]): Row[] {
	const rows: Row[] = [];
	const ordered = [...cells].sort(
		(a, b) => a.middle - b.middle - (a.height - b.height) / 2,
	);
	for (const cell of ordered) {
		const top = cell.middle - cell.height / 2;
		const bottom = top + cell.height;
		let bestRow: Row | undefined;
		let place = 0;
		let least = 1;
		for (
			let index = Math.max(0, rows.length - OPEN_ROWS);
			index < rows.length;
			index++
		) {
			const row = rows[index];
			if (row.bottom <= top) continue;
			const at = insertionIndex(row, (cell.left + cell.right) / 2);
			const before = at > 0 ? misalignment(cell, row.cells[at - 1]) : 0;
			const after =
				at < row.cells.length ? misalignment(cell, row.cells[at]) : 0;
			const worst = Math.max(before, after);
			if (worst >= least) continue;
			bestRow = row;
			place = at;
			least = worst;
		}
		if (bestRow) {
			bestRow.cells.splice(place, 0, cell);
			if (bottom > bestRow.bottom) bestRow.bottom = bottom;
		} else rows.push({ cells: [cell], top, bottom });
	}
	return rows;
}

export function cellsOf(rows: Row[]): Cell[] {
	return rows.flatMap(({ cells }) => cells);
}

/** Short boxes hide a slight skew, which shows in how the cells of each row step up or down. */
export function deskewRows(rows: Row[]): Row[] {
	const steps: Weighted[] = [];
	for (const { cells } of rows) {
		const first = cells[0];
		const last = cells[cells.length - 1];
		const run = (last.left + last.right - first.left - first.right) / 2;
		if (run > MIN_SKEW_RUN * first.height)
			steps.push({ value: (last.middle - first.middle) / run, weight: run });
	}
	const skew = weightedMedian(steps);
	if (steps.length < MIN_SKEW_ROWS || Math.abs(skew) < MIN_SKEW) return rows;
	return groupRows(
		cellsOf(rows).map((cell) => ({
			...cell,
			middle: cell.middle - (skew * (cell.left + cell.right)) / 2,
		})),
	);
}

function middleOf({ top, bottom }: Row): number {
	return (top + bottom) / 2;
}

/**
 * On curled paper a price or page number drifts off the line of its distant title. The two rows
 * are one if they stand side by side, and much closer to each other than to the rows around them.
 */
export function joinDriftedRows(rows: Row[]): Row[] {
	const joined: Row[] = [];
	const pitchAfter = (index: number) =>
		rows[index] && rows[index + 1]
			? middleOf(rows[index + 1]) - middleOf(rows[index])
			: Infinity;
	for (let index = 0; index < rows.length; index++) {
		const row = rows[index];
		const drift = pitchAfter(index);
		if (
			drift <
			MAX_DRIFT.pitches * Math.min(pitchAfter(index - 1), pitchAfter(index + 1))
		) {
			const next = rows[index + 1];
			const [left, right] = [row.cells, next.cells].sort(
				(a, b) => a[0].left - b[0].left,
			);
			const last = left[left.length - 1];
			const height = Math.min(last.height, right[0].height);
			if (
				drift <
				Math.min(
					MAX_DRIFT.lineHeights * height,
					MAX_DRIFT.slope * (right[0].left - last.right),
				)
			) {
				joined.push({
					cells: [...left, ...right],
					top: row.top,
					bottom: Math.max(row.bottom, next.bottom),
				});
				index++;
				continue;
			}
		}
		joined.push(row);
	}
	return joined;
}

export function textOf(cells: Cell[]): string {
	return cells.map(({ text }) => text).join(" ");
}
