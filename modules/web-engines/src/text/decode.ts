import type { StepProbabilities } from "./probabilities";
import type { Spelling } from "./spelling";

export type DecodedWord = {
	text: string;
	/** The recognizer's own, for the word and the spaces that bound it. */
	probability: number;
	/** Whether the word list has it. The list can't vouch for a digit, or for a comma against a stop. */
	familiar: boolean;
	/** Its steps, from the space before it to the space after. */
	span: [from: number, to: number];
};

const BEAM_WIDTH = 6;
/** Prefixes this much less likely than the best are dropped. */
const BEAM_FLOOR = 1e-4;
/** Keeps spelling from dropping a hyphen or an apostrophe to make one word of two. */
const PUNCTUATION_BOOST = 5;
const SPACE_BEFORE_COSTS: Record<string, number> = {
	";": 3,
	",": 3,
	")": 3,
	":": 2.5,
};
/** An opening bracket or a web address: only a clear space ends these. */
const UNFINISHED = /\($|^(https?:|www\.)(.*[^/]|\/*)$/;
const UNFINISHED_COST = 4;
/** The tail of a semicolon, read as a comma of its own. */
const HALF_SEMICOLON_COST = 4;
/** French and Italian l', which many fonts draw like the start of I'll and I've. */
const ELIDED_ARTICLE = /^I(?='(?!ll|ve)\p{Ll}{2})/u;
/** Between spaces, a wide hyphen or an en dash is far commoner than the em dash that it resembles. */
const SURE_EM_DASH = 0.95;
const ALPHANUMERIC = /[\p{L}\d]/u;

type Prefix = {
	text: string;
	/** The step at which each space of the text was read. */
	spaceSteps: number[];
	/** The letters and digits at the end of the text, with the apostrophe of an ending like 'll. */
	run: string;
	/** Spelling costs, of the text before the run and of the run. */
	cost: number;
	runCost: number;
	/** The probabilities of the paths to this text that end in a blank, and in its last character. */
	blank: number;
	nonBlank: number;
};

const score = ({ blank, nonBlank, cost, runCost }: Prefix) =>
	(blank + nonBlank) * Math.exp(-cost - runCost);

/** CTC prefix beam search, in which spelling settles close calls. */
export function decodeWords(
	steps: StepProbabilities[],
	spelling: Spelling,
): DecodedWord[] {
	const empty = { text: "", spaceSteps: [], run: "", cost: 0, runCost: 0 };
	const { text, spaceSteps } = steps
		.reduce<Prefix[]>(
			(beam, step, at) => advance(beam, step, at, spelling),
			[{ ...empty, blank: 1, nonBlank: 0 }],
		)
		.map((prefix) => ({ ...prefix, runCost: spelling.wordCost(prefix.run) }))
		.reduce((best, prefix) => (score(prefix) > score(best) ? prefix : best));
	return text
		.split(" ")
		.filter(Boolean)
		.map((word, at) => {
			const from = at && spaceSteps[at - 1] + 1;
			const to = spaceSteps[at] ?? steps.length;
			const isLast = at === text.trim().split(" ").length - 1;
			const probability = textProbability(steps.slice(from, to), word);
			return {
				text: likelierLookAlike(word, probability),
				familiar: spelling.isFamiliar(word),
				span: [from, to],
				probability:
					probability *
					(at === 0 ? 1 : spaceProbability(steps, from - 1)) *
					(isLast ? 1 : spaceProbability(steps, to)),
			};
		});
}

function likelierLookAlike(word: string, probability: number): string {
	if (word === "—" && probability < SURE_EM_DASH) return "-";
	return word.replace(ELIDED_ARTICLE, "l");
}

/** Old books and monospaced fonts leave gaps beside marks that look like spaces. */
function markCost(text: string, next: string): number {
	if (next === ";" && text.endsWith(",")) return HALF_SEMICOLON_COST;
	if (next !== " ")
		return text.endsWith(" ") ? (SPACE_BEFORE_COSTS[next] ?? 0) : 0;
	return UNFINISHED.test(text.slice(text.lastIndexOf(" ") + 1))
		? UNFINISHED_COST
		: 0;
}

function extended(
	prefix: Prefix,
	character: string,
	spelling: Spelling,
): Prefix {
	const goesOn = ALPHANUMERIC.test(character);
	const apostrophe = prefix.run && character === "'" ? character : "";
	const run = goesOn ? prefix.run + character : apostrophe;
	return {
		text: prefix.text + character,
		spaceSteps: prefix.spaceSteps,
		run,
		cost:
			prefix.cost +
			(goesOn ? 0 : spelling.wordCost(prefix.run)) +
			markCost(prefix.text, character),
		runCost: spelling.prefixCost(run),
		blank: 0,
		nonBlank: 0,
	};
}

function advance(
	beam: Prefix[],
	step: StepProbabilities,
	at: number,
	spelling: Spelling,
): Prefix[] {
	const next = new Map(
		beam.map((prefix) => [prefix.text, { ...prefix, blank: 0, nonBlank: 0 }]),
	);
	for (const prefix of beam) {
		const same = next.get(prefix.text) as Prefix;
		const last = prefix.text.slice(-1) || " ";
		const total = prefix.blank + prefix.nonBlank;
		for (const [character, probability] of step) {
			if (character === "" || (character === " " && last === " ")) {
				same.blank += total * probability;
				continue;
			}
			if (character === last) same.nonBlank += prefix.nonBlank * probability;
			const longer =
				next.get(prefix.text + character) ??
				extended(prefix, character, spelling);
			let gain = (character === last ? prefix.blank : total) * probability;
			if (character === " ") {
				const earlier = beam.find(({ text }) => text === longer.text);
				if (!earlier || gain > earlier.blank + earlier.nonBlank)
					longer.spaceSteps = [...prefix.spaceSteps, at];
			} else if (probability > 0.5 && !ALPHANUMERIC.test(character))
				gain *= PUNCTUATION_BOOST;
			longer.nonBlank += gain;
			next.set(longer.text, longer);
		}
	}
	const ranked = [...next.values()].sort((a, b) => score(b) - score(a));
	return ranked
		.slice(0, BEAM_WIDTH)
		.filter((prefix) => score(prefix) >= BEAM_FLOOR * score(ranked[0]));
}

/** The recognizer may spread a space over the steps of a gap. */
function spaceProbability(steps: StepProbabilities[], at: number): number {
	const near = steps.slice(Math.max(0, at - 1), at + 3);
	return 1 - near.reduce((none, step) => none * (1 - (step.get(" ") ?? 0)), 1);
}

/** CTC's forward algorithm. Before and after the text, a space is as good as a blank. */
export function textProbability(
	steps: StepProbabilities[],
	text: string,
): number {
	const states = [...[...text].flatMap((character) => ["", character]), ""];
	const last = states.length - 1;
	const paths = new Float64Array(states.length);
	paths[0] = 1;
	for (const step of steps)
		for (let at = last; at >= 0; at--) {
			const skipsBlank = at > 1 && states[at] !== states[at - 2];
			const space = at === 0 || at === last ? (step.get(" ") ?? 0) : 0;
			paths[at] =
				(paths[at] + (at && paths[at - 1]) + (skipsBlank ? paths[at - 2] : 0)) *
				((step.get(states[at]) ?? 0) + space);
		}
	return paths[last] + paths[last - 1];
}
