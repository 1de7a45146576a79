import { type Pixels, sampleStrip } from "./pixels";
import { pointIn, type Strip } from "./strip";

const ROWS = 48;
/** The search reaches this many times the strip's height. */
const REACH = 1.5;
const FAINT = 0.08;

/** The strip cut to the rows that hold its ink, or undefined where the ink has no clear edge. */
export function fitToInk(image: Pixels, strip: Strip): Strip | undefined {
	const view = { ...strip, height: strip.height * REACH };
	const width = Math.max(8, Math.round((ROWS * view.length) / view.height));
	const { values } = sampleStrip(image, view, { width, height: ROWS });
	// Strokes change the colour along a row; paper, shadows and rules do not.
	const ink = Array.from({ length: ROWS }, (_, row) => {
		let sum = 0;
		for (let at = 4 * (row * width + 2); at < 4 * (row + 1) * width; at++)
			sum += (values[at] - values[at - 8]) ** 2;
		return sum;
	});
	const middle =
		ink.slice(ROWS / 2 - 4, ROWS / 2 + 4).reduce((sum, row) => sum + row) / 8;
	const edge = (step: number) => {
		for (let row = ROWS / 2 + 4 * step; row >= 0 && row < ROWS; row += step)
			if (ink[row] < FAINT * middle) return row + 0.5 - step / 2;
	};
	const top = edge(-1);
	const bottom = edge(1);
	if (top === undefined || bottom === undefined) return undefined;
	const centre = pointIn(
		{ ...strip, sag: 0 },
		0,
		((top + bottom) / 2 / ROWS - 0.5) * view.height,
	);
	return { ...strip, centre, height: ((bottom - top) / ROWS) * view.height };
}
