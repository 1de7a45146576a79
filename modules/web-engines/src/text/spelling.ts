/** English words in lower case, grouped from the commonest to the rarest. */
export type WordLists = string[][];

// Costs are in nats, like the recognizer's log probabilities, and small enough to settle only close calls.
const RARITY_COST = 0.4;
const UNKNOWN_COST = 1.5;
const UNKNOWN_LETTER_COST = 0.1;
/** For each O, o, I or l among digits, which is far more often a 0 or a 1. */
const LOOK_ALIKE_COST = 2.5;
/** Training draws accents far more often than print has them. */
const ACCENT_COST = 1;
const SPECK_COST = 3;
const UNIT_COST = 1.5;
const CODE_COST = 2.5;
const ODD_CASE_COST = 2;

const WORD = /^\p{L}+$/u;
const ACCENTED = /[^a-z]/i;
const HEXADECIMAL = /^[\da-f]+$/i;
const NUMBER = /^\d*$/;
/** As in 5l, 12pm, 3rd and 500ML. A trailing O is a zero, and 00Cl is 00C1. */
const NUMBER_WITH_UNIT = /^\d+(?:[a-np-z]{1,3}|oz|[A-HJ-NP-Z]{1,3}|[km][A-Z])$/;
const LOOK_ALIKE = /[OoIl]/g;
/** Letters that spell something, as in Room12, and are not hexadecimal digits. */
const SYLLABLES = /(?=[a-fol]*[g-kmnp-z])\p{Ll}{3,}|\p{Lu}{5,}/gu;
const ODD_CASE = /\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}/u;

const CONTRACTION = /^'(?:[stdm]|ll?|re?|ve?)$/i;

const runsIn = (text: string): string[] =>
	text.match(/(?:\b')?[\p{L}\d]+/gu) ?? [];

export type Spelling = {
	/** How unlikely a run of letters and digits is to have been printed. */
	wordCost(run: string): number;
	/** The same for a run that may go on. */
	prefixCost(run: string): number;
	textCost(text: string): number;
	isFamiliar(text: string): boolean;
};

export function spellingOf(lists: WordLists): Spelling {
	const words = new Map<string, number>();
	const prefixes = new Map<string, number>();
	lists.forEach((list, rarity) => {
		for (const word of list) {
			if (!words.has(word)) words.set(word, rarity);
			for (
				let end = word.length;
				end > 0 && !prefixes.has(word.slice(0, end));
				end--
			)
				prefixes.set(word.slice(0, end), rarity);
		}
	});
	return {
		wordCost: (run) => costOf(run, words),
		prefixCost: (run) => costOf(run, prefixes),
		textCost: (text) =>
			runsIn(text).reduce((sum, run) => sum + costOf(run, words), 0),
		isFamiliar: (text) => words.has(text.toLowerCase()),
	};
}

function costOf(run: string, rarities: Map<string, number>): number {
	if (NUMBER.test(run) || CONTRACTION.test(run)) return 0;
	if (run.startsWith("'")) return costOf(run.slice(1), rarities);
	if (NUMBER_WITH_UNIT.test(run)) return UNIT_COST;
	if (!WORD.test(run)) return mixedCost(run, rarities);
	const word = run.toLowerCase();
	const rarity = rarities.get(word);
	const caseCost = ODD_CASE.test(run) ? ODD_CASE_COST : 0;
	if (rarity !== undefined) return caseCost + rarity * RARITY_COST;
	return (
		caseCost +
		UNKNOWN_COST +
		UNKNOWN_LETTER_COST * run.length +
		accentCost(word, rarities)
	);
}

function mixedCost(run: string, rarities: Map<string, number>): number {
	const lookAlikes = run.replace(SYLLABLES, "").match(LOOK_ALIKE) ?? [];
	const asWord = run.toLowerCase().replaceAll("0", "o");
	const isMisreadWord =
		run.length > 2 &&
		!HEXADECIMAL.test(run) &&
		["i", "l"].some((letter) => rarities.has(asWord.replaceAll("1", letter)));
	return (
		CODE_COST + LOOK_ALIKE_COST * (lookAlikes.length + Number(isMisreadWord))
	);
}

function accentCost(word: string, rarities: Map<string, number>): number {
	if (!ACCENTED.test(word)) return 0;
	// English borrows words with é, as in café. Other marks on an English word are mostly specks.
	const plain = word.replace(
		/[^a-zé]/g,
		(letter) => letter.normalize("NFD")[0],
	);
	return word.length > 4 && rarities.has(plain) ? SPECK_COST : ACCENT_COST;
}
