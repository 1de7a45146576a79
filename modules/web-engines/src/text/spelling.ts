/** English words in lower case, grouped from the commonest to the rarest. */
export type WordLists = string[][];

// Costs are in nats, like the reader's own doubt, so they settle close calls and no others.
const RARITY_COST = 0.4;
const UNKNOWN_COST = 1.5;
const UNKNOWN_LETTER_COST = 0.1;
const MIXED_COST = 3;
const UNIT_COST = 1.5;
const CODE_COST = 2.5;
const ODD_CASE_COST = 2;

const WORD = /^\p{L}+$/u;
const NUMBER = /^\d*$/;
/** As in 5l, 12pm, 3rd and 500ML. A trailing O is a zero, and 00Cl is 00C1. */
const NUMBER_WITH_UNIT =
	/^\d+(?:[a-np-z][a-z]{0,2}|[A-HJ-NP-Z]{1,3}|[km][A-Z])$/;
/** Letters and digits that look like a misread word or number. Other mixes, such as E306, are codes. */
const MISREAD_MIX =
	/[OoIl]\d|\d[OoIl]|\p{L}[01]\p{L}|\p{L}{3}[01]|[01]\p{L}{3}|\p{Ll}[01]|\p{L}{4}/u;
const ODD_CASE = /\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}/u;

/** How unlikely a run of letters and digits is to have been printed: as it is, or as a word's start. */
export type Spelling = Record<"whole" | "start", (run: string) => number>;

export function spellingOf(lists: WordLists): Spelling {
	const words = new Map<string, number>();
	const starts = new Map<string, number>();
	lists.forEach((list, rarity) => {
		for (const word of list) {
			if (!words.has(word)) words.set(word, rarity);
			for (
				let end = word.length;
				end > 0 && !starts.has(word.slice(0, end));
				end--
			)
				starts.set(word.slice(0, end), rarity);
		}
	});
	return {
		whole: (run) => costOf(run, words),
		start: (run) => costOf(run, starts),
	};
}

function costOf(run: string, rarities: Map<string, number>): number {
	if (NUMBER.test(run)) return 0;
	if (NUMBER_WITH_UNIT.test(run)) return UNIT_COST;
	if (!WORD.test(run) && !MISREAD_MIX.test(run)) return CODE_COST;
	const rarity = rarities.get(run.toLowerCase());
	const caseCost = ODD_CASE.test(run) ? ODD_CASE_COST : 0;
	if (rarity !== undefined) return caseCost + rarity * RARITY_COST;
	return (
		caseCost +
		UNKNOWN_COST +
		UNKNOWN_LETTER_COST * run.length +
		(WORD.test(run) ? 0 : MIXED_COST)
	);
}
