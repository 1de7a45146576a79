import type { TextLine, TextRange } from "../findings";
import { layOutText } from "./layout";
import { mergePieces } from "./pieces";
import { stitch } from "./stitch";
import {
	lineAt,
	photographed,
	stackAt,
	tableAt,
	wrappedProse,
} from "./testing/drawing";
import { readBestWayUp } from "./turns";

const unread = (line: TextLine) => ({ ...line, text: "" });

function doubting(word: string, line: TextLine): TextLine {
	const start = line.text.indexOf(word);
	return { ...line, doubts: [[start, start + word.length]] };
}

const doubted = ({ text, doubts = [] }: TextLine) =>
	doubts.map((range: TextRange) => text.slice(...range));

test("an unread line belongs between its neighbours in its own column", () => {
	const prose = wrappedProse(16, 36, 1);
	const lines = [
		...stackAt(prose.slice(0, 8), 0, 0),
		...stackAt(prose.slice(8), 400, 0),
	];
	lines[11] = unread(lines[11]);
	const layout = layOutText(
		photographed(lines, { degrees: 100, recedeX: 0.1, recedeY: 0 }),
	);
	expect(layout.unread).toHaveLength(1);
	expect(layout.fullText.slice(0, layout.unread[0].at).trim()).toBe(
		prose.slice(0, 11).join("\n"),
	);
});

test("an unread price belongs after its item", () => {
	const lines = tableAt(
		[
			["Tea", "2.00"],
			["Cake", "3.50"],
			["Jam", "0.80"],
		],
		[0, 400],
		0,
	);
	lines[3] = unread(lines[3]);
	const layout = layOutText(lines);
	expect(layout.fullText.slice(0, layout.unread[0].at)).toBe("Tea 2.00\nCake");
});

test("print that two pieces show is unread only if neither read it, and then once", () => {
	const merged = (first: string, second: string) =>
		mergePieces([
			{
				box: [0, 0, 800, 2000],
				lines: [{ ...lineAt("mill race", 0, 1700), text: first }],
			},
			{
				box: [0, 1600, 800, 2000],
				lines: [{ ...lineAt("mill race", 0, 100), text: second }],
			},
		]).map(({ text }) => text);
	expect(merged("", "mill race")).toEqual(["mill race"]);
	expect(merged("", "")).toEqual([""]);
});

test("stitching keeps each doubt on its word", () => {
	const line = stitch([
		doubting("river", lineAt("the river runs past an", 0, 0)),
		doubting("mill", lineAt("runs past an old mill", 100, 0)),
	]);
	expect(line.text).toBe("the river runs past an old mill");
	expect(doubted(line)).toEqual(["river", "mill"]);
});

test("a turned reading keeps its doubts and unread lines", async () => {
	const read = [
		doubting("dusk", lineAt("The gates close at dusk", 0, 0)),
		unread(lineAt("smudge", 0, 30)),
	];
	const lines = await readBestWayUp(
		{ width: 900, height: 600 },
		async (turn) => (turn === 180 ? read : []),
	);
	expect(lines.map(doubted)).toEqual([["dusk"], []]);
});
