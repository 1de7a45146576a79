import type { TextLine } from "../../findings";
import { moved, stackAt, tableAt, wordByWord, wrappedProse } from "./drawing";
import { PAGES } from "./pages";

const LINES = 2000;

const upTo = (length: number) => Array.from({ length }, (_, index) => index);

function columns(count: number): TextLine[] {
	return upTo(count).flatMap((column) =>
		stackAt(wrappedProse(LINES / count, 36, column), column * 400, 0),
	);
}

function table(width: number): TextLine[] {
	const rows = upTo(LINES / width).map((row) =>
		upTo(width).map((column) =>
			column === 0 ? `Tin of beans ${row}` : `${row + column}.50`,
		),
	);
	return tableAt(
		rows,
		upTo(width).map((column) => column * 200),
		0,
	);
}

function everyLayout(): TextLine[] {
	const draws = Object.values(PAGES);
	return upTo(4 * draws.length)
		.flatMap((index) =>
			moved(draws[index % draws.length](index).lines, ({ x, y }) => ({
				x,
				y: y + index * 700,
			})),
		)
		.slice(0, LINES);
}

/** Pages of 2,000 lines, for timing. */
export const LARGE_PAGES: Record<string, () => TextLine[]> = {
	"two columns": () => columns(2),
	"five columns": () => columns(5),
	"a receipt": () => table(2),
	"a table": () => table(10),
	"word boxes": () => wordByWord(columns(1)).slice(0, LINES),
	"mixed layouts": everyLayout,
};
