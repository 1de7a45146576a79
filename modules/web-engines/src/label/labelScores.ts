import type { Detection } from "./detections";
import { THINGS, type Thing } from "./things";

/** What the model saw in the photo at about `side` squared pixels. */
export type ViewDetections = { side: number; detections: Detection[] };
export type LabelScore = { name: Thing; score: number };
type Candidate = { score: number; size: number };

/** Scores are margins: an object that is nearly as much an orange as an apple may be neither. */
const RUNNER_UP_WEIGHT = 0.4;
/** The box of a weaker detection says nothing of the object's size. */
const MIN_CANDIDATE_SCORE = 0.15;

// The model is most reliable on objects of about this many pixels. It misses far smaller ones, and
// judges far larger ones by their texture, which makes a bird of a goldfish.
const BEST_OBJECT_PIXELS = 96;
const SCALE_SIGMA_OCTAVES = 1.5;

// A large object with no other known thing in the photo is often one that the model never learned,
// so it loses score when the next best thing is below neutral, and gains when that is above.
const CONTEXT_WEIGHT = 0.2;
const NEUTRAL_CONTEXT = 0.3;

/** COCO has no class for paper, so a large sheet of any colour gets a middling score as a book. */
const SIZE_PENALTY: Partial<Record<Thing, number>> = { book: 0.1 };

function margin(scores: Float32Array, thing: number): number {
	let runnerUp = 0;
	for (let other = 0; other < scores.length; other++)
		if (other !== thing) runnerUp = Math.max(runnerUp, scores[other]);
	return scores[thing] - RUNNER_UP_WEIGHT * runnerUp;
}

function bestInView(detections: Detection[], thing: number): Candidate {
	let best = { score: 0, size: 0 };
	for (const { scores, size } of detections) {
		if (scores[thing] <= best.score) continue;
		const score = margin(scores, thing);
		if (score > best.score) best = { score, size };
	}
	return best;
}

function scaleWeight(objectPixels: number): number {
	const octaves = Math.log2(objectPixels / BEST_OBJECT_PIXELS);
	return Math.exp(-0.5 * (octaves / SCALE_SIGMA_OCTAVES) ** 2);
}

/** Each view proposes an object's size, and the views' scores are averaged by how well they suit it. */
function candidatesFor(views: ViewDetections[], thing: number): Candidate[] {
	const best = views.map(({ detections }) => bestInView(detections, thing));
	return best
		.filter(({ score }) => score > MIN_CANDIDATE_SCORE)
		.map(({ size }) => {
			const weights = views.map(({ side }) => scaleWeight(size * side));
			const weighted = weights.reduce(
				(sum, weight, view) => sum + weight * best[view].score,
				0,
			);
			return {
				size,
				score: weighted / weights.reduce((sum, weight) => sum + weight),
			};
		});
}

const highest = (scores: number[]) => Math.max(0, ...scores);

/** A score from 0 to 1 for every thing, by multi-scale testing. */
export function labelScores(views: ViewDetections[]): LabelScore[] {
	const candidates = THINGS.map((_, thing) => candidatesFor(views, thing));
	return THINGS.map((name, thing) => {
		const others = candidates.filter((_, other) => other !== thing).flat();
		const context = highest(others.map(({ score }) => score));
		const perSize =
			CONTEXT_WEIGHT * (context - NEUTRAL_CONTEXT) - (SIZE_PENALTY[name] ?? 0);
		const scores = candidates[thing].map(
			({ score, size }) => score + perSize * size,
		);
		return { name, score: Math.min(1, highest(scores)) };
	});
}
