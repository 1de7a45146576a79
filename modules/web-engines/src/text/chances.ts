import type { Grid } from "../inference/runtime";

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
		const shares = softmax(
			values.subarray(step * channels, step * channels + names.length),
		);
		for (let at = 0; at < shares.length; at++)
			if (shares[at] > LEAST_CHANCE) addChance(chances, names[at], shares[at]);
		return chances;
	});
}

export function softmax(logits: Float32Array): Float32Array {
	const shares = new Float32Array(logits.length);
	let peak = -Infinity;
	let total = 0;
	for (let at = 0; at < logits.length; at++) peak = Math.max(peak, logits[at]);
	for (let at = 0; at < logits.length; at++) {
		shares[at] = Math.exp(logits[at] - peak);
		total += shares[at];
	}
	for (let at = 0; at < logits.length; at++) shares[at] /= total;
	return shares;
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
