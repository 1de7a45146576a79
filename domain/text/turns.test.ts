import type { TextLine } from "../findings";
import { type Size, type Turn, turnedSize } from "../geometry";
import { lineAt, moved, stackAt } from "./testing/drawing";
import { readBestWayUp } from "./turns";

const IMAGE = { width: 900, height: 600 };
const PROSE = stackAt(
	["The gates close at dusk", "Please take your litter home"],
	40,
	60,
);
const NONSENSE = stackAt(
	["awoy Janl] JnoA aye} asea|d", "ysnp je aso|o sajeb ayL"],
	40,
	60,
);

function turned(lines: TextLine[], size: Size, turn: number): TextLine[] {
	if (turn === 0) return lines;
	return turned(
		moved(lines, ({ x, y }) => ({ x: size.height - y, y: x })),
		turnedSize(size, 90),
		turn - 90,
	);
}

async function read(readings: Partial<Record<Turn, TextLine[]>>) {
	const tried: Turn[] = [];
	const lines = await readBestWayUp(IMAGE, async (turn) => {
		tried.push(turn);
		return readings[turn] ?? [];
	});
	return { lines, tried, texts: lines.map(({ text }) => text) };
}

test("an upright page is read once", async () => {
	expect(await read({ 0: PROSE })).toMatchObject({ lines: PROSE, tried: [0] });
});

test("a receipt of prices is read once", async () => {
	expect(
		(
			await read({
				0: stackAt(["12/03/2026 14:05", "£4.50", "£12.00", "16.50"], 0, 0),
			})
		).tried,
	).toEqual([0]);
});

test("a sideways page that the engine reads anyway is read once", async () => {
	expect((await read({ 0: turned(PROSE, IMAGE, 90) })).tried).toEqual([0]);
});

test.each([90, 180, 270] as const)(
	"lines read at %i degrees come back in the original's pixels",
	async (turn) => {
		const { lines } = await read({ 0: NONSENSE, [turn]: PROSE });
		expect(turned(lines, IMAGE, turn)).toEqual(PROSE);
	},
);

test("nonsense in level lines is tried upside down first", async () => {
	expect((await read({ 0: NONSENSE, 180: PROSE })).tried).toEqual([0, 180]);
});

test.each([
	[90, 270],
	[270, 90],
] as const)(
	"nonsense whose corners lie at %i degrees is turned by %i first",
	async (lying, turn) => {
		expect(
			(await read({ 0: turned(NONSENSE, IMAGE, lying), [turn]: PROSE })).tried,
		).toEqual([0, turn]);
	},
);

test("one sideways word is found when the upright reading is empty", async () => {
	expect((await read({ 270: [lineAt("EXIT", 0, 0)] })).texts).toEqual(["EXIT"]);
});

test.each([
	["a word", "OPEN", "NEDO"],
	["a number", "1066", "9901"],
	["a serial number", "XK7-QZ9", "and"],
])(
	"%s stays upright when another turn reads no better",
	async (_, upright, other) => {
		expect(
			(await read({ 0: [lineAt(upright, 0, 0)], 180: [lineAt(other, 0, 0)] }))
				.texts,
		).toEqual([upright]);
	},
);

test("a small upright label does not hide an upside-down page", async () => {
	const { texts } = await read({
		0: [...NONSENSE, lineAt("Library copy", 0, 0)],
		180: PROSE,
	});
	expect(texts).toEqual(PROSE.map(({ text }) => text));
});

test("an image with no text gives no lines after every turn", async () => {
	expect(await read({})).toMatchObject({ lines: [], tried: [0, 90, 270, 180] });
});

test("an engine's failure is passed on", async () => {
	await expect(
		readBestWayUp(IMAGE, () => Promise.reject(new Error("stopped"))),
	).rejects.toThrow("stopped");
});
