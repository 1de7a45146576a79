import type { Grid, Network } from "./runtime";

export const LINE_HEIGHT = 48;
/** The reader gives one set of scores for each step of this many pixels. */
export const STEP_WIDTH = 8;
const ATTENTION_BLOCKS = 2;
const ATTENTION_HEADS = 8;

/** PP-OCRv4's recognizer. For each step: its classes' logits, and the features behind them. */
export function scoreLine(network: Network, line: Grid) {
	return network.run(line, (input) => {
		const mid = network.apply(input, 21);
		let x = network.excite(network.apply(mid));
		x = network.excite(network.apply(x, 2));
		const late = network.apply(x, 5);
		const shapes = network.pool(late, 3, 2);

		const context = network.apply(shapes, 2);
		for (let block = 0; block < ATTENTION_BLOCKS; block++) {
			const attended = network.attend(
				network.apply(context, 2),
				ATTENTION_HEADS,
			);
			network.add(context, network.apply(attended));
			network.add(context, network.apply(context, 3));
		}
		const last = network.apply(
			network.join([shapes, network.apply(context, 2)]),
			2,
		);
		return {
			logits: network.read(network.apply(last)),
			shapes: network.read(shapes),
			mid: network.read(mid),
			late: network.read(late),
			last: network.read(last),
		};
	});
}
