import type { Grid, Network } from "../../inference/runtime";

export const LINE_HEIGHT = 48;
/** The reader gives one set of scores for each step of this many pixels. */
export const STEP_WIDTH = 8;
const ATTENTION_BLOCKS = 2;
const ATTENTION_HEADS = 8;

/** PP-OCRv4's recognizer. For each step: its classes' logits, and features for the Latin head. */
export function scoreLine(
	network: Network,
	line: Grid,
): { logits: Grid; features: Grid } {
	return network.run(line, (input) => {
		const strokes = network.apply(input, 21);
		let deeper = network.excite(network.apply(strokes));
		deeper = network.excite(network.apply(deeper, 2));
		const shapes = network.pool(network.apply(deeper, 5), 3, 2);

		const context = network.apply(shapes, 2);
		for (let block = 0; block < ATTENTION_BLOCKS; block++) {
			const attended = network.attend(
				network.apply(context, 2),
				ATTENTION_HEADS,
			);
			network.add(context, network.apply(attended));
			network.add(context, network.apply(context, 3));
		}
		const logits = network.apply(
			network.join([shapes, network.apply(context, 2)]),
			3,
		);
		// The last layers have learned to overlook accents, which the middle ones still show.
		const features = network.join([
			shapes,
			...network.rows(network.pool(strokes, 4, 2)),
		]);
		return { logits: network.read(logits), features: network.read(features) };
	});
}

/** The Latin head's logits for each step. */
export function scoreLatin(head: Network, features: Grid): Grid {
	return head.run(features, (input) => head.read(head.apply(input, 2)));
}
