import type { TextBlock, TextLine, TextRange } from "../findings";
import {
	boxAround,
	cornersOf,
	type Point,
	type Quad,
	type Size,
} from "../geometry";
import { continuesSentence, hasSeveralWords } from "./cues";
import { turnUpright } from "./order/cells";
import { splitFacingPages } from "./order/facingPage";
import { indentCode } from "./order/indentation";
import { removeLeaders } from "./order/leaders";
import { type PrintedLine, splitParagraphs } from "./order/paragraphs";
import { undoPerspective } from "./order/perspective";
import { splitRegions } from "./order/regions";
import { deskewRows, groupRows, joinDriftedRows } from "./order/rows";
import { sliceText } from "./slices";
import { placeUnread, type UnreadLine } from "./unread";

/** One of the engine's lines: its block's index, its place on the image and its place in the text. */
export type PlacedLine = { block: number; corners: Quad; range: TextRange };

/** All ranges and offsets are in `fullText`, and every list is in text order. */
export type TextLayout = {
	fullText: string;
	blocks: TextBlock[];
	lines: PlacedLine[];
	doubts: TextRange[];
	unread: UnreadLine[];
};

const EMPTY_QUAD = cornersOf([0, 0, 0, 0]);

function isFinitePoint({ x, y }: Point): boolean {
	return Number.isFinite(x + y);
}

/** Sorted, so that ties fall the same way whatever order the engine used. */
function normalized(lines: TextLine[]): TextLine[] {
	return lines
		.map((line) => {
			const start = line.text.length - line.text.trimStart().length;
			const { text, doubts } = sliceText(
				line,
				start,
				line.text.trimEnd().length,
			);
			return {
				text,
				doubts,
				corners: line.corners.every(isFinitePoint) ? line.corners : EMPTY_QUAD,
			};
		})
		.sort(
			(a, b) =>
				a.corners[0].y - b.corners[0].y ||
				a.corners[0].x - b.corners[0].x ||
				(a.text < b.text ? -1 : 1),
		);
}

/** The page's regions in reading order, then those of the labels that run another way. */
function readRegions(lines: TextLine[]): PrintedLine[][][] {
	if (lines.length === 0) return [];
	const { cells, rotated } = turnUpright(lines);
	undoPerspective(cells);
	return splitRegions(groupRows(cells))
		.map(deskewRows)
		.map(joinDriftedRows)
		.map(removeLeaders)
		.map(splitParagraphs)
		.map(indentCode)
		.concat(readRegions(rotated));
}

function appendBlock(layout: TextLayout, paragraph: PrintedLine[]): void {
	const block = layout.blocks.length;
	const corners: Point[] = [];
	let text = "";
	for (const { cells, indent } of paragraph) {
		if (text !== "") text += "\n";
		text += " ".repeat(indent);
		cells.forEach(({ line }, index) => {
			if (index > 0) text += " ";
			const start = layout.fullText.length + text.length;
			text += line.text;
			corners.push(...line.corners);
			layout.lines.push({
				block,
				corners: line.corners,
				range: [start, start + line.text.length],
			});
			for (const [from, to] of line.doubts ?? [])
				layout.doubts.push([start + from, start + to]);
		});
	}
	layout.fullText += text;
	layout.blocks.push({ text, box: boxAround(corners) });
}

/** A blank line parts the blocks, except where a sentence continues in the next column. */
function appendPage(layout: TextLayout, lines: TextLine[]): void {
	let lastLine = "";
	for (const region of readRegions(lines))
		region.forEach((paragraph, index) => {
			const continues =
				index === 0 &&
				hasSeveralWords(lastLine) &&
				continuesSentence(lastLine, paragraph[0].text);
			if (layout.blocks.length > 0)
				layout.fullText += continues ? "\n" : "\n\n";
			appendBlock(layout, paragraph);
			lastLine = paragraph[paragraph.length - 1].text;
		});
}

/**
 * Puts an engine's lines in reading order. Given the image's size, it puts the lines of a facing
 * page that the image's edge cuts off last.
 */
export function layOutText(engineLines: TextLine[], image?: Size): TextLayout {
	const lines = normalized(engineLines);
	const layout: TextLayout = {
		fullText: "",
		blocks: [],
		lines: [],
		doubts: [],
		unread: [],
	};
	const read = lines.filter(({ text }) => text !== "");
	for (const page of image ? splitFacingPages(read, image) : [read])
		appendPage(layout, page);
	layout.doubts.sort((a, b) => a[0] - b[0]);
	layout.unread = placeUnread(
		lines.filter(({ text }) => text === ""),
		layout,
	);
	return layout;
}
