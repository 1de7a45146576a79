/**
 * Raw scores against how often such a label is right, set below the rates measured on labelled
 * photos so that they hold on harder ones. The app shows labels from a confidence of 0.5.
 */
const CALIBRATION = [
	{ score: 0, confidence: 0 },
	{ score: 0.335, confidence: 0.5 },
	{ score: 0.45, confidence: 0.68 },
	{ score: 0.55, confidence: 0.85 },
	{ score: 0.7, confidence: 0.95 },
	{ score: 1, confidence: 0.99 },
];

/** The chance that a label with this raw score, from 0 to 1, is right. */
export function confidenceOf(score: number): number {
	const above = CALIBRATION.findIndex(
		(point, index) => index > 0 && point.score >= score,
	);
	const [low, high] = CALIBRATION.slice(above - 1);
	const along = (score - low.score) / (high.score - low.score);
	return low.confidence + along * (high.confidence - low.confidence);
}
