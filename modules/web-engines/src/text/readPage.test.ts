import { UNREADABLE } from "./alphabet";
import { type ReadStrips, readPage } from "./readPage";
import type { Strip } from "./strip";

type Printed = {
	text: string;
	probability?: number;
	angle: number;
	strip: Strip;
};

const stripAt = (y: number, length: number, angle = 0): Strip => ({
	centre: { x: 500, y },
	length,
	height: 30,
	angle,
});

/** Reads a line only when it faces the way that it was printed. */
function scan(page: Printed[]) {
	const read: ReadStrips = async (strips) =>
		strips.map((strip) => {
			const line = page.find(
				(printed) => printed.strip.centre.y === strip.centre.y,
			);
			if (!line) return { strip, words: [], confidence: 0 };
			const { text, probability = 0.99 } =
				Math.cos(strip.angle - line.angle) > 0.9
					? line
					: { text: "n", probability: 0.3 };
			return {
				strip,
				words: text.split(" ").map((text) => ({
					text,
					probability: text.endsWith("?") ? 0.3 : probability,
				})),
				confidence: probability,
			};
		});
	return readPage(
		page.map(({ strip }) => strip),
		read,
	);
}

const HEADING = { text: "Opening hours", angle: 0, strip: stripAt(100, 400) };

test("an upside-down line starts at its lower right", async () => {
	const [{ text, corners }] = await scan([{ ...HEADING, angle: Math.PI }]);
	expect(text).toBe(HEADING.text);
	expect(corners[0].x).toBeGreaterThan(500);
	expect(corners[0].y).toBeGreaterThan(100);
});

test.each([1, -1])(
	"a sideways page is read, turned by %i quarter",
	async (quarters) => {
		const page = [
			{
				...HEADING,
				angle: (quarters * Math.PI) / 2,
				strip: stripAt(100, 400, Math.PI / 2),
			},
		];
		expect(await scan(page)).toMatchObject([{ text: HEADING.text }]);
	},
);

test("an axis label is turned and a lone 1 is not", async () => {
	const lines = await scan([
		HEADING,
		{
			text: "Sales",
			angle: -Math.PI / 2,
			strip: stripAt(300, 150, Math.PI / 2),
		},
		{ text: "1", angle: 0, strip: stripAt(500, 12) },
	]);
	expect(lines.map(({ text }) => text).sort()).toEqual([
		"1",
		"Opening hours",
		"Sales",
	]);
});

const below = (text: string, length: number, more = {}) => ({
	text,
	angle: 0,
	strip: stripAt(200, length),
	...more,
});
const textsOf = async (page: Printed[]) =>
	(await scan(page)).map(({ text }) => text);

test.each([
	["7", 0.99, true],
	["},", 0.99, true],
	["7", 0.75, false],
	["l", 0.99, false],
])(
	"ink that the detector missed, read as %s at %f, is kept: %s",
	async (text, probability, kept) => {
		const strip = { ...stripAt(200, 30), tentative: true };
		const texts = await textsOf([
			HEADING,
			{ text, probability, angle: 0, strip },
		]);
		expect(texts.includes(text)).toBe(kept);
	},
);

test("a lone 1 does not turn the page", async () => {
	const [{ text, corners }] = await scan([
		{ text: "1", angle: 0, strip: stripAt(100, 90, Math.PI / 2) },
	]);
	expect(text).toBe("1");
	expect(corners[0].y).toBeCloseTo(corners[1].y);
});

test("an improbable word is marked, and no other", async () => {
	const [{ doubts }] = await scan([below("Open until? noon", 400)]);
	expect(doubts).toEqual([[5, 11]]);
});

test("a line that can't be read is reported without text, and a speck is not reported", async () => {
	const smudged = { probability: 0.5 };
	expect(await textsOf([HEADING, below("rnvl ie", 300, smudged)])).toEqual([
		HEADING.text,
		"",
	]);
	expect(await textsOf([HEADING, below("w", 30, smudged)])).toEqual([
		HEADING.text,
	]);
});

test("another script gives no text, even where its letters look Latin", async () => {
	const line = { ...HEADING, text: `${UNREADABLE} 12 ${UNREADABLE}` };
	expect(await textsOf([line, below("Ha", 50)])).toEqual([""]);
});

test("Latin words beside another script are kept, and marked where it was left out", async () => {
	const [line] = await scan([below(`${UNREADABLE} Beef noodles`, 400)]);
	expect(line).toMatchObject({ text: "Beef noodles", doubts: [[0, 4]] });
});

test("a round icon is not a zero, and a zero in the print's size is", async () => {
	const icon = { strip: { ...stripAt(200, 70), height: 70 } };
	expect(await textsOf([HEADING, below("0", 70, icon)])).toEqual([
		HEADING.text,
	]);
	expect(await textsOf([HEADING, below("0", 30)])).toContain("0");
});

test("a page with no regions has no lines", async () => {
	expect(await scan([])).toEqual([]);
});
