import { ACTIVATIONS, type Layer, type Model } from "./model";

export type Shape = { height: number; width: number; channels: number };
/** Floats in the kernels' memory, with the channels of one pixel side by side. */
export type Tensor = Shape & { address: number };
/** Floats in the same order, owned by JavaScript. */
export type HostTensor = Shape & { values: Float32Array };

type KernelName =
	| "allocate"
	| "release"
	| "dense"
	| "winograd"
	| "depthwise"
	| "normalize"
	| "pool"
	| "gate"
	| "addInto"
	| "selfAttention";
type Kernels = Record<KernelName, (...values: number[]) => number> & {
	memory: WebAssembly.Memory;
};

/** The dense kernel reads and writes whole groups of four pixels. */
const SPARE_PIXELS = 3;

/** One model, loaded into an instance of the kernels. Models that share one reuse its memory. */
export class Network {
	private readonly kernels: Kernels;
	private readonly layers: Layer[];
	private readonly weights: number;
	private readonly held = new Set<number>();
	private nextLayer = 0;

	constructor(kernels: WebAssembly.Instance, { layers, weights }: Model) {
		this.kernels = kernels.exports as Kernels;
		this.layers = layers;
		this.weights = this.kernels.allocate(weights.length);
		new Uint8Array(this.kernels.memory.buffer).set(weights, this.weights);
	}

	/** Runs `forward` from the first layer, and frees every tensor that it made. */
	run<Result>(input: HostTensor, forward: (input: Tensor) => Result): Result {
		this.nextLayer = 0;
		const tensor = this.create(input);
		this.view(tensor).set(input.values);
		const result = forward(tensor);
		this.keepOnly([]);
		return result;
	}

	/** Frees all other tensors. The kernels' memory never shrinks, so its peak is its size. */
	keepOnly(tensors: Tensor[]): Tensor[] {
		for (const held of this.held)
			if (!tensors.some(({ address }) => address === held)) this.release(held);
		return tensors;
	}

	read(tensor: Tensor): HostTensor {
		const { height, width, channels } = tensor;
		return { height, width, channels, values: this.view(tensor).slice() };
	}

	/** Applies the model's next `count` layers, and leaves `input` as it is. */
	apply(input: Tensor, count = 1): Tensor {
		let tensor = input;
		for (let done = 0; done < count; done++) {
			const output = this.applyLayer(tensor, this.layers[this.nextLayer++]);
			if (tensor !== input) this.release(tensor.address);
			tensor = output;
		}
		return tensor;
	}

	/** Squeeze and excitation, in place: the next two layers weigh each channel by the whole picture. */
	squeezeExcite(tensor: Tensor, base = 0): Tensor {
		const { address, height, width, channels } = tensor;
		const gates = this.apply(this.averagePool(tensor, height, width), 2);
		this.kernels.gate(address, height * width, channels, gates.address, base);
		return tensor;
	}

	averagePool(input: Tensor, windowY: number, windowX: number): Tensor {
		const { address, channels } = input;
		const height = Math.floor(input.height / windowY);
		const width = Math.floor(input.width / windowX);
		const output = this.create({ height, width, channels });
		this.kernels.pool(
			address,
			input.width,
			channels,
			output.address,
			height,
			width,
			windowY,
			windowX,
		);
		return output;
	}

	/** Adds `input` to `target` in place, enlarging it to fit. */
	add(target: Tensor, input: Tensor, firstChannel = 0): Tensor {
		const { address, height, width, channels } = target;
		this.kernels.addInto(
			address,
			height,
			width,
			channels,
			firstChannel,
			input.address,
			input.channels,
			width / input.width,
		);
		return target;
	}

	/** Joins the channels of all parts, at the size of the last. */
	concat(parts: Tensor[]): Tensor {
		const channels = parts.reduce((sum, part) => sum + part.channels, 0);
		const joined = this.create({ ...parts[parts.length - 1], channels });
		this.view(joined).fill(0);
		let firstChannel = 0;
		for (const part of parts) {
			this.add(joined, part, firstChannel);
			firstChannel += part.channels;
		}
		return joined;
	}

	selfAttention(input: Tensor, heads: number): Tensor {
		const output = this.create({ ...input, channels: input.channels / 3 });
		this.kernels.selfAttention(
			input.address,
			input.width,
			output.channels,
			heads,
			output.address,
		);
		return output;
	}

	private applyLayer(input: Tensor, layer: Layer): Tensor {
		const { address, height, width, channels } = input;
		const weights = this.weights + layer.offset;
		const output = this.create({
			height: Math.ceil(height / layer.stride[0]),
			width: Math.ceil(width / layer.stride[1]),
			channels: layer.outputs,
		});
		if (layer.kind === "norm")
			this.kernels.normalize(
				address,
				height * width,
				channels,
				output.address,
				weights,
			);
		else
			this.kernels[layer.kind](
				...[address, height, width, channels],
				...[output.address, output.height, output.width, output.channels],
				...[weights, ...layer.kernel, ...layer.stride],
				...[ACTIVATIONS.indexOf(layer.activation), layer.gain, layer.shift],
			);
		return output;
	}

	private create({ height, width, channels }: Shape): Tensor {
		const address = this.kernels.allocate(
			(height * width + SPARE_PIXELS) * channels * 4,
		);
		this.held.add(address);
		return { address, height, width, channels };
	}

	private release(address: number): void {
		this.held.delete(address);
		this.kernels.release(address);
	}

	private view({ address, height, width, channels }: Tensor): Float32Array {
		return new Float32Array(
			this.kernels.memory.buffer,
			address,
			height * width * channels,
		);
	}
}
