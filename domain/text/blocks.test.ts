import fc from "fast-check";
import { sampleText } from "../testing/drafts";
import { blockTextAt } from "./blocks";
import { editText, toggleJoin } from "./edits";

const WRAPPED =
	"The committee met on Monday to hear the infor-\nmation that had been gathered over the course of\nthe winter.";

/** Blocks 100 px apart, from the top down. */
const pageOf = (texts) => ({
	...sampleText(texts.join("\n\n")),
	blocks: texts.map((text, at) => ({ text, box: [0, 100 * at, 200, 50] })),
});
const tapEach = (result) =>
	result.blocks.map((_, at) => blockTextAt(result, { x: 5, y: 100 * at }, 10));

describe("a tap", () => {
	const result = {
		...sampleText(`${WRAPPED}\n\nStamp`),
		blocks: [
			{ text: WRAPPED, box: [0, 0, 200, 200] },
			{ text: "Stamp", box: [50, 50, 20, 20] },
		],
	};

	test("gives the smallest block under the finger", () => {
		expect(blockTextAt(result, { x: 60, y: 60 }, 10)).toBe("Stamp");
	});

	test("gives a block within reach, and nothing beyond", () => {
		expect(blockTextAt(result, { x: 210, y: 60 }, 10)).toBe(WRAPPED);
		expect(blockTextAt(result, { x: 211, y: 60 }, 10)).toBeUndefined();
	});

	test("gives joined text while Join lines is on", () => {
		expect(blockTextAt(toggleJoin(result), { x: 5, y: 5 }, 10)).toBe(
			"The committee met on Monday to hear the information that had been gathered over the course of the winter.",
		);
	});
});

describe("after an edit, a tap gives", () => {
	const page = pageOf(["ST0P", "Pay at the klosk", "Open till ten"]);

	test.each([
		[
			"corrected words",
			"STOP\n\nPay at the kiosk\n\nOpen till ten",
			["STOP", "Pay at the kiosk", "Open till ten"],
		],
		[
			"words added at either end",
			"ST0P\n\nPlease Pay at the klosk first\n\nOpen till ten",
			["ST0P", "Please Pay at the klosk first", "Open till ten"],
		],
		[
			"no paragraph that was typed between",
			"ST0P\n\nMy note\n\nPay at the klosk\n\nOpen till ten\n\nAnother",
			["ST0P", "Pay at the klosk", "Open till ten"],
		],
		[
			"a deleted block as it was recognized",
			"ST0P\n\nOpen till ten",
			["ST0P", "Pay at the klosk", "Open till ten"],
		],
		[
			"a correction whose neighbours were deleted",
			"Pay at the kiosk",
			["ST0P", "Pay at the kiosk", "Open till ten"],
		],
		[
			"a correction beside a new note",
			"Pay at the kiosk\n\nMy note\n\nOpen till ten",
			["ST0P", "Pay at the kiosk", "Open till ten"],
		],
		[
			"both halves of a block that was split",
			"ST0P\n\nPay at\n\nthe kiosk\n\nOpen till ten",
			["ST0P", "Pay at\n\nthe kiosk", "Open till ten"],
		],
		[
			"no neighbour that was merged with it",
			"ST0P Pay at the kiosk\nOpen till ten",
			["ST0P", "Pay at the kiosk", "Open till ten"],
		],
	])("%s", (_, edited, expected) => {
		expect(tapEach(editText(page, edited))).toEqual(expected);
	});

	test("never a similar block in place of a deleted one", () => {
		const prices = pageOf(["Large tea 2.40", "Large tea 2.90"]);
		expect(tapEach(editText(prices, "Large tea 2.90"))).toEqual([
			"Large tea 2.40",
			"Large tea 2.90",
		]);
	});

	test("no neighbour whose first word merely recurs in the block", () => {
		const song = pageOf(["We row on and on, we row", "0n to the far quay"]);
		const corrected = ["We row on and on, we row", "On to the far quay"];
		expect(tapEach(editText(song, corrected.join("\n\n")))).toEqual(corrected);
	});

	test("no piece of an unrelated text", () => {
		const rewritten = editText(
			pageOf(["Pay at the klosk", "Open till ten"]),
			"A b c d e\n\nf g h i",
		);
		expect(tapEach(rewritten)).toEqual(["Pay at the klosk", "Open till ten"]);
	});
});

describe("in a paragraph that runs on through columns, a tap gives", () => {
	const parts = [
		"The ferry leaves the north quay at ten and\ncalls at both islands on its way to the",
		"mainland, where a bus meets it on weekdays\nand takes passengers to the railway",
		"station in time for the noon train south.",
	];
	const textOf = (texts) => `Timetable\n\n${texts.join("\n")}\n\nFares`;
	const page = {
		...pageOf(["Timetable", ...parts, "Fares"]),
		fullText: textOf(parts),
		originalText: textOf(parts),
	};
	const tapParts = (result) => tapEach(result).slice(1, -1);

	test("each column's part alone", () => {
		expect(tapParts(page)).toEqual(parts);
		expect(tapParts(toggleJoin(page))).toEqual(
			parts.map((part) => part.replace("\n", " ")),
		);
	});

	test("a corrected letter in its own part", () => {
		fc.assert(
			fc.property(fc.nat(2), fc.nat(), (which, where) => {
				const corrected = parts.with(
					which,
					[...parts[which]]
						.toSpliced(where % parts[which].length, 0, "x")
						.join(""),
				);
				expect(tapParts(editText(page, textOf(corrected)))).toEqual(corrected);
			}),
			{ seed: 7, numRuns: 500 },
		);
	});

	test.each([0, 1, 2])("deleted part %i as it was recognized", (which) => {
		const edited = editText(page, textOf(parts.toSpliced(which, 1)));
		expect(tapParts(edited)).toEqual(parts);
	});
});

test("a corrected letter shows in its own block and no other, even among twins", () => {
	const block = fc.constantFrom(
		"Tickets",
		"Ferry at ten",
		"Ferry at two",
		"Dogs go free on deck",
		"£5.40",
	);
	fc.assert(
		fc.property(
			fc.array(block, { minLength: 1 }),
			fc.nat(),
			fc.nat(),
			(blocks, which, where) => {
				const corrected = blocks.map((text, at) =>
					at === which % blocks.length
						? [...text].toSpliced(where % text.length, 0, "x").join("")
						: text,
				);
				expect(
					tapEach(editText(pageOf(blocks), corrected.join("\n\n"))),
				).toEqual(corrected);
			},
		),
		{ seed: 7, numRuns: 1000 },
	);
});

test("moving blank lines about never changes which words a tap gives", () => {
	const blocks = [
		"Ferry times",
		"The ferry leaves the north quay at ten and calls at both islands",
		"A bus meets the ferry on weekdays and takes passengers to the station",
		"Dogs go free",
	];
	const words = blocks.join(" ").split(" ");
	const gap = fc.constantFrom(" ", " ", " ", " ", " ", " ", "\n", "\n\n");
	fc.assert(
		fc.property(fc.tuple(...words.map(() => gap)), (gaps) => {
			const edited = words.map((word, at) => word + gaps[at]).join("");
			const tapped = tapEach(editText(pageOf(blocks), edited));
			expect(tapped.map((text) => text.replace(/\s+/g, " "))).toEqual(blocks);
		}),
		{ seed: 7, numRuns: 300 },
	);
});
