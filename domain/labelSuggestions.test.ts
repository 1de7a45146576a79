import {
	rankOwnFirst,
	splitAtLastComma,
	suggestNames,
} from "./labelSuggestions";
import { rankNames } from "./labelsInUse";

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
	expect(suggestNames(ranked, [], "Café, DÖ")).toEqual(["Dog", "Hot dog"]);
	expect(suggestNames(ranked, [], ".*")).toEqual([]);
});

test("names that the scan has are not suggested", () => {
	expect(suggestNames(ranked, ["cafe"], "")).toEqual(["Dog", "Hot dog"]);
});

test("names that are already typed are not suggested", () => {
	expect(suggestNames(ranked, [], " CAFE , ")).toEqual(["Dog", "Hot dog"]);
	expect(suggestNames(ranked, [], "dog")).toEqual(["Hot dog"]);
});

test("the person's own labels come before commoner recognized ones", () => {
	const scans = [
		{ labels: ["Dog", "Rex"], ownLabels: ["Rex"] },
		{ labels: ["Dog", "Ball"], ownLabels: [] },
	];
	expect(suggestNames(rankOwnFirst(scans), [], "")).toEqual([
		"Rex",
		"Dog",
		"Ball",
	]);
});

test("at most eight are suggested", () => {
	expect(
		suggestNames(rankNames([{ labels: [..."abcdefghij"] }]), [], ""),
	).toEqual([..."abcdefgh"]);
});

test("parting the field loses nothing typed", () => {
	expect(splitAtLastComma("a, b, c")).toEqual(["a, b,", " c"]);
	expect(splitAtLastComma("abc")).toEqual(["", "abc"]);
});
