import type { GraphModel } from "@tensorflow/tfjs-converter";
import { type Photo, square } from "../photo";
import { detectCandidates } from "./detector";
import {
	type Candidate,
	type FaceSquare,
	isSameFace,
	isSameSquare,
} from "./faceGeometry";
import { type Landmark, squareAround } from "./landmarks";
import { fitLandmarks } from "./mesh";
import { searchTiles } from "./tiles";

export type LocatorModels = { detector: GraphModel; mesh: GraphModel };

/** The landmarks are null for a face that the mesh can't be fitted to, such as a full profile. */
export type LocatedFace = FaceSquare & { landmarks: Landmark[] | null };

const CONFIDENT_SCORE = 0.7;
const REDETECT_SCORE = 0.6;
/** The detector does best on an upright face about a quarter as wide as its view. */
const REDETECT_MARGIN = 4;

const bestFirst = (a: Candidate, b: Candidate) => b.score - a.score;

function redetect(
	detector: GraphModel,
	photo: Photo,
	face: FaceSquare,
): Candidate | undefined {
	const tile = { ...face, ...square(face.side * REDETECT_MARGIN) };
	return detectCandidates(detector, photo, tile)
		.sort(bestFirst)
		.find((seen) => seen.score >= REDETECT_SCORE && isSameFace(seen, face));
}

function located(face: FaceSquare, landmarks: Landmark[] | null): LocatedFace {
	return { ...(landmarks ? squareAround(landmarks) : face), landmarks };
}

/** A face needs two of three votes: a confident detection, a mesh that fits, and a detection in a close crop. */
function confirm(
	{ detector, mesh }: LocatorModels,
	photo: Photo,
	candidate: Candidate,
): LocatedFace | null {
	const isConfident = candidate.score >= CONFIDENT_SCORE;
	const landmarks = fitLandmarks(mesh, photo, candidate);
	if (isConfident && landmarks) return located(candidate, landmarks);
	if (!isConfident && !landmarks) return null;

	const seen = redetect(detector, photo, candidate);
	if (!seen) return null;
	const refitted = fitLandmarks(mesh, photo, seen);
	return isConfident || refitted ? located(seen, refitted) : null;
}

export function locateFaces(
	models: LocatorModels,
	photo: Photo,
): LocatedFace[] {
	const candidates = searchTiles(photo)
		.flatMap((tile) => detectCandidates(models.detector, photo, tile))
		.sort(bestFirst);
	const faces: LocatedFace[] = [];
	const tried: FaceSquare[] = [];
	const isNew = (face: FaceSquare) =>
		!faces.some((known) => isSameFace(known, face));
	for (const candidate of candidates) {
		if (!isNew(candidate)) continue;
		if (tried.some((other) => isSameSquare(other, candidate))) continue;
		tried.push(candidate);
		const face = confirm(models, photo, candidate);
		// A poor candidate can slide onto the face beside it.
		if (face && isNew(face)) faces.push(face);
	}
	return faces;
}
