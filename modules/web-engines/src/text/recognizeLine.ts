import { clamp } from "@/domain/geometry";
import type { Network } from "../inference/runtime";
import type { RgbaImage } from "../photo";
import { UNREADABLE } from "./alphabet";
import { type DecodedWord, decodeWords } from "./decode";
import {
	LINE_HEIGHT,
	STEP_WIDTH,
	STEPS_PER_HEIGHT,
	scoreLine,
} from "./network/recognizer";
import { lineConfidence, stepProbabilities } from "./probabilities";
import { sampleStrip, standardize } from "./sampling";
import { type Decoding, withSecondLook } from "./secondLook";
import type { Spelling } from "./spelling";
import { elongation, type Strip } from "./strip";

export type LineReading = {
	strip: Strip;
	/** A word holds UNREADABLE where the print is not Latin. */
	words: DecodedWord[];
	confidence: number;
};

const MID_GREY = [127.5, 127.5, 127.5];
const MIN_STEPS = 4;
/** About 350 characters. It bounds the time that a rule or a border can take. */
const MAX_STEPS = 700;
/** A line of this confidence is Latin print, whatever one worn letter looks like. */
const MOSTLY_LATIN = 0.7;

function keepLetters(word: DecodedWord): DecodedWord {
	const text = word.text.replaceAll(UNREADABLE, "");
	return text && text !== word.text ? { ...word, text, probability: 0 } : word;
}

function withoutLeadingDots([first, ...rest]: DecodedWord[]): DecodedWord[] {
	if (!first) return [];
	const text = first.text.replace(/^\.+/, "");
	return text ? [{ ...first, text }, ...rest] : withoutLeadingDots(rest);
}

function withoutTrailingDots(words: DecodedWord[]): DecodedWord[] {
	const last = words.at(-1);
	if (!last) return [];
	const [text, rest] = [last.text.replace(/\.+$/, ""), words.slice(0, -1)];
	return text ? [...rest, { ...last, text }] : withoutTrailingDots(rest);
}

function stepsOf(recognizer: Network, image: RgbaImage, strip: Strip) {
	const count = Math.round(
		STEPS_PER_HEIGHT * elongation(strip) * (strip.stretch ?? 1),
	);
	const line = sampleStrip(image, strip, {
		width: STEP_WIDTH * clamp(count, MIN_STEPS, MAX_STEPS),
		height: LINE_HEIGHT,
	});
	return stepProbabilities(
		scoreLine(recognizer, standardize(line, MID_GREY, MID_GREY)),
	);
}

export function recognizeLine(
	recognizer: Network,
	spelling: Spelling,
	image: RgbaImage,
	strip: Strip,
	{ secondLook = true } = {},
): LineReading {
	const decode = (part: Strip): Decoding => {
		const steps = stepsOf(recognizer, image, part);
		return { steps, words: decodeWords(steps, spelling) };
	};
	const line = decode(strip);
	const confidence = lineConfidence(line.steps);
	let { words } = line;
	if (confidence >= MOSTLY_LATIN) {
		if (secondLook) words = withSecondLook(strip, line, decode, spelling);
		words = words.map(keepLetters);
	}
	if (strip.afterLeader) words = withoutLeadingDots(words);
	if (strip.beforeLeader) words = withoutTrailingDots(words);
	return { strip, words, confidence };
}
