import type { Model } from "../../src/inference/model";
import type { FloatLayer } from "./foldLayers";
import {
	preferWinograd,
	WINOGRAD_INPUT_GAIN,
	winogradLayers,
} from "./winograd";

/** The dense kernel rounds each pixel's inputs to this many steps either side of zero. */
export const INPUT_LEVELS = 8191;
/** Outputs whose weights are interleaved, for the kernel to compute together. */
const PANEL = 8;
/** Unused channels have weights this small, which lead to slow arithmetic on subnormal floats. */
const NEGLIGIBLE = 1e-15;

const roundUp = (count: number, step: number) => Math.ceil(count / step) * step;

/** Lays the weights out as the kernels read them. Channels are padded to eights, and colours to four. */
export function packLayers(folded: FloatLayer[]): Model {
	const floats = folded.map(preferWinograd);
	const parts = floats.map(packLayer);
	let offset = 0;
	const layers = floats.map(({ filters, biases, ...shape }, at) => {
		const layer = { ...shape, outputs: roundUp(shape.outputs, PANEL), offset };
		offset += parts[at].length;
		return layer;
	});
	return { layers, weights: Buffer.concat(parts) };
}

function packLayer(layer: FloatLayer): Uint8Array {
	if (layer.kind === "dense") return packDense(layer, INPUT_LEVELS);
	if (layer.kind !== "winograd") return packFloats(layer);
	return Buffer.concat(
		winogradLayers(layer).map((part) =>
			packDense(part, WINOGRAD_INPUT_GAIN * INPUT_LEVELS),
		),
	);
}

function packFloats({ kind, filters, biases }: FloatLayer): Uint8Array {
	const taps = [...filters[0].keys()].flatMap((tap) =>
		filters.map((filter) => filter[tap]),
	);
	const values = kind === "norm" ? [...taps, ...biases] : [...biases, ...taps];
	return new Uint8Array(
		Float32Array.from(values, (value) =>
			Math.abs(value) < NEGLIGIBLE ? 0 : value,
		).buffer,
	);
}

function packDense(
	{ filters, biases, kernel }: FloatLayer,
	largestInput: number,
): Uint8Array {
	const taps = kernel[0] * kernel[1];
	const channels = filters[0].length / taps;
	const padded = channels === 3 ? 4 : roundUp(channels, PANEL);
	const panelBytes = PANEL * (8 + 2 * roundUp(taps * padded, PANEL));
	const packed = new DataView(
		new ArrayBuffer(Math.ceil(filters.length / PANEL) * panelBytes),
	);

	filters.forEach((filter, output) => {
		const slot = Math.floor(output / PANEL) * panelBytes + (output % PANEL) * 4;
		const step = weightScale(filter, largestInput);
		packed.setFloat32(slot, step, true);
		packed.setFloat32(slot + PANEL * 4, biases[output], true);
		filter.forEach((weight, index) => {
			const at = Math.floor(index / channels) * padded + (index % channels);
			const pair = slot + PANEL * 4 * (2 + (at >> 1));
			packed.setInt16(pair + 2 * (at & 1), Math.round(weight / step), true);
		});
	});
	return new Uint8Array(packed.buffer);
}

/** The smallest step at which weights fit 16 bits and no input can overflow their 32-bit sum. */
function weightScale(filter: Float32Array, largestInput: number): number {
	const sizes = filter.map(Math.abs);
	const total = sizes.reduce((sum, size) => sum + size);
	const room = 2 ** 31 / largestInput - filter.length;
	return Math.max(total / room, Math.max(...sizes) / 32767, 1e-12);
}
