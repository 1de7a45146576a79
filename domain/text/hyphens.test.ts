import { commonestWords, isWord } from "./dictionary";
import { joinLines } from "./joinLines";
import { count } from "./statistics";
import { hyphenSamples } from "./testing/hyphenSamples";

const joined = (broken: string) => joinLines(`See ${broken} here`).slice(4, -5);

test.each([
	"cost-/effective",
	"energy-/efficient",
	"COST-/EFFECTIVE",
	"Leeds-/based",
	"good-/natured",
	"built-/in",
	"re-/enter",
	"co-/owner",
	"day-to-/day",
	"helter-/skelter",
	"T-/shirt",
	"One-/way",
	"Next-/day",
	"case-/a",
	"Smith-/the",
	"'user-/friendly'",
])("%s keeps its hyphen", (word) => {
	expect(joined(word.replace("/", "\n"))).toBe(word.replace("/", ""));
});

test.each([
	"aste-/risk",
	"car-/pet",
	"neigh-/bour",
	"neigh-/bor",
	"Fin-/land",
	"IRE-/LAND",
	"Sun-/days",
	"Wash-/ington",
	"friction-/less",
	"well-in-/formed",
	"Regie-/rung",
	"gouver-/nement",
	"compa-/ny's",
	"would-/n't",
])("%s is mended", (word) => {
	expect(joined(word.replace("/", "\n"))).toBe(word.replace("-/", ""));
});

test.each(["—", "–", "--"])(
	"the dash %s at a line's end stays between its words",
	(dash) => {
		expect(
			joinLines(`It was the strangest case${dash}\na mill with no wheel.`),
		).toBe(`It was the strangest case${dash}a mill with no wheel.`);
	},
);

test("the dictionary's binary search finds its words and no others", () => {
	expect(
		commonestWords().filter((word) => !isWord(word) || isWord(`${word}qx`)),
	).toEqual([]);
});

test("at least 98% of 4,000 splits and compounds from real sentences come out right", () => {
	const samples = Object.values(hyphenSamples(2000, 2)).flat();
	expect(samples).toHaveLength(4000);
	expect(
		count(samples, ({ broken, whole }) => joined(broken) === whole) /
			samples.length,
	).toBeGreaterThanOrEqual(0.98);
});
