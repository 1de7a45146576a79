/** The score that means a confidence of 0.5, from which the app shows a label. */
export const MIN_SCORE = 0.295;

/**
 * Raw scores against how often such a label is right, set below the rates measured on labelled
 * photos so that they hold on harder ones.
 */
const CALIBRATION = [
	{ score: 0, confidence: 0 },
	{ score: MIN_SCORE, confidence: 0.5 },
	{ score: 0.38, confidence: 0.68 },
	{ score: 0.48, confidence: 0.85 },
	{ score: 0.63, confidence: 0.95 },
	{ score: 1, confidence: 0.99 },
];

/** The probability that a label with this raw score, from 0 to 1, is right. */
export function confidenceOf(score: number): number {
	const above = CALIBRATION.findIndex(
		(point, index) => index > 0 && point.score >= score,
	);
	const [low, high] = CALIBRATION.slice(above - 1);
	const along = (score - low.score) / (high.score - low.score);
	return low.confidence + along * (high.confidence - low.confidence);
}
