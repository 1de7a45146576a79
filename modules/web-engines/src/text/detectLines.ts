import type { Network } from "../inference/runtime";
import type { RgbaImage } from "../photo";
import { type Band, type MapPlan, placeInImage } from "./bands";
import { findBridges } from "./bridges";
import { fitToInk } from "./fitToInk";
import { inkGaps } from "./inkGaps";
import { detectText } from "./network/detector";
import { findStrips } from "./regions";
import { sampleStrip, standardize } from "./sampling";
import { withStrayMarks } from "./strayMarks";
import type { Strip } from "./strip";

const IMAGENET_MEANS = [123.675, 116.28, 103.53];
const IMAGENET_DEVIATIONS = [58.395, 57.12, 57.375];

/** The band's own rows of the probability map. */
export function detectBand(
	detector: Network,
	image: RgbaImage,
	plan: MapPlan,
	band: Band,
): Uint8Array {
	const { width, scale, frame } = plan;
	const view = placeInImage(plan, {
		centre: { x: frame.length / 2, y: (band.top + band.height / 2) * scale },
		length: frame.length,
		height: band.height * scale,
		angle: 0,
	});
	const sampled = sampleStrip(image, view, { width, height: band.height });
	return detectText(
		detector,
		standardize(sampled, IMAGENET_MEANS, IMAGENET_DEVIATIONS),
	).slice((band.keepFrom - band.top) * width, (band.keepTo - band.top) * width);
}

/** The lines that the probability map shows, placed in the image. */
export function findLines(
	image: RgbaImage,
	plan: MapPlan,
	probabilities: Uint8Array,
): Strip[] {
	const map = { ...plan, probabilities };
	const strips = findStrips(map);
	const bridges = findBridges(strips, (line) =>
		inkGaps(image, placeInImage(plan, line)),
	);
	const lines = (bridges.length > 0 ? findStrips(map, bridges) : strips).map(
		(strip) => fitToInk(image, placeInImage(plan, strip)),
	);
	return withStrayMarks(image, lines);
}
