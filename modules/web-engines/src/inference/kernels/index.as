// AssemblyScript: the module's exports, and the steps between convolutions.
import { exponential, largestLane, sumOfLanes } from "./activation";

export { dense } from "./dense";
export { depthwise } from "./depthwise";
export { winograd } from "./winograd";

export function allocate(bytes: usize): usize {
	return heap.alloc(bytes);
}

export function release(address: usize): void {
	heap.free(address);
}

/** The mean of each window, for windows that tile the input. */
export function pool(
	input: usize, width: i32, channels: i32,
	output: usize, outHeight: i32, outWidth: i32, windowY: i32, windowX: i32,
): void {
	const bytes = channels * 4, share = f32x4.splat(1 / <f32>(windowY * windowX));
	memory.fill(output, 0, outHeight * outWidth * bytes);
	for (let y = 0; y < outHeight * windowY; y++)
		for (let x = 0; x < outWidth * windowX; x++) {
			const from = input + (y * width + x) * bytes;
			const to = output + ((y / windowY) * outWidth + x / windowX) * bytes;
			for (let at = 0; at < bytes; at += 16)
				v128.store(to + at, f32x4.add(v128.load(to + at), f32x4.mul(v128.load(from + at), share)));
		}
}

/** Multiplies each channel by its gate plus `base`, in place. */
export function gate(tensor: usize, pixels: i32, channels: i32, gates: usize, base: f32): void {
	const bytes = channels * 4, bases = f32x4.splat(base);
	for (let pixel = tensor; pixel < tensor + pixels * bytes; pixel += bytes)
		for (let at = 0; at < bytes; at += 16)
			v128.store(pixel + at, f32x4.mul(v128.load(pixel + at), f32x4.add(v128.load(gates + at), bases)));
}

/** Adds `input`, enlarged `zoom` times, to the channels of `target` that start at `firstChannel`. */
export function addInto(
	target: usize, height: i32, width: i32, targetChannels: i32, firstChannel: i32,
	input: usize, channels: i32, zoom: i32,
): void {
	for (let y = 0; y < height; y++)
		for (let x = 0; x < width; x++) {
			const from = input + ((y / zoom) * (width / zoom) + x / zoom) * channels * 4;
			const to = target + ((y * width + x) * targetChannels + firstChannel) * 4;
			for (let at = 0; at < channels * 4; at += 16)
				v128.store(to + at, f32x4.add(v128.load(to + at), v128.load(from + at)));
		}
}

/** Layer normalization of each pixel. The weights are the gains, then the biases. */
export function normalize(input: usize, pixels: i32, channels: i32, output: usize, weights: usize): void {
	const bytes = channels * 4;
	for (let pixel = 0; pixel < pixels * bytes; pixel += bytes) {
		let sum: f32 = 0, squares: f32 = 0;
		for (let at = 0; at < bytes; at += 4) sum += load<f32>(input + pixel + at);
		const mean = sum / <f32>channels;
		for (let at = 0; at < bytes; at += 4) {
			const gap = load<f32>(input + pixel + at) - mean;
			squares += gap * gap;
		}
		const scale = <f32>1 / Mathf.sqrt(squares / <f32>channels + 1e-5);
		for (let at = 0; at < bytes; at += 4) {
			const standard = (load<f32>(input + pixel + at) - mean) * scale;
			store<f32>(output + pixel + at, standard * load<f32>(weights + at) + load<f32>(weights + bytes + at));
		}
	}
}

/** Self-attention. Each step of `input` holds its queries, keys and values, `channels` of each. */
export function selfAttention(input: usize, steps: i32, channels: i32, heads: i32, output: usize): void {
	const size = channels / heads, row = ((steps + 3) & ~3) * 4;
	const scale = <f32>1 / Mathf.sqrt(<f32>size);
	// Keys and values are transposed, so that every loop below runs along the steps.
	const keys = heap.alloc((2 * channels + 1) * row);
	const values = keys + channels * row, scores = values + channels * row;
	memory.fill(keys, 0, 2 * channels * row);
	for (let step = 0; step < steps; step++)
		for (let channel = 0; channel < 2 * channels; channel++)
			store<f32>(keys + channel * row + step * 4, load<f32>(input + ((3 * step + 1) * channels + channel) * 4));

	for (let first = 0; first < channels; first += size)
		for (let step = 0; step < steps; step++) {
			const query = input + 3 * step * channels * 4;
			for (let at = 0; at < row; at += 4) store<f32>(scores + at, at < steps * 4 ? 0 : -Infinity);
			for (let channel = first; channel < first + size; channel++) {
				const weight = f32x4.splat(load<f32>(query + channel * 4) * scale), key = keys + channel * row;
				for (let at = 0; at < row; at += 16)
					v128.store(scores + at, f32x4.add(v128.load(scores + at), f32x4.mul(weight, v128.load(key + at))));
			}
			const total = exponentiate(scores, row);
			for (let channel = first; channel < first + size; channel++) {
				const value = values + channel * row;
				let sum = f32x4.splat(0);
				for (let at = 0; at < row; at += 16)
					sum = f32x4.add(sum, f32x4.mul(v128.load(scores + at), v128.load(value + at)));
				store<f32>(output + (step * channels + channel) * 4, sumOfLanes(sum) / total);
			}
		}
	heap.free(keys);
}

/** The numerators of a softmax, in place. Returns their sum. */
function exponentiate(scores: usize, bytes: i32): f32 {
	let peak = f32x4.splat(-Infinity), total = f32x4.splat(0);
	for (let at = 0; at < bytes; at += 16) peak = f32x4.pmax(peak, v128.load(scores + at));
	peak = f32x4.splat(largestLane(peak));
	for (let at = 0; at < bytes; at += 16) {
		const share = exponential(f32x4.sub(v128.load(scores + at), peak));
		v128.store(scores + at, share);
		total = f32x4.add(total, share);
	}
	return sumOfLanes(total);
}
