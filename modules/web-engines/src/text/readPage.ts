import type { TextLine } from "@/domain/findings";
import { SURE } from "./decode";
import type { Reading } from "./imageReader";
import { isLoneDigit, placesBeside } from "./loneDigits";
import {
	commonAngle,
	facing,
	QUARTER_TURN,
	type Strip,
	stripCorners,
	turnStrip,
} from "./strip";

/** Reads strips in parallel, and answers in their order. */
export type ReadStrips = (strips: Strip[]) => Promise<Reading[]>;

const SAMPLE_LINES = 4;
const BEYOND_DOUBT = 0.93;
/** One or two characters look like something from any side. */
const LEAST_EVIDENCE = 2;
const TALL = 0.67;
const CLOSER = 0.8;
const INK_MARGIN = 0.25;
const ACCENTED_SHARE = 0.01;
const MIN_CONFIDENCE = 0.7;
/** How much more a turned reading must convince than the one that it replaces. */
const CLEARLY_BETTER = 1.3;

const elongation = ({ length, height }: Strip) => length / height;

const isLevel = (angle: number) => Math.abs(angle) < QUARTER_TURN / 2;

/** Characters read with conviction: nonsense from a wrongly turned line has few. */
function evidence(readings: Reading[]): number {
	return readings.reduce(
		(sum, { text, confidence }) =>
			sum + text.replaceAll(" ", "").length * confidence ** 4,
		0,
	);
}

/** Finds which way up the page is, and reads its lines. */
export async function readPage(
	found: Strip[],
	read: ReadStrips,
	angle = commonAngle(found),
): Promise<TextLine[]> {
	// Longest first, so that no worker is left with a long line at the end.
	const strips = found
		.map((strip) => facing(strip, angle))
		.sort((a, b) => elongation(b) - elongation(a));
	const { quarters, sample } = await findWayUp(
		strips.slice(0, SAMPLE_LINES),
		angle,
		read,
	);
	// The stroke of a lone 1 looks like a sideways line.
	if (!isLevel(angle) && evidence(sample) < LEAST_EVIDENCE * sample.length)
		return readPage(found, read, 0);
	const rest = await read(
		strips.slice(SAMPLE_LINES).map((strip) => turnStrip(strip, quarters)),
	);
	const readings = (await lookAgain([...sample, ...rest], read)).filter(
		({ text, confidence }) => text && confidence >= MIN_CONFIDENCE,
	);
	for (let digits = readings.filter(isLoneDigit); digits.length > 0; ) {
		digits = (await read(placesBeside(digits, readings))).filter(isLoneDigit);
		readings.push(...digits);
	}
	const wording = usesAccents(readings) ? "accented" : "text";
	return readings.map((reading) => ({
		text: reading[wording],
		corners: stripCorners(inkOf(reading.strip)),
	}));
}

/** Faint accents are believed only on a page that has clear ones: elsewhere they are specks. */
function usesAccents(readings: Reading[]): boolean {
	const letters = readings
		.filter(({ confidence }) => confidence >= SURE)
		.flatMap(({ text }) => text.match(/\p{L}/gu) ?? []);
	return (
		letters.filter((letter) => letter > "z").length >
		letters.length * ACCENTED_SHARE
	);
}

async function findWayUp(strips: Strip[], angle: number, read: ReadStrips) {
	const sample = await read(strips);
	const level = isLevel(angle);
	if (level && sample.every(({ confidence }) => confidence >= SURE))
		return { quarters: 0, sample };
	const flipped = await read(strips.map((strip) => turnStrip(strip, 2)));
	return evidence(flipped) > evidence(sample) * (level ? CLEARLY_BETTER : 1)
		? { quarters: 2, sample: flipped }
		: { quarters: 0, sample };
}

/** Other ways to read a line, each with how much more it must convince than the first reading. */
function secondLooks({
	strip,
	confidence,
}: Reading): { strip: Strip; margin: number }[] {
	const turned = (quarters: number) => ({
		strip: turnStrip(strip, quarters),
		margin: CLEARLY_BETTER,
	});
	// A tall region is a lone 1 or I, or a line that runs its own way, as an axis label does.
	if (elongation(strip) < TALL) return [turned(1), turned(3)];
	if (confidence >= BEYOND_DOUBT) return [];
	// A closer crop separates narrow letters, and leaves out the lines above and below.
	const closer = {
		strip: { ...strip, height: strip.height * CLOSER },
		margin: 1,
	};
	return confidence < MIN_CONFIDENCE && elongation(strip) > 2
		? [closer, turned(2)]
		: [closer];
}

async function lookAgain(
	readings: Reading[],
	read: ReadStrips,
): Promise<Reading[]> {
	const looks = readings.flatMap((reading, at) =>
		secondLooks(reading).map((look) => ({ ...look, at })),
	);
	const retries = await read(looks.map(({ strip }) => strip));
	const best = [...readings];
	for (const [index, { at, margin }] of looks.entries()) {
		const first = evidence([readings[at]]);
		const turned = margin > 1;

		const bar = Math.max(
			turned ? LEAST_EVIDENCE : 0,
			margin * first,
			evidence([best[at]]),
		);
		if (evidence([retries[index]]) > bar)
			best[at] = turned
				? retries[index]
				: { ...retries[index], strip: readings[at].strip };
	}
	return best;
}

/** The reader wants a margin around the ink, which the reported box leaves out. */
function inkOf(strip: Strip): Strip {
	const margin = INK_MARGIN * Math.min(strip.height, strip.length);
	return {
		...strip,
		length: strip.length - margin,
		height: strip.height - margin,
	};
}
