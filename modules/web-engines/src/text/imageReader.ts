import { clamp } from "@/domain/geometry";
import type { Grid, Network } from "../inference/runtime";
import { type Band, type MapPlan, placeInImage } from "./bands";
import { findBridges } from "./bridges";
import { chancesOf, likeliest } from "./chances";
import { confidenceOf, decodeText } from "./decode";
import { inkGaps } from "./inkGaps";
import { HEAD_CLASSES, withLatinSigns } from "./latinSigns";
import { detectText } from "./network/detector";
import {
	LINE_HEIGHT,
	STEP_WIDTH,
	scoreLatin,
	scoreLine,
} from "./network/reader";
import { type Pixels, sampleStrip, standardize } from "./pixels";
import { erase, findStrips } from "./regions";
import type { Spelling } from "./spelling";
import type { Strip } from "./strip";

export type Models = {
	detector: Network;
	reader: Network;
	latinHead: Network;
	alphabet: string[];
	spelling: Spelling;
};
/** `text` has only the accents that are beyond doubt, and `accented` all that are likely. */
export type Reading = {
	strip: Strip;
	text: string;
	accented: string;
	confidence: number;
};

const IMAGENET_MEANS = [123.675, 116.28, 103.53];
const IMAGENET_SPREADS = [58.395, 57.12, 57.375];
const MID_GREY = [127.5, 127.5, 127.5];
const PLAIN_ODDS = 0.02;
const ACCENTED_ODDS = 1;
/** About 300 characters. It bounds the time that a misread rule or border can take. */
const MAX_STEPS = 700;

export function detectBand(
	{ detector }: Models,
	image: Pixels,
	plan: MapPlan,
	band: Band,
): Uint8Array {
	const { width, scale, frame } = plan;
	const centre = {
		x: frame.length / 2,
		y: (band.top + band.height / 2) * scale,
	};
	const view = placeInImage(plan, {
		...frame,
		centre,
		height: band.height * scale,
		angle: 0,
	});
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

/** Past the image's edges the pixels are smeared, and can look like text. */
function liesIn(image: Pixels, { centre: { x, y } }: Strip): boolean {
	return x > 0 && y > 0 && x < image.width && y < image.height;
}

/** The lines that the detector's map shows, placed in the image. */
export function findLines(
	image: Pixels,
	plan: MapPlan,
	chances: Uint8Array,
): Strip[] {
	const map = { ...plan, chances };
	const strips = findStrips(map);
	const bridges = findBridges(strips, (line) =>
		inkGaps(image, placeInImage(plan, line)),
	);
	for (const bridge of bridges) erase(map, bridge);
	return (bridges.length > 0 ? findStrips(map) : strips)
		.map((strip) => placeInImage(plan, strip))
		.filter((strip) => liesIn(image, strip));
}

export function lineInput(image: Pixels, strip: Strip, steps: number): Grid {
	const line = sampleStrip(image, strip, {
		width: steps * STEP_WIDTH,
		height: LINE_HEIGHT,
	});
	return standardize(line, MID_GREY, MID_GREY);
}

export function readStrip(
	{ reader, latinHead, alphabet, spelling }: Models,
	image: Pixels,
	strip: Strip,
): Reading {
	if (!liesIn(image, strip))
		return { strip, text: "", accented: "", confidence: 0 };
	const steps = Math.round(
		(LINE_HEIGHT * strip.length) / strip.height / STEP_WIDTH,
	);
	const { logits, features } = scoreLine(
		reader,
		lineInput(image, strip, clamp(steps, 2, MAX_STEPS)),
	);
	const own = chancesOf(logits, alphabet);
	const head = chancesOf(scoreLatin(latinHead, features), HEAD_CLASSES);
	const plain = withLatinSigns(own, head, PLAIN_ODDS);
	const text = decodeText(plain, spelling);
	const mayBeAccented = head.some((chances) => likeliest(chances)[0].trim());
	return {
		strip,
		text,
		accented: mayBeAccented
			? decodeText(withLatinSigns(own, head, ACCENTED_ODDS), spelling)
			: text,
		confidence: confidenceOf(plain),
	};
}
