import { isCommonWord, isWord } from "./dictionary";

// Dehyphenation. The dictionary decides, and the affixes below cover the words that it can't list.

/** Affixes that are also words, but are written closed: "subshrub", "frictionless", "wouldn't". */
const CLOSED_PREFIX =
	/^(?:sub|super|out|over|under|inter|counter|micro|para|mono|bio|neuro)$/;
const CLOSED_SUFFIX =
	/^(?:less|lets?|able|ability|ally|ships?|hoods?|wise|fold|ate|isms?|es|n)$/;
/** Prefixes that take a hyphen before a word with which they make no listed one: "non-paying". */
const HYPHENATED_PREFIX = /^(?:non|co|ex|re|pre|anti|neo|mid|multi|semi)$/;
/** The dictionary has no names, so "Fin-land" and "Sun-days" would pass for two words. */
const NAME_ENDING =
	/^(?:land|ton|son|ham|ford|field|wood|burg|bury|shire|chester|bridge|mouth|port|town|man|ville|borough|stone|worth|well|pool|castle|day|mark)s?$/;
/** These begin compounds and not names: "One-way", "Next-day". */
const QUANTIFIER =
	/^(?:one|two|three|four|five|six|seven|eight|nine|ten|half|all|full|same|next|low)$/;
const PARTICLE = /^(?:in|on|up|off|out)s?$/;
/** As in "day-to-day" and "do-or-die". */
const CHAIN_LINK = /^(?:to|or|of|by|and|a)$/;
/** Most of these follow a dash that was read as a hyphen. */
const NEVER_A_SUFFIX = /^(?:a|i|and|but|the|for|of|not|that|with|like)$/;
const DOUBLED_VOWEL = /^(?:p?re-e|de-e|(?:anti|semi)-i)/;
/** A shorter word may be a syllable of an unlisted one by chance. */
const MIN_DISTINCT_LENGTH = 5;
/** Letters. Names this short are often two words by chance: "He-brew". */
const MAX_SHORT_NAME = 6;

const LAST_WORD = /[\p{L}\p{N}'’‐-]*$/u;
const FIRST_WORD = /^[\p{L}\p{N}‐-]*/u;
const HYPHEN = /[‐-]/;
const ADDRESS = /(?:[/@]|www\.)\S*$/;

/** The words of a text, which show how its writer spells them. */
export function vocabularyOf(text: string): Set<string> {
	return new Set(text.toLowerCase().match(/[\p{L}-]+/gu));
}

function isDistinct(word: string): boolean {
	return word.length >= MIN_DISTINCT_LENGTH;
}

/** Also a noun with "-ed", which is a word only in a compound: "good-natured". */
function isParticiple(word: string): boolean {
	return (
		isDistinct(word) &&
		word.endsWith("ed") &&
		(isCommonWord(word.slice(0, -1)) || isCommonWord(word.slice(0, -2)))
	);
}

/** "helter-skelter", "pitter-patter". */
function isReduplication(first: string, second: string): boolean {
	return (
		first.length > 3 &&
		[/^[^aeiou]*/, /[aeiou]/].some(
			(varying) => first.replace(varying, "") === second.replace(varying, ""),
		)
	);
}

/** Rarer words that dictionaries close and most writers don't: "built-in", "half-hearted", "re-enter". */
function isUsuallyHyphenated(first: string, second: string): boolean {
	if (DOUBLED_VOWEL.test(`${first}-${second}`)) return isCommonWord(second);
	if (isCommonWord(first + second)) return false;
	if (/^(?:co|non|anti)$/.test(first))
		return second.length > 3 && isCommonWord(second);
	return (
		first.length > 3 &&
		isCommonWord(first) &&
		!CLOSED_PREFIX.test(first) &&
		(PARTICLE.test(second) ||
			(isParticiple(second) &&
				!isWord(first + second.slice(0, -2)) &&
				!isWord(first + second.slice(0, -1))))
	);
}

/** Two parts that make no listed word are a compound, unless they look like a name or a derived word. */
function isUnlistedCompound(
	first: string,
	second: string,
	capitalized: boolean,
): boolean {
	if (isReduplication(first, second)) return true;
	if (CLOSED_PREFIX.test(first) || CLOSED_SUFFIX.test(second)) return false;
	if (QUANTIFIER.test(first) && isCommonWord(second)) return true;
	if (capitalized && NAME_ENDING.test(second)) return false;
	if (PARTICLE.test(second)) return isCommonWord(first);
	if (!isWord(second) && !isParticiple(second))
		return (
			!capitalized &&
			isCommonWord(first) &&
			isDistinct(first) &&
			isDistinct(second)
		);
	if (HYPHENATED_PREFIX.test(first) || NEVER_A_SUFFIX.test(second)) return true;
	if (!isWord(first)) return isDistinct(first) && isDistinct(second);
	return (
		!capitalized ||
		(isCommonWord(first) && (first + second).length > MAX_SHORT_NAME)
	);
}

function isChainLink(first: string, second: string): boolean {
	if (!isWord(first + second)) return true;
	return (
		[first, second].every(isWord) &&
		[first, second].some((word) => CHAIN_LINK.test(word))
	);
}

/** Whether the hyphen between the end of `line` and the start of `next` belongs to the spelling. */
export function isRealHyphen(
	line: string,
	next: string,
	vocabulary: Set<string>,
): boolean {
	const before = (LAST_WORD.exec(line)?.[0] ?? "")
		.replace(/^['’]+/, "")
		.split(HYPHEN);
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
	if (changesCase) return true;
	if (first.length === 1 && first !== "a")
		return isWord(second) || !isWord(first + second);
	if (before.length > 1 || after[1]) return isChainLink(first, second);
	return isWord(first + second)
		? isUsuallyHyphenated(first, second)
		: isUnlistedCompound(first, second, /^\p{Lu}/u.test(left));
}
