import type { GraphModel } from "@tensorflow/tfjs-converter";
import type { NamedTensorMap } from "@tensorflow/tfjs-core";
import type { FaceFinding } from "@/domain/findings";
import type { Photo } from "../photo";
import { eyeOpenProbability } from "./eyes";
import { type EyeSide, headAngles } from "./landmarks";
import {
	type LocatedFace,
	type LocatorModels,
	locateFaces,
} from "./locateFaces";
import { smileProbability } from "./smile";

export type FaceModels = LocatorModels & {
	iris: GraphModel;
	expression: NamedTensorMap;
};

// In pixels of the face's side. Below these the models only guess.
const MIN_SIDE_FOR_SMILE = 20;
const MIN_SIDE_FOR_EYES = 30;
/** From this many faces, each smile is judged on one crop instead of two, to bound the time. */
const CROWD_SIZE = 12;

function describe(
	{ iris, expression }: FaceModels,
	photo: Photo,
	face: LocatedFace,
	inCrowd: boolean,
): FaceFinding {
	const { centre, side, landmarks } = face;
	const eyeOpen = (eye: EyeSide) =>
		landmarks && side >= MIN_SIDE_FOR_EYES
			? eyeOpenProbability(iris, photo, landmarks, eye)
			: null;
	return {
		box: [centre.x - side / 2, centre.y - side / 2, side, side],
		leftEyeOpenProb: eyeOpen("left"),
		rightEyeOpenProb: eyeOpen("right"),
		smilingProb:
			side >= MIN_SIDE_FOR_SMILE
				? smileProbability(expression, photo, face, inCrowd)
				: null,
		...(landmarks
			? headAngles(landmarks)
			: { headEulerY: null, headEulerZ: null }),
	};
}

export function findFaces(models: FaceModels, photo: Photo): FaceFinding[] {
	const faces = locateFaces(models, photo);
	return faces.map((face) =>
		describe(models, photo, face, faces.length >= CROWD_SIZE),
	);
}
