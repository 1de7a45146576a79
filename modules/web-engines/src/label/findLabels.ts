import type { NamedTensorMap } from "@tensorflow/tfjs-core";
import type { LabelFinding } from "@/domain/findings";
import type { Photo } from "../photo";
import { confidenceOf } from "./confidence";
import { labelScores } from "./labelScores";
import { scorePlaces } from "./nanoDet";
import { looksLikePage, PAGE_LOOKALIKES } from "./paper";
import { viewsOf } from "./views";

export function findLabels(
	weights: NamedTensorMap,
	photo: Photo,
): LabelFinding[] {
	const views = viewsOf(photo);
	const ruledOut = looksLikePage(views[0]) ? PAGE_LOOKALIKES : [];
	return labelScores(views.map((view) => scorePlaces(weights, view)))
		.filter(({ name }) => !ruledOut.includes(name))
		.map(({ name, score }) => ({ name, confidence: confidenceOf(score) }));
}
