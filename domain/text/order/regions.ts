import { median } from "../statistics";
import type { Cell } from "./cells";
import { findGutters, type Gutter } from "./gutters";
import { cellsOf, groupRows, type Row } from "./rows";

/** The left column, the right column, and whatever is set into the gutter between them. */
function cutAlong(gutter: Gutter, rows: Row[]): Cell[][] {
	const x = (gutter.left + gutter.right) / 2;
	const left: Cell[] = [];
	const right: Cell[] = [];
	const inset: Cell[] = [];
	for (const { cells } of rows.slice(gutter.from, gutter.to))
		for (const cell of cells) {
			const crosses =
				cell.left < x - cell.height && cell.right > x + cell.height;
			if (crosses)
				(cell.right - cell.left > 0 && cells.length > 1 ? inset : left).push(
					cell,
				);
			else (cell.left + cell.right <= 2 * x ? left : right).push(cell);
		}
	return [left, right, inset];
}

/** Cuts the rows into regions in reading order. A region is read row by row, straight across. */
export function splitRegions(rows: Row[]): Row[][] {
	if (rows.length === 0) return [];
	const gutters = findGutters(
		rows,
		median(cellsOf(rows).map(({ height }) => height)),
	);
	if (gutters.length === 0) return [rows];
	const parts: Row[][] = [];
	let next = 0;
	for (const gutter of gutters) {
		parts.push(
			rows.slice(next, gutter.from),
			...cutAlong(gutter, rows).map(groupRows),
		);
		next = gutter.to;
	}
	parts.push(rows.slice(next));
	return parts.flatMap(splitRegions);
}
