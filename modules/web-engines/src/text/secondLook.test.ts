import { decodeWords } from "./decode";
import { lineConfidence } from "./probabilities";
import { withSecondLook } from "./secondLook";
import { spellingOf } from "./spelling";
import { stripOver } from "./strip";

const spelling = spellingOf([["off", "of", "take", "the", "lid"]]);

function decoding(path) {
	const steps = path.map(
		(step) =>
			new Map(typeof step === "string" ? [[step, 1]] : Object.entries(step)),
	);
	return { steps, words: decodeWords(steps, spelling) };
}

function look(first, second = []) {
	const decode = jest.fn((_part) => decoding(second));
	const strip = stripOver({ width: 10 * first.length, height: 25 });
	const words = withSecondLook(strip, decoding(first), decode, spelling);
	return {
		words,
		text: words.map(({ text }) => text).join(" "),
		parts: decode.mock.calls.map(([part]) => part),
	};
}

test("a sure line is read once", () => {
	expect(look([..."take the lid"]).parts).toEqual([]);
});

const CROWDED = [..."take of", { f: 0.6, "": 0.4 }, ..."f the lid"];

test("only the unsure word is read again, and the cut letters beside it are left out", () => {
	const { text, parts } = look(CROWDED, [..."c of", "", ..."f l"]);
	expect(text).toBe("take off the lid");
	expect(parts).toMatchObject([{ centre: { x: 70 }, length: 80 }]);
	expect(parts[0].stretch).toBeGreaterThan(1);
});

test("a second reading that runs into the neighbours is not used", () => {
	expect(look(CROWDED, [..."eof", "", ..."ft"]).text).toBe("take of the lid");
});

test("a long-held digit may be two, and stays doubtful where the views differ", () => {
	const { text, words } = look([..."13338"], [..."13", "", ..."38"]);
	expect(text).toBe("1338");
	expect(words[0].probability).toBeLessThan(0.8);
});

test("a long-held digit that both views read once stays sure", () => {
	expect(look([..."13338"], [..."133338"]).words).toMatchObject([
		{ text: "138", probability: 1 },
	]);
});

test("a less sure second reading does not replace the first", () => {
	const [first, second] = [
		{ "8": 0.85, "6": 0.15 },
		{ "8": 0.4, "6": 0.6 },
	];
	expect(look(["4", first], ["4", second]).text).toBe("48");
});

test("doubt between zero and O does not make a lone zero illegible", () => {
	expect(lineConfidence(decoding([{ "0": 0.6, O: 0.4 }]).steps)).toBe(1);
});
