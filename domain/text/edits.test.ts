import fc from "fast-check";
import { cornersOf } from "../geometry";
import { KIND_RULES } from "../kinds";
import { sampleText } from "../testing/drafts";
import { editText, textResultOf, toggleJoin } from "./edits";
import { joinLines } from "./joinLines";

const WRAPPED =
	"The committee met on Monday to hear the infor-\nmation that had been gathered over the course of\nthe winter.";
const JOINED =
	"The committee met on Monday to hear the information that had been gathered over the course of the winter.";

const line = fc
	.tuple(
		fc.constantFrom("", "", "  ", "- ", "1. "),
		fc.array(
			fc.constantFrom(
				"the",
				"committee",
				"of",
				"well-known",
				"Monday",
				"and",
				"mation",
				"£5.40",
				"🐕",
			),
			{ maxLength: 10 },
		),
		fc.constantFrom(
			"",
			"",
			".",
			",",
			" infor-",
			" infor\u00ad",
			" infor\u2010",
			" infor¬",
			" well-",
			"—",
			" -",
			" ",
			"\r",
		),
	)
	.map(([start, words, end]) => start + words.join(" ") + end);
const page = fc.array(line, { maxLength: 10 }).map((lines) => lines.join("\n"));
const ink = (text) => text.replace(/[\s\u00ad\u2010¬-]/g, "");

test("Join lines makes paragraphs, and counts as an edit that Revert undoes", () => {
	const joined = toggleJoin(sampleText(WRAPPED));
	expect(joined.fullText).toBe(JOINED);
	expect(KIND_RULES.text.isEdited(joined)).toBe(true);
	expect(KIND_RULES.text.revert(joined)).toEqual(sampleText(WRAPPED));
});

test("turning Join lines off gives any text back exactly", () => {
	fc.assert(
		fc.property(page, (text) => {
			const joined = toggleJoin(sampleText(text));
			expect(joined.fullText).toBe(joinLines(text));
			expect(toggleJoin(joined)).toEqual(sampleText(text));
		}),
		{ seed: 6, numRuns: 1000 },
	);
});

test("an edit made while joined stays, and the breaks around it come back", () => {
	const edited = editText(
		toggleJoin(sampleText(WRAPPED)),
		JOINED.replace("gathered", "put together"),
	);
	expect(toggleJoin(edited).fullText).toBe(
		WRAPPED.replace("gathered", "put together"),
	);
});

test("a break inside replaced words does not come back", () => {
	const edited = editText(
		toggleJoin(sampleText(WRAPPED)),
		JOINED.replace("information", "news"),
	);
	expect(toggleJoin(edited).fullText).toBe(
		WRAPPED.replace("infor-\nmation", "news"),
	);
});

test("no sequence of typing and toggling discards an edit", () => {
	const step = fc.record({
		at: fc.nat(400),
		removed: fc.nat(6),
		typed: fc.constantFrom("", "Z", "Z-Z Z", "\n", " ", "-"),
		toggles: fc.boolean(),
	});
	fc.assert(
		fc.property(page, fc.array(step), (text, steps) => {
			let result = toggleJoin(sampleText(text));
			for (const { at, removed, typed, toggles } of steps) {
				const cut = at % (result.fullText.length + 1);
				const edited =
					result.fullText.slice(0, cut) +
					typed +
					result.fullText.slice(cut + removed);
				result = editText(result, edited);
				const toggled = toggleJoin(result);
				expect(ink(toggled.fullText)).toBe(ink(edited));
				expect(toggled.fullText).toContain(typed.trim().replace(/^-$/, ""));
				if (toggles) result = toggled;
			}
			expect(result.originalText).toBe(text);
		}),
		{ seed: 6, numRuns: 500 },
	);
});

test("a recognized result starts unjoined, with its boxes inside the image", () => {
	expect(
		textResultOf(
			[{ text: "Exit here", corners: cornersOf([-5, 10, 200, 20]) }],
			{ width: 100, height: 100 },
		),
	).toMatchObject({
		fullText: "Exit here",
		joins: null,
		blocks: [{ text: "Exit here", box: [0, 10, 100, 20] }],
		lines: [{ block: 0, range: [0, 9] }],
	});
});

test("a mended word that is backspaced over and retyped leaves no stray hyphen", () => {
	let result = toggleJoin(sampleText(WRAPPED));
	for (const word of ["informatio", "informa", "infor", "inf", "", "n", "news"])
		result = editText(result, JOINED.replace("information", word));
	expect(toggleJoin(result).fullText).toBe(
		WRAPPED.replace("infor-\nmation", "news"),
	);
});

test("pasting other text over everything turns Join lines off", () => {
	const pasted = editText(
		toggleJoin(sampleText(WRAPPED)),
		"Buy milk\nand eggs",
	);
	expect(pasted.joins).toBeNull();
});

test("pasting a corrected copy over everything can still be parted", () => {
	const correct = (text) =>
		text.replace("The", "Our").replace("winter.", "year!");
	const pasted = editText(toggleJoin(sampleText(WRAPPED)), correct(JOINED));
	expect(toggleJoin(pasted).fullText).toBe(correct(WRAPPED));
});
