import fc from "fast-check";
import { parseScan } from "./migrations";
import { SCAN_KINDS } from "./scan";
import { samplePage } from "./testing/drafts";
import { textOfBlock } from "./text/blocks";
import { editText, revertText, toggleJoin } from "./text/edits";

const fixture = (format, kind) =>
	require(`@/test/fixtures/format-${format}/${kind}.json`);
const blockTexts = (result) =>
	result.blocks.map((_, block) => textOfBlock(result, block));

/** Through a record of format 1, which has no ranges. */
function migrated({ fullText, originalText, blocks, joins }) {
	return parseScan({
		...fixture(1, "text"),
		result: { fullText, originalText, blocks, joins },
	}).result;
}

const BLOCKS = [
	"Minutes",
	"The committee met on Monday to hear the infor-\nmation that had been gathered over the course of\nthe winter.",
	"Card 4111 2222 3333",
	"Total 18.50",
];
const page = samplePage(BLOCKS);

test.each(SCAN_KINDS)("a %s scan of any format opens whole", (kind) => {
	expect(parseScan(fixture(1, kind))).toMatchObject({
		...fixture(1, kind),
		version: 2,
	});
	expect(parseScan(fixture(2, kind))).toEqual(fixture(2, kind));
});

test("an edited and joined scan of format 1 gives its blocks as they are shown", () => {
	const edited = page.fullText
		.replace("Minutes\n\n", "")
		.replace("4111 2222 3333", "[removed]")
		.replace("18.50", "13.60");
	const result = migrated(toggleJoin(editText(page, edited)));
	expect(blockTexts(result)).toEqual([
		"",
		BLOCKS[1].replace("-\n", "").replace("\n", " "),
		"Card [removed]",
		"Total 13.60",
	]);
	expect(toggleJoin(result).fullText).toBe(edited);
	expect(blockTexts(revertText(result))).toEqual(BLOCKS);
});

test.each([
	[
		"one block kept and corrected",
		["Thank you for coming", "Total 18.50\nCard 4111 2222", "See you soon"],
		"Total 13.60\nCard [removed]",
		["", "Total 13.60\nCard [removed]", ""],
	],
	[
		"one block kept that starts like the first",
		["I came\nby boat", "I left\nby train", "The end"],
		"I left\nby train",
		["", "I left\nby train", ""],
	],
	[
		"two blocks swapped",
		["North pier\nat ten", "Then", "South quay\nby noon"],
		"South quay\nby noon\n\nThen\n\nNorth pier\nat ten",
		["North pier\nat ten", "Then", "South quay\nby noon"],
	],
])(
	"with %s, both formats give each block as shown",
	(_, blocks, fullText, expected) => {
		const edited = editText(samplePage(blocks), fullText);
		expect([edited, migrated(edited)].map(blockTexts)).toEqual([
			expected,
			expected,
		]);
	},
);

test("after any edits and joins, in either format, ranges are storable and no two lines share text", () => {
	const step = fc.record({
		at: fc.nat(160),
		removed: fc.oneof(fc.nat(3), fc.nat(160)),
		typed: fc.constantFrom(
			"",
			"Z",
			" ",
			"\n",
			"\n\n",
			"a b\nc",
			`\n${BLOCKS[2]}\n`,
			`${BLOCKS[1]}\n`,
			page.fullText,
		),
		toggles: fc.boolean(),
	});
	fc.assert(
		fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
			let result = {
				...page,
				doubts: [{ range: [13, 22], originalRange: [13, 22], checked: false }],
			};
			for (const { at, removed, typed, toggles } of steps) {
				const text =
					result.fullText.slice(0, at) +
					typed +
					result.fullText.slice(at + removed);
				result = editText(result, text, at);
				expect(result.fullText).toBe(text);
				if (toggles) result = toggleJoin(result);
			}
			for (const each of [result, migrated(result)]) {
				expect(
					parseScan({ ...fixture(2, "text"), result: each }).result.fullText,
				).toBe(result.fullText);
				const offsets = each.lines
					.map(({ range }) => range)
					.filter((range) => range && range[0] !== range[1])
					.sort((a, b) => a[0] - b[0])
					.flat()
					.concat(each.fullText.length);
				expect(offsets).toEqual([...offsets].sort((a, b) => a - b));
			}
		}),
		{ seed: 11, numRuns: 2000 },
	);
});
