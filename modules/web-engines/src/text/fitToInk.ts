// The detector's strips are too high for small print, and too low or off centre for large print.
// The recognizer reads best when letters have about the same size in every strip.
import { clamp } from "@/domain/geometry";
import type { RgbaImage } from "../photo";
import { sampleStrip } from "./sampling";
import { elongation, pointIn, type Strip } from "./strip";

const MIN_ELONGATION = 2.5;
/** The profile covers this many strip heights, in this many rows. */
const VIEW = { heights: 1.25, rows: 30 };
const COLUMNS_PER_HEIGHT = 12;
const MAX_COLUMNS = 240;
/** A strip's height, in heights of its letters' bodies: the least for capitals, the most for small letters. */
const HEIGHT_RANGE = { least: 1.7, most: 2.55 };

/** In strip heights: how far the bodies may lie from the middle, and the room for accents and underscores. */
const OFF_CENTRE = 0.06;
const MIN_ROOM = { above: 0.25, below: 0.32 };
/** Between the profile's lowest and highest values, where the bodies end. */
const BODY_LEVEL = 0.45;
/** In strip heights. Dots and rules are thinner than this. */
const MIN_BODY = 0.22;
/** A profile that never falls below this share of its peak shows a textured ground. */
const MAX_FLOOR = 0.6;

/** The projection profile of upright strokes: how much each row changes along the line. */
function strokeProfile(image: RgbaImage, strip: Strip): number[] {
	const width = Math.min(
		MAX_COLUMNS,
		Math.ceil(COLUMNS_PER_HEIGHT * elongation(strip)),
	);
	const { values } = sampleStrip(
		image,
		{ ...strip, height: strip.height * VIEW.heights },
		{ width, height: VIEW.rows },
	);
	return Array.from({ length: VIEW.rows }, (_, row) => {
		let change = 0;
		for (let at = 4 * (row * width + 1); at < 4 * (row + 1) * width; at++)
			change += Math.abs(values[at] - values[at - 4]);
		return change;
	});
}

/** The strip, centred on its letters' bodies and sized by them. Unchanged if they don't stand out. */
export function fitToInk(image: RgbaImage, strip: Strip): Strip {
	if (elongation(strip) < MIN_ELONGATION) return strip;
	const profile = strokeProfile(image, strip);
	const third = VIEW.rows / 3;
	const peak = Math.max(...profile.slice(third, 2 * third));
	const floor = Math.min(...profile);
	const level = floor + BODY_LEVEL * (peak - floor);
	const edge = (direction: number) => {
		let row = profile.indexOf(peak, third);
		while (profile[row + direction] > level) row += direction;
		const share =
			(profile[row] - level) / (profile[row] - profile[row + direction]);
		return (
			((row + 0.5 + direction * share) / VIEW.rows - 0.5) *
			VIEW.heights *
			strip.height
		);
	};
	const [top, bottom] = [edge(-1), edge(1)];
	const body = bottom - top;
	if (!(body > MIN_BODY * strip.height) || floor > MAX_FLOOR * peak)
		return strip;
	const height = clamp(
		strip.height,
		HEIGHT_RANGE.least * body,
		HEIGHT_RANGE.most * body,
	);
	const middle = (top + bottom) / 2;
	const drop =
		middle - clamp(middle, -OFF_CENTRE * height, OFF_CENTRE * height);
	const upper = Math.min(drop - height / 2, top - MIN_ROOM.above * height);
	const lower = Math.max(drop + height / 2, bottom + MIN_ROOM.below * height);
	const axis = { ...strip, centreLine: undefined };
	return {
		...strip,
		centre: pointIn(axis, 0, (upper + lower) / 2),
		height: lower - upper,
	};
}
