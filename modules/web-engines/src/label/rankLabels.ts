import type { LabelFinding } from "@/domain/findings";
import { confidenceOf, MIN_SCORE } from "./confidence";
import type { LabelScore } from "./labelScores";
import { GROUPS } from "./things";

/**
 * The labels worth showing, likeliest first. A group is named only with one of its members, since
 * alone it is often a mistake, and takes the lowest of their confidences so that it follows them.
 */
export function rankLabels(scores: LabelScore[]): LabelFinding[] {
	const things = scores
		.filter(({ score }) => score >= MIN_SCORE)
		.map(({ name, score }) => ({ name, confidence: confidenceOf(score) }));
	const groups = Object.entries(GROUPS).flatMap(([name, members]) => {
		const confidences = things
			.filter((thing) => members.includes(thing.name))
			.map((thing) => thing.confidence);
		return confidences.length > 0
			? { name, confidence: Math.min(...confidences) }
			: [];
	});
	return [...things, ...groups].sort((a, b) => b.confidence - a.confidence);
}
