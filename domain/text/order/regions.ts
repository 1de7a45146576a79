import { median } from "../statistics";
import type { Cell } from "./cells";
import { crosses, findSpreads, type Spread } from "./gutters";
import { cellsOf, groupRows, type Row } from "./rows";

/** Each column from left to right, then whatever is set into the gutters between them. */
function cutColumns({ gutters, from, to }: Spread, rows: Row[]): Cell[][] {
	const columns: Cell[][] = [[], ...gutters.map(() => [])];
	const insets: Cell[] = [];
	for (const { cells } of rows.slice(from, to)) {
		let column = 0;
		for (const cell of cells) {
			while (
				column < gutters.length &&
				!crosses(cell, gutters[column]) &&
				cell.left + cell.right > 2 * gutters[column]
			)
				column++;
			const isInset =
				cells.length > 1 &&
				column < gutters.length &&
				crosses(cell, gutters[column]);
			(isInset ? insets : columns[column]).push(cell);
		}
	}
	return [...columns, insets];
}

/** Cuts the rows into regions in reading order. A region is read row by row, straight across. */
export function splitRegions(rows: Row[]): Row[][] {
	if (rows.length === 0) return [];
	const cells = cellsOf(rows);
	const spreads = findSpreads(rows, median(cells.map(({ height }) => height)));
	const parts: Row[][] = [];
	let next = 0;
	for (const spread of spreads) {
		parts.push(
			rows.slice(next, spread.from),
			...cutColumns(spread, rows).map(groupRows),
		);
		next = spread.to;
	}
	parts.push(rows.slice(next));
	const filled = parts.filter(({ length }) => length > 0);
	return filled.length === 1 ? filled : filled.flatMap(splitRegions);
}
