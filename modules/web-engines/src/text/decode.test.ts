import { decodeWords } from "./decode";
import { spellingOf } from "./spelling";

type Step = string | Record<string, number>;

const spelling = spellingOf([["total", "invoice", "i", "ill"]]);
const wordsOf = (...steps: Step[]) =>
	decodeWords(
		steps.map(
			(step) =>
				new Map(typeof step === "string" ? [[step, 1]] : Object.entries(step)),
		),
		spelling,
	);
const decode = (...steps: Step[]) =>
	wordsOf(...steps)
		.map(({ text }) => text)
		.join(" ");

test("a held letter is read once, and twice across a blank", () => {
	expect(decode(" ", "z", "z", "o", "", "o", " ", "", " ", "7", " ")).toBe(
		"zoo 7",
	);
});

test("spelling settles a close call but not a clear one", () => {
	expect(decode(..."tota", { i: 0.6, l: 0.4 })).toBe("total");
	expect(decode(..."tota", { i: 0.99, l: 0.01 })).toBe("totai");
});

test("O and 0 follow their neighbours, and in a serial they are 0", () => {
	const likelyO = { O: 0.8, "0": 0.2 };
	expect(decode(..."INV", { "0": 0.8, O: 0.2 }, ..."ICE")).toBe("INVOICE");
	expect(decode("2", likelyO, ..."79")).toBe("2079");
	expect(decode("X", likelyO, ..."A1")).toBe("X0A1");
	expect(decode(..."4e", { o: 0.8, "0": 0.2 }, "f")).toBe("4e0f");
});

test("a code keeps its letters, its case and its digits", () => {
	expect(decode({ E: 0.95, "": 0.05 }, ..."306")).toBe("E306");
	expect(decode({ k: 0.7, K: 0.3 }, ..."T9")).toBe("kT9");
	expect(decode(..."40C", { "1": 0.6, l: 0.2, I: 0.2 })).toBe("40C1");
	expect(decode("C", { O: 0.99, "0": 0.01 }, "2")).toBe("CO2");
});

test("a doubtful space is left out of a web address, and a clear one ends it", () => {
	const www = ["w", "", "w", "", ..."w.a."];
	expect(decode(...www, { " ": 0.9, "": 0.1 }, ..."io")).toBe("www.a.io");
	expect(decode(...www, ..."io/", { " ": 0.9, "": 0.1 }, ..."total")).toBe(
		"www.a.io/ total",
	);
});

test("a doubtful space before a semicolon is left out", () => {
	expect(decode(..."total", { " ": 0.8, "": 0.2 }, ";")).toBe("total;");
});

test("punctuation is not dropped to make a word", () => {
	expect(decode("I", { "'": 0.7, "": 0.3 }, "l", "", "l")).toBe("I'll");
});

test("the ending of a contraction is spelled, though it is no word", () => {
	expect(decode(..."don'", { t: 0.6, "": 0.4 })).toBe("don't");
	const bar = { I: 0.6, l: 0.4 };
	expect(decode(..."I'", bar, "", bar)).toBe("I'll");
});

test("a semicolon's tail is no comma", () => {
	expect(decode(..."total", { ",": 0.8, "": 0.2 }, ";")).toBe("total;");
});

test("a French article is not the English I", () => {
	expect(decode(..."I'eau I've")).toBe("l'eau I've");
});

test("a faint accent on an English word is a speck, and on another word it is kept", () => {
	expect(decode("t", { ó: 0.95, o: 0.05 }, ..."tal")).toBe("total");
	expect(decode(..."le", { ó: 0.95, o: 0.05 }, "n")).toBe("león");
});

describe("a word's probability", () => {
	const probabilities = (...steps: Step[]) =>
		wordsOf(...steps).map(({ probability }) => Number(probability.toFixed(2)));

	test("falls for the word with the unsure letter alone", () => {
		expect(probabilities(..."7 tota", { l: 0.6, i: 0.4 }, ..." 8")).toEqual([
			1, 0.6, 1,
		]);
	});

	test("does not fall when only a letter's position is unsure", () => {
		expect(probabilities("4", { "4": 0.5, "": 0.5 }, "2")).toEqual([1]);
	});

	test("falls on both sides of an unsure space", () => {
		expect(probabilities("4", { " ": 0.7, "": 0.3 }, "2")).toEqual([0.7, 0.7]);
	});
});

test("only a listed word with no mark on it is familiar", () => {
	expect(
		wordsOf(..."Total total, 4.50 totai").map(({ familiar }) => familiar),
	).toEqual([true, false, false, false]);
});

test("a dash between spaces is a hyphen unless it is clearly long", () => {
	const unsure = { "—": 0.8, "-": 0.2 };
	expect(decode(..."4 ", unsure, ..." 5")).toBe("4 - 5");
	expect(decode(..."4 — 5")).toBe("4 — 5");
	expect(decode("4", unsure, "5")).toBe("4—5");
});
