import type { TextBlock, TextLine, TextRange } from "../findings";
import { boxAround, cornersOf, type Point, type Quad } from "../geometry";
import { isWordy, runsOn } from "./cues";
import { turnUpright } from "./order/cells";
import { type PrintedLine, splitParagraphs } from "./order/paragraphs";
import { undoPerspective } from "./order/perspective";
import { splitRegions } from "./order/regions";
import { groupRows, regroupTilted } from "./order/rows";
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

const NOWHERE = cornersOf([0, 0, 0, 0]);

function isPlaced({ x, y }: Point): boolean {
	return Number.isFinite(x + y);
}

/** Sorted, so that ties fall the same way whatever order the engine used. */
function tidied(lines: TextLine[]): TextLine[] {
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
				corners: line.corners.every(isPlaced) ? line.corners : NOWHERE,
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
	const { cells, strays } = turnUpright(lines);
	undoPerspective(cells);
	return splitRegions(groupRows(cells))
		.map(regroupTilted)
		.map(splitParagraphs)
		.concat(readRegions(strays));
}

function appendBlock(layout: TextLayout, paragraph: PrintedLine[]): void {
	const block = layout.blocks.length;
	const corners: Point[] = [];
	let text = "";
	for (const { cells } of paragraph) {
		if (text !== "") text += "\n";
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

/**
 * Puts an engine's lines in reading order. A blank line parts the blocks, except where a sentence
 * runs on from the foot of one column to the head of the next.
 */
export function layOutText(engineLines: TextLine[]): TextLayout {
	const lines = tidied(engineLines);
	const layout: TextLayout = {
		fullText: "",
		blocks: [],
		lines: [],
		doubts: [],
		unread: [],
	};
	let lastLine = "";
	for (const region of readRegions(lines.filter(({ text }) => text !== "")))
		region.forEach((paragraph, index) => {
			const carriesOn =
				index === 0 && isWordy(lastLine) && runsOn(lastLine, paragraph[0].text);
			if (layout.blocks.length > 0)
				layout.fullText += carriesOn ? "\n" : "\n\n";
			appendBlock(layout, paragraph);
			lastLine = paragraph[paragraph.length - 1].text;
		});
	layout.doubts.sort((a, b) => a[0] - b[0]);
	layout.unread = placeUnread(
		lines.filter(({ text }) => text === ""),
		layout,
	);
	return layout;
}
