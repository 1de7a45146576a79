import type { TextLine } from "../../findings";
import { cornersOf, type Point, type Quad } from "../../geometry";

// Draws the lines that an engine would report for a page, for tests and the benchmark.

export const LINE_HEIGHT = 20;
export const PITCH = 26;

const WORDS = `
	the river runs past an old mill where people still bring their grain after harvest and wait for
	news from town while children play along narrow paths between wet fields of barley
`
	.trim()
	.split(/\s+/);

/** Numbers from 0 to 1, the same ones for the same seed. */
export function randomFrom(seed: number): () => number {
	let state = (Math.abs(seed) % 2147483646) + 1;
	return () => {
		state = (state * 48271) % 2147483647;
		return (state % 65521) / 65521;
	};
}

/** Letters are half as wide as the line is high. */
export function lineAt(
	text: string,
	x: number,
	y: number,
	height = LINE_HEIGHT,
): TextLine {
	return {
		text,
		corners: cornersOf([x, y, (text.length * height) / 2, height]),
	};
}

export function stackAt(
	texts: string[],
	x: number,
	y: number,
	pitch = PITCH,
): TextLine[] {
	return texts.map((text, index) => lineAt(text, x, y + index * pitch));
}

/** Rows of cells that start at the given x's. An empty string leaves its cell blank. */
export function tableAt(
	rows: string[][],
	xs: number[],
	y: number,
	pitch = PITCH,
): TextLine[] {
	return rows.flatMap((cells, row) =>
		cells.flatMap((text, column) =>
			text ? [lineAt(text, xs[column], y + row * pitch)] : [],
		),
	);
}

/** One sentence, wrapped into `count` lines of at most `width` characters. */
export function wrappedProse(
	count: number,
	width: number,
	seed: number,
): string[] {
	const random = randomFrom(seed);
	const lines = ["Here"];
	for (;;) {
		const word = WORDS[Math.floor(random() * WORDS.length)];
		if (lines[lines.length - 1].length + word.length + 2 <= width)
			lines[lines.length - 1] += ` ${word}`;
		else if (lines.length < count) lines.push(word);
		else break;
	}
	lines[count - 1] += ".";
	return lines;
}

export function moved(
	lines: TextLine[],
	move: (corner: Point) => Point,
): TextLine[] {
	return lines.map((line) => ({
		...line,
		corners: line.corners.map(move) as Quad,
	}));
}

export type Camera = {
	degrees: number;
	/** How much further away the page is 1,000 px to the right, and 1,000 px down. */
	recedeX: number;
	recedeY: number;
};

export function photographed(
	lines: TextLine[],
	{ degrees, recedeX, recedeY }: Camera,
): TextLine[] {
	const cos = Math.cos((degrees * Math.PI) / 180);
	const sin = Math.sin((degrees * Math.PI) / 180);
	return moved(lines, ({ x, y }) => {
		const depth = 1 + (recedeX * x + recedeY * y) / 1000;
		return {
			x: 3000 + (x * cos - y * sin) / depth,
			y: 3000 + (x * sin + y * cos) / depth,
		};
	});
}

/** Pads each box and shakes its edges by up to a pixel, as a detector does. */
export function roughened(lines: TextLine[], seed: number): TextLine[] {
	const random = randomFrom(seed);
	return lines.map(({ text, corners: [start, , end] }) => {
		const [left, top, right, bottom] = [0, 0, 0, 0].map(() => 1 + 2 * random());
		return {
			text,
			corners: cornersOf([
				start.x - left,
				start.y - top,
				end.x - start.x + left + right,
				end.y - start.y + top + bottom,
			]),
		};
	});
}

export function wordByWord(lines: TextLine[]): TextLine[] {
	return lines.flatMap(({ text, corners: [start, , end] }) => {
		const height = end.y - start.y;
		return Array.from(text.matchAll(/\S+/g), (word) =>
			lineAt(word[0], start.x + (word.index * height) / 2, start.y, height),
		);
	});
}

export function shuffled<Item>(items: Item[], seed: number): Item[] {
	const random = randomFrom(seed);
	return items
		.map((item) => ({ item, key: random() }))
		.sort((a, b) => a.key - b.key)
		.map(({ item }) => item);
}
