import * as tf from "@tensorflow/tfjs-core";
import { type Channel, modelInput } from "../modelInput";
import type { RgbaImage } from "../photo";

// NanoDet-g, written out layer by layer. The published graph takes only 416 x 416 and transposes
// around every layer; this gives the same scores in far less time, for an image of any shape.

const BGR: Channel[] = [
	{ byte: 2, mean: 103.53, std: 57.375 },
	{ byte: 1, mean: 116.28, std: 57.12 },
	{ byte: 0, mean: 123.675, std: 58.395 },
];

// The weights are numbered in the order that the layers run, but for the heads' biases.
const FIRST_HEAD_LAYER = 28;
const HEAD_BIASES = [60, 62, 66, 68, 70, 72];

function layerWeights(weights: tf.NamedTensorMap, layer: number) {
	const bias = HEAD_BIASES[layer - FIRST_HEAD_LAYER] ?? layer * 2;
	const filter = layer === 0 ? "split" : `split_${layer}`;
	return {
		filter: weights[`PartitionedCall/${filter}`] as tf.Tensor4D,
		bias: weights[`unknown_${bias}`],
	};
}

function addResized(target: tf.Tensor4D, source: tf.Tensor4D): tf.Tensor4D {
	const [, height, width] = target.shape;
	return tf.add(
		target,
		tf.image.resizeBilinear(source, [height, width], false, true),
	);
}

/** Each anchor's class logits and box distributions, from the finest grid to the coarsest. */
export function runNanoDet(
	weights: tf.NamedTensorMap,
	view: RgbaImage,
): Float32Array {
	let layer = 0;

	function convolve(x: tf.Tensor4D, strides = 1): tf.Tensor4D {
		const { filter, bias } = layerWeights(weights, layer++);
		const isPointwise = filter.shape[0] === 1;
		return tf.fused.conv2d({
			x,
			filter,
			bias,
			strides,
			pad: isPointwise ? 0 : 1,
			dimRoundingMode: "floor",
			activation: isPointwise ? "linear" : "leakyrelu",
			leakyreluAlpha: 0.1,
		});
	}

	function stage(input: tf.Tensor4D, blocks: number, strides: number) {
		const entry = convolve(input, strides);
		let x = entry;
		for (let block = 0; block < blocks; block++) {
			const half = convolve(x);
			x = tf.concat([convolve(half), half], 3);
		}
		return tf.concat([convolve(x), entry], 3);
	}

	return tf.tidy(() => {
		const stem = convolve(modelInput(view, BGR), 2);
		const stride4 = stage(tf.maxPool(stem, 3, 2, 1, "floor"), 1, 1);
		const stride8 = stage(stride4, 2, 2);
		const stride16 = stage(stride8, 2, 2);
		const stride32 = stage(stride16, 3, 2);

		let [fine, middle, coarse] = [stride8, stride16, stride32].map((x) =>
			convolve(x),
		);
		middle = addResized(middle, coarse);
		fine = addResized(fine, middle);
		middle = addResized(middle, fine);
		coarse = addResized(coarse, middle);

		const cells = [fine, middle, coarse].map((x) => {
			const head = convolve(convolve(x));
			return tf.reshape(head, [-1, head.shape[3]]);
		});
		return tf.concat(cells).dataSync<"float32">();
	});
}
