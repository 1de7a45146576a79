import { MARKS } from "../src/text/latinSigns";
import type { Dice } from "./dice";

const ACCENTED = [..."ààèèìòùáééíííóúýśćńâêîîôãõääëïööåčšžěřççşąę"];
const LETTERS = [..."ßßßüüüññûææœœøøøł"];
const CURRENCIES = [..."££££€€€€$$¥¢"];
const OPENERS = [..."««¿¿¡¡§©®(\"'“‘[<#*@-"];
const CLOSERS = [..."»»®½½.,.,:;!?)\"'”’]>%&/*-"];

/** A line far richer in accents and signs than any real one, among the plain things that they resemble. */
export function sampleText(
	dice: Dice,
	words: string[],
	length: number,
	plain: boolean,
): string {
	let text = "";
	while (text.length < length)
		text += `${dice.happens(0.25) ? amount(dice) : word(dice, words, plain)} `;
	return text.trim();
}

function amount(dice: Dice): string {
	const digits = dice
		.between(0, dice.pick([10, 10, 100]))
		.toFixed(dice.pick([0, 0, 2]));
	// Ø stands for a slashed zero, which must not be taken for a letter.
	const number = digits
		.replace(".", dice.pick("..,"))
		.replaceAll("0", dice.pick("00Ø"));
	const sign = dice.happens(0.8)
		? dice.pick(CURRENCIES)
		: dice.pick("EfLCFex1");
	return dice.pick([
		sign + number,
		sign + number,
		number + sign,
		`${number} ${sign}`,
	]);
}

function word(dice: Dice, words: string[], plain: boolean): string {
	const richness = plain ? 0 : dice.pick([0, 0.5, 0.7, 0.8]);
	const letters = [...dice.pick(words).slice(0, dice.between(2, 9))].map(
		(letter) => {
			if (!dice.happens(richness)) return letter;
			if (dice.happens(0.3)) return dice.pick(LETTERS);
			const mark = dice.pick(MARKS);
			return dice.pick(
				ACCENTED.filter((accented) => accented.normalize("NFD").endsWith(mark)),
			);
		},
	);
	const capitals = dice.pick(
		richness
			? [0, 0, 1, 1, letters.length]
			: [0, 1, letters.length, letters.length],
	);
	const cased = letters.map((letter, at) =>
		at < capitals && letter !== "ß" ? letter.toUpperCase() : letter,
	);
	return (
		(dice.happens(0.25) ? dice.pick(OPENERS) : "") +
		cased.join("") +
		(dice.happens(0.35) ? dice.pick(CLOSERS) : "")
	);
}
