import fc from "fast-check";
import type { TextLine } from "../findings";
import { cornersOf, type Quad } from "../geometry";
import { layOutText } from "./layout";
import {
	lineAt,
	moved,
	photographed,
	roughened,
	shuffled,
	stackAt,
	tableAt,
	wrappedProse,
} from "./testing/drawing";
import { PAGES } from "./testing/pages";

const printedLines = (lines: TextLine[]) =>
	layOutText(lines).fullText.split(/\n+/);
const blockTexts = (lines: TextLine[]) =>
	layOutText(lines).blocks.map(({ text }) => text);

const seeds = fc.integer({ min: 1, max: 1_000_000 });
const recede = fc
	.integer({ min: -20, max: 30 })
	.map((percent) => percent / 100);
const cameras = fc.record({
	degrees: fc.integer({ min: 0, max: 359 }),
	recedeX: recede,
	recedeY: recede,
});

describe.each(Object.entries(PAGES))("%s", (_, draw) => {
	test("reads in order from a flat scan", () => {
		const { lines, printed } = draw(1);
		expect(printedLines(shuffled(lines, 1))).toEqual(printed);
	});

	test("reads in order from rough boxes in a photo taken at any angle", () => {
		fc.assert(
			fc.property(seeds, cameras, (seed, camera) => {
				const { lines, printed } = draw(seed);
				expect(
					printedLines(
						shuffled(photographed(roughened(lines, seed), camera), seed),
					),
				).toEqual(printed);
			}),
			{ seed: 1, numRuns: 15 },
		);
	});
});

describe("paragraphs", () => {
	const first = wrappedProse(4, 40, 1);
	const second = wrappedProse(3, 40, 2);
	const both = [first.join("\n"), second.join("\n")];

	test("a gap parts them with a blank line", () => {
		const { fullText } = layOutText([
			...stackAt(first, 0, 0),
			...stackAt(second, 0, 124),
		]);
		expect(fullText).toBe(both.join("\n\n"));
	});

	test("a first-line indent parts them", () => {
		const lines = [
			...stackAt(first, 0, 0),
			lineAt(second[0], 30, 104),
			...stackAt(second.slice(1), 0, 130),
		];
		expect(blockTexts(lines)).toEqual(both);
	});

	test("an indent after a short line parts them when the full stop was missed", () => {
		const ended = [...first.slice(0, 3), "at last"];
		const lines = [
			...stackAt(ended, 0, 0),
			lineAt(second[0], 30, 104),
			...stackAt(second.slice(1), 0, 130),
		];
		expect(blockTexts(lines)).toEqual([ended.join("\n"), both[1]]);
	});

	test("double spacing does not part them", () => {
		expect(blockTexts(stackAt(first, 0, 0, 48))).toEqual([both[0]]);
	});

	test("a hanging indent does not part them", () => {
		const lines = [
			lineAt("1. Lift the lid and look inside.", 0, 0),
			lineAt("Take care, as it may be hot.", 30, 26),
			lineAt("2. Stir it with a wooden spoon.", 0, 52),
		];
		expect(blockTexts(lines)).toHaveLength(1);
	});

	test("a larger heading is a block of its own", () => {
		expect(
			blockTexts([lineAt("The mill", 0, 0, 40), ...stackAt(first, 0, 46)]),
		).toEqual(["The mill", both[0]]);
	});

	test("a widely spaced price list is one block", () => {
		const rows = [
			["Tea", "2.00"],
			["Cake", "3.50"],
			["Jam", "0.80"],
		];
		expect(blockTexts(tableAt(rows, [0, 400], 0, 80))).toEqual([
			"Tea 2.00\nCake 3.50\nJam 0.80",
		]);
	});

	test("a sentence that runs into the next column gets no blank line, but a block in each", () => {
		const prose = wrappedProse(12, 36, 3);
		const { fullText, blocks } = layOutText([
			...stackAt(prose.slice(0, 6), 0, 0),
			...stackAt(prose.slice(6), 400, 0),
		]);
		expect(fullText).toBe(prose.join("\n"));
		expect(blocks).toHaveLength(2);
	});
});

test("a block's box is in the image's pixels, however the page is turned", () => {
	const sideways = moved(
		stackAt(["first line", "last line"], 10, 30),
		({ x, y }) => ({ x: 500 - y, y: x }),
	);
	expect(layOutText(sideways).blocks).toEqual([
		{ text: "first line\nlast line", box: [424, 10, 46, 100] },
	]);
});

