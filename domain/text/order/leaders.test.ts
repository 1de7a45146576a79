import { layOutText } from "../layout";
import { lineAt, tableAt } from "../testing/drawing";

const textOf = (rows: string[][], xs = [0, 600]) =>
	layOutText(tableAt(rows, xs, 0)).fullText;

test.each([
	[
		"in the line",
		[
			["Foreword ........ ix"],
			["1 The wheel . . . . . . .3"],
			["2 The stones……18"],
		],
	],
	[
		"as stray dots",
		[
			["Foreword .", "ix"],
			["1 The wheel ..", ".3"],
			["2 The stones", ". 18"],
		],
	],
	[
		"as boxes of their own",
		[
			["Foreword", ".......", "ix"],
			["1 The wheel", ". . . . .", "3"],
			["2 The stones", "", "18"],
		],
	],
])("leaders read %s leave each title with its page", (_, rows) => {
	expect(textOf(rows, [0, 400, 600])).toBe(
		"Foreword ix\n1 The wheel 3\n2 The stones 18",
	);
});

test.each([
	["Soup........4.50", "Soup 4.50"],
	["Interest ........ .08", "Interest .08"],
	[
		"He waited . . . and waited.... Then 3",
		"He waited . . . and waited.... Then 3",
	],
	["Name ..........", "Name .........."],
])("%p reads as %p", (line, text) => {
	expect(textOf([[line]])).toBe(text);
});

test.each([
	[
		"decimal points",
		[
			["Small", ".25"],
			["Medium", ".50"],
			["Large", ".75"],
		],
	],
	[
		"marks for missing values",
		[
			["Oats", "..", "14"],
			["Rye", "7", "9"],
		],
	],
])("a table keeps its %s", (_, rows) => {
	expect(textOf(rows, [0, 400, 600])).toBe(
		rows.map((row) => row.join(" ")).join("\n"),
	);
});

test("a doubt after a leader stays on its word", () => {
	const { fullText, doubts } = layOutText([
		{ ...lineAt("Soup ...... 4.50", 0, 0), doubts: [[12, 16]] },
	]);
	expect(doubts.map((range) => fullText.slice(...range))).toEqual(["4.50"]);
});
