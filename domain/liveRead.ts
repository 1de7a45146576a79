import type { Box, Size } from "./geometry";
import { fold } from "./typedInput";

/** How many poorer frames in a row it takes to replace the text on screen. */
const PATIENCE = 3;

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
		return framesHeld + 1 >= PATIENCE;
	// Blur also garbles words without losing them, so unfamiliar text must come twice.
	const known = new Set(shownWords);
	const familiar = latestWords.filter((word) => known.has(word)).length;
	return familiar >= shownWords.length / 2 || framesHeld > 0;
}

/** Where a frame's box lies in a preview that the frame covers, centred and cropped. */
export function boxInPreview(
	[left, top, width, height]: Box,
	frame: Size,
	preview: Size,
	mirrored: boolean,
): Box {
	const scale = Math.max(
		preview.width / frame.width,
		preview.height / frame.height,
	);
	const x = (preview.width - frame.width * scale) / 2 + left * scale;
	const y = (preview.height - frame.height * scale) / 2 + top * scale;
	return [
		mirrored ? preview.width - x - width * scale : x,
		y,
		width * scale,
		height * scale,
	];
}

/** With the screen's rotation locked, Android's frames still turn with the phone and match no box. */
export function liesLikePreview(frame: Size, preview: Size): boolean {
	return frame.width > frame.height === preview.width > preview.height;
}
