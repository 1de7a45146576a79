import type { HostTensor, Network } from "../../inference/runtime";

export const LINE_HEIGHT = 40;
/** The recognizer gives one set of scores for each step of this many pixels. */
export const STEP_WIDTH = 8;
/** Steps for a stretch of line as long as it is high. */
export const STEPS_PER_HEIGHT = 5;
const ATTENTION_BLOCKS = 2;
const ATTENTION_HEADS = 8;

/** PP-OCRv4's recognizer, an LCNet backbone with an SVTR neck: each step's logits over the alphabet. */
export function scoreLine(network: Network, line: HostTensor): HostTensor {
	return network.run(line, (input) => {
		let backbone = network.squeezeExcite(network.apply(input, 22));
		backbone = network.squeezeExcite(network.apply(backbone, 2));
		backbone = network.apply(backbone, 5);
		const features = network.averagePool(backbone, backbone.height, 2);

		const context = network.apply(features, 2);
		for (let block = 0; block < ATTENTION_BLOCKS; block++) {
			const attended = network.selfAttention(
				network.apply(context, 2),
				ATTENTION_HEADS,
			);
			network.add(context, network.apply(attended));
			network.add(context, network.apply(context, 3));
		}
		const joined = network.concat([features, network.apply(context, 2)]);
		return network.read(network.apply(joined, 3));
	});
}
