import type { TextRange } from "./findings";
import { fold } from "./typedInput";

/** One word of a query, folded. Unless it may lie `anywhere`, it must start a word. */
export type Term = { word: string; anywhere: boolean };

const NOT_ASCII = /[^\n -~]/gu;
const LETTER = /\p{L}/u;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;

const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
	let folded = foldedCharacters.get(character);
	if (folded === undefined) {
		folded = /\s/.test(character) ? " " : fold(character).replace("ς", "σ");
		foldedCharacters.set(character, folded);
	}
	return folded;
}

/** Drops case and accents but keeps lines and spacing, so that a match can be traced back to the text. */
export function foldForSearch(text: string): string {
	return text.replace(NOT_ASCII, foldCharacter).toLowerCase();
}

/** Commas part words as spaces do, except in a number. Quotes and a sentence's punctuation are not searched for. */
export function termsOf(query: string): Term[] {
	const typed = foldForSearch(query).match(/(?:\d,(?=\d)|[^\s,])+/g) ?? [];
	const words = typed.map((word) =>
		LETTER_OR_DIGIT.test(word)
			? word.replace(/^["']+|["'.;:!?]{1,8}$/g, "")
			: word,
	);
	return [...new Set(words)].map((word) => ({
		word,
		anywhere: !LETTER.test(word[0]),
	}));
}

function followsLetter(folded: string, at: number): boolean {
	const before = folded[at - 1] ?? " ";
	return before <= "z" ? before >= "a" : LETTER.test(before);
}

function indexOfTerm(folded: string, { word, anywhere }: Term, from = 0) {
	let at = folded.indexOf(word, from);
	while (at > 0 && !anywhere && followsLetter(folded, at))
		at = folded.indexOf(word, at + 1);
	return at;
}

/** The items that have every term. Only if there are none may the terms lie inside words. */
export function matching<Item>(
	items: Item[],
	foldedTextOf: (item: Item) => string,
	terms: Term[],
): Item[] {
	if (terms.length === 0) return items;
	const atWordStarts: Item[] = [];
	const insideWords: Item[] = [];
	for (const item of items) {
		const folded = foldedTextOf(item);
		if (!terms.every(({ word }) => folded.includes(word))) continue;
		if (terms.every((term) => indexOfTerm(folded, term) >= 0))
			atWordStarts.push(item);
		else insideWords.push(item);
	}
	return atWordStarts.length > 0 ? atWordStarts : insideWords;
}

/** Lets each term that starts no word of this text lie anywhere in it. */
export function relaxedFor(folded: string, terms: Term[]): Term[] {
	return terms.map((term) =>
		indexOfTerm(folded, term) < 0 ? { ...term, anywhere: true } : term,
	);
}

/** The index of the first line with the most terms, or -1 if none has any. */
export function bestLine(foldedLines: string[], terms: Term[]): number {
	let best = -1;
	let most = 0;
	for (let at = 0; at < foldedLines.length && most < terms.length; at++) {
		let found = 0;
		for (const term of terms)
			if (indexOfTerm(foldedLines[at], term) >= 0) found++;
		if (found > most) [best, most] = [at, found];
	}
	return best;
}

/** Takes a range of the folded text to the whole characters of `text` that it came from. */
function unfoldRange(text: string, [start, end]: TextRange): TextRange {
	const range: TextRange = [start, end];
	let shift = 0;
	for (const { 0: character, index } of text.matchAll(NOT_ASCII)) {
		const from = index - shift;
		if (from > end) break;
		const to = from + foldCharacter(character).length;
		shift = index + character.length - to;
		if (to <= start) range[0] = start + shift;
		else if (from <= start) range[0] = index;
		if (to <= end) range[1] = end + shift;
		else if (from < end) range[1] = index + character.length;
	}
	return range;
}

/** Every match in a short text, in order, with those that touch made one. */
export function matchesIn(text: string, terms: Term[]): TextRange[] {
	if (terms.length === 0) return [];
	const folded = foldForSearch(text);
	const found: TextRange[] = [];
	for (const term of terms) {
		let at = indexOfTerm(folded, term);
		for (; at >= 0; at = indexOfTerm(folded, term, at + term.word.length))
			found.push(unfoldRange(text, [at, at + term.word.length]));
	}
	const merged: TextRange[] = [];
	for (const [start, end] of found.sort((a, b) => a[0] - b[0])) {
		const last = merged[merged.length - 1];
		if (last && start <= last[1]) last[1] = Math.max(last[1], end);
		else merged.push([start, end]);
	}
	return merged;
}

export function earliestMatch(
	line: string,
	terms: Term[],
): TextRange | undefined {
	const folded = foldForSearch(line);
	let earliest: TextRange | undefined;
	for (const term of terms) {
		const at = indexOfTerm(folded, term);
		if (at >= 0 && (!earliest || at < earliest[0]))
			earliest = [at, at + term.word.length];
	}
	return earliest && unfoldRange(line, earliest);
}

/** Where a search leads in `text`: the first match on the line that Saved List shows for it. */
export function firstMatch(text: string, query: string): TextRange | undefined {
	const folded = foldForSearch(text);
	const terms = relaxedFor(folded, termsOf(query));
	const lines = text.split("\n");
	const best = bestLine(folded.split("\n"), terms);
	const match = earliestMatch(lines[best] ?? "", terms);
	if (!match) return undefined;
	const lineStart = lines
		.slice(0, best)
		.reduce((length, line) => length + line.length + 1, 0);
	return [lineStart + match[0], lineStart + match[1]];
}