test("a drop capital stays with the first line beside it", () => {
	const lines = [
		lineAt("I", 0, 2, 70),
		...stackAt(["went down", "to the mill", "at dawn"], 45, 0),
	];
	expect(printedLines(lines)).toEqual([
		"I went down",
		"to the mill",
		"at dawn",
	]);
});

test("rows hold on a tilted receipt whose boxes are reported level", () => {
	const rows = ["Oats", "Rye flour", "Salt", "Honey", "Yeast"].map(
		(name, index) => [name, `${index}.50`],
	);
	const lines = rows.flatMap(([name, price], index) => [
		lineAt(name, 0, index * 26),
		lineAt(price, 500, index * 26 + 6 + 1.5 * index),
	]);
	expect(printedLines(lines)).toEqual(rows.map((row) => row.join(" ")));
});

test.each([
	[
		"turned corners",
		moved([lineAt("Photo by the miller", 0, 0)], ({ x, y }) => ({
			x: 420 + y,
			y: 200 - x,
		}))[0],
	],
	[
		"an upright box",
		{ text: "Photo by the miller", corners: cornersOf([420, 10, 20, 190]) },
	],
])("a vertical label with %s comes after the page", (_, label) => {
	const prose = wrappedProse(8, 40, 1);
	expect(printedLines([label, ...stackAt(prose, 0, 0)])).toEqual([
		...prose,
		label.text,
	]);
});

test("blank lines give no text and no blocks", () => {
	expect(layOutText([])).toEqual({
		fullText: "",
		blocks: [],
		lines: [],
		doubts: [],
		unread: [],
	});
	const blank = lineAt("  ", 0, 0);
	expect(layOutText([blank])).toEqual({
		fullText: "",
		blocks: [],
		lines: [],
		doubts: [],
		unread: [{ corners: blank.corners, at: 0 }],
	});
});

describe("whatever the boxes", () => {
	const coordinate = fc.oneof(
		{ weight: 20, arbitrary: fc.integer({ min: -50, max: 900 }) },
		fc.constantFrom(0, 1e9, Number.NaN, Infinity),
	);
	const point = fc.record({ x: coordinate, y: coordinate });
	const size = fc.integer({ min: 0, max: 300 });
	const quads = fc.oneof(
		fc.tuple(point, point, point, point) as fc.Arbitrary<Quad>,
		fc
			.tuple(size, size, size, fc.integer({ min: 0, max: 30 }))
			.map(([x, y, width, height]) => cornersOf([3 * x, y, width, height])),
	);
	const pages = fc
		.array(
			fc.tuple(
				quads,
				fc.constantFrom("", " and so the story goes on", " 4.50"),
			),
			{ maxLength: 60, size: "max" },
		)
		.map((lines) =>
			lines.map(([corners, words], index) => ({
				text: `n${index}${words}`,
				corners,
			})),
		);

	test("every line comes out once, in a block with a real box", () => {
		fc.assert(
			fc.property(pages, (lines) => {
				const { fullText, blocks } = layOutText(lines);
				const words = (text: string) => text.match(/\S+/g) ?? [];
				expect(words(fullText).sort()).toEqual(
					lines.flatMap(({ text }) => words(text)).sort(),
				);
				expect(blocks.flatMap(({ text }) => words(text))).toEqual(
					words(fullText),
				);
				expect(blocks.flatMap(({ box }) => box).every(Number.isFinite)).toBe(
					true,
				);
			}),
			{ seed: 2, numRuns: 300 },
		);
	});

	test("each line's range holds its text, and each doubt stays on its word", () => {
		fc.assert(
			fc.property(pages, (page) => {
				const { fullText, blocks, lines, doubts } = layOutText(
					page.map(({ text, corners }) => ({
						text: ` ${text}`,
						corners,
						doubts: [[1, 1 + text.split(" ")[0].length]],
					})),
				);
				const texts = lines.map(({ range }) => fullText.slice(...range));
				expect([...texts].sort()).toEqual(page.map(({ text }) => text).sort());
				expect(doubts.map((range) => fullText.slice(...range))).toEqual(
					texts.map((text) => text.split(" ")[0]),
				);
				expect(
					lines.filter(
						({ block }, index) => !blocks[block].text.includes(texts[index]),
					),
				).toEqual([]);
			}),
			{ seed: 4 },
		);
	});

	test("the order that the engine reports them in makes no difference", () => {
		fc.assert(
			fc.property(pages, seeds, (lines, seed) => {
				expect(layOutText(shuffled(lines, seed))).toEqual(layOutText(lines));
			}),
			{ seed: 3 },
		);
	});
});
