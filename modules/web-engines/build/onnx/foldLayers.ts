import type { LayerShape } from "../../src/inference/model";
import {
	attribute,
	constantsOf,
	type Graph,
	type Node,
	parseGraph,
} from "./graph";

/** Each filter holds one output's weights: kernel rows, then columns, then input channels. */
export type FloatLayer = LayerShape & {
	filters: Float32Array[];
	biases: number[];
};

export const POINTWISE = {
	kind: "dense",
	kernel: [1, 1],
	stride: [1, 1],
	activation: "none",
	gain: 1,
	shift: 0,
} satisfies Partial<LayerShape>;

/** A PP-OCR model's weighted layers, each with the scaling and activation after it folded in. */
export function foldLayers(file: Uint8Array): FloatLayer[] {
	const graph = parseGraph(file);
	return graph.nodes.flatMap((node) => {
		const layer = weightedLayer(node, graph);
		if (!layer) return [];
		foldActivation(layer, foldScaling(layer, node, graph), graph);
		return [layer];
	});
}

function weightedLayer(node: Node, graph: Graph): FloatLayer | undefined {
	const build = (
		outputs: number,
		depth: number,
		weight: (output: number, at: number) => number,
	): FloatLayer => ({
		...POINTWISE,
		outputs,
		biases: Array(outputs).fill(0),
		filters: Array.from({ length: outputs }, (_, output) =>
			new Float32Array(depth).map((_, at) => weight(output, at)),
		),
	});
	if (node.opType === "Sqrt") {
		const [gains] = constantsOf(
			graph.consumers(graph.consumers(node)[0])[0],
			graph,
		);
		return { ...build(gains.values.length, 1, () => 1), kind: "norm" };
	}
	if (!["MatMul", "Conv", "ConvTranspose"].includes(node.opType ?? ""))
		return undefined;
	const [weights, biases] = constantsOf(node, graph);
	if (!weights) return undefined;
	const { dims, values } = weights;
	if (node.opType === "MatMul")
		return build(
			dims[1],
			dims[0],
			(output, at) => values[at * dims[1] + output],
		);

	const [major, minor, kernelY, kernelX] = dims;
	const taps = kernelY * kernelX;
	if (node.opType === "ConvTranspose")
		return build(
			taps * minor,
			major,
			(output, at) =>
				values[
					(at * minor + (output % minor)) * taps + Math.floor(output / minor)
				],
		);
	const [strideY, strideX] = (attribute(node, "strides")?.ints ?? []).map(
		Number,
	);
	return {
		...build(
			major,
			taps * minor,
			(output, at) =>
				values[(output * minor + (at % minor)) * taps + Math.floor(at / minor)],
		),
		...(biases && { biases: [...biases.values] }),
		kind: Number(attribute(node, "group")?.i) > 1 ? "depthwise" : "dense",
		kernel: [kernelY, kernelX],
		stride: [strideY, strideX],
	};
}

function rescale(
	layer: FloatLayer,
	gains: ArrayLike<number>,
	shifts: ArrayLike<number>,
): void {
	layer.filters.forEach((filter, output) => {
		const gain = gains[output % gains.length];
		for (let at = 0; at < filter.length; at++) filter[at] *= gain;
		layer.biases[output] =
			layer.biases[output] * gain + shifts[output % shifts.length];
	});
}

/** Absorbs the constant Mul, Add and batch norm nodes after `start`, and returns the last. */
function foldScaling(layer: FloatLayer, start: Node, graph: Graph): Node {
	let node = layer.kind === "norm" ? graph.consumers(start)[0] : start;
	for (;;) {
		const [next, ...others] = graph.consumers(node);
		if (
			others.length > 0 ||
			!["Mul", "Add", "BatchNormalization"].includes(next.opType ?? "")
		)
			return node;
		const [first, bias, mean, variance] = constantsOf(next, graph).map(
			({ values }) => values,
		);
		if (!first) return node;
		if (next.opType === "Mul") rescale(layer, first, [0]);
		else if (next.opType === "Add") rescale(layer, [1], first);
		else {
			const epsilon = attribute(next, "epsilon")?.f ?? 0;
			const gains = first.map(
				(gain, at) => gain / Math.sqrt(variance[at] + epsilon),
			);
			rescale(
				layer,
				gains,
				bias.map((shift, at) => shift - mean[at] * gains[at]),
			);
		}
		node = next;
	}
}

function foldActivation(layer: FloatLayer, last: Node, graph: Graph): void {
	const chain = [graph.consumers(last)[0]];
	while (chain.length < 6 && chain[chain.length - 1])
		chain.push(graph.consumers(chain[chain.length - 1])[0]);
	const steps = chain.map((node) => node?.opType).join(" ");

	if (steps.startsWith("Relu")) layer.activation = "relu";
	else if (steps.startsWith("Mul Sigmoid Mul")) layer.activation = "swish";
	else if (steps.startsWith("HardSigmoid")) {
		const setting = (name: string) => [attribute(chain[0], name)?.f ?? 0];
		rescale(layer, setting("alpha"), setting("beta"));
		layer.activation = "gate";
	} else if (steps === "Add Clip Mul Div Mul Add") {
		layer.activation = "hardSwish";
		[layer.gain, layer.shift] = chain
			.slice(4)
			.map((node) => constantsOf(node, graph)[0].values[0]);
	}
}
