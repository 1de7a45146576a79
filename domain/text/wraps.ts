import {
	endsSentence,
	endsWithAmount,
	hasSeveralWords,
	isTitleCase,
	looksLikeCode,
	startsInLowerCase,
	startsListItem,
	wordSet,
} from "./cues";

// Tells a line break that the page's width forced from one that the writer meant.

/** Words that never end a sentence. */
const FUNCTION_WORDS = wordSet(`
	a an the of to and or but nor for with from by at as than that into onto between
	its their our your my whose is are was were has have had been
`);
/** Words that have a capital only at the start of a sentence. */
const SENTENCE_STARTERS = wordSet(`
	The A An This That These Those There It We You He She They Our Your My If When While In On At
	For To As All Each Every Some Please Do No What How Why
`);
/** Shorter lines in lower case are as likely to be a list. */
const MIN_PROSE_LENGTH = 24;
const MAX_ROW_LENGTH = 60;
const MAX_LINE_LENGTH = 130;
/** In characters: the line before a name, and how much longer the next may be. */
const NAME_WRAP = { minLength: 35, maxGrowth: 10 };
// Shares of the column's width. The less that the words show a wrap, the fuller the line must be.
const MIN_FILL = {
	beforeLowerCase: 0.7,
	notHeading: 0.8,
	beforeCapital: 0.85,
	afterSentence: 0.97,
};
const MAX_FILL = 1.4;

const CELL_GAP = /\t| {3}| \| |\.{4}/;
const FIELD = /^[\p{L}][\p{L}.-]*(?: [\p{L}.]+){0,2} ?: \S/u;
const CONTACT = /^(?:\S+@\S+|(?:https?:\/\/|www\.)\S+)$/;
const FIGURE_END = /\d[%)]?$/;
const SPLIT_WORD = /[\p{L}\p{N}][-‐\u00ad]$/u;

function firstWord(line: string): string {
	return line.split(" ", 1)[0];
}

function lastWord(line: string): string {
	return line.slice(line.lastIndexOf(" ") + 1);
}

export function endsMidWord(line: string, next: string): boolean {
	return SPLIT_WORD.test(line.slice(-3)) && /^[\p{L}\p{N}]/u.test(next);
}

function endsWithFunctionWord(line: string): boolean {
	const word = lastWord(line);
	return word !== "A" && FUNCTION_WORDS.has(word.toLowerCase());
}

/** Blank lines, list items, rows, code and form fields keep their line to themselves. */
function standApart(line: string, next: string): boolean {
	if (
		line === "" ||
		next === "" ||
		startsListItem(next) ||
		CELL_GAP.test(line) ||
		CELL_GAP.test(next) ||
		(looksLikeCode(line) && looksLikeCode(next))
	)
		return true;
	if (
		FIELD.test(next) &&
		(FIELD.test(line) ||
			(!startsInLowerCase(next) && !endsWithFunctionWord(line)))
	)
		return true;
	if (
		endsWithAmount(next) &&
		!startsInLowerCase(next) &&
		!endsWithFunctionWord(line)
	)
		return true;
	if (CONTACT.test(next) && !endsWithFunctionWord(line)) return true;
	if (!FIGURE_END.test(line) && !endsWithAmount(line)) return false;
	if (
		line.length <= MAX_ROW_LENGTH &&
		(FIGURE_END.test(next) || isTitleCase(line))
	)
		return true;
	const inSentence =
		line.length > MAX_ROW_LENGTH ||
		endsWithFunctionWord(line.slice(0, line.lastIndexOf(" ")));
	return endsWithAmount(line) && !(inSentence && startsInLowerCase(next));
}

/** A long line that stops on a plain word, then a name that finishes the sentence. */
function wrapsAtName(line: string, next: string): boolean {
	return (
		line.length >= NAME_WRAP.minLength &&
		line.length <= MAX_LINE_LENGTH &&
		next.length <= line.length + NAME_WRAP.maxGrowth &&
		/^\p{Ll}+,?$/u.test(lastWord(line)) &&
		endsSentence(next) &&
		!isTitleCase(line) &&
		!SENTENCE_STARTERS.has(firstWord(next))
	);
}

/** The two lines' own words show that a sentence crosses the break. */
export function clearlyWraps(line: string, next: string): boolean {
	if (standApart(line, next)) return false;
	if (endsMidWord(line, next))
		return !line.startsWith("-") || hasSeveralWords(line);
	if (!hasSeveralWords(line)) return false;
	if (endsWithFunctionWord(line))
		return !SENTENCE_STARTERS.has(firstWord(next));
	if (!startsInLowerCase(next)) return wrapsAtName(line, next);
	return line.length >= MIN_PROSE_LENGTH && !line.endsWith(":");
}

/** In prose wrapped at about `width` characters, the next word would not have fitted on the line. */
export function fillsWidth(line: string, next: string, width: number): boolean {
	if (
		standApart(line, next) ||
		line.length > Math.min(MAX_FILL * width, MAX_LINE_LENGTH)
	)
		return false;
	const filled = (line.length + 1 + firstWord(next).length) / width;
	if (startsInLowerCase(next)) return filled > MIN_FILL.beforeLowerCase;
	if (endsSentence(line))
		return (
			filled > MIN_FILL.afterSentence &&
			(endsSentence(next) ||
				!isTitleCase(next) ||
				next.length > MIN_FILL.notHeading * width)
		);
	return (
		filled > MIN_FILL.beforeCapital &&
		!SENTENCE_STARTERS.has(firstWord(next)) &&
		line !== line.toUpperCase()
	);
}
