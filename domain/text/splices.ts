import { diffArrays } from "diff/lib/diff/array.js";

/** Replaces `from` to `to` of a text. Lists of splices are in order and never overlap. */
export type Splice = { from: number; to: number; insert: string };

/** A diff's cost grows with the square of this. Past it, the text counts as replaced. */
const MAX_CHANGED_WORDS = 1000;

export function applySplices(text: string, splices: Splice[]): string {
	let spliced = "";
	let copied = 0;
	for (const { from, to, insert } of splices) {
		spliced += text.slice(copied, from) + insert;
		copied = to;
	}
	return spliced + text.slice(copied);
}

/** The same change, without the characters that it leaves alone at either end. */
function narrowed(text: string, { from, to, insert }: Splice): Splice {
	const shorter = Math.min(to - from, insert.length);
	let head = 0;
	while (head < shorter && text[from + head] === insert[head]) head++;
	let tail = 0;
	while (
		tail < shorter - head &&
		text[to - 1 - tail] === insert[insert.length - 1 - tail]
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

/** The words that a range touches, whole. */
function wordsAround(text: string, from: number, to: number) {
	let [start, end] = [from, to];
	while (/\S/.test(text[start - 1] ?? "")) start--;
	while (/\S/.test(text[end] ?? "")) end++;
	return [...text.slice(start, end).matchAll(/\S+/g)].map((match) => ({
		text: match[0],
		at: start + match.index,
	}));
}

/** Splits a replacement line by line, if it keeps every line break. */
function splitByLines(before: string, splice: Splice): Splice[] {
	// Lines and the breaks between them alternate.
	const [old, fresh] = [
		before.slice(splice.from, splice.to),
		splice.insert,
	].map((text) => text.split(/(\n+)/));
	if (old.length !== fresh.length) return [splice];
	let to = splice.from;
	return old.map((part, index) => {
		to += part.length;
		return { from: to - part.length, to, insert: fresh[index] };
	});
}

/** Splits a replacement at the words that it keeps, by a Myers diff. */
function splitByWords(before: string, after: string, whole: Splice): Splice[] {
	const end = whole.from + whole.insert.length;
	const old = wordsAround(before, whole.from, whole.to);
	const fresh = wordsAround(after, whole.from, end);
	const changes =
		diffArrays(old, fresh, {
			comparator: (a, b) => a.text === b.text,
			maxEditLength: MAX_CHANGED_WORDS,
		}) ?? [];
	const kept = changes.flatMap(({ added, removed, value }) =>
		added || removed ? [] : value,
	);
	// Unrelated texts share a few words by chance.
	if (2 * kept.length <= Math.min(old.length, fresh.length)) return [whole];

	const splices: Splice[] = [];
	let [oldIndex, freshIndex, from, insertFrom] = [0, 0, 0, 0];
	for (const { added, removed, value } of changes)
		for (const { text } of value) {
			if (!added && !removed) {
				const [to, insertTo] = [old[oldIndex].at, fresh[freshIndex].at];
				splices.push({ from, to, insert: after.slice(insertFrom, insertTo) });
				[from, insertFrom] = [to + text.length, insertTo + text.length];
			}
			if (!added) oldIndex++;
			if (!removed) freshIndex++;
		}
	splices.push({ from, to: before.length, insert: after.slice(insertFrom) });
	return splices;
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
	return splitByWords(before, after, whole)
		.flatMap((splice) => splitByLines(before, narrowed(before, splice)))
		.map((splice) => narrowed(before, splice))
		.filter(({ from, to, insert }) => from < to || insert !== "");
}
