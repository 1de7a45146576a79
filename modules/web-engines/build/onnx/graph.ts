import { createRequire } from "node:module";
import { packageFile } from "../packageFile";

// The package carries the ONNX schema but does not export it.
const { onnx } = createRequire(__filename)(
	packageFile("onnxruntime-web", "lib/onnxjs/ort-schema/protobuf/onnx.js"),
);

/** The fields of ONNX's messages that are read here. Its 64-bit integers need `Number()`. */
type TensorProto = {
	dims?: unknown[];
	rawData?: Uint8Array;
	floatData?: number[];
};
type Attribute = {
	name: string;
	f?: number;
	i?: unknown;
	ints?: unknown[];
	t?: TensorProto;
};
export type Node = {
	opType?: string;
	input?: string[];
	output?: string[];
	attribute?: Attribute[];
};

type Constant = { dims: number[]; values: Float32Array };
export type Graph = {
	nodes: Node[];
	constant(name: string | undefined): Constant | undefined;
	/** The nodes that take a node's output. */
	consumers(node: Node): Node[];
};

export function parseGraph(file: Uint8Array): Graph {
	const nodes: Node[] = onnx.ModelProto.decode(file).graph.node;
	const tensors = new Map(
		nodes
			.filter((node) => node.opType === "Constant")
			.map((node) => [node.output?.[0], attribute(node, "value")?.t]),
	);
	return {
		nodes,
		constant(name) {
			const tensor = tensors.get(name);
			if (!tensor) return undefined;
			const values = tensor.rawData?.length
				? new Float32Array(Uint8Array.from(tensor.rawData).buffer)
				: Float32Array.from(tensor.floatData ?? []);
			return { dims: (tensor.dims ?? []).map(Number), values };
		},
		consumers: (node) =>
			nodes.filter((next) => next.input?.includes(node.output?.[0] ?? "")),
	};
}

export function attribute(node: Node, name: string) {
	return node.attribute?.find((entry) => entry.name === name);
}

export function constantsOf(node: Node, graph: Graph): Constant[] {
	return (node.input ?? []).flatMap((name) => graph.constant(name) ?? []);
}
