import type { Size } from "@/domain/geometry";
import { pointIn, type Strip } from "./strip";

/** RGBA bytes, row by row. */
export type Pixels = Size & { data: Uint8ClampedArray };

export function sampleStrip(
	image: Pixels,
	strip: Strip,
	{ width, height }: Size,
): Float32Array {
	const out = new Float32Array(3 * width * height);
	const stepX = strip.length / width;
	const stepY = strip.height / height;
	const taps = Math.min(4, Math.ceil(Math.max(stepX, stepY) - 0.3)) || 1;
	const cos = Math.cos(strip.angle),
		sin = Math.sin(strip.angle);
	const origin = pointIn(strip, -strip.length / 2, -strip.height / 2);
	const { data } = image;
	for (let row = 0; row < height * taps; row++) {
		const v = ((row + 0.5) * stepY) / taps;
		for (let column = 0; column < width * taps; column++) {
			const u = ((column + 0.5) * stepX) / taps;
			const x = Math.max(
				0,
				Math.min(image.width - 1, origin.x + u * cos - v * sin - 0.5),
			);
			const y = Math.max(
				0,
				Math.min(image.height - 1, origin.y + u * sin + v * cos - 0.5),
			);
			const fx = x - (x | 0),
				fy = y - (y | 0);
			const at = 4 * ((y | 0) * image.width + (x | 0));
			const right = fx > 0 ? 4 : 0,
				below = fy > 0 ? 4 * image.width : 0;
			const to = ((row / taps) | 0) * width + ((column / taps) | 0);
			for (let c = 0; c < 3; c++) {
				const p = at + 2 - c;
				const top = data[p] + (data[p + right] - data[p]) * fx;
				const bottom =
					data[p + below] + (data[p + below + right] - data[p + below]) * fx;
				out[to + c * width * height] +=
					((top + (bottom - top) * fy) / 127.5 - 1) / (taps * taps);
			}
		}
	}
	return out;
}
