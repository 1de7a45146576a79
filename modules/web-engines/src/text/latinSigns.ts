import { addChance, type Chances, likeliest } from "./chances";

// The reader's dictionary lacks most accented letters and signs. The Latin head, two small
// layers that the build fits to the reader's features, supplies them.

/** Combining grave, acute, circumflex, tilde, diaeresis, ring, caron, cedilla and ogonek. */
export const MARKS = [
	..."\u0300\u0301\u0302\u0303\u0308\u030a\u030c\u0327\u0328",
];
/** Characters that the head names whole. The reader sees an i in ü, û and ñ, so a mark would not mend them. */
export const SIGNS = [..."£€¥¢ßæœÆŒøłŁüûñ«»¿¡§©®½"];
/** What the head tells apart at each step. "" leaves the step to the reader. */
export const HEAD_CLASSES = ["", " ", ...MARKS, ...SIGNS];

const CURRENCIES = "£€";
const COMMON = "àáâãäåçèéêëíîïñóôõöùúûüßœæøÉÄÖÜÑ«»¿¡";
const RARE = "ìòýÿśćńźčšžěřňşąęůłÀÁÂÃÅÆÇÈÊËÍÎÓÔÕÚČŠŽŚŘŞŁŒ¥¢§©®½";
const RARE_ODDS = 0.1;
const CURRENCY_ODDS = 0.5;
const SIGN_EDGE = 0.25;
/** The head's share of the vote on a space. The reader, trained mostly on Chinese, misses many. */
const SPACE_VOTE = 0.5;
const SPACE_ODDS = 2;

type Odds = (character: string) => number;

/** The head learns from text full of accents and signs, so its odds are scaled to those of real text. */
function oddsFrom(accentOdds: number): Odds {
	return (character) => {
		if (CURRENCIES.includes(character)) return CURRENCY_ODDS;
		if (COMMON.includes(character)) return accentOdds;
		return RARE.includes(character) ? accentOdds * RARE_ODDS : 0;
	};
}

/** The reader's chances, with the head's accents, signs and spaces worked in. */
export function withLatinSigns(
	reader: Chances[],
	head: Chances[],
	accentOdds: number,
): Chances[] {
	const oddsOf = oddsFrom(accentOdds);
	const letters = reader.map((chances) => likeliest(chances)[0]);
	let letterStart = 0;
	return reader.map((chances, step) => {
		// A letter held over several steps takes one accent, or it would be read twice.
		if (letters[step] !== letters[step - 1] || !letters[step].trim())
			letterStart = step;
		return mergeStep(
			chances,
			signsAt(head, step, oddsOf),
			head[step].get(" ") ?? 0,
			(letter) => accentedForms(letter, head[letterStart], oddsOf),
		);
	});
}

/** The head's signs at a step, and "" for none. A sign is as sure at its edges as at its clearest step. */
function signsAt(head: Chances[], step: number, oddsOf: Odds): Chances {
	let clearest = head[step];
	for (const [sign, chance] of head[step]) {
		if (!SIGNS.includes(sign) || chance < SIGN_EDGE) continue;
		for (const near of head.slice(Math.max(0, step - 2), step + 3))
			if ((near.get(sign) ?? 0) > (clearest.get(sign) ?? 0)) clearest = near;
	}
	const signs: Chances = new Map();
	for (const [name, chance] of clearest)
		if (SIGNS.includes(name)) addChance(signs, name, chance * oddsOf(name));
		else addChance(signs, "", chance);
	return signs;
}

function mergeStep(
	reader: Chances,
	signs: Chances,
	headSpace: number,
	formsOf: (letter: string) => Chances,
): Chances {
	const merged: Chances = new Map([...signs].filter(([sign]) => sign));
	const unsigned = signs.get("") ?? 0;

	const gap = (reader.get("") ?? 0) + (reader.get(" ") ?? 0);
	if (gap > 0) {
		const space = spaceShare((reader.get(" ") ?? 0) / gap, headSpace);
		addChance(merged, " ", unsigned * gap * space);
		addChance(merged, "", unsigned * gap * (1 - space));
	}
	for (const [text, chance] of reader)
		if (text.trim())
			for (const [form, share] of formsOf(text))
				addChance(merged, form, unsigned * chance * share);
	return normalized(merged);
}

function spaceShare(reader: number, head: number): number {
	const odds = (chance: number) => (chance + 1e-4) / (1 - chance + 1e-4);
	const joint =
		SPACE_ODDS * odds(head) ** SPACE_VOTE * odds(reader) ** (1 - SPACE_VOTE);
	return joint / (1 + joint);
}

function accentedForms(letter: string, marks: Chances, oddsOf: Odds): Chances {
	const forms: Chances = new Map([[letter, (marks.get("") ?? 0) + 1e-5]]);
	for (const [mark, chance] of marks) {
		const form = (letter.normalize("NFD")[0] + mark).normalize("NFC");
		if (MARKS.includes(mark) && form.length === 1)
			addChance(forms, form, chance * oddsOf(form));
	}
	return normalized(forms);
}

function normalized(chances: Chances): Chances {
	const total = [...chances.values()].reduce((sum, chance) => sum + chance, 0);
	return new Map(
		[...chances]
			.map(([text, chance]) => [text, chance / total] as const)
			.filter(([, chance]) => chance > 1e-3),
	);
}
