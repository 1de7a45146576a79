import type { Size } from "@/domain/geometry";
import { DETECTOR_GRID } from "./network/detector";
import { pointIn, type Strip } from "./strip";

/** Rows of the probability map that one worker computes. Only those from `keepFrom` to `keepTo` are used. */
export type Band = {
	top: number;
	height: number;
	keepFrom: number;
	keepTo: number;
};
/** `frame` is the part of the image that the map covers, with `scale` pixels to a cell. */
export type MapPlan = Size & { scale: number; frame: Strip; bands: Band[] };

/** Cells of ground around the image. The detector misses lines that touch the edge of its input. */
const BORDER = 8;
/** Rows of context on either side of a seam between bands. */
const MARGIN = 32;
/** Bounds a worker's memory, which is about 90 bytes a cell. */
const MAX_BAND_CELLS = 300_000;
const MIN_BAND_ROWS = 128;

const toGrid = (cells: number) =>
	Math.ceil(cells / DETECTOR_GRID) * DETECTOR_GRID;

/** Shares the detection of an image, shrunk by `scale` and levelled from `angle`, among the workers. */
export function planMap(
	image: Size,
	scale: number,
	angle: number,
	workers: number,
): MapPlan {
	const cos = Math.abs(Math.cos(angle));
	const sin = Math.abs(Math.sin(angle));
	const cellsFor = (pixels: number) => toGrid(pixels / scale + 2 * BORDER);
	const width = cellsFor(image.width * cos + image.height * sin);
	const height = cellsFor(image.width * sin + image.height * cos);
	const centre = { x: image.width / 2, y: image.height / 2 };
	const frame = {
		centre,
		length: width * scale,
		height: height * scale,
		angle,
	};
	const rounds = Math.ceil((width * height) / MAX_BAND_CELLS / workers);
	const rows = Math.max(MIN_BAND_ROWS, toGrid(height / (rounds * workers)));
	const bands: Band[] = [];
	for (let keepFrom = 0; keepFrom < height; keepFrom += rows) {
		const keepTo = Math.min(height, keepFrom + rows);
		const top = Math.max(0, keepFrom - MARGIN);
		bands.push({
			top,
			height: Math.min(height, keepTo + MARGIN) - top,
			keepFrom,
			keepTo,
		});
	}
	return { width, height, scale, frame, bands };
}

export function joinBands(plan: MapPlan, parts: Uint8Array[]): Uint8Array {
	const probabilities = new Uint8Array(plan.width * plan.height);
	for (const [at, { keepFrom }] of plan.bands.entries())
		probabilities.set(parts[at], keepFrom * plan.width);
	return probabilities;
}

/** Takes a strip measured from the frame's top left to where it lies in the image. */
export function placeInImage({ frame }: MapPlan, strip: Strip): Strip {
	const { x, y } = strip.centre;
	return {
		...strip,
		centre: pointIn(frame, x - frame.length / 2, y - frame.height / 2),
		angle: strip.angle + frame.angle,
	};
}
