import { count } from "./statistics";

const LEAST_LIKENESS = 0.5;
/** How many characters on each side of a place tell where it has moved to. */
const CONTEXT = 30;

/** Paragraphs from the first index up to, but without, the second. */
type Span = [number, number];
type Match = { was: Span; now: Span };

export const textOf = (paragraphs: string[], span: Span) =>
	paragraphs.slice(...span).join("\n\n");

const spaced = (text: string) =>
	` ${text.toLowerCase().replace(/\s+/g, " ").trim()} `;

/** How often `part` stands in `text`, whatever the spacing. */
export const timesIn = (text: string, part: string) =>
	spaced(text).split(spaced(part).trim()).length - 1;

function letterPairs(text: string): Set<string> {
	const letters = spaced(text);
	return new Set(
		Array.from({ length: letters.length - 1 }, (_, at) =>
			letters.slice(at, at + 2),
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

const wordsOf = (text: string) => text.trim().split(/\s+/);

const areAlike = (a: string, b: string) =>
	likeness(letterPairs(a), letterPairs(b)) >= LEAST_LIKENESS;

/** The span with each neighbour that `other` runs on into: it has the words around their blank line together once more. */
function grown(paragraphs: string[], [from, to]: Span, other: string): Span {
	const crosses = (at: number) => {
		if (at === 0 || at === paragraphs.length) return false;
		const [last] = wordsOf(paragraphs[at - 1]).slice(-1);
		const [first] = wordsOf(paragraphs[at]);
		const timesTogether = (text: string) =>
			wordsOf(text).filter(
				(word, each, words) =>
					each > 0 && areAlike(words[each - 1], last) && areAlike(word, first),
			).length;
		return timesTogether(other) > timesTogether(textOf(paragraphs, [from, to]));
	};
	return [crosses(from) ? from - 1 : from, crosses(to) ? to + 1 : to];
}

/** Takes in the paragraphs that were split off or merged in. */
function widened(before: string[], after: string[], match: Match): Match {
	const was = grown(before, match.was, textOf(after, match.now));
	const now = grown(after, match.now, textOf(before, match.was));
	return `${was} ${now}` === `${match.was} ${match.now}`
		? match
		: widened(before, after, { was, now });
}

/** What a paragraph has become: the one most like it that is not more like another, widened. */
export function followParagraph(
	before: string[],
	position: number,
	after: string[],
): Match | undefined {
	const [was, now] = [before.map(letterPairs), after.map(letterPairs)];
	const heir = alike(was[position], position, now).find(
		(at) => alike(now[at], at, was)[0] === position,
	);
	if (heir === undefined) return undefined;
	return widened(before, after, {
		was: [position, position + 1],
		now: [heir, heir + 1],
	});
}

/** The gap between words in `after` whose surroundings are most like those of `offset` in `before`. */
export function followGap(
	before: string,
	offset: number,
	after: string,
): number {
	if (offset === 0) return 0;
	if (offset === before.length) return after.length;
	const sidesOf = (text: string, at: number) => [
		letterPairs(text.slice(Math.max(0, at - CONTEXT), at)),
		letterPairs(text.slice(at, at + CONTEXT)),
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
