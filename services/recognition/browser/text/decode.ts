import type { Grid } from "./network/runtime";

/** A character, and the first and last of the reader's steps that gave it. */
export type Glyph = {
	text: string;
	chance: number;
	first: number;
	last: number;
};

const SPACE_CHANCE = 0.1;

/** Greedy CTC. `alphabet` names each class: "" is the blank, and look-alikes share a name. */
export function decodeGlyphs(logits: Grid, alphabet: string[]): Glyph[] {
	const glyphs: Glyph[] = [];
	let previous = "";
	let space = 0;
	for (let step = 0; step < logits.width; step++) {
		const chances = chancesAt(logits, step, alphabet);
		const [text, chance] = [...chances].reduce((best, entry) =>
			entry[1] > best[1] ? entry : best,
		);
		const current = glyphs[glyphs.length - 1];
		if (text === "" || text === " ")
			space = Math.max(space, chances.get(" ") ?? 0);
		else if (text === previous) {
			current.chance = Math.max(current.chance, chance);
			current.last = step;
		} else {
			if (current && space >= SPACE_CHANCE)
				glyphs.push({
					text: " ",
					chance: 1,
					first: current.last + 1,
					last: step - 1,
				});
			glyphs.push({ text, chance, first: step, last: step });
			space = 0;
		}
		previous = text;
	}
	return glyphs;
}

function chancesAt(
	{ values, channels }: Grid,
	step: number,
	alphabet: string[],
): Map<string, number> {
	const logits = values.subarray(
		step * channels,
		step * channels + alphabet.length,
	);
	const peak = Math.max(...logits);
	const shares = logits.map((logit) => Math.exp(logit - peak));
	const total = shares.reduce((sum, share) => sum + share);
	const chances = new Map<string, number>();
	shares.forEach((share, at) => {
		if (share > 1e-4)
			chances.set(
				alphabet[at],
				(chances.get(alphabet[at]) ?? 0) + share / total,
			);
	});
	return chances;
}
