import type { TextLine } from "../../findings";
import { PITCH, stackAt, tableAt, wordByWord, wrappedProse } from "./drawing";

/** A page's lines in reading order, and the printed lines that they should come out as. */
export type Page = { lines: TextLine[]; printed: string[] };

export function page(...parts: (TextLine | TextLine[] | Page)[]): Page {
	const pages = parts.map((part) =>
		"printed" in part
			? part
			: {
					lines: [part].flat(),
					printed: [part].flat().map(({ text }) => text),
				},
	);
	return {
		lines: pages.flatMap(({ lines }) => lines),
		printed: pages.flatMap(({ printed }) => printed),
	};
}

export function rows(
	cells: string[][],
	xs: number[],
	y: number,
	pitch = PITCH,
): Page {
	return {
		lines: tableAt(cells, xs, y, pitch),
		printed: cells.map((row) => row.filter(Boolean).join(" ")),
	};
}

export function split({ lines, printed }: Page): Page {
	return { lines: wordByWord(lines), printed };
}

export function column(
	count: number,
	x: number,
	y: number,
	seed: number,
	width = 36,
): TextLine[] {
	return stackAt(wrappedProse(count, width, seed + 7 * x + 13 * y), x, y);
}

/** The seed varies the words. */
export type Drawings = Record<string, (seed: number) => Page>;
