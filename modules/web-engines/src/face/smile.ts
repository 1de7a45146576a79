import * as tf from "@tensorflow/tfjs-core";
import { type Channel, modelInput } from "../modelInput";
import { type Photo, type RgbaImage, square } from "../photo";
import { sigmoid } from "../sigmoid";
import type { FaceSquare } from "./faceGeometry";

// face-api.js's expression network, written out so that its library and the second copy of
// TensorFlow inside it stay out of the worker.
const INPUT = square(112);
const CHANNELS: Channel[] = [
	{ byte: 0, mean: 122.782, std: 255 },
	{ byte: 1, mean: 117.001, std: 255 },
	{ byte: 2, mean: 104.298, std: 255 },
];
const BLOCKS = ["dense0", "dense1", "dense2", "dense3"];
/** Its place among neutral, happy, sad, angry, fearful, disgusted and surprised. */
const HAPPY = 1;
/** A faint smile can swing either way with the crop, so two are averaged, except in a crowd. */
const CROPS = [
	{ share: 0.9, mirrored: false },
	{ share: 1, mirrored: true },
];
/** Temperature scaling: without it, nearly every face gets 0% or 100%. */
const TEMPERATURE = 2.5;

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

function happyLogOdds(weights: tf.NamedTensorMap, view: RgbaImage): number {
	const logits = tf.tidy(() => {
		const features = BLOCKS.reduce(
			(x, block) => denseBlock(weights, block, x),
			modelInput(view, CHANNELS),
		);
		const pooled = tf.mean(features, [1, 2]);
		return tf
			.add(tf.matMul(pooled, weights["fc/weights"]), weights["fc/bias"])
			.dataSync();
	});
	const others = logits.filter((_, expression) => expression !== HAPPY);
	return logits[HAPPY] - Math.max(...others);
}

export function smileProbability(
	weights: tf.NamedTensorMap,
	photo: Photo,
	{ centre, side, angle }: FaceSquare,
	inCrowd: boolean,
): number {
	const crops = inCrowd ? CROPS.slice(0, 1) : CROPS;
	let total = 0;
	for (const { share, mirrored } of crops) {
		const region = { centre, angle, mirrored, ...square(side * share) };
		total += happyLogOdds(weights, photo.view(region, INPUT));
	}
	return sigmoid(total / crops.length / TEMPERATURE);
}
