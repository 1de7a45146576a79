// AssemblyScript. Nine tenths of a scan is spent here. Products are taken on 16-bit integers,
// since WebAssembly multiplies and adds eight of those in one instruction, against four floats in two.
import { activate, largestLane, rounded } from "./activation";

/** Set by the build, which scales the weights so that no sum can overflow. */
const LEVELS = <f32>INPUT_LEVELS;
/** Pixels taken at once: they and eight outputs' weights stay in the first-level cache. */
const BLOCK = 16;
const MAX_DEPTH = 4096;

const patch = memory.data(MAX_DEPTH * 4, 16);
/** Groups of four pixels, interleaved two values at a time. */
const levels = memory.data(BLOCK * MAX_DEPTH * 2, 16);
const steps = memory.data(BLOCK * 4, 16);

/** Each pixel gets its own scale, so no calibration data is needed. */
@inline
function quantize(source: usize, depth: i32, pixel: i32): void {
	const end = source + depth * 4;
	let peak = f32x4.splat(1e-20);
	for (let at = source; at < end; at += 32)
		peak = f32x4.pmax(peak, f32x4.pmax(f32x4.abs(v128.load(at)), f32x4.abs(v128.load(at, 16))));
	const largest = largestLane(peak);
	store<f32>(steps + pixel * 4, largest * (1 / LEVELS));
	const scale = f32x4.splat(LEVELS / largest);
	let target = levels + (pixel & ~3) * depth * 2 + (pixel & 3) * 4;
	for (let at = source; at < end; at += 32, target += 64) {
		const low = rounded(f32x4.mul(v128.load(at), scale));
		const high = rounded(f32x4.mul(v128.load(at, 16), scale));
		const pairs = i16x8.narrow_i32x4_s(low, high);
		v128.store32_lane(target, pairs, 0);
		v128.store32_lane(target, pairs, 1, 16);
		v128.store32_lane(target, pairs, 2, 32);
		v128.store32_lane(target, pairs, 3, 48);
	}
}

@inline
function accumulate(sum: v128, pair: v128, weights: v128): v128 {
	return i32x4.add(sum, i32x4.dot_i16x8_s(pair, weights));
}

@inline
function finish(target: usize, low: v128, high: v128, step: usize, panel: usize): void {
	const scale = v128.load32_splat(step);
	const lowScale = f32x4.mul(scale, v128.load(panel)), highScale = f32x4.mul(scale, v128.load(panel, 16));
	v128.store(target, f32x4.add(f32x4.mul(f32x4.convert_i32x4_s(low), lowScale), v128.load(panel, 32)));
	v128.store(target, f32x4.add(f32x4.mul(f32x4.convert_i32x4_s(high), highScale), v128.load(panel, 48)), 16);
}

/** Four pixels by eight outputs, all in registers. A panel is 8 scales, 8 biases, then the weights. */
@inline
function multiply(pixel: i32, depth: i32, panel: usize, target: usize, stride: usize): void {
	let a0 = i32x4.splat(0), a1 = a0, b0 = a0, b1 = a0, c0 = a0, c1 = a0, d0 = a0, d1 = a0;
	let from = levels + pixel * depth * 2, weights = panel + 64;
	const end = from + depth * 8;
	do {
		const low = v128.load(weights), high = v128.load(weights, 16);
		const a = v128.load32_splat(from), b = v128.load32_splat(from, 4);
		const c = v128.load32_splat(from, 8), d = v128.load32_splat(from, 12);
		a0 = accumulate(a0, a, low); a1 = accumulate(a1, a, high);
		b0 = accumulate(b0, b, low); b1 = accumulate(b1, b, high);
		c0 = accumulate(c0, c, low); c1 = accumulate(c1, c, high);
		d0 = accumulate(d0, d, low); d1 = accumulate(d1, d, high);
		from += 16;
		weights += 32;
	} while (from < end);
	const step = steps + pixel * 4;
	finish(target, a0, a1, step, panel);
	finish(target + stride, b0, b1, step + 4, panel);
	finish(target + 2 * stride, c0, c1, step + 8, panel);
	finish(target + 3 * stride, d0, d1, step + 12, panel);
}

