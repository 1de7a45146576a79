import type { Box, Point } from "../geometry";
import type { TextResult } from "../scan";
import { followGap, followParagraph, textOf, timesIn } from "./followEdits";
import { joinLines } from "./joinLines";

const BLANK_LINE = /\n\s*\n/;

function distanceTo([left, top, width, height]: Box, { x, y }: Point): number {
	return Math.hypot(
		Math.max(left - x, 0, x - left - width),
		Math.max(top - y, 0, y - top - height),
	);
}

const paragraphsOf = (text: string) => text.trim().split(BLANK_LINE);

/** The recognized text before a block, in paragraphs. The last is empty unless the block runs on from another column. */
function paragraphsBefore(
	{ blocks, originalText }: TextResult,
	position: number,
): string[] {
	let [start, end] = [0, 0];
	for (const { text } of blocks.slice(0, position + 1)) {
		start = originalText.indexOf(text, end);
		end = start + text.length;
	}
	return originalText.slice(0, start).split(BLANK_LINE);
}

function blockText(result: TextResult, position: number): string {
	const shown = (text: string) => (result.joins ? joinLines(text) : text);
	const { text } = result.blocks[position];
	const [before, after] = [result.originalText, result.fullText].map(
		paragraphsOf,
	);
	const lead = paragraphsBefore(result, position);
	const match = followParagraph(before.map(shown), lead.length - 1, after);
	if (!match) return shown(text);
	const [was, now] = [textOf(before, match.was), textOf(after, match.now)];
	const head = textOf(lead, [match.was[0], lead.length]);
	const [from, to] = [head.trimEnd().length, head.length + text.length].map(
		(edge) => followGap(was, edge, now),
	);
	const heir = now.slice(from, to).trim();
	// While its words all stand unchanged somewhere, a text without them is only a lookalike.
	const isLookalike =
		timesIn(result.fullText, text) === timesIn(result.originalText, text) &&
		timesIn(heir, text) === 0;
	return heir === "" || isLookalike ? shown(text) : heir;
}

/** The text of the block nearest a tap and within `reach` of it; the smallest where blocks overlap. */
export function blockTextAt(
	result: TextResult,
	tap: Point,
	reach: number,
): string | undefined {
	const [nearest] = result.blocks
		.map(({ box }, position) => ({
			position,
			area: box[2] * box[3],
			distance: distanceTo(box, tap),
		}))
		.filter(({ distance }) => distance <= reach)
		.sort((a, b) => a.distance - b.distance || a.area - b.area);
	return nearest && blockText(result, nearest.position);
}
