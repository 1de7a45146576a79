import type { TextLine } from "@/domain/findings";
import type { Reading } from "./imageReader";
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
const SURE = 0.9;
const MIN_CONFIDENCE = 0.7;
/** How much more a turned reading must convince than the one that it replaces. */
const CLEARLY_BETTER = 1.3;

const elongation = ({ length, height }: Strip) => length / height;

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
): Promise<TextLine[]> {
	const angle = commonAngle(found);
	// Longest first, so that no worker is left with a long line at the end.
	const strips = found
		.map((strip) => facing(strip, angle))
		.sort((a, b) => elongation(b) - elongation(a));
	const { quarters, sample } = await findWayUp(
		strips.slice(0, SAMPLE_LINES),
		angle,
		read,
	);
	const rest = await read(
		strips.slice(SAMPLE_LINES).map((strip) => turnStrip(strip, quarters)),
	);
	return (await retryTurned([...sample, ...rest], read))
		.filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
		.map(({ text, strip }) => ({ text, corners: stripCorners(strip) }));
}

async function findWayUp(strips: Strip[], angle: number, read: ReadStrips) {
	const sample = await read(strips);
	const level = Math.abs(angle) < QUARTER_TURN / 2;
	if (level && sample.every(({ confidence }) => confidence >= SURE))
		return { quarters: 0, sample };
	const flipped = await read(strips.map((strip) => turnStrip(strip, 2)));
	return evidence(flipped) > evidence(sample) * (level ? CLEARLY_BETTER : 1)
		? { quarters: 2, sample: flipped }
		: { quarters: 0, sample };
}

/** A line can run its own way, as an axis label does. */
async function retryTurned(
	readings: Reading[],
	read: ReadStrips,
): Promise<Reading[]> {
	const retries = readings.flatMap(({ strip, confidence }, at) => {
		const turns =
			elongation(strip) < 0.67
				? [1, 3]
				: confidence < MIN_CONFIDENCE && elongation(strip) > 2
					? [2]
					: [];
		return turns.map((quarters) => ({ at, strip: turnStrip(strip, quarters) }));
	});
	const best = [...readings];
	(await read(retries.map(({ strip }) => strip))).forEach((retry, index) => {
		const { at } = retries[index];
		const bar = Math.max(
			2,
			CLEARLY_BETTER * evidence([readings[at]]),
			evidence([best[at]]),
		);
		if (evidence([retry]) > bar) best[at] = retry;
	});
	return best;
}
