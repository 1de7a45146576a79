import type { Box, Point } from "./geometry";
import type { TextResult } from "./scan";
import { joinLines } from "./text/joinLines";
import { count } from "./text/statistics";

const LEAST_LIKENESS = 0.5;
const BLANK_LINE = /\n\s*\n/;
/** How many characters on each side of a column break tell where it has moved to. */
const CONTEXT = 30;

function distanceTo([left, top, width, height]: Box, { x, y }: Point): number {
	return Math.hypot(
		Math.max(left - x, 0, x - left - width),
		Math.max(top - y, 0, y - top - height),
	);
}

const paragraphsOf = (text: string) => text.trim().split(BLANK_LINE);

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

/** The gap between words in `after` whose surroundings are most like those of `offset` in `before`. */
function matchingGap(before: string, offset: number, after: string): number {
	if (offset === 0) return 0;
	if (offset === before.length) return after.length;
	const sidesOf = (text: string, at: number) => [
		letterPairs(text.slice(Math.max(0, at - CONTEXT), at).trim()),
		letterPairs(text.slice(at, at + CONTEXT).trim()),
	];
	const wanted = sidesOf(before, offset);
	const [best] = [...after.matchAll(/^|\s+|$/g)]
		.map(({ index }) => {
			const [head, tail] = sidesOf(after, index);
			return {
				index,
				score: likeness(head, wanted[0]) + likeness(tail, wanted[1]),
			};
		})
		.sort(
			(a, b) =>
				b.score - a.score ||
				Math.abs(a.index - offset) - Math.abs(b.index - offset),
		);
	return best.index;
}

/** The paragraph that holds a block, and its offset there: 0 unless it runs on from another column. */
function placeOf({ blocks, originalText }: TextResult, position: number) {
	let [start, end] = [0, 0];
	for (const { text } of blocks.slice(0, position + 1)) {
		start = originalText.indexOf(text, end);
		end = start + text.length;
	}
	const upToBlock = originalText.slice(0, start).split(BLANK_LINE);
	return {
		paragraph: upToBlock.length - 1,
		offset: upToBlock[upToBlock.length - 1].length,
	};
}

function blockText(result: TextResult, position: number): string {
	const shown = (text: string) => (result.joins ? joinLines(text) : text);
	const { text } = result.blocks[position];
	const paragraphs = paragraphsOf(result.originalText);
	const { paragraph, offset } = placeOf(result, position);
	const now = corrected(
		paragraphs.map(shown),
		paragraph,
		paragraphsOf(result.fullText),
	);
	if (now === undefined) return shown(text);
	// Both edges are taken at the line break that parts the block from its neighbour.
	const [from, to] = [Math.max(0, offset - 1), offset + text.length].map(
		(edge) => matchingGap(paragraphs[paragraph], edge, now),
	);
	return now.slice(from, to).trim() || shown(text);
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
