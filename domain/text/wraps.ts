import {
	endsSentence,
	endsWithAmount,
	isTitled,
	isWordy,
	looksLikeCode,
	startsInLowerCase,
	startsListItem,
	wordSet,
} from "./cues";

// Tells a line break that the page's width forced from one that the writer meant.

/** Words that leave a sentence hanging. */
const DANGLING = wordSet(`
	a an the of to and or but nor for with from by at as than that into onto between
	its their our your my whose is are was were has have had been
`);
/** Words that have a capital only at the start of a sentence. */
const OPENERS = wordSet(`
	The A An This That These Those There It We You He She They Our Your My If When While In On At
	For To As All Each Every Some Please Do No What How Why
`);
/** Shorter lines in lower case are as likely to be a list. */
const SHORTEST_PROSE = 24;
const LONGEST_ROW = 60;
const LONGEST_PRINTED_LINE = 130;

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

function dangles(line: string): boolean {
	const word = lastWord(line);
	return word !== "A" && DANGLING.has(word.toLowerCase());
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
		(FIELD.test(line) || (!startsInLowerCase(next) && !dangles(line)))
	)
		return true;
	if (endsWithAmount(next) && !startsInLowerCase(next) && !dangles(line))
		return true;
	if (CONTACT.test(next) && !dangles(line)) return true;
	if (!FIGURE_END.test(line) && !endsWithAmount(line)) return false;
	if (line.length <= LONGEST_ROW && (FIGURE_END.test(next) || isTitled(line)))
		return true;
	const inSentence =
		line.length > LONGEST_ROW || dangles(line.slice(0, line.lastIndexOf(" ")));
	return endsWithAmount(line) && !(inSentence && startsInLowerCase(next));
}

/** A long line that stops on a plain word, then a name that finishes the sentence. */
function wrapsAtName(line: string, next: string): boolean {
	return (
		line.length >= 35 &&
		line.length <= LONGEST_PRINTED_LINE &&
		next.length <= line.length + 10 &&
		/^\p{Ll}+,?$/u.test(lastWord(line)) &&
		endsSentence(next) &&
		!isTitled(line) &&
		!OPENERS.has(firstWord(next))
	);
}

/** The two lines' own words show that a sentence crosses the break. */
export function clearlyWraps(line: string, next: string): boolean {
	if (standApart(line, next)) return false;
	if (endsMidWord(line, next)) return !line.startsWith("-") || isWordy(line);
	if (!isWordy(line)) return false;
	if (dangles(line)) return !OPENERS.has(firstWord(next));
	if (!startsInLowerCase(next)) return wrapsAtName(line, next);
	return line.length >= SHORTEST_PROSE && !line.endsWith(":");
}

/** In prose wrapped at about `width` characters, the next word would not have fitted on the line. */
export function fillsWidth(line: string, next: string, width: number): boolean {
	if (
		standApart(line, next) ||
		line.length > Math.min(1.4 * width, LONGEST_PRINTED_LINE)
	)
		return false;
	const filled = (line.length + 1 + firstWord(next).length) / width;
	if (startsInLowerCase(next)) return filled > 0.7;
	if (endsSentence(line))
		return (
			filled > 0.97 &&
			(endsSentence(next) || !isTitled(next) || next.length > 0.8 * width)
		);
	return (
		filled > 0.85 &&
		!OPENERS.has(firstWord(next)) &&
		line !== line.toUpperCase()
	);
}
