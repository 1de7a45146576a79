import * as tf from "@tensorflow/tfjs-core";
import { type Channel, modelInput } from "../modelInput";
import { type Photo, square } from "../photo";
import type { FaceSquare } from "./faceGeometry";

// face-api.js's expression network, written out so that its library and the second copy of
// TensorFlow inside it stay out of the worker.
const INPUT = square(112);
const CHANNELS: Channel[] = [
	{ byte: 0, mean: 122.782, spread: 255 },
	{ byte: 1, mean: 117.001, spread: 255 },
	{ byte: 2, mean: 104.298, spread: 255 },
];
const BLOCKS = ["dense0", "dense1", "dense2", "dense3"];
/** Its place among neutral, happy, sad, angry, fearful, disgusted and surprised. */
const HAPPY = 1;

function convolve(
	weights: tf.NamedTensorMap,
	layer: string,
	x: tf.Tensor4D,
	strides: number,
): tf.Tensor4D {
	const part = (name: string) => weights[`${layer}/${name}`] as tf.Tensor4D;
	const shared = { bias: part("bias"), pad: "same" } as const;
	if (part("filters"))
		return tf.fused.conv2d({ ...shared, x, filter: part("filters"), strides });
	return tf.fused.conv2d({
		...shared,
		x: tf.depthwiseConv2d(x, part("depthwise_filter"), strides, "same"),
		filter: part("pointwise_filter"),
		strides: 1,
	});
}

/** Each layer of a block is given the sum of the layers before it. */
function denseBlock(
	weights: tf.NamedTensorMap,
	block: string,
	input: tf.Tensor4D,
): tf.Tensor4D {
	let sum = tf.relu(convolve(weights, `${block}/conv0`, input, 2));
	for (const layer of ["conv1", "conv2", "conv3"])
		sum = tf.add(sum, convolve(weights, `${block}/${layer}`, tf.relu(sum), 1));
	return tf.relu(sum);
}

export function smileProbability(
	weights: tf.NamedTensorMap,
	photo: Photo,
	{ centre, side, angle }: FaceSquare,
): number {
	const view = photo.view({ centre, angle, ...square(side) }, INPUT);
	return tf.tidy(() => {
		const features = BLOCKS.reduce(
			(x, block) => denseBlock(weights, block, x),
			modelInput(view, CHANNELS),
		);
		const logits = tf.add(
			tf.matMul(tf.mean(features, [1, 2]), weights["fc/weights"]),
			weights["fc/bias"],
		);
		return tf.softmax(logits).dataSync()[HAPPY];
	});
}
