import { clamp, type Size } from "@/domain/geometry";
import { ALPHABET, UNREADABLE } from "../src/text/alphabet";
import {
	LINE_HEIGHT,
	STEP_WIDTH,
	STEPS_PER_HEIGHT,
} from "../src/text/network/recognizer";
import { sampleStrip } from "../src/text/sampling";
import { stripOver } from "../src/text/strip";
import type { Corpus } from "./corpus";
import { degrade } from "./degrade";
import type { Fonts } from "./fonts";
import { type Plane, planeOf, valueNoise } from "./planes";
import type { Random } from "./random";
import { type Medium, sampleText } from "./sampleText";
import { typeset } from "./typeset";

/** `pixels` are blue, green and red bytes, LINE_HEIGHT rows of them. */
export type Sample = { label: string; width: number; pixels: Uint8Array };

const MEDIA: [number, Medium][] = [
	[44, "page"],
	[23, "screen"],
	[21, "receipt"],
	[12, "sign"],
];
/** Lines are stretched to one of these numbers of steps, so that batches need no padding. */
const STEP_COUNTS = [
	4, 5, 6, 8, 10, 12, 15, 18, 22, 26, 31, 37, 44, 52, 62, 74, 88, 105, 125, 150,
];
const UPSIDE_DOWN_SHARE = 0.015;
const TEXTURE_SHARE = 0.05;

/** Foliage, fences, barcodes and the like, which the detector sometimes takes for print. */
function texture(random: Random, size: Size): Plane {
	const [coarse, fine] = [20, 5].map((side) =>
		valueNoise(
			random,
			size,
			random.between(2, side),
			random.pick([3, side, side, 99]),
		),
	);
	const [mix, bias] = [random.between(0, 1), random.between(-0.5, 0.1)];
	const hardness = random.pick([1.5, 4, 10]);
	return planeOf(size, (at) =>
		clamp(
			0.5 + hardness * (mix * coarse[at] + (1 - mix) * fine[at] + bias),
			0,
			1,
		),
	);
}

/** CTC needs a step for each character, and a blank between a pair of the same. */
const stepsNeeded = (label: string) =>
	label.length + (label.match(/(.)(?=\1)/g)?.length ?? 0);

/** One labelled line as the recognizer would be given it, or undefined if this try can't be drawn. */
export async function drawLine(
	random: Random,
	fonts: Fonts,
	corpus: Corpus,
): Promise<Sample | undefined> {
	const medium = random.weighted(MEDIA);
	const spans = sampleText(random, corpus, medium);
	const set = typeset(random, fonts, medium, spans, corpus.prose(9).join(" "));
	if (!set) return undefined;
	let label = spans
		.map((span) => span.label)
		.join("")
		.replace(/ +/g, " ")
		.trim();
	if (set.face.capitalsOnly) label = label.toUpperCase();
	if (![...label].every((character) => ALPHABET.includes(character)))
		return undefined;
	if (/\p{L}{5}/u.test(label) && random.chance(UPSIDE_DOWN_SHARE)) {
		set.ink.values.reverse();
		label = UNREADABLE;
	}

	if (random.chance(TEXTURE_SHARE) && set.ink.width < 400) {
		set.ink = texture(random, set.ink);
		label = "";
	}

	const image = await degrade(random, medium, set.ink);
	const wanted = Math.max(
		(random.between(0.68, 0.95) * STEPS_PER_HEIGHT * image.width) /
			image.height,
		1.12 * stepsNeeded(label),
	);
	const steps = STEP_COUNTS.find((count) => count >= wanted);
	if (!steps) return undefined;
	const width = steps * STEP_WIDTH;
	const { values } = sampleStrip(image, stripOver(image), {
		width,
		height: LINE_HEIGHT,
	});
	const pixels = new Uint8Array(3 * width * LINE_HEIGHT);
	for (let at = 0; at < pixels.length; at++)
		pixels[at] = values[at + ((at / 3) | 0)] + 0.5;
	return { label, width, pixels };
}
