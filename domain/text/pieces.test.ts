import fc from "fast-check";
import type { TextLine } from "../findings";
import { type Box, boxAround, cornersOf, type Size } from "../geometry";
import { mergePieces, planPieces } from "./pieces";
import { lineAt, moved, stackAt, wrappedProse } from "./testing/drawing";

/** What an engine would make of a piece: a letter or a line that an edge cuts is misread. */
function readPiece(
	lines: TextLine[],
	[left, top, width, height]: Box,
): TextLine[] {
	return lines.flatMap(({ text, corners }) => {
		const [x, y, length, size] = boxAround(corners);
		const [from, to] = [Math.max(x, left), Math.min(x + length, left + width)];
		const [upper, lower] = [Math.max(y, top), Math.min(y + size, top + height)];
		if (to - from < 3 || lower - upper < 3) return [];
		const [first, last] = [from, to].map(
			(edge) => ((edge - x) * text.length) / length,
		);
		const seen = `${first % 1 > 0 ? "~" : ""}${text.slice(Math.ceil(first), Math.floor(last))}${last % 1 > 0 ? "^" : ""}`;
		return {
			text: lower - upper < size ? "~~~" : seen.trim(),
			corners: cornersOf([from - left, upper - top, to - from, lower - upper]),
		};
	});
}

function transposed(lines: TextLine[]): TextLine[] {
	return moved(lines, ({ x, y }) => ({ x: y, y: x }));
}

function readInPieces(image: Size, lines: TextLine[]): TextLine[] {
	return mergePieces(
		planPieces(image).map((box) => ({ box, lines: readPiece(lines, box) })),
	);
}

const topDown = (lines: TextLine[]) =>
	[...lines].sort(
		(a, b) =>
			a.corners[0].y - b.corners[0].y || a.corners[0].x - b.corners[0].x,
	);

test("an image that fits a recognizer is one piece", () => {
	expect(planPieces({ width: 600, height: 2048 })).toEqual([[0, 0, 600, 2048]]);
});

test("pieces fit a recognizer, overlap and cover the image", () => {
	fc.assert(
		fc.property(
			fc.integer({ min: 1, max: 2048 }),
			fc.integer({ min: 2049, max: 100_000 }),
			(width, height) => {
				const pieces = planPieces({ width, height });
				expect(boxAround(pieces.flatMap(cornersOf))).toEqual([
					0,
					0,
					width,
					height,
				]);
				expect(pieces.flat().every(Number.isInteger)).toBe(true);
				pieces.forEach(([, top, , size], index) => {
					expect(size).toBeLessThanOrEqual(2048);
					if (index > 0)
						expect(pieces[index - 1][1] + size - top).toBeGreaterThanOrEqual(
							400,
						);
				});
				expect(planPieces({ width: height, height: width })).toEqual(
					pieces.map(([x, y, w, h]) => [y, x, h, w]),
				);
			},
		),
		{ seed: 1 },
	);
});

test("a long screenshot gives each line once and whole, even when all read the same", () => {
	fc.assert(
		fc.property(
			fc.integer({ min: 12, max: 300 }),
			fc.integer({ min: 2, max: 60 }),
			fc.integer({ min: 2100, max: 9000 }),
			(size, gap, height) => {
				const lines = Array.from(
					{ length: Math.floor(height / (size + gap)) },
					(_, row) => [
						lineAt("Tea", 0, row * (size + gap), size),
						lineAt("2.00", 600, row * (size + gap), size),
					],
				).flat();
				expect(topDown(readInPieces({ width: 1300, height }, lines))).toEqual(
					lines,
				);
			},
		),
		{ seed: 2, numRuns: 60 },
	);
});

test("lines that run along a banner are stitched across every seam", () => {
	fc.assert(
		fc.property(
			fc.integer({ min: 1, max: 9999 }),
			fc.integer({ min: 10, max: 60 }),
			fc.nat(1500),
			(seed, letterWidth, x) => {
				const texts = [seed, seed + 1].map(
					(each) => wrappedProse(1, Math.floor(6000 / letterWidth), each)[0],
				);
				const lines = texts.map((text, row) =>
					lineAt(text, x, row * 2.4 * letterWidth, 2 * letterWidth),
				);
				expect(
					topDown(readInPieces({ width: 7600, height: 400 }, lines)),
				).toEqual(lines);
			},
		),
		{ seed: 3 },
	);
});

test("a banner that repeats itself keeps every repeat", () => {
	const lines = [lineAt("SALE ".repeat(50).trim(), 7, 0, 40)];
	expect(readInPieces({ width: 5100, height: 100 }, lines)).toEqual(lines);
});

test("a line that runs down a tall strip is stitched too", () => {
	const lines = [lineAt(wrappedProse(1, 200, 1)[0], 13, 0, 40)];
	const pieces = planPieces({ width: 100, height: 4200 }).map((box) => ({
		box,
		lines: transposed(readPiece(lines, [box[1], box[0], box[3], box[2]])),
	}));
	expect(mergePieces(pieces)).toEqual(transposed(lines));
});

describe("where two pieces disagree about their overlap", () => {
	const merge = (upper: TextLine[], lower: TextLine[]) =>
		mergePieces([
			{ box: [0, 1600, 800, 2000], lines: lower },
			{ box: [0, 0, 800, 2000], lines: upper },
		]).map(({ text }) => text);

	test("a line that only one of them found is kept", () => {
		expect(merge([lineAt("upper", 0, 1950)], [lineAt("lower", 0, 50)])).toEqual(
			["upper", "lower"],
		);
	});

	test("the reading further from its piece's edge wins", () => {
		expect(
			merge(
				stackAt(["near top", "near f00t"], 0, 1650, 300),
				stackAt(["near t0p", "near foot"], 2, 52, 300),
			),
		).toEqual(["near top", "near foot"]);
	});

	test("a row that one of them split into cells is not doubled", () => {
		expect(
			merge(
				[lineAt("Total 4.50", 0, 1700)],
				[lineAt("Total", 0, 100), lineAt("4.50", 60, 100)],
			),
		).toEqual(["Total 4.50"]);
	});

	test("a whole reading beats one that missed most of the line", () => {
		expect(
			merge([lineAt("See", 0, 1700)], [lineAt("See you at the mill", 0, 100)]),
		).toEqual(["See you at the mill"]);
	});
});

test("no pieces give no lines", () => {
	expect(mergePieces([])).toEqual([]);
});
