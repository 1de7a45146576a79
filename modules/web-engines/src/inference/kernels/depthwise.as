// AssemblyScript. Depthwise convolution: one filter for each channel, in floats.
import { Activation, activate, hardSwish, prepareHardSwish } from "./activation";

/** Neighbouring outputs computed together, so that they share their loads of inputs and weights. */
const TILE = 4;

@inline
function multiplyAdd(sum: v128, value: v128, weight: v128): v128 {
	return f32x4.add(sum, f32x4.mul(value, weight));
}

@inline
function storeFour(target: usize, stride: i32, a: v128, b: v128, c: v128, d: v128, activation: i32): void {
	if (activation == Activation.HardSwish) {
		a = hardSwish(a); b = hardSwish(b); c = hardSwish(c); d = hardSwish(d);
	}
	v128.store(target, a);
	v128.store(target + stride, b);
	v128.store(target + 2 * stride, c);
	v128.store(target + 3 * stride, d);
}

/** One output pixel from `lines` by `columns` taps, sixteen channels at a time. */
function convolvePixel(
	corner: usize, pitch: i32, bytes: i32, biases: usize, taps: usize, kernelX: i32,
	lines: i32, columns: i32, target: usize, activation: i32,
): void {
	for (let at = 0; at < bytes; at += 64) {
		let a = v128.load(biases + at), b = v128.load(biases + at, 16);
		let c = v128.load(biases + at, 32), d = v128.load(biases + at, 48);
		for (let y = 0; y < lines; y++) {
			let from = corner + y * pitch + at, tap = taps + y * kernelX * bytes + at;
			const end = from + columns * bytes;
			do {
				a = multiplyAdd(a, v128.load(from), v128.load(tap));
				b = multiplyAdd(b, v128.load(from, 16), v128.load(tap, 16));
				c = multiplyAdd(c, v128.load(from, 32), v128.load(tap, 32));
				d = multiplyAdd(d, v128.load(from, 48), v128.load(tap, 48));
				from += bytes;
				tap += bytes;
			} while (from < end);
		}
		storeFour(target + at, 16, a, b, c, d, activation);
	}
}

/** `TILE` output pixels at a stride of 1, four channels at a time. `kernelX` is 3 or 5. */
@inline
function convolveTile(
	corner: usize, pitch: i32, bytes: i32, biases: usize, taps: usize, kernelX: i32,
	lines: i32, target: usize, activation: i32,
): void {
	for (let at = 0; at < bytes; at += 16) {
		let a = v128.load(biases + at), b = a, c = a, d = a;
		let line = corner + at, tap = taps + at;
		const end = line + lines * pitch;
		do {
			let from = line, w = v128.load(tap);
			const x0 = v128.load(from), x1 = v128.load(from += bytes);
			const x2 = v128.load(from += bytes), x3 = v128.load(from += bytes);
			a = multiplyAdd(a, x0, w); b = multiplyAdd(b, x1, w); c = multiplyAdd(c, x2, w); d = multiplyAdd(d, x3, w);
			const x4 = v128.load(from += bytes);
			w = v128.load(tap += bytes);
			a = multiplyAdd(a, x1, w); b = multiplyAdd(b, x2, w); c = multiplyAdd(c, x3, w); d = multiplyAdd(d, x4, w);
			const x5 = v128.load(from += bytes);
			w = v128.load(tap += bytes);
			a = multiplyAdd(a, x2, w); b = multiplyAdd(b, x3, w); c = multiplyAdd(c, x4, w); d = multiplyAdd(d, x5, w);
			if (kernelX == 5) {
				const x6 = v128.load(from += bytes);
				w = v128.load(tap += bytes);
				a = multiplyAdd(a, x3, w); b = multiplyAdd(b, x4, w); c = multiplyAdd(c, x5, w); d = multiplyAdd(d, x6, w);
				const x7 = v128.load(from + bytes);
				w = v128.load(tap += bytes);
				a = multiplyAdd(a, x4, w); b = multiplyAdd(b, x5, w); c = multiplyAdd(c, x6, w); d = multiplyAdd(d, x7, w);
			}
			tap += bytes;
			line += pitch;
		} while (line < end);
		storeFour(target + at, bytes, a, b, c, d, activation);
	}
}

/** Zero-padded to keep the size. Channels come in sixteens; the biases precede the weights. */
export function depthwise(
	input: usize, height: i32, width: i32, channels: i32,
	output: usize, outHeight: i32, outWidth: i32, outputs: i32,
	weights: usize, kernelY: i32, kernelX: i32, strideY: i32, strideX: i32,
	activation: i32, gain: f32, shift: f32,
): void {
	const bytes = channels * 4, pitch = width * bytes;
	const canTile = strideX == 1 && (kernelX == 3 || kernelX == 5);
	prepareHardSwish(gain, shift);
	for (let outY = 0; outY < outHeight; outY++) {
		const top = outY * strideY - (kernelY >> 1);
		const firstY = max(0, -top), lines = min(kernelY, height - top) - firstY;
		const row = output + outY * outWidth * bytes;
		for (let outX = 0; outX < outWidth; ) {
			const left = outX * strideX - (kernelX >> 1), firstX = max(0, -left);
			const corner = input + (top + firstY) * pitch + (left + firstX) * bytes;
			const taps = weights + (1 + firstY * kernelX + firstX) * bytes, target = row + outX * bytes;
			if (canTile && left >= 0 && left + kernelX + TILE - 1 <= width) {
				// A literal argument gives each width its own copy, with no branch inside.
				if (kernelX == 3) convolveTile(corner, pitch, bytes, weights, taps, 3, lines, target, activation);
				else convolveTile(corner, pitch, bytes, weights, taps, 5, lines, target, activation);
				outX += TILE;
			} else {
				const columns = min(kernelX, width - left) - firstX;
				convolvePixel(corner, pitch, bytes, weights, taps, kernelX, lines, columns, target, activation);
				outX++;
			}
		}
		activate(row, row + outWidth * bytes, activation);
	}
}
