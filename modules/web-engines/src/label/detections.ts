import type { Size } from "@/domain/geometry";
import { sigmoid } from "../sigmoid";
import { THINGS } from "./things";

/** What one anchor point of the model sees. */
export type Detection = {
	/** From 0 to 1, for each of `THINGS`. */
	scores: Float32Array;
	/** The square root of the share of the photo that its box covers. */
	size: number;
};

/** The model has an anchor in each cell of three grids, whose cells are this many pixels wide. */
export const STRIDES = [8, 16, 32];
/** An anchor's distance to each side of its box is a distribution over 0 to 10 cells. */
const DISTANCE_BINS = 11;
export const ANCHOR_VALUES = THINGS.length + 4 * DISTANCE_BINS;
/** A score of 0.12. Most anchors are below it, and none of those could make a label. */
const BACKGROUND_LOGIT = -2;

function expectedDistance(logits: Float32Array): number {
	const odds = logits.map(Math.exp);
	return (
		odds.reduce((sum, value, cells) => sum + value * cells, 0) /
		odds.reduce((sum, value) => sum + value)
	);
}

/** The anchors that see something, from the model's output for a view. */
export function decodeDetections(
	output: Float32Array,
	view: Size,
): Detection[] {
	const detections: Detection[] = [];
	let start = 0;
	for (const stride of STRIDES) {
		const columns = view.width / stride;
		const rows = view.height / stride;
		for (let cell = 0; cell < rows * columns; cell++, start += ANCHOR_VALUES) {
			const logits = output.subarray(start, start + THINGS.length);
			if (!logits.some((logit) => logit > BACKGROUND_LOGIT)) continue;
			const x = (cell % columns) + 0.5;
			const y = Math.floor(cell / columns) + 0.5;
			const [left, top, right, bottom] = [x, y, columns - x, rows - y].map(
				(toEdge, side) => {
					const bins = start + THINGS.length + side * DISTANCE_BINS;
					return Math.min(
						toEdge,
						expectedDistance(output.subarray(bins, bins + DISTANCE_BINS)),
					);
				},
			);
			detections.push({
				scores: logits.map(sigmoid),
				size: Math.sqrt(((left + right) * (top + bottom)) / (rows * columns)),
			});
		}
	}
	return detections;
}
