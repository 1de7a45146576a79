import type { TextLine } from "@/domain/findings";
import { clamp } from "@/domain/geometry";
import { median } from "@/domain/text/statistics";
import type { LineReading } from "./recognizeLine";
import {
	commonAngle,
	elongation,
	facing,
	QUARTER_TURN,
	type Strip,
	turnStrip,
} from "./strip";
import { isLegible, textOf, toTextLines } from "./textLines";

/** Reads strips in parallel, and answers in their order. */
export type ReadStrips = (strips: Strip[]) => Promise<LineReading[]>;

/** How many lines decide which way up the page is. */
const SAMPLE_LINES = 4;
const CLEAR_CONFIDENCE = 0.9;
/** One or two characters look like something from any side. */
const MIN_EVIDENCE = 2;
/** A strip less elongated than this stands on end. */
const TALL = 0.67;
const TIGHTER_CROP = 0.8;
/** How many times the evidence of an upright reading a turned one needs. */
const UPRIGHT_BIAS = 1.3;

/** In line heights. CTC needs a blank step between double letters, so narrower print is stretched to this. */
const CHARACTER_WIDTH = 0.37;
const MAX_STRETCH = 1.6;
const RETRY_ABOVE_STRETCH = 1.25;

/** The stretch that the print of these readings needs. */
function stretchFor(...readings: LineReading[]): number {
	const needs = readings.map(
		(reading) =>
			(CHARACTER_WIDTH * textOf(reading).length) / elongation(reading.strip),
	);
	return clamp(median(needs), 1, MAX_STRETCH);
}

const isLevel = (angle: number) => Math.abs(angle) < QUARTER_TURN / 2;

/** The number of characters read, weighted by confidence. A wrongly turned line has little. */
function evidence(...readings: LineReading[]): number {
	return readings.reduce(
		(sum, reading) =>
			sum +
			textOf(reading).replaceAll(" ", "").length * reading.confidence ** 4,
		0,
	);
}

/** Finds which way up the page is, and reads its lines. */
export async function readPage(
	found: Strip[],
	read: ReadStrips,
	{ retries = true, angle = commonAngle(found) } = {},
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
	if (!isLevel(angle) && evidence(...sample) < MIN_EVIDENCE * sample.length)
		return readPage(found, read, { retries, angle: 0 });
	const stretch = stretchFor(...sample);
	const rest = await read(
		strips
			.slice(SAMPLE_LINES)
			.map((strip) => turnStrip({ ...strip, stretch }, quarters)),
	);
	const readings = [...sample, ...rest];
	return toTextLines(retries ? await retryDoubtful(readings, read) : readings);
}

async function findWayUp(strips: Strip[], angle: number, read: ReadStrips) {
	const sample = await read(strips);
	const level = isLevel(angle);
	const clear = sample.filter(
		({ confidence }) => confidence >= CLEAR_CONFIDENCE,
	);
	if (level && clear.length >= sample.length / 2)
		return { quarters: 0, sample };
	const flipped = await read(strips.map((strip) => turnStrip(strip, 2)));
	return evidence(...flipped) > evidence(...sample) * (level ? UPRIGHT_BIAS : 1)
		? { quarters: 2, sample: flipped }
		: { quarters: 0, sample };
}

function retriesFor(reading: LineReading): Strip[] {
	const { strip } = reading;
	if (strip.tentative) return [];
	// A tall region is a lone 1 or I, or a line that runs its own way, as an axis label does.
	if (elongation(strip) < TALL)
		return [turnStrip(strip, 1), turnStrip(strip, 3)];
	const stretch = stretchFor(reading);
	if (stretch > RETRY_ABOVE_STRETCH * (strip.stretch ?? 1))
		return [{ ...strip, stretch }];
	if (isLegible(reading) || reading.words.length === 0) return [];
	// A tighter crop separates narrow letters, and leaves out the lines above and below.
	const tighter = { ...strip, height: strip.height * TIGHTER_CROP };
	return elongation(strip) > 2 ? [tighter, turnStrip(strip, 2)] : [tighter];
}

async function retryDoubtful(
	readings: LineReading[],
	read: ReadStrips,
): Promise<LineReading[]> {
	const jobs = readings.flatMap((reading, at) =>
		retriesFor(reading).map((strip) => ({ strip, at })),
	);
	const retries = await read(jobs.map(({ strip }) => strip));
	const best = [...readings];
	for (const [index, { at }] of jobs.entries()) {
		const [first, retry] = [readings[at], retries[index]];
		if (evidence(retry) <= evidence(best[at])) continue;
		if (retry.strip.angle === first.strip.angle)
			best[at] = { ...retry, strip: first.strip };
		else if (
			retry.confidence >= CLEAR_CONFIDENCE &&
			evidence(retry) > Math.max(MIN_EVIDENCE, UPRIGHT_BIAS * evidence(first))
		)
			best[at] = retry;
	}
	return best;
}
