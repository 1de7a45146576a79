import type { GraphModel } from "@tensorflow/tfjs-converter";
import { type Tensor, tidy } from "@tensorflow/tfjs-core";
import { modelInput, rgbChannels } from "../modelInput";
import { type Photo, pointInPhoto, square } from "../photo";
import { distance, type FaceSquare } from "./faceGeometry";
import { type Landmark, squareAround } from "./landmarks";

const INPUT = square(192);
const CHANNELS = rgbChannels(0, 255);
/** The model was trained with a quarter of the face's size around it. */
const MARGIN = 1.5;
/** How sure the model must be that it was given a face, on the first fit and on the last. */
const MIN_ROUGH_PRESENCE = 0.05;
const MIN_PRESENCE = 0.5;
/** As a share of the face's side, and in radians. */
const FRAMING_TOLERANCE = 0.12;

function fitOnce(
	model: GraphModel,
	photo: Photo,
	{ centre, side, angle }: FaceSquare,
) {
	const region = { centre, angle, ...square(side * MARGIN) };
	const [[presence], values] = tidy(() => {
		const input = modelInput(photo.view(region, INPUT), CHANNELS);
		const outputs = model.execute(input, ["Identity_1", "Identity_2"]);
		return (outputs as Tensor[]).map((output) => output.dataSync());
	});
	const landmarks = Array.from({ length: values.length / 3 }, (_, index) => {
		const [x, y, z] = values.subarray(index * 3);
		return {
			...pointInPhoto({ x, y }, INPUT, region),
			z: (z * region.width) / INPUT.width,
		};
	});
	return { presence, landmarks };
}

function isWellFramed(guess: FaceSquare, fitted: FaceSquare): boolean {
	const errors = [
		distance(guess.centre, fitted.centre) / fitted.side,
		guess.side / fitted.side - 1,
		guess.angle - fitted.angle,
	];
	return errors.every((error) => Math.abs(error) < FRAMING_TOLERANCE);
}

/** FaceMesh's 468 landmarks in pixels of the photo, or null if it sees no face there. */
export function fitLandmarks(
	model: GraphModel,
	photo: Photo,
	face: FaceSquare,
): Landmark[] | null {
	const rough = fitOnce(model, photo, face);
	if (rough.presence < MIN_ROUGH_PRESENCE) return null;
	const framed = squareAround(rough.landmarks);
	if (rough.presence >= MIN_PRESENCE && isWellFramed(face, framed))
		return rough.landmarks;
	// The first fit centres and levels the face better than the detector did.
	const exact = fitOnce(model, photo, framed);
	return exact.presence >= MIN_PRESENCE ? exact.landmarks : null;
}
