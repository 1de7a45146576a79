import type { HostTensor } from "../inference/runtime";
import { ALPHABET, UNREADABLE } from "./alphabet";

/** The probability of each likely character at one step along a line. "" is CTC's blank. */
export type StepProbabilities = Map<string, number>;

/** Classes whose logit is further than this below the best are left out. */
const LOGIT_RANGE = 7;

const UNREADABLE_CLASS = ALPHABET.indexOf(UNREADABLE);
/** In logits. Worn Latin print is far commoner in this app than another script. */
const UNREADABLE_PENALTY = 2;

/** A softmax over the alphabet for each step. */
export function stepProbabilities({
	values,
	width,
	channels,
}: HostTensor): StepProbabilities[] {
	return Array.from({ length: width }, (_, step) => {
		const first = step * channels;
		values[first + UNREADABLE_CLASS] -= UNREADABLE_PENALTY;
		let best = -Infinity;
		for (let at = 0; at < ALPHABET.length; at++)
			best = Math.max(best, values[first + at]);
		const probabilities: StepProbabilities = new Map();
		let total = 0;
		for (let at = 0; at < ALPHABET.length; at++) {
			if (values[first + at] < best - LOGIT_RANGE) continue;
			const weight = Math.exp(values[first + at] - best);
			probabilities.set(ALPHABET[at], weight);
			total += weight;
		}
		for (const [character, weight] of probabilities)
			probabilities.set(character, weight / total);
		return probabilities;
	});
}

/** A lone zero has no neighbours to tell it from a letter, yet it is surely printed. */
const ROUND = ["0", "O", "o"];

/** The mean probability of the characters on the likeliest path, with 0 for an unreadable step. */
export function lineConfidence(steps: StepProbabilities[]): number {
	const inked = steps.flatMap((step) => {
		const [character, probability] = likeliest(step);
		if (!character.trim()) return [];
		if (character === UNREADABLE) return 0;
		return character === "0"
			? ROUND.reduce((sum, round) => sum + (step.get(round) ?? 0), 0)
			: probability;
	});
	return inked.reduce(
		(sum, probability) => sum + probability / inked.length,
		0,
	);
}

export function likeliest(
	step: StepProbabilities,
): [character: string, probability: number] {
	return [...step].reduce((best, entry) => (entry[1] > best[1] ? entry : best));
}
