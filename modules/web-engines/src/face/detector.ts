import type { GraphModel } from "@tensorflow/tfjs-converter";
import { type Tensor, tidy } from "@tensorflow/tfjs-core";
import { modelInput, rgbChannels } from "../modelInput";
import { type Photo, pointInPhoto, type Region, square } from "../photo";
import { sigmoid } from "../sigmoid";
import { type Candidate, tiltBetween } from "./faceGeometry";

// BlazeFace (full range) has one anchor in each cell of a grid. A cell's values are its score,
// a box's centre and size, and six points that begin with the eyes, all in pixels of the input.
const INPUT = square(192);
const CELL_SIDE = 4;
const CELLS_ACROSS = INPUT.width / CELL_SIDE;
const VALUES_PER_CELL = 17;
const CHANNELS = rgbChannels(127.5, 127.5);
const MIN_SCORE = 0.3;

/** Several candidates for each face in a square tile of the photo. */
export function detectCandidates(
	detector: GraphModel,
	photo: Photo,
	tile: Region,
): Candidate[] {
	const cells = tidy(() => {
		const input = modelInput(photo.view(tile, INPUT), CHANNELS);
		return (detector.execute(input, "Identity") as Tensor).dataSync();
	});
	const candidates: Candidate[] = [];
	for (let cell = 0; cell < CELLS_ACROSS ** 2; cell++) {
		const start = cell * VALUES_PER_CELL;
		const score = sigmoid(cells[start]);
		if (score < MIN_SCORE) continue;
		const pointAt = (offset: number) => {
			const x = ((cell % CELLS_ACROSS) + 0.5) * CELL_SIDE;
			const y = (Math.floor(cell / CELLS_ACROSS) + 0.5) * CELL_SIDE;
			return pointInPhoto(
				{ x: x + cells[start + offset], y: y + cells[start + offset + 1] },
				INPUT,
				tile,
			);
		};
		candidates.push({
			score,
			centre: pointAt(1),
			side: (cells[start + 3] * tile.width) / INPUT.width,
			angle: tiltBetween(pointAt(5), pointAt(7)),
		});
	}
	return candidates;
}
