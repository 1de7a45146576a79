import { diffArrays } from "diff";
import type { Box, Point } from "./geometry";
import type { TextResult } from "./scan";
import { joinLines } from "./text/joinLines";

/** A paragraph this short may be corrected in every word. */
const FEW_WORDS = 2;

function distanceTo([left, top, width, height]: Box, { x, y }: Point): number {
	return Math.hypot(
		Math.max(left - x, 0, x - left - width),
		Math.max(top - y, 0, y - top - height),
	);
}

const paragraphsOf = (text: string) => text.trim().split(/\n\s*\n/);

function couldBecome(before: string, after: string): boolean {
	const words = before.split(/\s+/);
	const kept = new Set(after.split(/\s+/));
	return (
		words.length <= FEW_WORDS ||
		2 * words.filter((word) => kept.has(word)).length >= words.length
	);
}

/** What each paragraph has become. One that was deleted, split or merged is given as it was. */
function correctedParagraphs(before: string[], after: string[]): string[] {
	const changes = diffArrays(before, after);
	return changes.flatMap(({ value, added, removed }, position) => {
		if (added) return [];
		const next = changes[position + 1];
		const replaced = removed && next?.added && next.count === value.length;
		return value.map((paragraph, at) =>
			replaced && couldBecome(paragraph, next.value[at])
				? next.value[at]
				: paragraph,
		);
	});
}

function blockText(
	{ blocks, originalText, fullText, joins }: TextResult,
	position: number,
): string {
	const shown = (text: string) => (joins ? joinLines(text) : text);
	const { text } = blocks[position];
	const paragraphs = paragraphsOf(originalText);
	const twinsBefore = blocks
		.slice(0, position)
		.filter((block) => block.text === text).length;
	// A block that runs on into the next column is only part of a paragraph, and is not found.
	const at = [...paragraphs.keys()].filter((each) => paragraphs[each] === text)[
		twinsBefore
	];
	return (
		correctedParagraphs(paragraphs.map(shown), paragraphsOf(fullText))[at] ??
		shown(text)
	);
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
