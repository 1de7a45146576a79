import { median } from "../statistics";
import type { Cell } from "./cells";
import { type ColumnSet, crosses, findColumnSets } from "./gutters";
import { cellsOf, groupRows, type Row } from "./rows";

/** Each column from left to right, then whatever is set into the gutters between them. */
function cutColumns({ gutters, from, to }: ColumnSet, rows: Row[]): Cell[][] {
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

/**
 * Recursive XY-cut: cuts across above and below each column set, then down its gutters, and repeats
 * in each part. Unlike the classic algorithm it cuts only where the text on both sides reads
 * downwards, so a table stays whole. Each region that results is read row by row.
 */
export function splitRegions(rows: Row[]): Row[][] {
	if (rows.length === 0) return [];
	const cells = cellsOf(rows);
	const columnSets = findColumnSets(
		rows,
		median(cells.map(({ height }) => height)),
	);
	const parts: Row[][] = [];
	let next = 0;
	for (const columnSet of columnSets) {
		parts.push(
			rows.slice(next, columnSet.from),
			...cutColumns(columnSet, rows).map(groupRows),
		);
		next = columnSet.to;
	}
	parts.push(rows.slice(next));
	const filled = parts.filter(({ length }) => length > 0);
	return filled.length === 1 ? filled : filled.flatMap(splitRegions);
}
