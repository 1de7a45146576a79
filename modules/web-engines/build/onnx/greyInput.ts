import type { HostTensor } from "../../src/inference/runtime";

/** One grey image as each runtime takes it: channels last for ours, and three planes for ONNX. */
export function greyInput(grey: number[], width: number) {
	const height = grey.length / width;
	const values = Float32Array.from(
		grey.flatMap((value) => [value, value, value, 0]),
	);
	const interleaved: HostTensor = { width, height, channels: 4, values };
	return {
		interleaved,
		planes: Float32Array.from([grey, grey, grey].flat()),
		dims: [1, 3, height, width],
	};
}
