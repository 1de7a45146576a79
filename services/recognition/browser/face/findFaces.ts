import type { GraphModel } from "@tensorflow/tfjs-converter";
import type { NamedTensorMap } from "@tensorflow/tfjs-core";
import type { FaceFinding } from "@/domain/findings";
import type { Photo } from "../photo";
import { detectCandidates } from "./detector";
import { eyeOpenProbability } from "./eyes";
import { type FaceSquare, isSameFace } from "./faceGeometry";
import { headAngles, type Landmark, squareAround } from "./landmarks";
import { fitMesh } from "./mesh";
import { smileProbability } from "./smile";
import { searchTiles } from "./tiles";

export type FaceModels = {
	detector: GraphModel;
	mesh: GraphModel;
	iris: GraphModel;
	expression: NamedTensorMap;
};

function describe(
	models: FaceModels,
	photo: Photo,
	landmarks: Landmark[],
): FaceFinding {
	const face = squareAround(landmarks);
	const { centre, side } = face;
	return {
		box: [centre.x - side / 2, centre.y - side / 2, side, side],
		leftEyeOpenProb: eyeOpenProbability(models.iris, photo, landmarks, "left"),
		rightEyeOpenProb: eyeOpenProbability(
			models.iris,
			photo,
			landmarks,
			"right",
		),
		smilingProb: smileProbability(models.expression, photo, face),
		...headAngles(landmarks),
	};
}

export function findFaces(models: FaceModels, photo: Photo): FaceFinding[] {
	const candidates = searchTiles(photo)
		.flatMap((tile) => detectCandidates(models.detector, photo, tile))
		.sort((a, b) => b.score - a.score);
	const tried: FaceSquare[] = [];
	const faces: FaceFinding[] = [];
	for (const candidate of candidates) {
		if (tried.some((other) => isSameFace(other, candidate))) continue;
		tried.push(candidate);
		const rough = fitMesh(models.mesh, photo, candidate);
		const mesh = fitMesh(models.mesh, photo, squareAround(rough.landmarks));
		if (mesh.presence > 0.5 && candidate.score > 0.5)
			faces.push(describe(models, photo, mesh.landmarks));
	}
	return faces;
}