/** Zero-padded to keep the size. Writes up to three pixels past the end of `output`. */
export function dense(
	input: usize, height: i32, width: i32, channels: i32,
	output: usize, outHeight: i32, outWidth: i32, outputs: i32,
	weights: usize, kernelY: i32, kernelX: i32, strideY: i32, strideX: i32,
	activation: i32, gain: f32, shift: f32,
): void {
	const depth = (kernelY * kernelX * channels + 7) & ~7;
	const pixelBytes = channels * 4, outBytes = outputs * 4, pixels = outHeight * outWidth;
	memory.fill(patch, 0, depth * 4);
	for (let first = 0; first < pixels; first += BLOCK) {
		const count = min(BLOCK, pixels - first);
		for (let pixel = 0; pixel < count; pixel++) {
			let source = input + (first + pixel) * pixelBytes;
			if (kernelY * kernelX > 1) {
				const top = ((first + pixel) / outWidth) * strideY - (kernelY >> 1);
				const left = ((first + pixel) % outWidth) * strideX - (kernelX >> 1);
				let target = (source = patch);
				for (let y = top; y < top + kernelY; y++)
					for (let x = left; x < left + kernelX; x++, target += pixelBytes) {
						const from = input + (y * width + x) * pixelBytes;
						if (<u32>y < <u32>height && <u32>x < <u32>width)
							for (let at = 0; at < pixelBytes; at += 16) v128.store(target + at, v128.load(from + at));
						else memory.fill(target, 0, pixelBytes);
					}
			}
			quantize(source, depth, pixel);
		}
		const target = output + first * outBytes;
		for (let at = 0, panel = weights; at < outBytes; at += 32, panel += 64 + depth * 16)
			for (let pixel = 0; pixel < count; pixel += 4)
				multiply(pixel, depth, panel, target + pixel * outBytes + at, outBytes);
		activate(target, target + count * outBytes, activation, gain, shift);
	}
}

/** One filter per channel, in floats. Channels come in sixteens; the biases precede the weights. */
export function depthwise(
	input: usize, height: i32, width: i32, channels: i32,
	output: usize, outHeight: i32, outWidth: i32, outputs: i32,
	weights: usize, kernelY: i32, kernelX: i32, strideY: i32, strideX: i32,
	activation: i32, gain: f32, shift: f32,
): void {
	const bytes = channels * 4;
	for (let outY = 0; outY < outHeight; outY++) {
		const top = outY * strideY - (kernelY >> 1);
		const firstY = max(0, -top), rows = min(kernelY, height - top) - firstY;
		const row = output + outY * outWidth * bytes;
		for (let outX = 0; outX < outWidth; outX++) {
			const left = outX * strideX - (kernelX >> 1);
			const firstX = max(0, -left), span = (min(kernelX, width - left) - firstX) * bytes;
			const corner = input + ((top + firstY) * width + left + firstX) * bytes;
			const taps = weights + (1 + firstY * kernelX + firstX) * bytes;
			for (let at = 0; at < bytes; at += 64) {
				let a = v128.load(weights + at), b = v128.load(weights + at, 16);
				let c = v128.load(weights + at, 32), d = v128.load(weights + at, 48);
				for (let y = 0; y < rows; y++) {
					let from = corner + y * width * bytes + at, tap = taps + y * kernelX * bytes + at;
					const end = from + span;
					do {
						a = f32x4.add(a, f32x4.mul(v128.load(from), v128.load(tap)));
						b = f32x4.add(b, f32x4.mul(v128.load(from, 16), v128.load(tap, 16)));
						c = f32x4.add(c, f32x4.mul(v128.load(from, 32), v128.load(tap, 32)));
						d = f32x4.add(d, f32x4.mul(v128.load(from, 48), v128.load(tap, 48)));
						from += bytes;
						tap += bytes;
					} while (from < end);
				}
				const target = row + outX * bytes + at;
				v128.store(target, a);
				v128.store(target, b, 16);
				v128.store(target, c, 32);
				v128.store(target, d, 48);
			}
		}
		activate(row, row + outWidth * bytes, activation, gain, shift);
	}
}
