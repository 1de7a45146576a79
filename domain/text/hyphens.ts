import { wordSet } from "./cues";

const TENS = wordSet("twenty thirty forty fifty sixty seventy eighty ninety");
const NUMBERS = wordSet("one two three four five six seven eight nine twelve");
/** Words that are hyphenated to whatever word follows them. */
const FIRST_PARTS = wordSet(`
	well self non half cross full high low long short first second third much old middle open
	quasi vice award left right best
`);
/** Words that are hyphenated to whatever word precedes them. */
const SECOND_PARTS = wordSet(`
	known based free friendly related specific oriented driven owned looking term scale year
	month hour minute class quality level shaped rich aware called speed risk tech century
`);
const COMPOUNDS = wordSet(`
	so-called part-time real-time follow-up built-in check-in check-out sign-in sign-up drop-off
	add-on in-house on-site off-peak all-day year-old year-round co-op co-owner re-enter ill-health
	ill-advised ex-wife ex-husband top-up close-up grown-up must-have day-to in-law anti-war
`);
/** Closed words that the parts above would hyphenate. */
const CLOSED =
	/^(?:high(?:light|way|land)|short(?:cut|hand|fall|coming|list|bread)|cross(?:road|word|over|walk)|long(?:itud|ev)|non(?:sense|ethe|profit|chalan)|half(?:way|time)|right(?:eous|ful)|leftover|secondhand|carefree|(?:over|down|up)(?:looking|scale))/;
/** Endings that make one word of a first part: "self-ish", "high-est", "short-age". */
const ENDINGS =
	/^(?:e[drn]s?|est|en(?:ed|ing)|ings?|ish\w*|ly|ness|less\w*|ages?|ar(?:y|ies|ily)|ists?|ow\w*)$/;
/** Words that sit inside chains such as "state-of-the-art" and "four-year-old". */
const LINKS = wordSet("of the to in and but a by on for or year");

const LAST_WORD = /[\p{L}\p{N}'’‐-]*$/u;
const FIRST_WORD = /^[\p{L}\p{N}‐-]*/u;
const HYPHEN = /[‐-]/;
const ADDRESS = /(?:[/@]|www\.)\S*$/;

/** The words of a text, which show how its writer spells them. */
export function vocabularyOf(text: string): Set<string> {
	return new Set(text.toLowerCase().match(/[\p{L}-]+/gu));
}

function isCompound(first: string, second: string): boolean {
	if (
		COMPOUNDS.has(`${first}-${second}`) ||
		(first.length === 1 && first !== "a")
	)
		return true;
	if (ENDINGS.test(second) || CLOSED.test(first + second)) return false;
	if (TENS.has(first) || NUMBERS.has(first))
		return !/^(?:teen|ty|th|self|fold|ness)/.test(second);
	return (
		(FIRST_PARTS.has(first) && second.length > 2) ||
		(SECOND_PARTS.has(second) && first.length > 2)
	);
}

/** Whether the hyphen between the end of `line` and the start of `next` belongs to the spelling. */
export function isRealHyphen(
	line: string,
	next: string,
	vocabulary: Set<string>,
): boolean {
	const before = (LAST_WORD.exec(line)?.[0] ?? "").split(HYPHEN);
	const after = (FIRST_WORD.exec(next)?.[0] ?? "").split(HYPHEN);
	const left = before[before.length - 1];
	const right = after[0];
	if (/\d$/.test(left) || /^\d/.test(right) || ADDRESS.test(line)) return true;
	const first = left.toLowerCase();
	const second = right.toLowerCase();
	if (vocabulary.has(`${first}-${second}`)) return true;
	if (vocabulary.has(first + second)) return false;
	const changesCase = /\p{Ll}$/u.test(left)
		? /^\p{Lu}/u.test(right)
		: /\p{Ll}/u.test(right);
	const inChain =
		(before.length > 1 && LINKS.has(first)) ||
		(after.length > 1 && LINKS.has(second));
	return changesCase || inChain || isCompound(first, second);
}
