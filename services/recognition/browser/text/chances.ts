import type { Grid } from "./network/runtime";

/** The chance of each likely character at one step along a line. "" is the blank. */
export type Chances = Map<string, number>;

const LEAST_CHANCE = 0.0001;

/** One softmax for each step. Classes that share a name share its chance. */
export function chancesOf(
	{ values, width, channels }: Grid,
	names: string[],
): Chances[] {
	return Array.from({ length: width }, (_, step) => {
		const chances: Chances = new Map();
		softmax(
			values.subarray(step * channels, step * channels + names.length),
		).forEach((chance, at) => {
			if (chance > LEAST_CHANCE) addChance(chances, names[at], chance);
		});
		return chances;
	});
}

export function softmax(logits: Float32Array): Float32Array {
	const peak = Math.max(...logits);
	const shares = logits.map((logit) => Math.exp(logit - peak));
	const total = shares.reduce((sum, share) => sum + share);
	return shares.map((share) => share / total);
}

export function addChance(
	chances: Chances,
	text: string,
	chance: number,
): void {
	chances.set(text, (chances.get(text) ?? 0) + chance);
}

export function likeliest(chances: Chances): [text: string, chance: number] {
	return [...chances].reduce((best, entry) =>
		entry[1] > best[1] ? entry : best,
	);
}
