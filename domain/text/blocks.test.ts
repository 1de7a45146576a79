import fc from "fast-check";
import { cornersOf } from "../geometry";
import { nearestBox } from "../photo/tiltedBox";
import { samplePage } from "../testing/drafts";
import { blockOutlines, textOfBlock } from "./blocks";
import { editText, revertText, toggleJoin } from "./edits";

const WRAPPED =
	"The committee met on Monday to hear the infor-\nmation that had been gathered over the course of\nthe winter.";

const tapEach = (result) =>
	result.blocks.map((_, block) => textOfBlock(result, block));

function blockTextAt(result, point, reach) {
	const block = nearestBox(blockOutlines(result), point, reach);
	return block === undefined ? undefined : textOfBlock(result, block);
}

describe("a tap", () => {
	const page = samplePage([WRAPPED, "Stamp"]);
	const boxes = [
		[0, 0, 200, 200],
		[50, 50, 20, 20],
	];
	const result = {
		...page,
		lines: page.lines.map((line) => ({
			...line,
			corners: cornersOf(boxes[line.block]),
		})),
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
	const page = samplePage(["ST0P", "Pay at the klosk", "Open till ten"]);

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
			"nothing for a deleted block",
			"ST0P\n\nOpen till ten",
			["ST0P", "", "Open till ten"],
		],
		[
			"a correction whose neighbours were deleted",
			"Pay at the kiosk",
			["", "Pay at the kiosk", ""],
		],
		[
			"a correction beside a new note",
			"Pay at the kiosk\n\nMy note\n\nOpen till ten",
			["", "Pay at the kiosk", "Open till ten"],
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
		const prices = samplePage(["Large tea 2.40", "Large tea 2.90"]);
		expect(tapEach(editText(prices, "Large tea 2.90"))).toEqual([
			"",
			"Large tea 2.90",
		]);
	});

	test("no neighbour whose first word merely recurs in the block", () => {
		const song = samplePage(["We row on and on, we row", "0n to the far quay"]);
		const corrected = ["We row on and on, we row", "On to the far quay"];
		expect(tapEach(editText(song, corrected.join("\n\n")))).toEqual(corrected);
	});

	test("no piece of an unrelated text", () => {
		const rewritten = editText(
			samplePage(["Pay at the klosk", "Open till ten"]),
			"Feed the cat and water all of our plants",
		);
		expect(tapEach(rewritten)).toEqual(["", ""]);
	});

	test("what was typed where the block was backspaced away", () => {
		const withCard = (card) => `Paid by\n\n${card}\n\nThanks`;
		let result = samplePage(["Paid by", "4111 1111", "Thanks"]);
		for (const card of ["4111 ", "4", "", "[", "[removed]"])
			result = editText(result, withCard(card));
		expect(tapEach(result)).toEqual(["Paid by", "[removed]", "Thanks"]);
	});

	test("a last line that was backspaced away with its break and typed again", () => {
		const typed = ["Total 5\n", "Total 5", "Total 5\n", "Total 5\nCash"].reduce(
			(result, text) => editText(result, `${text}\n\nThanks`),
			samplePage(["Total 5\nCard", "Thanks"]),
		);
		expect(tapEach(typed)).toEqual(["Total 5\nCash", "Thanks"]);
	});

	test("nothing for the one of two twins that the caret removed", () => {
		const twins = samplePage(["Tea", "Tea", "Cake"]);
		expect(tapEach(editText(twins, "Tea\n\nCake", 0))).toEqual([
			"",
			"Tea",
			"Cake",
		]);
		expect(tapEach(editText(twins, "Tea\n\nCake", 5))).toEqual([
			"Tea",
			"",
			"Cake",
		]);
	});

	test.each([
		[
			"cut and pasted elsewhere",
			[
				"Fares\n\nDogs go free",
				"Fares\n\nDogs go free\n\nAdults 5\nChildren 2",
			],
		],
		[
			"deleted and brought back",
			[
				"Fares\n\n\n\nDogs go free",
				"Fares\n\nAdults 5\nChildren 2\n\nDogs go free",
			],
		],
		[
			"cleared with all the rest and brought back",
			["", "Fares\n\nAdults 5\nChildren 2\n\nDogs go free"],
		],
	])("a block that was %s", (_, texts) => {
		const blocks = ["Fares", "Adults 5\nChildren 2", "Dogs go free"];
		const edited = texts.reduce(
			(result, text) => editText(result, text),
			samplePage(blocks),
		);
		expect(tapEach(edited)).toEqual(blocks);
	});

	test("every block again once the edit is reverted", () => {
		expect(revertText(editText(page, "Gone"))).toEqual(page);
	});
});

describe("in a paragraph that runs on through columns, a tap gives", () => {
	const parts = [
		"The ferry leaves the north quay at ten and\ncalls at both islands on its way to the",
		"mainland, where a bus meets it on weekdays\nand takes passengers to the railway",
		"station in time for the noon train south.",
	];
	const textOf = (texts) => `Timetable\n\n${texts.join("\n")}\n\nFares`;
	const page = samplePage(["Timetable", ...parts, "Fares"], textOf(parts));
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

	test.each([0, 1, 2])("nothing for deleted part %i", (which) => {
		const edited = editText(page, textOf(parts.toSpliced(which, 1)));
		expect(tapParts(edited)).toEqual(parts.with(which, ""));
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
					tapEach(editText(samplePage(blocks), corrected.join("\n\n"))),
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
			const tapped = tapEach(editText(samplePage(blocks), edited));
			expect(tapped.map((text) => text.replace(/\s+/g, " "))).toEqual(blocks);
		}),
		{ seed: 7, numRuns: 300 },
	);
});
