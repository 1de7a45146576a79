// What a printed line's own characters say about its place in the text.

const LIST_MARKER =
	/^(?:[•●○◦▪■□‣·▸►➢✓✔☐☑]|[-–—*+>]\s|\(?(?:\d{1,2}|[a-z]|[ivx]{2,4})\)\s|(?:\d{1,2}(?:\.\d)?|[a-z]|[ivx]{2,4})\.\s|\[(?:\d{1,3}|[ x])\]\s)/;
const SENTENCE_END = /[.!?:…]["'”’»)\]]{0,2}$/;
const LOWER_CASE_START = /^["'“‘«([]?\p{Ll}/u;
/** Three words, or so many letters in a row that an engine must have missed the spaces. */
const SEVERAL_WORDS = /\p{L}\S* +\S*\p{L}\S* +\S*\p{L}|\p{Ll}{15}/u;
const AMOUNT_END =
	/(?:\d[.,]\d\d|[$£€¥₹] ?\d[\d,]*|\d ?[$£€])(?: ?[A-Z*$£€]{1,3})?$/;
/** The line of a town and its code: British, American, Canadian, Australian or continental. */
const POSTCODE =
	/\b(?:[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}|[A-Z]{2} \d{5}(?:-\d{4})?|[A-Z]\d[A-Z] ?\d[A-Z]\d|(?:NSW|VIC|QLD|[SW]A|TAS|ACT|NT) \d{4})$|^\d{5} \p{Lu}\p{Ll}/u;
const CODE_SYNTAX = [
	// Braces, and brackets on a line of their own.
	/[{}][,;]?$|^[}\])]+[,;]?$|[\w ][[(]$/,
	// Calls and subscripts, but not "item(s)".
	/[a-z_][a-z_\d](?:\((?!e?s\))|\[\D)|[)\]] ?;$/,
	// Assignments and operators.
	/^(?:\w+ ){0,2}[a-z_$][\w.$]* ?[-+*/:]?=|[=!]=|=>|&&|\w\+\+/,
	// Markup and comments.
	/^<[/!]?[A-Za-z]|^\/[/*]|^#(?:include|define|!| [a-z])/,
	// The keys of JSON, YAML and CSS.
	/^"[^"]+" ?:|^(?:- )?[a-z_][\w.-]* ?:(?: ?\S+| .*;)?$/,
	// Statements that start with a keyword.
	/^(?:def|class|if|elif|else|for|while|try|except|with|case)\b(?: \S+){0,5} ?:$|; ?(?:then|do)$/,
	/^(?:return|import|raise|yield|echo)(?: \S*[^\s.,])?$|^(?:end|fi|done|else|pass|break|continue);?$/,
	/^(?:SELECT|FROM|WHERE|JOIN|AND|OR|(?:GROUP|ORDER) BY) [a-z*]/,
];
const CODE = new RegExp(CODE_SYNTAX.map(({ source }) => source).join("|"));
const MAX_CODE_LINE = 160;
// Patterns see only one end of a line, so that a huge line costs no more than a short one.
const HEAD = 60;
const TAIL = 16;
const MIN_WORDS_LENGTH = 15;

export function startsListItem(text: string): boolean {
	return LIST_MARKER.test(text);
}

export function endsSentence(text: string): boolean {
	return SENTENCE_END.test(text.slice(-3));
}

export function startsInLowerCase(text: string): boolean {
	return LOWER_CASE_START.test(text);
}

export function endsWithAmount(text: string): boolean {
	return AMOUNT_END.test(text.slice(-TAIL));
}

export function hasPostcode(text: string): boolean {
	return text.length <= HEAD && POSTCODE.test(text);
}

/** One such line proves little, since prose has brackets and equations too. */
export function looksLikeCode(text: string): boolean {
	return text.length <= MAX_CODE_LINE && CODE.test(text);
}

/** More than a label or a figure: a run of words, as in a line of prose. */
export function hasSeveralWords(text: string): boolean {
	return (
		text.length >= MIN_WORDS_LENGTH && SEVERAL_WORDS.test(text.slice(0, HEAD))
	);
}

/** Headings, names and addresses give most of their words a capital. */
export function isTitleCase(line: string): boolean {
	const words = line.match(/\p{L}{4,}/gu) ?? [];
	return words.filter(startsInLowerCase).length < words.length / 3;
}

/** The second line carries on a sentence that the first left open. */
export function continuesSentence(line: string, next: string): boolean {
	return (
		startsInLowerCase(next) && !endsSentence(line) && !startsListItem(next)
	);
}

export function wordSet(words: string): Set<string> {
	return new Set(words.trim().split(/\s+/));
}
