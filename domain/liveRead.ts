import { fold } from "./typedInput";

/** How many poorer frames in a row it takes to replace the text on screen. */
const POORER_FRAMES_TO_REPLACE = 3;

function words(text: string): string[] {
	return fold(text).match(/[a-z\d]+/g) ?? [];
}

/** Blur loses words, so a much shorter reading is doubted until it has lasted a few frames. */
export function shouldReplace(
	shown: string,
	latest: string,
	framesHeld: number,
): boolean {
	const shownWords = words(shown);
	const latestWords = words(latest);
	if (latestWords.join("").length < 0.7 * shownWords.join("").length)
		return framesHeld + 1 >= POORER_FRAMES_TO_REPLACE;
	// Blur also garbles words without losing them, so unfamiliar text must come twice.
	const known = new Set(shownWords);
	const familiar = latestWords.filter((word) => known.has(word)).length;
	return familiar >= shownWords.length / 2 || framesHeld > 0;
}
