import type { TextBlock, TextLine } from "../findings";
import { boxAround, cornersOf, type Point } from "../geometry";
import { isWordy, runsOn } from "./cues";
import { turnUpright } from "./order/cells";
import { type PrintedLine, splitParagraphs } from "./order/paragraphs";
import { undoPerspective } from "./order/perspective";
import { splitRegions } from "./order/regions";
import { groupRows, regroupTilted } from "./order/rows";

const NOWHERE = cornersOf([0, 0, 0, 0]);

function isPlaced({ x, y }: Point): boolean {
	return Number.isFinite(x + y);
}

/** Sorted, so that ties fall the same way whatever order the engine used. */
function tidied(lines: TextLine[]): TextLine[] {
	return lines
		.map(({ text, corners }) => ({
			text: text.trim(),
			corners: corners.every(isPlaced) ? corners : NOWHERE,
		}))
		.filter(({ text }) => text !== "")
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

function blockOf(paragraph: PrintedLine[]): TextBlock {
	const corners: Point[] = [];
	for (const { cells } of paragraph)
		for (const { line } of cells) corners.push(...line.corners);
	return {
		text: paragraph.map(({ text }) => text).join("\n"),
		box: boxAround(corners),
	};
}

/**
 * Puts an engine's lines in reading order. A blank line parts the blocks, except where a sentence
 * runs on from the foot of one column to the head of the next.
 */
export function layOutText(lines: TextLine[]): {
	fullText: string;
	blocks: TextBlock[];
} {
	const blocks: TextBlock[] = [];
	let fullText = "";
	let lastLine = "";
	for (const region of readRegions(tidied(lines)))
		region.forEach((paragraph, index) => {
			const block = blockOf(paragraph);
			const carriesOn =
				index === 0 && isWordy(lastLine) && runsOn(lastLine, paragraph[0].text);
			if (blocks.length > 0) fullText += carriesOn ? "\n" : "\n\n";
			fullText += block.text;
			blocks.push(block);
			lastLine = paragraph[paragraph.length - 1].text;
		});
	return { fullText, blocks };
}
