import fc from "fast-check";
import type { TextLine } from "../../findings";
import { joinLines } from "../joinLines";
import { layOutText } from "../layout";
import {
	lineAt,
	PITCH,
	photographed,
	roughened,
	shuffled,
	wordByWord,
} from "../testing/drawing";

const typed = (text: string) =>
	text
		.split("\n")
		.flatMap((line, index) =>
			line ? [lineAt(line.trim(), 10 * line.search(/\S/), index * PITCH)] : [],
		);
const textOf = (lines: TextLine[]) => layOutText(lines).fullText;

describe.each([
	[
		"Python",
		"class Mill:\n    def grind(self, sacks):\n        for sack in sacks:\n            sack.empty()\n\n    def stop(self):\n        return None",
	],
	[
		"JavaScript",
		"function weigh(sacks) {\n  let sum = 0;\n  for (const sack of sacks) {\n    sum += sack.weight;\n  }\n  return sum;\n}",
	],
	[
		"YAML",
		"mill:\n  wheel:\n    spokes: 12\n  stones:\n    - upper\n    - lower",
	],
	["JSON", '{\n  "wheel": {\n    "spokes": 12\n  },\n  "open": true\n}'],
	["HTML", "<nav>\n  <ul>\n    <li>Flour</li>\n  </ul>\n</nav>"],
	[
		"an excerpt that starts indented",
		"        total += price\n    print(total)\nmain()",
	],
	[
		"code between paragraphs",
		"Call it once for each of the sacks.\n\nfor sack in sacks:\n    grind(sack)\n\nThe flour falls into the bin below.",
	],
])("%s", (_, code) => {
	test("keeps its indentation in a photo", () => {
		const recede = fc
			.integer({ min: -10, max: 10 })
			.map((percent) => percent / 100);
		fc.assert(
			fc.property(
				fc.nat(1e6),
				fc.record({ degrees: fc.nat(359), recedeX: recede, recedeY: recede }),
				(seed, camera) => {
					expect(
						textOf(
							shuffled(
								photographed(roughened(typed(code), seed), camera),
								seed,
							),
						),
					).toBe(code);
				},
			),
			{ seed: 1, numRuns: 30 },
		);
	});

	test("keeps it when each word has its own box", () => {
		expect(textOf(wordByWord(typed(code)))).toBe(code);
	});

	test("is left alone by joining lines", () => {
		expect(joinLines(code)).toBe(code);
	});
});

test("a line's range starts after its indentation", () => {
	const { fullText, lines } = layOutText(typed("if ready:\n    start()"));
	expect(lines.map(({ range }) => fullText.slice(...range))).toEqual([
		"if ready:",
		"start()",
	]);
});

test.each([
	[
		"prose",
		"    The mill (built in 1820) stands by\nthe river; its wheel(s) still turn;\nand if the water is high enough:\n    It grinds the corn.",
	],
	[
		"verse",
		"The wheel goes round;\n    the stones go too;\nthe corn is ground,\n    for me and you;",
	],
	["centred lines", "     Open day\nSaturday (all day)\n   Entry: free"],
	[
		"a receipt",
		"OAT MILK(1L) 2.40\n  2 x 1.20 = 2.40\nRYE LOAF(L) 3.10\n  1 x 3.10 = 3.10",
	],
	[
		"a centred card",
		"      Ada Brook\n     tel: 5550123\nemail: ada@example.org",
	],
])("%s gains no indentation", (_, text) => {
	expect(textOf(typed(text))).not.toMatch(/^ /m);
});
