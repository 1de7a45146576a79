import type { Size } from "@/domain/geometry";
import { DETECTOR_GRID } from "./network/detector";

/** Rows of the text map that one worker computes. Only those from `keepFrom` to `keepTo` are used. */
export type Band = {
	top: number;
	height: number;
	keepFrom: number;
	keepTo: number;
};
export type MapPlan = Size & { scale: number; bands: Band[] };

/** Context either side of a seam. */
const MARGIN = 32;
/** Bounds a worker's memory, which is about 160 bytes a cell. */
const MAX_BAND_CELLS = 350_000;
const MIN_BAND_ROWS = 128;

const toGrid = (cells: number) =>
	Math.ceil(cells / DETECTOR_GRID) * DETECTOR_GRID;

/** Shares the detection of an image, shrunk by `scale`, among the workers. */
export function planMap(image: Size, scale: number, workers: number): MapPlan {
	const width = toGrid(image.width / scale);
	const height = toGrid(image.height / scale);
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
	return { width, height, scale, bands };
}
