import type { Band, MapPlan } from "./bands";
import { decodeGlyphs } from "./decode";
import { detectText } from "./network/detector";
import { LINE_HEIGHT, STEP_WIDTH, scoreLine } from "./network/reader";
import type { Network } from "./network/runtime";
import { type Pixels, sampleStrip, standardize } from "./pixels";
import type { Strip } from "./strip";

export type Models = { detector: Network; reader: Network; alphabet: string[] };
export type Reading = { strip: Strip; text: string; confidence: number };

const IMAGENET_MEANS = [123.675, 116.28, 103.53];
const IMAGENET_SPREADS = [58.395, 57.12, 57.375];
const MID_GREY = [127.5, 127.5, 127.5];
const STRETCH = 1;
const PAD = 0;
const TALL = 1;

export function detectBand(
	{ detector }: Models,
	image: Pixels,
	{ width, scale }: MapPlan,
	band: Band,
): Uint8Array {
	const view = {
		centre: { x: (width / 2) * scale, y: (band.top + band.height / 2) * scale },
		length: width * scale,
		height: band.height * scale,
		angle: 0,
		sag: 0,
	};
	const sampled = sampleStrip(image, view, { width, height: band.height });
	const chances = detectText(
		detector,
		standardize(sampled, IMAGENET_MEANS, IMAGENET_SPREADS),
	);
	return chances.slice(
		(band.keepFrom - band.top) * width,
		(band.keepTo - band.top) * width,
	);
}

export function readStrip(
	{ reader, alphabet }: Models,
	image: Pixels,
	strip: Strip,
): Reading {
	const view = {
		...strip,
		length: strip.length + PAD * strip.height,
		height: strip.height * TALL,
	};
	const steps = Math.max(
		2,
		Math.round(
			(STRETCH * LINE_HEIGHT * view.length) / view.height / STEP_WIDTH,
		),
	);
	const line = sampleStrip(image, view, {
		width: steps * STEP_WIDTH,
		height: LINE_HEIGHT,
	});
	const { logits } = scoreLine(reader, standardize(line, MID_GREY, MID_GREY));
	const glyphs = decodeGlyphs(logits, alphabet);
	const inked = glyphs.filter(({ text }) => text !== " ");
	return {
		strip,
		text: glyphs.map(({ text }) => text).join(""),
		confidence: inked.reduce(
			(sum, { chance }) => sum + chance / inked.length,
			0,
		),
	};
}
