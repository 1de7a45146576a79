// AssemblyScript. The matrix product, where most of a scan is spent. It is taken on 16-bit
// integers, since one instruction multiplies eight of those, against four floats.
import { Activation, activate, hardSwish } from "./activation";
import { ROW_BYTES, rowScales } from "./quantize";

@inline
function accumulate(sum: v128, pair: v128, weights: v128): v128 {
	return i32x4.add(sum, i32x4.dot_i16x8_s(pair, weights));
}

@inline
function dequantize(sums: v128, scale: v128, panel: usize): v128 {
	return f32x4.add(f32x4.mul(f32x4.convert_i32x4_s(sums), f32x4.mul(scale, v128.load(panel))), v128.load(panel, 32));
}

@inline
function storePixel(target: usize, lowSums: v128, highSums: v128, scale: v128, panel: usize, isHardSwish: bool): void {
	const low = dequantize(lowSums, scale, panel), high = dequantize(highSums, scale, panel + 16);
	v128.store(target, isHardSwish ? hardSwish(low) : low);
	v128.store(target, isHardSwish ? hardSwish(high) : high, 16);
}

/** Four pixels by eight outputs, all in registers. A panel is 8 scales, 8 biases, then the weights. */
@inline
function multiplyTile(rows: usize, pixel: i32, depth: i32, panel: usize, target: usize, stride: usize, isHardSwish: bool): void {
	let a0 = i32x4.splat(0), a1 = a0, b0 = a0, b1 = a0, c0 = a0, c1 = a0, d0 = a0, d1 = a0;
	let from = rows + pixel * ROW_BYTES, weights = panel + 64;
	const end = from + depth * 2;
	do {
		const low = v128.load(weights), high = v128.load(weights, 16);
		const a = v128.load32_splat(from);
		a0 = accumulate(a0, a, low); a1 = accumulate(a1, a, high);
		const b = v128.load32_splat(from, ROW_BYTES);
		b0 = accumulate(b0, b, low); b1 = accumulate(b1, b, high);
		const c = v128.load32_splat(from, 2 * ROW_BYTES);
		c0 = accumulate(c0, c, low); c1 = accumulate(c1, c, high);
		const d = v128.load32_splat(from, 3 * ROW_BYTES);
		d0 = accumulate(d0, d, low); d1 = accumulate(d1, d, high);
		from += 4;
		weights += 32;
	} while (from < end);
	const scales = rowScales + pixel * 4;
	storePixel(target, a0, a1, v128.load32_splat(scales), panel, isHardSwish);
	storePixel(target + stride, b0, b1, v128.load32_splat(scales, 4), panel, isHardSwish);
	storePixel(target + 2 * stride, c0, c1, v128.load32_splat(scales, 8), panel, isHardSwish);
	storePixel(target + 3 * stride, d0, d1, v128.load32_splat(scales, 12), panel, isHardSwish);
}

@inline
export function panelBytes(depth: i32): i32 {
	return 64 + depth * 16;
}

/** `count` quantized rows of `depth` values, times the weights. Each gives `stride` bytes of floats. */
export function gemm(rows: usize, count: i32, depth: i32, weights: usize, target: usize, stride: i32, activation: i32): void {
	for (let at = 0, panel = weights; at < stride; at += 32, panel += panelBytes(depth))
		for (let pixel = 0; pixel < count; pixel += 4) {
			const tile = target + pixel * stride + at;
			// A literal argument gives each case its own copy, with no branch inside.
			if (activation == Activation.HardSwish) multiplyTile(rows, pixel, depth, panel, tile, stride, true);
			else multiplyTile(rows, pixel, depth, panel, tile, stride, false);
		}
	activate(target, target + count * stride, activation);
}
