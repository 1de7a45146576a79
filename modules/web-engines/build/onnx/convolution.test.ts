import { execFileSync } from "node:child_process";
import fc from "fast-check";
import { ACTIVATIONS } from "../../src/inference/model";
import { type HostTensor, Network } from "../../src/inference/runtime";
import type { FloatLayer } from "./foldLayers";
import { packLayers } from "./packLayers";

// In a process of its own, as Jest cannot load the compiler's ES modules.
const binary = execFileSync(
	process.execPath,
	[
		"--require",
		"tsx/cjs",
		"--eval",
		'require("./compileKernels").compileKernels().then((bytes) => process.stdout.write(bytes))',
	],
	{ cwd: __dirname },
);
/** Shared, as in a worker, so each run meets what earlier ones left in memory. */
const kernels = new WebAssembly.Instance(new WebAssembly.Module(binary));

function noise(length: number, seed: number): Float32Array {
	return new Float32Array(length).map((_, at) => Math.sin(seed + at * at));
}

function activated(x: number, { activation, gain, shift }: FloatLayer): number {
	return {
		none: x,
		relu: Math.max(0, x),
		gate: Math.min(1, Math.max(0, x)),
		hardSwish: (gain * x * Math.min(6, Math.max(0, x + 3))) / 6 + shift,
		swish: x / (1 + Math.exp(-x)),
	}[activation];
}

/** One output value, straight from the definition. */
function convolve(
	input: HostTensor,
	layer: FloatLayer,
	outY: number,
	outX: number,
	output: number,
): number {
	const { kind, kernel, stride, filters, biases } = layer;
	const depth = kind === "depthwise" ? 1 : input.channels;
	const total = filters[output].reduce((sum, weight, at) => {
		const tap = Math.floor(at / depth);
		const y = outY * stride[0] + Math.floor(tap / kernel[1]) - (kernel[0] >> 1);
		const x = outX * stride[1] + (tap % kernel[1]) - (kernel[1] >> 1);
		if (y < 0 || x < 0 || y >= input.height || x >= input.width) return sum;
		const channel = kind === "depthwise" ? output : at % depth;
		return (
			sum +
			weight * input.values[(y * input.width + x) * input.channels + channel]
		);
	}, biases[output]);
	return activated(total, layer);
}

const cases = fc.record({
	height: fc.integer({ min: 1, max: 12 }),
	width: fc.integer({ min: 1, max: 19 }),
	channels: fc.constantFrom(16, 48),
	activation: fc.constantFrom(...ACTIVATIONS),
	seed: fc.nat(1000),
});

test.each<Pick<FloatLayer, "kind" | "kernel" | "stride">>([
	{ kind: "dense", kernel: [1, 1], stride: [1, 1] },
	{ kind: "dense", kernel: [1, 3], stride: [1, 1] },
	{ kind: "dense", kernel: [3, 3], stride: [1, 1] },
	{ kind: "dense", kernel: [3, 3], stride: [2, 2] },
	{ kind: "depthwise", kernel: [3, 3], stride: [1, 1] },
	{ kind: "depthwise", kernel: [3, 3], stride: [1, 2] },
	{ kind: "depthwise", kernel: [5, 5], stride: [2, 1] },
])(
	"a $kind layer of kernel $kernel and stride $stride is a convolution, at any size",
	(shape) => {
		fc.assert(
			fc.property(cases, ({ activation, seed, ...size }) => {
				const isDense = shape.kind === "dense";
				const outputs = isDense ? 16 : size.channels;
				const depth =
					shape.kernel[0] * shape.kernel[1] * (isDense ? size.channels : 1);
				const layer: FloatLayer = {
					...shape,
					outputs,
					activation,
					gain: 0.7,
					shift: 0.2,
					biases: [...noise(outputs, seed)],
					filters: Array.from({ length: outputs }, (_, at) =>
						noise(depth, seed + at),
					),
				};
				const input = {
					...size,
					values: noise(size.height * size.width * size.channels, -seed),
				};
				const network = new Network(kernels, packLayers([layer]));
				const { values, width } = network.run(input, (tensor) =>
					network.read(network.apply(tensor)),
				);
				const errors = values.map((value, at) => {
					const pixel = Math.floor(at / outputs);
					return Math.abs(
						value -
							convolve(
								input,
								layer,
								Math.floor(pixel / width),
								pixel % width,
								at % outputs,
							),
					);
				});
				expect(Math.max(...errors)).toBeLessThan(0.05);
			}),
			{ seed: 1, numRuns: 15 },
		);
	},
);
