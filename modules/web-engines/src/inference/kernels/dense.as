// AssemblyScript. Convolution across channels, as a matrix product (im2col).
import { prepareHardSwish } from "./activation";
import { gemm } from "./gemm";
import { BLOCK, quantizePixels, quantizeTensor, ROW_BYTES, rows } from "./quantize";

/** Copies whole vectors. What passes the end of the last line meets only weights of zero. */
@inline
function copyPatch(corner: usize, pitch: i32, lines: i32, lineBytes: i32, row: usize): void {
	for (let line = 0; line < lines; line++, corner += pitch, row += lineBytes)
		for (let at = 0; at < lineBytes; at += 32) {
			v128.store(row + at, v128.load(corner + at));
			v128.store(row + at, v128.load(corner + at, 16), 16);
		}
}

/**
 * Zero-padded to keep the size. Reads and writes up to three pixels past the end of the tensors.
 * `width` times `channels` is a multiple of eight.
 */
export function dense(
	input: usize, height: i32, width: i32, channels: i32,
	output: usize, outHeight: i32, outWidth: i32, outputs: i32,
	weights: usize, kernelY: i32, kernelX: i32, strideY: i32, strideX: i32,
	activation: i32, gain: f32, shift: f32,
): void {
	const depth = (kernelY * kernelX * channels + 7) & ~7;
	const outBytes = outputs * 4, pixels = outHeight * outWidth;
	prepareHardSwish(gain, shift);
	if (kernelY * kernelX == 1) {
		for (let first = 0; first < pixels; first += BLOCK) {
			const count = min(BLOCK, pixels - first);
			quantizePixels(input + first * channels * 4, channels * 4, count);
			gemm(rows, count, depth, weights, output + first * outBytes, outBytes, activation);
		}
		return;
	}

	const pixelBytes = channels * 2, pitch = (width + kernelX - 1) * pixelBytes;
	const padded = quantizeTensor(input, height, width, channels, kernelY >> 1, kernelX >> 1);
	for (let first = 0, x = 0, y = 0; first < pixels; first += BLOCK) {
		const count = min(BLOCK, pixels - first);
		for (let pixel = 0; pixel < count; pixel++) {
			const corner = padded + y * strideY * pitch + x * strideX * pixelBytes;
			copyPatch(corner, pitch, kernelY, kernelX * pixelBytes, rows + pixel * ROW_BYTES);
			if (++x == outWidth) {
				x = 0;
				y++;
			}
		}
		gemm(rows, count, depth, weights, output + first * outBytes, outBytes, activation);
	}
	heap.free(padded);
}
