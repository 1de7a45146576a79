// The form in which the build hands a network to the workers.

export const ACTIVATIONS = [
	"none",
	"relu",
	"gate",
	"hardSwish",
	"swish",
] as const;

export type LayerShape = {
	/** "winograd" is a dense layer whose weights the build has transformed for that algorithm. */
	kind: "dense" | "winograd" | "depthwise" | "norm";
	outputs: number;
	kernel: [y: number, x: number];
	stride: [y: number, x: number];
	/** A gate is clamped to 0..1. A hard swish is then multiplied by `gain` and moved by `shift`. */
	activation: (typeof ACTIVATIONS)[number];
	gain: number;
	shift: number;
};

/** `offset` is where the layer's weights start, in bytes. */
export type Layer = LayerShape & { offset: number };

/** Layers come in the order in which the network runs them. */
export type Model = { layers: Layer[]; weights: Uint8Array };

const HEADER_BYTES = 4;

export function encodeModel({ layers, weights }: Model): Uint8Array {
	const index = new TextEncoder().encode(JSON.stringify(layers));
	const bytes = new Uint8Array(HEADER_BYTES + index.length + weights.length);
	new DataView(bytes.buffer).setUint32(0, index.length);
	bytes.set(index, HEADER_BYTES);
	bytes.set(weights, HEADER_BYTES + index.length);
	return bytes;
}

export function decodeModel(bytes: Uint8Array): Model {
	const end =
		HEADER_BYTES + new DataView(bytes.buffer, bytes.byteOffset).getUint32(0);
	const index = new TextDecoder().decode(bytes.subarray(HEADER_BYTES, end));
	return { layers: JSON.parse(index), weights: bytes.subarray(end) };
}
