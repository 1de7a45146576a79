import { commonestWords, isCommonWord } from "./dictionary";

// Tells print from what an engine makes of upside-down letters. Letter bigrams judge the words,
// since a dictionary alone would refuse names and other languages.

/** How often a bigram occurs in the commonest words, to count for a word or not against it. */
const FREQUENT_BIGRAM = 40;
const OCCASIONAL_BIGRAM = 8;
const RARE_BIGRAM_SCORE = -2;
const MIN_MEAN_SCORE = 0.5;
/** Words this short have too few bigrams to judge by. */
const MAX_SHORT_WORD = 3;

const PUNCTUATION = /^["'“‘(*#]{1,2}|["'”’).,:;!?*]{1,3}$/g;
const ONE_CASE = /^(?:[A-Z]?[a-z]+|[A-Z]+)$/;
const FIGURE =
	/^(?:[-+]?[$£€]?(?:0|[1-9]\d{0,2}(?:,\d{3})*|[1-9]\d*)[.,]\d\d|[$£€][1-9][\d,]*|[1-9]\d{0,2}(?:,\d{3})+|\d+(?:\.\d)?%|[012]?\d:[0-5]\d(?::[0-5]\d)?|\d{1,4}[/.-]\d\d?[/.-]\d{2,4})$/;
/** Upside-down digits are often read as other digits, so a bare number proves little. */
const BARE_NUMBER = /^[\d.-]*\d$/;

/** "_" stands for the edge of the word. */
function bigramsOf(word: string): string[] {
	const edged = `_${word}_`;
	return Array.from({ length: word.length + 1 }, (_, at) =>
		edged.slice(at, at + 2),
	);
}

let bigramCounts: Map<string, number> | undefined;

function countBigrams(): Map<string, number> {
	const counts = new Map<string, number>();
	for (const bigram of commonestWords().flatMap(bigramsOf))
		counts.set(bigram, (counts.get(bigram) ?? 0) + 1);
	return counts;
}

function bigramScore(bigram: string): number {
	bigramCounts ??= countBigrams();
	const count = bigramCounts.get(bigram) ?? 0;
	if (count < OCCASIONAL_BIGRAM) return RARE_BIGRAM_SCORE;
	return count < FREQUENT_BIGRAM ? 0 : 1;
}

function isPlausibleWord(word: string): boolean {
	if (!ONE_CASE.test(word)) return false;
	const letters = word.toLowerCase();
	if (isCommonWord(letters)) return true;
	if (letters.length <= MAX_SHORT_WORD || !/[aeiouy]/.test(letters))
		return false;
	const scores = bigramsOf(letters).map(bigramScore);
	return (
		scores.reduce((sum, score) => sum + score) >= MIN_MEAN_SCORE * scores.length
	);
}

function plausibleCharacters(token: string): number {
	const bare = token.replace(PUNCTUATION, "");
	if (FIGURE.test(bare)) return token.length;
	if (BARE_NUMBER.test(bare)) return token.length / 2;
	const parts = bare.replace(/['’](?:s|t|d|m|ll|re|ve)$/i, "").split(/[-/—]/);
	return (
		(token.length * parts.filter(isPlausibleWord).join("").length) /
		(parts.join("").length || 1)
	);
}

/** How many of the text's characters are in plausible words and figures, and their share of all. */
export function plausibility(text: string): {
	characters: number;
	share: number;
} {
	const tokens = text
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.split(/\s+/);
	const characters = tokens.reduce(
		(sum, token) => sum + plausibleCharacters(token),
		0,
	);
	return { characters, share: characters / (tokens.join("").length || 1) };
}
