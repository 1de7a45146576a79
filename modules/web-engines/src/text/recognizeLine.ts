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
import { likeliest, stepProbabilities } from "./probabilities";
import { sampleStrip, standardize } from "./sampling";
import type { Spelling } from "./spelling";
import { elongation, type Strip } from "./strip";

export type LineReading = {
	strip: Strip;
	/** A word holds UNREADABLE where the print is not Latin. */
	words: DecodedWord[];
	/** The mean probability of the characters on the likeliest path, with 0 for an unreadable step. */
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

export function recognizeLine(
	recognizer: Network,
	spelling: Spelling,
	image: RgbaImage,
	strip: Strip,
): LineReading {
	const count = Math.round(
		STEPS_PER_HEIGHT * elongation(strip) * (strip.stretch ?? 1),
	);
	const line = sampleStrip(image, strip, {
		width: STEP_WIDTH * clamp(count, MIN_STEPS, MAX_STEPS),
		height: LINE_HEIGHT,
	});
	const steps = stepProbabilities(
		scoreLine(recognizer, standardize(line, MID_GREY, MID_GREY)),
	);
	const inked = steps.map(likeliest).filter(([character]) => character.trim());
	const confidence = inked
		.filter(([character]) => character !== UNREADABLE)
		.reduce((sum, [, probability]) => sum + probability / inked.length, 0);
	const words = decodeWords(steps, spelling).map((word) =>
		confidence >= MOSTLY_LATIN ? keepLetters(word) : word,
	);
	return {
		strip,
		words: strip.afterLeader ? withoutLeadingDots(words) : words,
		confidence,
	};
}
