import type { Chances } from "./chances";
import { decodeText } from "./decode";
import { withLatinSigns } from "./latinSigns";
import { spellingOf } from "./spelling";

type Step = string | Record<string, number>;

const spelling = spellingOf([["total", "invoice", "i", "ill"]]);
const chancesFrom = (steps: Step[]): Chances[] =>
	steps.map(
		(step) =>
			new Map(typeof step === "string" ? [[step, 1]] : Object.entries(step)),
	);
const decode = (...steps: Step[]) => decodeText(chancesFrom(steps), spelling);

describe("decoding", () => {
	test("a held letter is read once, and twice across a blank", () => {
		expect(decode(" ", "z", "z", "o", "", "o", " ", "", " ", "7", " ")).toBe(
			"zoo 7",
		);
	});

	test("spelling settles a close call but not a clear one", () => {
		expect(decode(..."tota", { i: 0.6, l: 0.4 })).toBe("total");
		expect(decode(..."tota", { i: 0.99, l: 0.01 })).toBe("totai");
	});

	test("O and 0 follow their neighbours, and a code keeps its mix", () => {
		expect(decode(..."INV0ICE 2O79 X0A1")).toBe("INVOICE 2079 X0A1");
	});

	test("a code keeps its letters, its case and its digits", () => {
		expect(decode({ E: 0.95, "": 0.05 }, ..."306")).toBe("E306");
		expect(decode({ k: 0.7, K: 0.3 }, ..."T9")).toBe("kT9");
		expect(decode(..."40C", { "1": 0.6, l: 0.2, I: 0.2 })).toBe("40C1");
	});

	test("a doubtful space is left out of a web address, except where it may end", () => {
		const space = { " ": 0.9, "": 0.1 };
		expect(decode(..."w", "", "w", "", ..."w.a.", space, ..."io")).toBe(
			"www.a.io",
		);
		expect(decode(..."w", "", "w", "", ..."w.a.io/", space, ..."total")).toBe(
			"www.a.io/ total",
		);
	});

	test("a doubtful stop before a small letter is a comma", () => {
		const stop = { ".": 0.55, ",": 0.45 };
		expect(decode(..."total", stop, ..." invoice")).toBe("total, invoice");
		expect(decode(..."total", stop, ..." Invoice")).toBe("total. Invoice");
	});

	test("a bullet stands apart from its item", () => {
		expect(decode(..."·total")).toBe("• total");
		expect(decode("•", "", "•", ..." 1234")).toBe("•• 1234");
	});

	test("punctuation is not dropped to make a word", () => {
		expect(decode("I", { "'": 0.7, "": 0.3 }, "l", "", "l")).toBe("I'll");
	});

	test("a French article is not the English I", () => {
		expect(decode(..."I'eau I've")).toBe("l'eau I've");
	});
});

describe("the Latin head", () => {
	const read = (reader: Step[], head: Step[], odds = 1) =>
		decodeText(
			withLatinSigns(chancesFrom(reader), chancesFrom(head), odds),
			spelling,
		);

	test("a sign replaces what the reader took it for, or fills its gap", () => {
		expect(read(["f", "", "5"], ["£", "£", ""])).toBe("£5");
		expect(read(["", "", "4"], ["€", "€", ""])).toBe("€4");
	});

	test("a mark goes only on a letter that can take it", () => {
		expect(read(["c", "x"], ["\u0327", "\u0327"])).toBe("çx");
	});

	test("a faint mark depends on the odds of accents", () => {
		const faint = [{ "\u0308": 0.8, "": 0.2 }];
		expect(read(["o"], faint, 1)).toBe("ö");
		expect(read(["o"], faint, 0.02)).toBe("o");
	});

	test("a space that the reader missed is put back", () => {
		expect(read(["1", { "": 0.98, " ": 0.02 }, "2"], ["", " ", ""])).toBe(
			"1 2",
		);
	});
});
