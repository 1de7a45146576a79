import type { Point } from "../geometry";
import {
	nearestBox,
	type TiltedBox,
	tiltedBoxAround,
} from "../photo/tiltedBox";
import type { LineItem, TextResult } from "../scan";
import { isPlaced } from "./ranges";

/** What the editor shows now for these lines, with whatever was typed between neighbours. */
export function textOfLines(
	{ fullText, lines }: TextResult,
	chosen: LineItem[],
	{ toParagraphEnd = false } = {},
): string {
	const isChosen = new Set(chosen);
	const runs: [start: number, end: number][] = [];
	function runOn(limit: number): void {
		const run = runs[runs.length - 1];
		if (toParagraphEnd)
			run[1] += fullText.slice(run[1], limit).search(/\n\s*\n|$/);
	}
	let inRun = false;
	for (const line of lines
		.filter(isPlaced)
		.sort((a, b) => a.range[0] - b.range[0])) {
		if (isChosen.has(line) && inRun) runs[runs.length - 1][1] = line.range[1];
		else if (isChosen.has(line)) runs.push([line.range[0], line.range[1]]);
		else if (inRun) runOn(line.range[0]);
		inRun = isChosen.has(line);
	}
	if (inRun) runOn(fullText.length);
	return runs
		.map(([start, end]) => {
			const text = fullText.slice(start, end).trim();
			// Among several lines, the first keeps its indentation as the others do.
			const lead = fullText.slice(fullText.lastIndexOf("\n", start) + 1, start);
			return text.includes("\n") && lead.trim() === "" ? lead + text : text;
		})
		.filter((text) => text !== "")
		.join("\n");
}

/** With any lines typed at its foot. Empty once the block's text has been removed. */
export function textOfBlock(result: TextResult, block: number): string {
	return textOfLines(
		result,
		result.lines.filter((line) => line.block === block),
		{ toParagraphEnd: true },
	);
}

export function blockOutlines({ blocks, lines }: TextResult): TiltedBox[] {
	const corners = blocks.map((): LineItem["corners"][] => []);
	for (const line of lines) corners[line.block].push(line.corners);
	return corners.map(tiltedBoxAround);
}

export function lineAtPoint(
	{ lines }: TextResult,
	point: Point,
	reach: number,
): number | undefined {
	const outlines = lines.map(({ corners }) => tiltedBoxAround([corners]));
	return nearestBox(outlines, point, reach);
}
