import { clamp } from "@/domain/geometry";
import { quantile } from "@/domain/text/statistics";
import type { RgbaImage } from "../photo";
import { pointIn, type Strip } from "./strip";

/** A stretch of bare paper. `along` is its middle, in pixels from the strip's centre. */
export type Gap = { along: number; width: number };

/** Samples along a strip for each of its heights. */
const SAMPLES_PER_HEIGHT = 14;
/** Samples across a strip, which are averaged in threes against a photo's noise. */
const SAMPLES_ACROSS = 15;
/** The share of the height that is looked at, which leaves out the lines above and below. */
const SAMPLED_HEIGHT = 0.7;
/** Less than this share of the nearby letters' contrast is bare paper. */
const MIN_INK_CONTRAST = 0.42;
/** In samples. Ink is judged against its neighbours, since light changes along a line. */
const NEIGHBOURHOOD = 6 * SAMPLES_PER_HEIGHT;

/** Lightest less darkest across the strip, so a shadow or a ruled line down the page is no ink. */
function contrastAt(
	{ data, width, height }: RgbaImage,
	strip: Strip,
	along: number,
): number {
	const reach = (SAMPLED_HEIGHT * strip.height) / 2;
	const top = pointIn(strip, along, -reach);
	const foot = pointIn(strip, along, reach);
	let [lightest, darkest, last, beforeLast] = [0, Infinity, 0, 0];
	for (let step = 0; step < SAMPLES_ACROSS; step++) {
		const share = step / (SAMPLES_ACROSS - 1);
		const x = clamp(top.x + (foot.x - top.x) * share, 0, width - 1);
		const y = clamp(top.y + (foot.y - top.y) * share, 0, height - 1);
		const at = 4 * ((y | 0) * width + (x | 0));
		const light = data[at] + data[at + 1] + data[at + 2];
		if (step >= 2) {
			lightest = Math.max(lightest, light + last + beforeLast);
			darkest = Math.min(darkest, light + last + beforeLast);
		}
		beforeLast = last;
		last = light;
	}
	return lightest - darkest;
}

/** The gaps between a line's letters and words, and any at its ends. */
export function inkGaps(image: RgbaImage, strip: Strip): Gap[] {
	const step = strip.height / SAMPLES_PER_HEIGHT;
	const alongOf = (position: number) => position * step - strip.length / 2;
	const contrasts = Array.from(
		{ length: Math.floor(strip.length / step) },
		(_, position) => contrastAt(image, strip, alongOf(position + 0.5)),
	);
	const gaps: Gap[] = [];
	let ink = 0;
	let from = 0;
	for (let to = 0; to <= contrasts.length; to++) {
		if (to % NEIGHBOURHOOD === 0)
			ink = quantile(
				contrasts.slice(
					Math.max(0, to - NEIGHBOURHOOD / 2),
					to + 1.5 * NEIGHBOURHOOD,
				),
				0.7,
			);
		if (contrasts[to] < MIN_INK_CONTRAST * ink) continue;
		if (to > from)
			gaps.push({ along: alongOf((from + to) / 2), width: (to - from) * step });
		from = to + 1;
	}
	return gaps;
}
