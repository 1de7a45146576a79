import "@tensorflow/tfjs-backend-wasm";
import * as tf from "@tensorflow/tfjs-core";
import { type FloatLayer, POINTWISE } from "../build/onnx/foldLayers";
import { HEAD_CLASSES } from "../src/text/latinSigns";
import { type Dice, diceFrom } from "./dice";
import type { Lesson } from "./lessons";

const HIDDEN = 64;
/** The second layer sees this many steps. */
const WINDOW = 3;
const UPDATES = 2000;
const BATCH = 96;
const RATE = 0.003;
const DECAY = 0.3;
/** Most steps are plain and teach little, so only this share of them is drawn. */
const PLAIN_SHARE = 0.35;

/** WINDOW steps of features, and the class of the middle one. */
type Example = { window: Float32Array; right: number };
type Weights = Record<
	"inner" | "innerBias" | "outer" | "outerBias",
	tf.Variable
>;

/** Fits the Latin head's two layers by gradient descent. It standardizes the lessons in place. */
export async function fitHead(lessons: Lesson[]): Promise<FloatLayer[]> {
	await tf.setBackend("wasm");
	const depth = lessons[0].features.length / lessons[0].classes.length;
	const { means, spreads } = standardizeFeatures(lessons, depth);
	const examples = lessons.flatMap(({ features, classes }) =>
		classes.slice(1, -1).map((right, at) => ({
			right,
			window: features.subarray(at * depth, (at + WINDOW) * depth),
		})),
	);
	const random = (inputs: number, outputs: number) =>
		tf.variable(
			tf.randomNormal(
				[inputs, outputs],
				0,
				0.5 / Math.sqrt(inputs),
				"float32",
				1,
			),
		);
	const weights: Weights = {
		inner: random(depth, HIDDEN),
		innerBias: tf.variable(tf.zeros([HIDDEN])),
		outer: random(WINDOW * HIDDEN, HEAD_CLASSES.length),
		outerBias: tf.variable(tf.zeros([HEAD_CLASSES.length])),
	};
	descend(
		weights,
		examples.filter(({ right }) => right >= 0),
	);

	const inner = layerOf(weights.inner, weights.innerBias);
	inner.filters.forEach((filter, output) => {
		for (let at = 0; at < depth; at++) {
			filter[at] /= spreads[at];
			inner.biases[output] -= filter[at] * means[at];
		}
	});
	const outer = layerOf(weights.outer, weights.outerBias);
	outer.biases[0] -= Math.log(PLAIN_SHARE);
	return [
		{ ...inner, activation: "relu" },
		{ ...outer, kernel: [1, WINDOW] },
	];
}

function standardizeFeatures(lessons: Lesson[], depth: number) {
	const steps = lessons.reduce((sum, { classes }) => sum + classes.length, 0);
	const means = new Float64Array(depth);
	const squares = new Float64Array(depth);
	for (const { features } of lessons)
		for (let at = 0; at < features.length; at++) {
			means[at % depth] += features[at] / steps;
			squares[at % depth] += features[at] ** 2 / steps;
		}
	const spreads = squares.map(
		(square, at) => Math.sqrt(Math.abs(square - means[at] ** 2)) + 1e-3,
	);
	for (const { features } of lessons)
		for (let at = 0; at < features.length; at++)
			features[at] = (features[at] - means[at % depth]) / spreads[at % depth];
	return { means, spreads };
}

function drawBatch(dice: Dice, examples: Example[]): Example[] {
	const batch: Example[] = [];
	while (batch.length < BATCH) {
		const example = dice.pick(examples);
		if (example.right > 0 || dice.happens(PLAIN_SHARE)) batch.push(example);
	}
	return batch;
}

/** RMSProp with weight decay, at a rate that falls to zero. */
function descend(weights: Weights, examples: Example[]): void {
	const dice = diceFrom(0);
	const tracks = Object.entries(weights).map(([name, weight]) => ({
		name: name as keyof Weights,
		values: weight.dataSync().slice(),
		squares: new Float32Array(weight.size),
	}));
	for (let update = 1; update <= UPDATES; update++)
		tf.tidy(() => {
			const slopes = gradients(weights, drawBatch(dice, examples));
			const rate = RATE * Math.min(update / 50, 1 - update / UPDATES);
			const memory = Math.max(0.01, 1 / update);
			for (const { name, values, squares } of tracks) {
				const slope = slopes[name].dataSync();
				for (let at = 0; at < values.length; at++) {
					squares[at] += memory * (slope[at] * slope[at] - squares[at]);
					values[at] -=
						rate *
						(slope[at] / (Math.sqrt(squares[at]) + 1e-6) + DECAY * values[at]);
				}
				weights[name].assign(tf.tensor(values, weights[name].shape));
			}
		});
}

/** Of the cross-entropy, by back-propagation. */
function gradients(
	{ inner, innerBias, outer, outerBias }: Weights,
	batch: Example[],
): Record<keyof Weights, tf.Tensor> {
	const values = new Float32Array(batch.length * batch[0].window.length);
	for (const [at, { window }] of batch.entries())
		values.set(window, at * window.length);
	const input = tf.tensor2d(values, [batch.length * WINDOW, inner.shape[0]]);
	const hidden = tf.reshape(
		tf.relu(tf.add(tf.matMul(input, inner), innerBias)),
		[batch.length, -1],
	);
	const chances = tf.softmax(tf.add(tf.matMul(hidden, outer), outerBias));
	const rights = batch.map(({ right }) =>
		HEAD_CLASSES.map((_, at) => Number(at === right)),
	);
	const error = tf.sub(chances, rights);
	const hiddenError = tf.reshape(
		tf.mul(tf.matMul(error, tf.transpose(outer)), tf.step(hidden)),
		[-1, HIDDEN],
	);
	return {
		inner: tf.transpose(tf.matMul(tf.transpose(hiddenError), input)),
		innerBias: tf.sum(hiddenError, 0),
		outer: tf.matMul(tf.transpose(hidden), error),
		outerBias: tf.sum(error, 0),
	};
}

function layerOf(weights: tf.Tensor, biases: tf.Tensor): FloatLayer {
	const filters = (tf.transpose(weights).arraySync() as number[][]).map(
		(filter) => Float32Array.from(filter),
	);
	return {
		...POINTWISE,
		outputs: filters.length,
		filters,
		biases: [...biases.dataSync()],
	};
}
