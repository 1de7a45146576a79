import type { Box, Point } from "./geometry";
import type { TextResult } from "./scan";
import { joinLines } from "./text/joinLines";
import { count } from "./text/statistics";

const LEAST_LIKENESS = 0.5;

function distanceTo([left, top, width, height]: Box, { x, y }: Point): number {
	return Math.hypot(
		Math.max(left - x, 0, x - left - width),
		Math.max(top - y, 0, y - top - height),
	);
}

const paragraphsOf = (text: string) => text.trim().split(/\n\s*\n/);

function letterPairs(text: string): Set<string> {
	const spaced = ` ${text.toLowerCase().replace(/\s+/g, " ")} `;
	return new Set(
		Array.from({ length: spaced.length - 1 }, (_, at) =>
			spaced.slice(at, at + 2),
		),
	);
}

function likeness(a: Set<string>, b: Set<string>): number {
	return (2 * count([...a], (pair) => b.has(pair))) / (a.size + b.size);
}

/** Those that are much like the paragraph at `position`: the likest first, and among equals the nearest. */
function alike(
	paragraph: Set<string>,
	position: number,
	others: Set<string>[],
): number[] {
	const scores = others.map((other) => likeness(paragraph, other));
	return [...others.keys()]
		.filter((at) => scores[at] >= LEAST_LIKENESS)
		.sort(
			(a, b) =>
				scores[b] - scores[a] ||
				Math.abs(a - position) - Math.abs(b - position),
		);
}

/** What a paragraph has become: the one most like it that is not more like another. */
function corrected(
	before: string[],
	position: number,
	after: string[],
): string | undefined {
	const [was, now] = [before.map(letterPairs), after.map(letterPairs)];
	const heir = alike(was[position], position, now).find(
		(at) => alike(now[at], at, was)[0] === position,
	);
	return heir === undefined ? undefined : after[heir];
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
	if (at === undefined) return shown(text);
	return (
		corrected(paragraphs.map(shown), at, paragraphsOf(fullText)) ?? shown(text)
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
