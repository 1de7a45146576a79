// Most misreadings are letters too crowded for CTC's steps. Stretching every line would be slow,
// so only the unsure words are read again.
import { type DecodedWord, textProbability } from "./decode";
import { likeliest, type StepProbabilities } from "./probabilities";
import type { Spelling } from "./spelling";
import { type Strip, stripBetween } from "./strip";

export type Decoding = { steps: StepProbabilities[]; words: DecodedWord[] };

const SURE_PROBABILITY = 0.9;
const STRETCH = 1.3;
const LOST_BLANK_SHARE = 0.5;
/** In line heights: the neighbouring print that is read along, which shows the letters' size. */
const CONTEXT = 0.8;
/** In line heights: how far the two readings may disagree on where the words start and end. */
const MAX_SHIFT = 0.5;
/** A reading that one view rules out can still win by the other. */
const PROBABILITY_FLOOR = 1e-4;

const textOf = (words: DecodedWord[]) =>
	words.map(({ text }) => text).join(" ");

const spanOf = (words: DecodedWord[]) => [
	words[0].span[0],
	words[words.length - 1].span[1],
];

const probabilityIn = ({ steps, words }: Decoding, text: string) =>
	textProbability(steps.slice(...spanOf(words)), text);

/** A character held for three steps may be two whose blank was lost, as in 1,333 read as 1,33. */
function allowingRepeats(steps: StepProbabilities[]): StepProbabilities[] {
	return steps.map((step, at) => {
		const [character, probability] = likeliest(step);
		const [before = 0, after = 0] = [at - 1, at + 1].map((near) =>
			steps[near]?.get(character),
		);
		const lost = LOST_BLANK_SHARE * probability * Math.sqrt(before * after);
		if (!character.trim() || lost === 0) return step;
		return new Map(step)
			.set(character, probability - lost)
			.set("", (step.get("") ?? 0) + lost);
	});
}

/** Unsure neighbours stay together, since the space between them may be what is wrong. */
function runsOf({ steps, words }: Decoding) {
	const runs: { words: DecodedWord[]; sure: boolean }[] = [];
	for (const word of words) {
		const sure =
			word.probability >= SURE_PROBABILITY &&
			probabilityIn({ steps, words: [word] }, word.text) >= SURE_PROBABILITY;
		const last = runs.at(-1);
		if (last && !last.sure && !sure) last.words.push(word);
		else runs.push({ words: [word], sure });
	}
	return runs;
}

/** The reading that both views and the spelling together find likelier. */
function likelier(first: Decoding, second: Decoding, spelling: Spelling) {
	const probabilityOf = (words: DecodedWord[]) => {
		const [a, b] = [first, second].map(
			(view) => PROBABILITY_FLOOR + probabilityIn(view, textOf(words)),
		);
		return Math.sqrt(a * b);
	};
	const score = ({ words }: Decoding) =>
		probabilityOf(words) * Math.exp(-spelling.textCost(textOf(words)));
	if (textOf(first.words) === textOf(second.words))
		return first.words.map((word, at) => ({
			...word,
			probability: Math.sqrt(word.probability * second.words[at].probability),
		}));
	const { words } = score(second) > score(first) ? second : first;
	return words.map((word) => ({ ...word, probability: probabilityOf(words) }));
}

/** The line's words, with each unsure run checked against a stretched view of it. */
export function withSecondLook(
	strip: Strip,
	line: Decoding,
	decode: (part: Strip) => Decoding,
	spelling: Spelling,
): DecodedWord[] {
	const { length, height } = strip;
	const first = { ...line, steps: allowingRepeats(line.steps) };
	return runsOf(first).flatMap(({ words: run, sure }) => {
		if (sure) return run;
		const [start, end] = spanOf(run).map(
			(step) => (step / line.steps.length - 0.5) * length,
		);
		const from = Math.max(-length / 2, start - CONTEXT * height);
		const to = Math.min(length / 2, end + CONTEXT * height);
		const { steps, words } = decode({
			...stripBetween(strip, from, to),
			stretch: STRETCH * (strip.stretch ?? 1),
		});
		const alongOf = (step: number) =>
			from + ((to - from) * step) / steps.length;
		const again = words.filter(({ span }) => {
			const middle = alongOf((span[0] + span[1]) / 2);
			return middle > start && middle < end;
		});
		const isSamePrint =
			again.length > 0 &&
			spanOf(again).every(
				(step, side) =>
					Math.abs(alongOf(step) - [start, end][side]) < MAX_SHIFT * height,
			);
		return isSamePrint
			? likelier({ ...first, words: run }, { steps, words: again }, spelling)
			: run;
	});
}
