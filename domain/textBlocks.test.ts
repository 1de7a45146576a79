import fc from "fast-check";
import { sampleText } from "./testing/drafts";
import { blockTextAt } from "./textBlocks";
import { editText, toggleJoin } from "./textEdits";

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
			"a split block whole",
			"ST0P\n\nPay at\n\nthe klosk\n\nOpen till ten",
			["ST0P", "Pay at the klosk", "Open till ten"],
		],
	])("%s", (_, edited, expected) => {
		expect(tapEach(editText(page, edited))).toEqual(expected);
	});

	test("no piece of an unrelated text", () => {
		const rewritten = editText(
			pageOf(["Pay at the klosk", "Open till ten"]),
			"A b c d e\n\nf g h i",
		);
		expect(tapEach(rewritten)).toEqual(["Pay at the klosk", "Open till ten"]);
	});
});

test("a corrected word shows in its own block and no other", () => {
	const block = fc.array(fc.constantFrom("the", "ferry", "at", "ten", "£5"), {
		minLength: 1,
		maxLength: 8,
	});
	const blocks = fc.uniqueArray(block, {
		minLength: 1,
		maxLength: 6,
		selector: String,
	});
	fc.assert(
		fc.property(blocks, fc.nat(), fc.nat(), (blocks, which, where) => {
			const page = pageOf(blocks.map((words) => words.join(" ")));
			const corrected = blocks.map((words, at) =>
				(at === which % blocks.length
					? words.with(where % words.length, "right")
					: words
				).join(" "),
			);
			expect(tapEach(editText(page, corrected.join("\n\n")))).toEqual(
				corrected,
			);
		}),
		{ seed: 7, numRuns: 1000 },
	);
});
