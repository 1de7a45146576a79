import type { TextRange } from "../findings";

const LOOK_ALIKE = /[O0Il1|]/;
const SHORTEST_SERIAL = 3;
const PRODUCT_KEY = /^[A-Z]{4,5}(-[A-Z]{4,5}){2,}$/;
/** A number with its unit, currency or ordinal ending, whose digits are not in doubt. */
const QUANTITY =
	/^([A-Z]{2,3}(?=\d+[.,]\d\d$))?\d[\d.,:/x×–-]*(st|nd|rd|th|'?s|[ap]\.?m|[AP]M|[kKmMcG]?([gGmMbBWV]|Hz)|m[lL]|ML|L|oz|lbs?|min|hr?s?|pcs?|°[CF]|(-[a-z]{3,})+)?$/;
const EDGE_PUNCTUATION = /^[("'“‘[£$€]+|[)"'”’\].,;:!?]{1,4}$/g;

function isSerial(word: string): boolean {
	if (word.length < SHORTEST_SERIAL) return false;
	if (/\d/.test(word)) return /[a-z]/i.test(word) && !QUANTITY.test(word);
	if (PRODUCT_KEY.test(word)) return true;
	// Letters alone look like a password when their case keeps changing.
	const caseChanges = word.match(/[a-z][A-Z]/g)?.length ?? 0;
	return caseChanges >= 2 && caseChanges * 4 >= word.length;
}

/** Serials and passwords that hold O, 0, I, l or 1, where no spelling tells which was printed. */
export function lookAlikeRanges(text: string): TextRange[] {
	return [...text.matchAll(/\S+/g)]
		.filter(
			([word]) =>
				LOOK_ALIKE.test(word) && isSerial(word.replace(EDGE_PUNCTUATION, "")),
		)
		.map(({ 0: word, index }) => [index, index + word.length]);
}
