import type { Point } from "@/domain/geometry";
import { SURE } from "./decode";
import type { Reading } from "./imageReader";
import { offsetIn, pointIn, type Strip } from "./strip";

// The detector often overlooks a 1 that stands alone, as in a receipt's column of quantities.
/** In line heights. */
const ROW_PITCH = { least: 0.6, most: 3 };

export function isLoneDigit({ text, confidence }: Reading): boolean {
	return /^\d$/.test(text) && confidence >= SURE;
}

function covers(strip: Strip, point: Point): boolean {
	const { along, down } = offsetIn(strip, point);
	return (
		Math.abs(along) < (strip.length + strip.height) / 2 &&
		Math.abs(down) < strip.height * ROW_PITCH.least
	);
}

/** For each digit with a cell just above or below it, the place on its other side, if nothing was read there. */
export function placesBeside(digits: Reading[], readings: Reading[]): Strip[] {
	const taken = readings.map(({ strip }) => strip);
	const places: Strip[] = [];
	for (const { strip: digit } of digits)
		for (const { strip: cell } of readings) {
			const height = Math.max(digit.height, cell.height);
			const { along, down } = offsetIn(digit, cell.centre);
			const rows = Math.abs(down) / height;
			if (
				Math.abs(along) > height ||
				rows < ROW_PITCH.least ||
				rows > ROW_PITCH.most
			)
				continue;
			const centre = pointIn(digit, 0, -down);
			if (taken.some((strip) => covers(strip, centre))) continue;
			const place = { ...digit, centre, height, length: height };
			places.push(place);
			taken.push(place);
		}
	return places;
}
