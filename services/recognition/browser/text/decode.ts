import { addChance, type Chances, likeliest } from "./chances";
import type { Spelling } from "./spelling";

const BEAM = 16;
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
const IN_RUN = /[\p{L}\p{N}]/u;

/** A text so far, with the chance of all paths to it that end in a blank, and in its last character. */
type Prefix = {
	text: string;
	run: string;
	cost: number;
	blank: number;
	held: number;
};

/** CTC prefix beam search, in which spelling settles what the reader doubts. */
export function decodeText(steps: Chances[], spelling: Spelling): string {
	let beam: Prefix[] = [{ text: "", run: "", cost: 0, blank: 1, held: 0 }];
	for (const chances of steps) beam = advance(beam, widen(chances), spelling);
	const final = (prefix: Prefix) =>
		worth(prefix) * Math.exp(-spelling(prefix.run));
	return beam
		.reduce((best, prefix) => (final(prefix) > final(best) ? prefix : best))
		.text.trim();
}

/** The mean chance of the characters on the likeliest path. */
export function confidenceOf(steps: Chances[]): number {
	const inked = steps.map(likeliest).filter(([text]) => text.trim());
	return inked.reduce((sum, [, chance]) => sum + chance / inked.length, 0);
}

const worth = ({ blank, held, cost }: Prefix) =>
	(blank + held) * Math.exp(-cost);

function widen(chances: Chances): Chances {
	const widened: Chances = new Map();
	for (const [text, chance] of chances) {
		addChance(widened, text, chance);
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
		const grown = next.get(text + character) ?? {
			text: text + character,
			...(IN_RUN.test(character)
				? { run: run + character, cost }
				: { run: "", cost: cost + spelling(run) }),
			blank: 0,
			held: 0,
		};
		next.set(grown.text, grown);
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
