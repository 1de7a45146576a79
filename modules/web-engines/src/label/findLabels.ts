import type { NamedTensorMap } from "@tensorflow/tfjs-core";
import type { LabelFinding } from "@/domain/findings";
import type { Photo } from "../photo";
import { decodeDetections } from "./detections";
import { labelScores } from "./labelScores";
import { runNanoDet } from "./nanoDet";
import { rankLabels } from "./rankLabels";
import { viewsOf } from "./views";

export function findLabels(
	weights: NamedTensorMap,
	photo: Photo,
): LabelFinding[] {
	const views = viewsOf(photo).map(({ side, image }) => ({
		side,
		detections: decodeDetections(runNanoDet(weights, image), image),
	}));
	return rankLabels(labelScores(views));
}
