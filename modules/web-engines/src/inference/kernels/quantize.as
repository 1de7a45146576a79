// AssemblyScript. Dynamic quantization to 16 bits: scales come from the values, so nothing is calibrated.
import { largestLane, rounded } from "./activation";

/** Set by the build, which scales the weights so that no sum can overflow. */
const LEVELS = <f32>INPUT_LEVELS;
const SMALLEST_PEAK: f32 = 1e-20;
const MAX_DEPTH = 4096;

/** Pixels taken at once: they and eight outputs' weights stay in the first-level cache. */
export const BLOCK = 32;
/** The extra cache line keeps the rows from competing for one cache set. */
export const ROW_BYTES = MAX_DEPTH * 2 + 64;
/** The left side of the matrix product: each pixel's inputs, and what one step of them is worth. */
export const rows = memory.data(BLOCK * ROW_BYTES, 16);
export const rowScales = memory.data(BLOCK * 4, 16);

@inline
function peakOfEight(at: usize): v128 {
	return f32x4.pmax(f32x4.abs(v128.load(at)), f32x4.abs(v128.load(at, 16)));
}

@inline
function quantizeEight(at: usize, factor: v128): v128 {
	return i16x8.narrow_i32x4_s(rounded(f32x4.mul(v128.load(at), factor)), rounded(f32x4.mul(v128.load(at, 16), factor)));
}

@inline
function pairwiseMax(a: v128, b: v128): v128 {
	return f32x4.pmax(f32x4.shuffle(a, b, 0, 2, 4, 6), f32x4.shuffle(a, b, 1, 3, 5, 7));
}

/** Fills `rows` with `count` pixels, four at a time, each with its own scale. */
export function quantizePixels(input: usize, bytes: i32, count: i32): void {
	for (let pixel = 0; pixel < count; pixel += 4) {
		const start = input + pixel * bytes, end = start + bytes;
		let a = f32x4.splat(SMALLEST_PEAK), b = a, c = a, d = a;
		for (let at = start; at < end; at += 32) {
			a = f32x4.pmax(a, peakOfEight(at));
			b = f32x4.pmax(b, peakOfEight(at + bytes));
			c = f32x4.pmax(c, peakOfEight(at + 2 * bytes));
			d = f32x4.pmax(d, peakOfEight(at + 3 * bytes));
		}
		const peaks = pairwiseMax(pairwiseMax(a, b), pairwiseMax(c, d));
		v128.store(rowScales + pixel * 4, f32x4.mul(peaks, f32x4.splat(1 / LEVELS)));
		const factors = f32x4.div(f32x4.splat(LEVELS), peaks);
		a = f32x4.shuffle(factors, factors, 0, 0, 0, 0);
		b = f32x4.shuffle(factors, factors, 1, 1, 1, 1);
		c = f32x4.shuffle(factors, factors, 2, 2, 2, 2);
		d = f32x4.shuffle(factors, factors, 3, 3, 3, 3);
		for (let at = start, row = rows + pixel * ROW_BYTES; at < end; at += 32, row += 16) {
			v128.store(row, quantizeEight(at, a));
			v128.store(row, quantizeEight(at + bytes, b), ROW_BYTES);
			v128.store(row, quantizeEight(at + 2 * bytes, c), 2 * ROW_BYTES);
			v128.store(row, quantizeEight(at + 3 * bytes, d), 3 * ROW_BYTES);
		}
	}
}

/**
 * A zero-padded copy, for the caller to free. A kernel wider than a pixel sums several pixels,
 * so all of `rowScales` is set to one scale.
 */
export function quantizeTensor(input: usize, height: i32, width: i32, channels: i32, padY: i32, padX: i32): usize {
	let peaks = f32x4.splat(SMALLEST_PEAK);
	for (let at = input, end = input + height * width * channels * 4; at < end; at += 32)
		peaks = f32x4.pmax(peaks, peakOfEight(at));
	const peak = largestLane(peaks), factor = f32x4.splat(LEVELS / peak);
	for (let pixel = 0; pixel < BLOCK; pixel++) store<f32>(rowScales + pixel * 4, peak / LEVELS);

	// Whole tiles and whole vectors are read from it, which the two spare lines allow for.
	const pitch = (width + 2 * padX) * channels * 2, bytes = (height + 2 * padY + 2) * pitch;
	const padded = heap.alloc(bytes);
	memory.fill(padded, 0, bytes);
	for (let y = 0, at = input; y < height; y++) {
		const line = padded + (y + padY) * pitch + padX * channels * 2;
		for (let to = line, end = line + width * channels * 2; to < end; at += 32, to += 16)
			v128.store(to, quantizeEight(at, factor));
	}
	return padded;
}
