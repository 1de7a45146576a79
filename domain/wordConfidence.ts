import type { TextLine, TextRange } from "./findings";

/** `confidence` is from 0 to 1. It is absent or 0 where the engine has none. */
export type ScoredWord = { text: string; confidence?: number };

// Neither threshold has been measured on a device. The second is low, since it takes text away.
const DOUBTFUL_BELOW = 0.6;
const UNREADABLE_BELOW = 0.35;

/** Marks a line's doubtful words. A line with low confidence and no sure word is unreadable. */
export function judgeLine(
	text: string,
	words: ScoredWord[],
): Pick<TextLine, "text" | "doubts"> {
	const doubts: TextRange[] = [];
	let end = 0;
	let characters = 0;
	let total = 0;
	let best = 0;
	for (const { text: word, confidence } of words) {
		const start = text.indexOf(word, end);
		if (!word || start < 0) continue;
		end = start + word.length;
		if (!confidence) continue;
		characters += word.length;
		total += confidence * word.length;
		best = Math.max(best, confidence);
		if (confidence < DOUBTFUL_BELOW) doubts.push([start, end]);
	}
	if (characters === 0) return { text };
	const unreadable =
		total / characters < UNREADABLE_BELOW && best < DOUBTFUL_BELOW;
	return unreadable ? { text: "" } : { text, doubts };
}
