// Decides what is reported of each reading: its text and doubts, unreadable print, or nothing.
import type { TextLine, TextRange } from "@/domain/findings";
import { UNREADABLE } from "./alphabet";
import type { DecodedWord } from "./decode";
import type { LineReading } from "./recognizeLine";
import { elongation, type Strip, stripCorners, usualHeight } from "./strip";

const MIN_CONFIDENCE = 0.7;
const TENTATIVE_CONFIDENCE = 0.8;
/** What is printed on its own: numbers, brackets and single capitals, but not the I and O that any bar or ring makes. */
const STANDS_ALONE =
	/^(?:-?\d+\.?|[{}[\]()]+[,;]?|[A-HJ-NP-Z]|[vx][ivx]*|ii+)$/;
/** A word less probable than this is marked for checking. */
const DOUBT_THRESHOLD = { familiar: 0.85, other: 0.98 };
/** Anything shorter that can't be read is more often an icon or a texture than print. */
const MIN_UNREADABLE_ELONGATION = 2.5;
const MIN_UNREADABLE_CHARACTERS = 4;
/** In line heights. */
const ICON_HEIGHT = 1.4;
/** In strip heights: the bare paper around the print, which the reported outline leaves out. */
const MARGIN = { across: 0.25, along: 0.42 };

export const textOf = ({ words }: LineReading) =>
	words.map(({ text }) => text).join(" ");

const isLatin = ({ text }: DecodedWord) => !text.includes(UNREADABLE);

export const isDoubtful = ({ probability, familiar }: DecodedWord) =>
	probability < DOUBT_THRESHOLD[familiar ? "familiar" : "other"];

/** Other alphabets share letters with Latin, so beside them a short or doubtful word proves nothing. */
const hasClearWord = ({ words }: LineReading) =>
	words.some(
		(word) => isLatin(word) && !isDoubtful(word) && /\p{L}{4}/u.test(word.text),
	);

export function isLegible(reading: LineReading): boolean {
	if (reading.strip.tentative)
		return (
			reading.confidence >= TENTATIVE_CONFIDENCE &&
			STANDS_ALONE.test(textOf(reading))
		);
	return (
		(reading.words.some(isLatin) && reading.confidence >= MIN_CONFIDENCE) ||
		(!reading.words.every(isLatin) && hasClearWord(reading))
	);
}

function isPrint(reading: LineReading): boolean {
	const characters = textOf(reading).match(/[\p{L}\d]/gu) ?? [];
	return (
		elongation(reading.strip) >= MIN_UNREADABLE_ELONGATION &&
		(!reading.words.every(isLatin) ||
			characters.length >= MIN_UNREADABLE_CHARACTERS)
	);
}

function inkCorners(strip: Strip) {
	const side = Math.min(strip.height, strip.length);
	return stripCorners({
		...strip,
		length: strip.length - MARGIN.along * side,
		height: strip.height - MARGIN.across * side,
	});
}

function legibleLine({ words, strip }: LineReading): TextLine {
	const doubts: TextRange[] = [];
	let text = "";
	for (const [at, word] of words.entries()) {
		if (!isLatin(word)) continue;
		if (text) text += " ";
		// The mark on a neighbour shows where an unreadable word was left out.
		const around = words.slice(Math.max(0, at - 1), at + 2);
		if (isDoubtful(word) || !around.every(isLatin))
			doubts.push([text.length, text.length + word.text.length]);
		text += word.text;
	}
	return { text, doubts, corners: inkCorners(strip) };
}

/** A speck reads as a stop, a quote or a star, and an icon, which is larger than the print, as a round letter. */
function isArtefact(reading: LineReading, lineHeight: number): boolean {
	const text = textOf(reading);
	return (
		/^[.,'"`·_|* ]+$/.test(text) ||
		(/^[0Oo•©®@]$/.test(text) &&
			reading.strip.height > ICON_HEIGHT * lineHeight)
	);
}

const amountOf = (readings: LineReading[]) =>
	readings.reduce((sum, { strip }) => sum + elongation(strip), 0);

export function toTextLines(readings: LineReading[]): TextLine[] {
	const isOtherScript =
		amountOf(readings.filter(({ words }) => !words.every(isLatin))) >
		amountOf(readings) / 2;
	const lineHeight = usualHeight(readings.map(({ strip }) => strip));
	return readings.flatMap((reading) => {
		if (isArtefact(reading, lineHeight)) return [];
		if (isLegible(reading) && (!isOtherScript || hasClearWord(reading)))
			return legibleLine(reading);
		return isPrint(reading)
			? { text: "", corners: inkCorners(reading.strip) }
			: [];
	});
}
