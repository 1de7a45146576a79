import { rankNames, splitAtLastComma, suggestNames } from "./labelSuggestions";

const ranked = rankNames([
	{ labels: ["Dog", "cafe", "Hot dog"] },
	{ labels: ["Dog", "Café"] },
	{ labels: ["Café"] },
	{ labels: [] },
]);

test("spellings of a name count together, under the commonest", () => {
	expect(ranked.map(({ name, uses }) => [name, uses])).toEqual([
		["Café", 3],
		["Dog", 2],
		["Hot dog", 1],
	]);
});

test("typing narrows by the name after the last comma, ignoring case and accents", () => {
	expect(suggestNames(ranked, new Set(), "Café, DÖ")).toEqual([
		"Dog",
		"Hot dog",
	]);
	expect(suggestNames(ranked, new Set(), ".*")).toEqual([]);
});

test("names that the scan has are not suggested", () => {
	expect(suggestNames(ranked, new Set(["cafe"]), "")).toEqual([
		"Dog",
		"Hot dog",
	]);
});

test("at most eight are suggested", () => {
	expect(
		suggestNames(rankNames([{ labels: [..."abcdefghij"] }]), new Set(), ""),
	).toEqual([..."abcdefgh"]);
});

test("parting the field loses nothing typed", () => {
	expect(splitAtLastComma("a, b, c")).toEqual(["a, b,", " c"]);
	expect(splitAtLastComma("abc")).toEqual(["", "abc"]);
});
