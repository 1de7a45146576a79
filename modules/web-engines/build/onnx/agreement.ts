// Prints how far the kernels' probabilities are from onnxruntime's on the published models.
import { env, InferenceSession, Tensor } from "onnxruntime-web";
import { type HostTensor, Network } from "../../src/inference/runtime";
import { detectText } from "../../src/text/network/detector";
import { scoreLine } from "../../src/text/network/recognizer";
import { compileKernels } from "./compileKernels";
import { foldLayers } from "./foldLayers";
import { greyInput } from "./greyInput";
import { packLayers } from "./packLayers";
import { publishedModel, sampleLine } from "./samples";

/** The only line height that the recognizer's ONNX file takes. */
const PUBLISHED_HEIGHT = 48;
const WIDTH = 416;
const PUBLISHED_CLASSES = 6625;

function softmax(logits: Float32Array): number[] {
	const largest = Math.max(...logits);
	const powers = Array.from(logits, (logit) => Math.exp(logit - largest));
	const total = powers.reduce((sum, power) => sum + power);
	return powers.map((power) => power / total);
}

async function main(): Promise<void> {
	env.wasm.numThreads = 1;
	const { instance } = await WebAssembly.instantiate(await compileKernels());

	async function largestGap(
		model: "det" | "rec",
		height: number,
		forward: (network: Network, input: HostTensor) => number[],
	) {
		const file = await publishedModel(model);
		const { interleaved, planes, dims } = greyInput(
			await sampleLine(WIDTH, height),
			WIDTH,
		);
		const ours = forward(
			new Network(instance, packLayers(foldLayers(file))),
			interleaved,
		);
		const session = await InferenceSession.create(file);
		const [output] = Object.values(
			await session.run({ x: new Tensor(planes, dims) }),
		);
		return (output.data as Float32Array).reduce(
			(gap, theirs, at) => Math.max(gap, Math.abs(theirs - ours[at])),
			0,
		);
	}

	const detector = await largestGap("det", 64, (network, input) =>
		[...detectText(network, input)].map((byte) => byte / 255),
	);
	const recognizer = await largestGap(
		"rec",
		PUBLISHED_HEIGHT,
		(network, input) => {
			const { values, width, channels } = scoreLine(network, input);
			return Array.from({ length: width }, (_, step) =>
				softmax(
					values.subarray(step * channels).subarray(0, PUBLISHED_CLASSES),
				),
			).flat();
		},
	);
	console.log(JSON.stringify({ detector, recognizer }));
}

void main();
