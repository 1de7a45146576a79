import { MARKS, SIGNS } from "../src/text/latinSigns";
import type { DrawnCharacter } from "./drawLine";

/** How many steps from a character's edge the reader may report it. */
const SLACK = 0.6;

/**
 * The head's class for each step, or undefined where either answer would do.
 * `reported` is the reader's likeliest character at each step: a mark belongs where its letter is reported.
 */
export function labelSteps(
	characters: DrawnCharacter[],
	reported: string[],
): (string | undefined)[] {
	return reported.map((text, step) => {
		const middle = step + 0.5;
		const distance = ({ from, to }: DrawnCharacter) =>
			Math.max(from - middle, middle - to);
		const near = characters
			.filter((character) => distance(character) < SLACK)
			.sort((a, b) => distance(a) - distance(b));
		const letter = text.trim()
			? near.find(
					(character) =>
						!SIGNS.includes(character.text) &&
						baseOf(character.text) === baseOf(text),
				)
			: undefined;
		if (letter && distance(letter) - distance(near[0]) < SLACK)
			return markOf(letter.text);
		const [under] = near;
		if (!under) return "";
		const special = (character: DrawnCharacter) =>
			character.text === " " || SIGNS.includes(character.text);
		if (special(under)) {
			const central = Math.abs(middle - (under.from + under.to) / 2) <= 0.5;
			return central ||
				distance(under) < -0.4 ||
				(text.trim() && under.text !== " ")
				? under.text
				: undefined;
		}
		if (
			near.some((character) => special(character) && distance(character) < 0.4)
		)
			return undefined;
		if (markOf(under.text)) return markOf(under.text);
		return text.trim() && near.some((character) => markOf(character.text))
			? undefined
			: "";
	});
}

const baseOf = (text: string) => text.normalize("NFD")[0].toLowerCase();
const markOf = (text: string) =>
	MARKS.find((mark) => text.normalize("NFD").endsWith(mark)) ?? "";
