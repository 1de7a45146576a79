import { diffArrays } from "diff/lib/diff/array.js";

/** Replaces `from` to `to` of a text. Lists of splices are in order and never overlap. */
export type Splice = { from: number; to: number; insert: string };

/** A diff's cost grows with the square of this. Past it, the text counts as replaced. */
const MAX_CHANGED_TOKENS = 1000;
const LINE = /\S(.*\S)?/g;
const WORD = /\S+/g;
/** Unrelated texts share a few words by chance, but less than this part of their letters. */
const MIN_SHARED = 1 / 3;

export function applySplices(text: string, splices: Splice[]): string {
	let spliced = "";
	let copied = 0;
	for (const { from, to, insert } of splices) {
		spliced += text.slice(copied, from) + insert;
		copied = to;
	}
	return spliced + text.slice(copied);
}

/** The same change, without the characters that it leaves alone at either end, or just those that match `only`. */
function narrowed(
	text: string,
	{ from, to, insert }: Splice,
	only?: RegExp,
): Splice {
	const same = (a: string, b: string) => a === b && (!only || only.test(a));
	const shorter = Math.min(to - from, insert.length);
	let head = 0;
	while (head < shorter && same(text[from + head], insert[head])) head++;
	let tail = 0;
	while (
		tail < shorter - head &&
		same(text[to - 1 - tail], insert[insert.length - 1 - tail])
	)
		tail++;
	return {
		from: from + head,
		to: to - tail,
		insert: insert.slice(head, insert.length - tail),
	};
}

function boundaryStrength(text: string, offset: number): number {
	const around = (text[offset - 1] ?? "\n") + (text[offset] ?? "\n");
	return around.includes("\n") ? 2 : Number(/\s/.test(around));
}

/**
 * Beside repeated text, an insertion or deletion fits at several places. The caret tells which one
 * it was; failing that, whole lines and words are likeliest.
 */
function aligned(longer: string, splice: Splice, caret?: number): Splice {
	const removed = splice.to - splice.from;
	const length = removed + splice.insert.length;
	const score = (start: number) =>
		(caret === start || caret === start + length ? 5 : 0) +
		boundaryStrength(longer, start) +
		boundaryStrength(longer, start + length);
	let from = splice.from;
	for (
		let start = from - 1;
		start >= 0 && longer[start] === longer[start + length];
		start--
	)
		if (score(start) > score(from) || start === caret) from = start;
	return {
		from,
		to: from + removed,
		insert: longer.slice(from, from + splice.insert.length),
	};
}

/** The same change, over the whole lines that it touches. */
function widened(text: string, { from, to, insert }: Splice): Splice {
	const start = text.slice(0, from).lastIndexOf("\n") + 1;
	const end = `${text}\n`.indexOf("\n", to);
	return {
		from: start,
		to: end,
		insert: text.slice(start, from) + insert + text.slice(to, end),
	};
}

const lengthOf = (tokens: RegExpExecArray[]) =>
	tokens.reduce((sum, [token]) => sum + token.length, 0);

/** Splits a replacement at the tokens that it keeps, by a Myers diff. */
function splitAtKept(
	text: string,
	whole: Splice,
	token: RegExp,
	minShared = 0,
): Splice[] {
	const old = [...text.slice(whole.from, whole.to).matchAll(token)];
	const fresh = [...whole.insert.matchAll(token)];
	const changes =
		diffArrays(old, fresh, {
			comparator: (a, b) => a[0] === b[0],
			maxEditLength: MAX_CHANGED_TOKENS,
		}) ?? [];
	const kept = changes.flatMap(({ added, removed, value }) =>
		added || removed ? [] : value,
	);
	if (lengthOf(kept) < minShared * Math.min(lengthOf(old), lengthOf(fresh)))
		return [whole];

	const splices: Splice[] = [];
	let [oldIndex, freshIndex, from, insertFrom] = [0, 0, whole.from, 0];
	for (const { added, removed, value } of changes)
		for (const [{ length }] of value) {
			if (!added && !removed) {
				const to = whole.from + old[oldIndex].index;
				const insertTo = fresh[freshIndex].index;
				splices.push({
					from,
					to,
					insert: whole.insert.slice(insertFrom, insertTo),
				});
				[from, insertFrom] = [to + length, insertTo + length];
			}
			if (!added) oldIndex++;
			if (!removed) freshIndex++;
		}
	return [
		...splices,
		{ from, to: whole.to, insert: whole.insert.slice(insertFrom) },
	];
}

/** Splits a replacement line by line, if it keeps every line break. */
function splitAtBreaks(text: string, splice: Splice): Splice[] {
	// Lines and the breaks between them alternate.
	const [old, fresh] = [text.slice(splice.from, splice.to), splice.insert].map(
		(part) => part.split(/(\n+)/),
	);
	if (old.length !== fresh.length) return [splice];
	let to = splice.from;
	return old.map((part, index) => {
		to += part.length;
		return narrowed(text, { from: to - part.length, to, insert: fresh[index] });
	});
}

/** What turned one text into the other. `caret` is where the selection began, if that is known. */
export function splicesBetween(
	before: string,
	after: string,
	caret?: number,
): Splice[] {
	if (before === after) return [];
	const whole = narrowed(before, { from: 0, to: before.length, insert: after });
	if (whole.insert === "") return [aligned(before, whole, caret)];
	if (whole.from === whole.to) return [aligned(after, whole, caret)];
	return (
		splitAtKept(before, widened(before, whole), LINE)
			.flatMap((splice) => splitAtKept(before, splice, WORD, MIN_SHARED))
			// Across lines, a letter that two words share is chance.
			.flatMap((splice) =>
				splitAtBreaks(before, narrowed(before, splice, /\s/)),
			)
			.filter(({ from, to, insert }) => from < to || insert !== "")
	);
}
