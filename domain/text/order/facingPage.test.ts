import fc from "fast-check";
import type { TextLine } from "../../findings";
import { layOutText } from "../layout";
import {
	lineAt,
	moved,
	roughened,
	stackAt,
	tableAt,
	wrappedProse,
} from "../testing/drawing";

const IMAGE = { width: 800, height: 800 };
const textOf = (lines: TextLine[]) => layOutText(lines, IMAGE).fullText;

function turned(lines: TextLine[], quarters: number): TextLine[] {
	return quarters === 0
		? lines
		: turned(
				moved(lines, ({ x, y }) => ({ x: IMAGE.height - y, y: x })),
				quarters - 1,
			);
}

test("a slice of the facing page comes last and apart, on either side and any way up", () => {
	fc.assert(
		fc.property(
			fc.record({
				seed: fc.nat(1e6),
				letters: fc.integer({ min: 3, max: 25 }),
				onLeft: fc.boolean(),
				drop: fc.nat(25),
				quarters: fc.nat(3),
			}),
			({ seed, letters, onLeft, drop, quarters }) => {
				const page = wrappedProse(9, 46, seed);
				const slice = wrappedProse(8, 46, seed + 1).map((text) =>
					(onLeft ? text.slice(-letters) : text.slice(0, letters)).trim(),
				);
				const lines = [
					...stackAt(page, onLeft ? 10 * letters + 50 : 40, 100),
					...stackAt(
						slice,
						onLeft ? 0 : IMAGE.width - 10 * letters,
						100 + drop,
					),
				];
				const [first, ...rest] = textOf(
					turned(roughened(lines, seed), quarters),
				).split("\n\n");
				expect(first).toBe(page.join("\n"));
				expect(rest.join("\n")).toBe(slice.join("\n"));
			},
		),
		{ seed: 1, numRuns: 200 },
	);
});

test("a stray character just past the slice goes with it", () => {
	const page = wrappedProse(9, 46, 1);
	const lines = [
		lineAt("7", 80, 20),
		...stackAt(["e mill", "d wait", "r news", "e town"], 0, 100),
		...stackAt(page, 150, 100),
	];
	expect(textOf(lines).split("\n\n")[0]).toBe(page.join("\n"));
});

test.each([
	[
		"two columns in another language",
		[0, 400].flatMap((x) =>
			stackAt(
				[
					"steht die alte Muehle am Fluss.",
					"dort mahlt der Mueller das Korn",
					"und wartet auf den naechsten",
					`seiner ${x} Wagen aus der Stadt`,
				],
				x,
				0,
			),
		),
	],
	[
		"two columns",
		[
			...stackAt(wrappedProse(8, 36, 1), 1, 0),
			...stackAt(wrappedProse(8, 36, 2), 400, 0),
		],
	],
	[
		"a price list",
		tableAt(
			[
				["leek and potato soup", "4.50"],
				["bread and salted butter", "2.10"],
				["a pot of tea for two", "3.00"],
			],
			[0, 760],
			0,
		),
	],
	[
		"a terminal's table",
		tableAt(
			[
				["init", "start an empty project here"],
				["mv", "move or rename a single file"],
				["rm", "remove a file from the tree"],
			],
			[0, 120],
			0,
		),
	],
	[
		"a lettered list",
		[
			...stackAt(["a)", "b)", "c)"], 0, 0, 52),
			...stackAt(wrappedProse(6, 46, 1), 40, 0),
		],
	],
	[
		"a chat",
		[
			"are you there",
			"yes, on the train to town now",
			"good",
			"it should be in by half past six",
			"see you then",
			"wait for me by the main gate",
		].map((text, index) => lineAt(text, index % 2 ? 400 : 12, 60 * index)),
	],
])("%s cropped to its edge keeps its order", (_, lines) => {
	expect(textOf(lines)).toBe(layOutText(lines).fullText);
});
