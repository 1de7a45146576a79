// The weights' side of Winograd's F(2×2, 3×3). kernels/winograd.as has the inputs' and outputs'.
import { type FloatLayer, POINTWISE } from "./foldLayers";

/** A transformed input is a sum of this many inputs. */
export const WINOGRAD_INPUT_GAIN = 4;

const FILTER_TRANSFORM = [
	[1, 0, 0],
	[0.5, 0.5, 0.5],
	[0.5, -0.5, 0.5],
	[0, 0, 1],
];

/** Marks a layer that the Winograd kernel can run. */
export function preferWinograd(layer: FloatLayer): FloatLayer {
	const fits =
		layer.kind === "dense" &&
		layer.kernel.every((size) => size === 3) &&
		layer.stride.every((step) => step === 1) &&
		layer.filters[0].length % 8 === 0;
	return fits ? { ...layer, kind: "winograd" } : layer;
}

/** One pointwise layer for each of a tile's sixteen positions. */
export function winogradLayers({
	filters,
	biases,
	outputs,
}: FloatLayer): FloatLayer[] {
	const channels = filters[0].length / 9;
	return FILTER_TRANSFORM.flatMap((down, y) =>
		FILTER_TRANSFORM.map((across, x) => {
			const factors = down.flatMap((a) => across.map((b) => a * b));
			return {
				...POINTWISE,
				outputs,
				// This position is added once to each of the four outputs.
				biases: y === 1 && x === 1 ? biases : biases.map(() => 0),
				filters: filters.map((filter) =>
					new Float32Array(channels).map((_, channel) =>
						factors.reduce(
							(sum, factor, tap) =>
								sum + factor * filter[tap * channels + channel],
							0,
						),
					),
				),
			};
		}),
	);
}
