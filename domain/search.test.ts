import fc from "fast-check";
import {
	firstMatch,
	foldForSearch,
	matchesIn,
	matching,
	termsOf,
} from "./search";

const TEXTS = [
	"Tomato soup 4,20",
	"Vacation, Family",
	"Cat food 5kg",
	"Strawberry jam",
	"Order A4006381",
	"C++ (2nd ed.)",
];
const found = (query, texts = TEXTS) =>
	matching(texts, foldForSearch, termsOf(query));

test.each([
	["soup tomato", [0]],
	["family, vacation", [1]],
	["family,vacation", [1]],
	["“tomato soup”.", [0]],
	["tomato jam", []],
	["cat", [2]],
	["berry", [3]],
	["kg", [2]],
	["0638", [4]],
	["4,20", [0]],
	["20,4", []],
	["c++", [5]],
	["(2", [5]],
	[".*", []],
	["[a-z]", []],
	[" , ", [0, 1, 2, 3, 4, 5]],
])("%j finds texts %j", (query, positions) => {
	expect(found(query)).toEqual(positions.map((at) => TEXTS[at]));
});

test("digits match inside a number even when another starts with them", () => {
	expect(found("38", ["38 m", "4006381"])).toHaveLength(2);
});

test.each([
	["Vacation\nmy cat", "cat", [12, 15]],
	["Vacation", "cat", [2, 5]],
	["soup\nTomato soup", "soup tomato", [5, 11]],
	["Straße  ﬁn 🐕\r\n\tCafe\u0301 noir", "CAFÉ", [16, 21]],
	["Große Straße", "strasse", [6, 12]],
	["Maß", "mas", [0, 3]],
	["Tomato", "soup", undefined],
	["Tomato", " ", undefined],
])("in %j, %j leads to %j", (text, query, range) => {
	expect(firstMatch(text, query)).toEqual(range);
});

test("matches that overlap are marked as one", () => {
	expect(matchesIn("tomato, tom", termsOf("tom tomato"))).toEqual([
		[0, 6],
		[8, 11],
	]);
});

test("a word is traced to its place, whatever stands around it", () => {
	const around = fc.oneof(
		fc.string({ unit: "binary" }),
		fc.string({ unit: fc.constantFrom(..."aİßﬃé\u0301´½ \n\t🐕") }),
	);
	fc.assert(
		fc.property(around, around, (before, after) => {
			expect(firstMatch(`${before} Żœßq ${after}`, "zoessq")).toEqual([
				before.length + 1,
				before.length + 5,
			]);
		}),
		{ seed: 20, numRuns: 500 },
	);
});
