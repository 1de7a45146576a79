import { addChance, type Chances, likeliest } from "./chances";
import type { Spelling } from "./spelling";

const BEAM = 6;
/** French and Italian l', which is not I'll, I'm, I've or I'd. */
const ELIDED_ARTICLE = /(?<=^| )[I1](?='(?!ll|ve)\p{Ll}{2})/gu;
/** Many fonts draw these alike, so the reader's certainty about them is not believed. */
const TWINS: Record<string, string> = {
	"0": "Oo",
	O: "0",
	o: "0",
	l: "I1",
	I: "l1",
	"1": "lI",
};
const TWIN_SHARE = 0.04;
/** Keeps spelling from dropping a hyphen or an apostrophe to make one word of two. */
const SEPARATOR_BOOST = 10;
/** Endings that print seldom has, with their costs. */
const UNLIKELY_ENDINGS: [RegExp, number][] = [
	// An f can pass for £, but an amount does not start with a letter.
	[/[£€]\p{L}$/u, 4],
	// A blurred comma loses its tail.
	[/\p{L}{3}\. \p{Ll}$/u, 2],
	// Marks stand apart in a typewriter's font, but a web address has no spaces.
	[/(?:https?:\S*|www\.\S*)(?<=[:.?=&]|\/\/) [\p{Ll}\d/]$/u, 6],
];
/** How much of the text those patterns see. */
const ENDING = 48;
const IN_RUN = /[\p{L}\p{N}]/u;

/** A text so far, with the chance of all paths to it that end in a blank, and in its last character. */
type Prefix = {
	text: string;
	run: string;
	cost: number;
	runCost: number;
	blank: number;
	held: number;
};

/** CTC prefix beam search, in which spelling settles what the reader doubts. */
export function decodeText(steps: Chances[], spelling: Spelling): string {
	let beam: Prefix[] = [
		{ text: "", run: "", cost: 0, runCost: 0, blank: 1, held: 0 },
	];
	for (const chances of steps) beam = advance(beam, widen(chances), spelling);
	const final = (prefix: Prefix) =>
		worth(prefix) * Math.exp(prefix.runCost - spelling.whole(prefix.run));
	return beam
		.reduce((best, prefix) => (final(prefix) > final(best) ? prefix : best))
		.text.trim()
		.replace(ELIDED_ARTICLE, "l")
		.replace(/^[·•](?![·•]) ?/, "• ")
		.trimEnd();
}

export const SURE = 0.9;

/** The mean chance of the characters on the likeliest path. */
export function confidenceOf(steps: Chances[]): number {
	const inked = steps.map(likeliest).filter(([text]) => text.trim());
	return inked.reduce((sum, [, chance]) => sum + chance / inked.length, 0);
}

const worth = ({ blank, held, cost, runCost }: Prefix) =>
	(blank + held) * Math.exp(-cost - runCost);

/** No ending falls inside a run of letters, which spares most characters the patterns. */
function endingCost(text: string, runBefore: string): number {
	if (runBefore) return 0;
	const ending = text.slice(-ENDING);
	return UNLIKELY_ENDINGS.find(([pattern]) => pattern.test(ending))?.[1] ?? 0;
}

const isSeparator = (text: string) => text.trim() !== "" && !IN_RUN.test(text);

function widen(chances: Chances): Chances {
	const widened: Chances = new Map();
	let separators = 0;
	for (const [text, chance] of chances)
		if (isSeparator(text)) separators += chance;
	for (const [text, chance] of chances) {
		const separates = separators > 0.5 && isSeparator(text);
		addChance(widened, text, separates ? chance * SEPARATOR_BOOST : chance);
		if (chance > 0.5)
			for (const twin of TWINS[text] ?? "")
				addChance(widened, twin, chance * TWIN_SHARE);
	}
	return widened;
}

function advance(
	beam: Prefix[],
	chances: Chances,
	spelling: Spelling,
): Prefix[] {
	const next = new Map(
		beam.map((prefix) => [prefix.text, { ...prefix, blank: 0, held: 0 }]),
	);
	const extend = ({ text, run, cost }: Prefix, character: string): Prefix => {
		const longer = text + character;
		const grown = next.get(longer) ?? {
			text: longer,
			...(IN_RUN.test(character)
				? {
						run: run + character,
						cost: cost + endingCost(longer, run),
						runCost: spelling.start(run + character),
					}
				: {
						run: "",
						cost: cost + endingCost(longer, run) + spelling.whole(run),
						runCost: 0,
					}),
			blank: 0,
			held: 0,
		};
		next.set(longer, grown);
		return grown;
	};
	for (const prefix of beam) {
		const same = next.get(prefix.text) as Prefix;
		const last = prefix.text.slice(-1) || " ";
		const total = prefix.blank + prefix.held;
		for (const [character, chance] of chances)
			if (character === "" || (character === " " && last === " "))
				same.blank += total * chance;
			else if (character === last) {
				same.held += prefix.held * chance;
				extend(prefix, character).held += prefix.blank * chance;
			} else extend(prefix, character).held += total * chance;
	}
	return [...next.values()].sort((a, b) => worth(b) - worth(a)).slice(0, BEAM);
}
