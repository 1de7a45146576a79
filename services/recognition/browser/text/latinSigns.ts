import { addChance, type Chances, likeliest } from "./chances";

// The reader's dictionary lacks most accented letters and signs. The Latin head, two small
// layers that the build fits to the reader's features, supplies them.

/** Combining grave, acute, circumflex, tilde, diaeresis, ring, caron, cedilla and ogonek. */
export const MARKS = [
	..."\u0300\u0301\u0302\u0303\u0308\u030a\u030c\u0327\u0328",
];
export const SIGNS = [..."£€¥¢ßæœÆŒøØłŁ«»¿¡§©®½"];
/** What the head tells apart at each step. "" leaves the step to the reader. */
export const HEAD_CLASSES = ["", " ", ...MARKS, ...SIGNS];

const COMMON = "àáâãäåçèéêëíîïñóôõöùúûü£€ß«»";
const RARE = "ìòýÿśćńźčšžěřňşąęů¥¢æœøł¿¡§©®½";
/** The head learns from text full of accents and signs, so its odds are scaled to those of real text. */
const COMMON_ODDS = 0.3;
const RARE_ODDS = 0.03;
/** The head's share of the vote on a space. The reader, trained mostly on Chinese, misses many. */
const SPACE_VOTE = 0.7;
const SPACE_ODDS = 3;

function oddsOf(character: string): number {
	const lower = character.toLowerCase();
	if (COMMON.includes(lower)) return COMMON_ODDS;
	return RARE.includes(lower) ? RARE_ODDS : 0;
}

/** The reader's chances, with the head's accents, signs and spaces worked in. */
export function withLatinSigns(reader: Chances[], head: Chances[]): Chances[] {
	const letters = reader.map((chances) => likeliest(chances)[0]);
	let letterStart = 0;
	return reader.map((chances, step) => {
		// A letter held over several steps takes one accent, or it would be read twice.
		if (letters[step] !== letters[step - 1] || !letters[step].trim())
			letterStart = step;
		return mergeStep(chances, head[step], head[letterStart]);
	});
}

function mergeStep(reader: Chances, head: Chances, marks: Chances): Chances {
	const merged: Chances = new Map();
	let unsigned = 0;
	for (const [name, chance] of head)
		if (SIGNS.includes(name)) addChance(merged, name, chance * oddsOf(name));
		else unsigned += chance;

	const gap = (reader.get("") ?? 0) + (reader.get(" ") ?? 0);
	if (gap > 0) {
		const space = spaceShare((reader.get(" ") ?? 0) / gap, head.get(" ") ?? 0);
		addChance(merged, " ", unsigned * gap * space);
		addChance(merged, "", unsigned * gap * (1 - space));
	}
	for (const [text, chance] of reader)
		if (text.trim())
			for (const [form, share] of accentedForms(text, marks))
				addChance(merged, form, unsigned * chance * share);
	return normalized(merged);
}

function spaceShare(reader: number, head: number): number {
	const odds = (chance: number) => (chance + 1e-4) / (1 - chance + 1e-4);
	const joint =
		SPACE_ODDS * odds(head) ** SPACE_VOTE * odds(reader) ** (1 - SPACE_VOTE);
	return joint / (1 + joint);
}

function accentedForms(letter: string, marks: Chances): Chances {
	const forms: Chances = new Map([[letter, (marks.get("") ?? 0) + 1e-4]]);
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
