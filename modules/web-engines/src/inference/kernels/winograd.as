// AssemblyScript. Winograd's F(2×2, 3×3): four outputs of a 3×3 convolution from 16 products, not 36.
import { Activation, activate, hardSwish, prepareHardSwish } from "./activation";
import { gemm, panelBytes } from "./gemm";
import { BLOCK, quantizeTensor, ROW_BYTES, rows } from "./quantize";

/** The input transform in one dimension. */
@inline
function transformFour(from: usize, fromStep: i32, to: usize, toStep: i32): void {
	const a = v128.load(from), b = v128.load(from + fromStep);
	const c = v128.load(from + 2 * fromStep), d = v128.load(from + 3 * fromStep);
	v128.store(to, i16x8.sub(a, c));
	v128.store(to + toStep, i16x8.add(b, c));
	v128.store(to + 2 * toStep, i16x8.sub(c, b));
	v128.store(to + 3 * toStep, i16x8.sub(b, d));
}

/** Fills a row with the sixteen positions of a 4×4 tile, each `bytes` long. */
function transformInput(corner: usize, pitch: i32, bytes: i32, row: usize): void {
	const line = 4 * bytes;
	for (let at = 0; at < line; at += 16) transformFour(corner + at, pitch, row + at, line);
	for (let start = row; start < row + 4 * line; start += line)
		for (let at = start; at < start + bytes; at += 16) transformFour(at, bytes, at, bytes);
}

/** The output transform in one dimension: two outputs take the place of the first two products. */
@inline
function reduceFour(at: usize, step: i32): void {
	const b = v128.load(at + step), c = v128.load(at + 2 * step);
	v128.store(at, f32x4.add(f32x4.add(b, c), v128.load(at)));
	v128.store(at + step, f32x4.sub(f32x4.sub(b, c), v128.load(at + 3 * step)));
}

/** `products` is 4×4 planes, one for each position. The outputs end up in the top left 2×2. */
function transformOutputs(products: usize, plane: i32): void {
	for (let at = 0; at < 4 * plane; at += 16) reduceFour(products + at, 4 * plane);
	for (let at = 0; at < plane; at += 16) {
		reduceFour(products + at, plane);
		reduceFour(products + 4 * plane + at, plane);
	}
}

function storePixel(from: usize, to: usize, bytes: i32, activation: i32): void {
	for (let at = 0; at < bytes; at += 16) {
		const value = v128.load(from + at);
		v128.store(to + at, activation == Activation.HardSwish ? hardSwish(value) : value);
	}
}

/** Takes the same arguments as `dense`, for a 3×3 kernel at a stride of 1. */
export function winograd(
	input: usize, height: i32, width: i32, channels: i32,
	output: usize, outHeight: i32, outWidth: i32, outputs: i32,
	weights: usize, kernelY: i32, kernelX: i32, strideY: i32, strideX: i32,
	activation: i32, gain: f32, shift: f32,
): void {
	const bytes = channels * 2, pitch = (width + 2) * bytes, outBytes = outputs * 4;
	const across = (width + 1) >> 1, tiles = across * ((height + 1) >> 1);
	const plane = BLOCK * outBytes, products = heap.alloc(16 * plane);
	const padded = quantizeTensor(input, height, width, channels, 1, 1);
	const weightBytes = (outputs >> 3) * panelBytes(channels);
	prepareHardSwish(gain, shift);
	for (let first = 0; first < tiles; first += BLOCK) {
		const count = min(BLOCK, tiles - first);
		for (let tile = 0; tile < count; tile++) {
			const top = 2 * ((first + tile) / across), left = 2 * ((first + tile) % across);
			transformInput(padded + top * pitch + left * bytes, pitch, bytes, rows + tile * ROW_BYTES);
		}
		for (let at = 0; at < 16; at++)
			gemm(rows + at * bytes, count, channels, weights + at * weightBytes, products + at * plane, outBytes, Activation.None);
		transformOutputs(products, plane);
		for (let tile = 0; tile < count; tile++) {
			const top = 2 * ((first + tile) / across), left = 2 * ((first + tile) % across);
			for (let y = 0; y < min(2, height - top); y++)
				for (let x = 0; x < min(2, width - left); x++) {
					const target = output + ((top + y) * width + left + x) * outBytes;
					storePixel(products + (4 * y + x) * plane + tile * outBytes, target, outBytes, activation);
				}
		}
	}
	activate(output, output + height * width * outBytes, activation);
	heap.free(padded);
	heap.free(products);
}
