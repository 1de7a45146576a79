import type { TextLine } from "../findings";
import type { Point, Quad, Size, Turn } from "../geometry";
import { readingAngle } from "./order/cells";
import { plausibility } from "./plausibility";

type Attempt = {
	turn: Turn;
	lines: TextLine[];
	score: number;
	convincing: boolean;
};

/** With this much plausible text no other turn is tried. */
const CONVINCING = { characters: 16, share: 0.5 };
/** Most photos are upright, so another turn must read this many times better. */
const UPRIGHT_BIAS = 1.5;
/** Upright text that is no word, such as a serial number, outweighs one short word read by chance. */
const MAX_UPRIGHT_BONUS = 4;

function scoreAttempt(turn: Turn, lines: TextLine[]): Attempt {
	const text = lines
		.map((line) => line.text)
		.filter(Boolean)
		.join(" ");
	const { characters, share } = plausibility(text);
	const score = characters * share;
	return {
		turn,
		lines,
		score:
			turn === 0
				? UPRIGHT_BIAS * score + Math.min(MAX_UPRIGHT_BONUS, text.length / 2)
				: score,
		convincing:
			characters >= CONVINCING.characters && share >= CONVINCING.share,
	};
}

/** Nonsense in level lines is upside down. No lines at all most often means sideways. */
function otherTurns(upright: TextLine[]): Turn[] {
	if (upright.length === 0) return [90, 270, 180];
	const angle = readingAngle(upright);
	if (Math.abs(Math.abs(angle) - 90) > 45) return [180, 90, 270];
	return angle < 0 ? [90, 270, 180] : [270, 90, 180];
}

function turnedBack(
	{ x, y }: Point,
	turn: Turn,
	{ width, height }: Size,
): Point {
	switch (turn) {
		case 0:
			return { x, y };
		case 90:
			return { x: y, y: height - x };
		case 180:
			return { x: width - x, y: height - y };
		case 270:
			return { x: width - y, y: x };
	}
}

/**
 * Reads an image with an engine that needs upright text. `readTurned` gives the lines of the image
 * turned clockwise, in that turned image's pixels; the result is in the original's.
 */
export async function readBestWayUp(
	image: Size,
	readTurned: (turn: Turn) => Promise<TextLine[]>,
): Promise<TextLine[]> {
	let best = scoreAttempt(0, await readTurned(0));
	for (const turn of otherTurns(best.lines)) {
		if (best.convincing) break;
		const attempt = scoreAttempt(turn, await readTurned(turn));
		if (attempt.score > best.score) best = attempt;
	}
	return best.lines.map((line) => ({
		...line,
		corners: line.corners.map((corner) =>
			turnedBack(corner, best.turn, image),
		) as Quad,
	}));
}
