import fc from "fast-check";
import { joinLines } from "./joinLines";
import { wrappedProse } from "./testing/drawing";

const text = (...lines: string[]) => lines.join("\n");

test.each([
	[
		"a wrapped sentence",
		["The mill stands where the river", "bends towards the sea."],
	],
	[
		"a sentence that ends with its line",
		[
			"The mill stands where the river",
			"bends towards the open marshes.",
			"Nobody has worked it for years,",
			"though the wheel still turns.",
		],
	],
	[
		"a break before a name",
		["Last week we went to visit our old friend", "Margaret in the city."],
	],
	[
		"a break before a number",
		["The mill was built in the spring of", "1820 by two brothers."],
	],
	[
		"a price inside a sentence",
		[
			"A ticket for the whole day costs from £4.50",
			"and can be bought at the gate.",
		],
	],
	[
		"a narrow column",
		[
			"The wheel turns all of",
			"the year, and the",
			"miller sells flour",
			"on market days.",
		],
	],
	[
		"a wrapped list item",
		["1. Lift the lid and stir the mixture", "until it is smooth."],
	],
])("joins %s", (_, lines) => {
	expect(joinLines(text(...lines))).toBe(lines.join(" "));
});

test.each([
	[
		"a numbered list",
		["Bring all of these things to the", "1. Your ticket", "2. A warm coat"],
	],
	[
		"a lettered list",
		["a) open the gate by the river", "b) walk along the narrow path"],
	],
	[
		"bullets",
		[
			"• flour from the mill by the river",
			"• salt from the marshes",
			"- water",
		],
	],
	["a shopping list", ["milk", "brown bread", "six large eggs", "tea"]],
	[
		"an address",
		[
			"Brook and Sons,",
			"12 Ferry Lane,",
			"Millbridge MB1 2AB",
			"hello@example.org",
		],
	],
	[
		"receipt rows",
		[
			"leek and potato soup of the day 4.50",
			"bread and salted butter 2.10",
			"TOTAL £6.60",
		],
	],
	[
		"a dish and its description",
		["Leek and potato soup of the day 4.50", "with bread and butter"],
	],
	[
		"table rows",
		["apples from the north field 14", "pears from the south field 9"],
	],
	[
		"form fields",
		["name: Ada Mary Brook of Millbridge", "place of work: the old mill"],
	],
	["a decorated heading", ["-SALES RECEIPT-", "OAT MILK"]],
	[
		"a sentence to a line",
		[
			"The gates open at nine each morning.",
			"Dogs must be kept on a lead.",
			"Please take your litter home.",
		],
	],
	[
		"blank lines",
		["The mill stands where the river", "", "bends towards the sea.", ""],
	],
])("leaves %s alone", (_, lines) => {
	expect(joinLines(text(...lines))).toBe(text(...lines));
});

test.each([
	"History",
	"A Short History of the Water Mill",
	"Why the old mill stopped its wheel",
])("keeps the heading %p apart", (heading) => {
	expect(
		joinLines(
			text(
				heading,
				"The mill stands where the river",
				"bends towards the sea.",
			),
		),
	).toBe(
		text(heading, "The mill stands where the river bends towards the sea."),
	);
});

test("a short last line ends its paragraph", () => {
	const paragraphs = [
		["The mill stands where the river", "bends."],
		["Nobody has worked it for some", "years."],
	];
	expect(joinLines(text(...paragraphs.flat()))).toBe(
		text(...paragraphs.map((lines) => lines.join(" "))),
	);
});

test.each([
	"exam-ple",
	"Ameri-can",
	"self-ish",
	"high-light",
	"un-known",
	"six-teen",
	"thous-and",
	"INFOR-MATION",
	"re-port",
	"to-day",
])("mends %s", (word) => {
	expect(joinLines(`See ${word.replace("-", "-\n")} here`)).toBe(
		`See ${word.replace("-", "")} here`,
	);
});

test.each([
	"well-\nknown",
	"twenty-\nfive",
	"COVID-\n19",
	"e-\nmail",
	"self-\nservice",
	"Anglo-\nSaxon",
	"12-\nmonth",
	"US-\nbased",
	"part-\ntime",
	"state-of-\nthe-art",
	"mother-\nin-law",
	"example.org/old-\nmill",
])("keeps the hyphen of %j", (word) => {
	expect(joinLines(`See ${word} here`)).toBe(
		`See ${word.replace("\n", "")} here`,
	);
});

test("the text's own spelling settles a hyphen", () => {
	expect(joinLines("A mill-race. The mill-\nrace")).toBe(
		"A mill-race. The mill-race",
	);
	expect(joinLines("A crossbeam. The cross-\nbeam")).toBe(
		"A crossbeam. The crossbeam",
	);
});

test.each([
	["a soft hyphen", "well\u00ad\nness", "wellness"],
	["a suspended hyphen", "pre-\nand post-war", "pre- and post-war"],
	[
		"a dash",
		"The wheel had stopped at last—\nor so we thought.",
		"The wheel had stopped at last—or so we thought.",
	],
	[
		"Windows line ends",
		"The mill stands where the \r\n  river bends.\r\n",
		"The mill stands where the river bends.\r\n",
	],
])("joins across %s", (_, wrapped, joined) => {
	expect(joinLines(wrapped)).toBe(joined);
});

test("100,000 characters of prose become one line", () => {
	const lines = wrappedProse(2800, 40, 1);
	expect(joinLines(lines.join("\n"))).toBe(lines.join(" "));
});

describe("on any text", () => {
	const pieces = fc.constantFrom(
		"\n",
		"\n",
		"\n",
		"\n\n",
		" ",
		"\r",
		"\t",
		"-",
		"-\n",
		"\u00ad",
		"—",
		".",
		":",
		"1. ",
		"• ",
		"4.50",
		"7",
		" the",
		"a",
		"Mill",
		"well",
		"the river runs past the old mill",
		"Here the water turns a great wheel",
		"NO PARKING ON THE",
		"é",
		"😀",
	);
	const texts = fc
		.array(pieces, { maxLength: 60, size: "max" })
		.map((parts) => parts.join(""));

	test("joining twice is the same as joining once", () => {
		fc.assert(
			fc.property(texts, (original) => {
				const joined = joinLines(original);
				expect(joinLines(joined)).toBe(joined);
			}),
			{ seed: 1, numRuns: 3000 },
		);
	});

	test("only line breaks and the hyphens before them are lost", () => {
		const kept = (value: string) => value.replace(/[\s\u00ad-]/g, "");
		const hyphens = (value: string) => value.split("-").length - 1;
		fc.assert(
			fc.property(texts, (original) => {
				const joined = joinLines(original);
				expect(kept(joined)).toBe(kept(original));
				expect(hyphens(joined)).toBeGreaterThanOrEqual(
					hyphens(original.replace(/-\s*\n/g, "")),
				);
			}),
			{ seed: 2, numRuns: 1000 },
		);
	});
});
