import { clamp, type Size } from "@/domain/geometry";
import type { Grid } from "../inference/runtime";
import { pointIn, type Strip } from "./strip";

/** RGBA bytes, row by row. */
export type Pixels = Size & { data: Uint8ClampedArray | Uint8Array };

const MAX_TAPS = 4;

/** The strip, straightened and resized, as blue, green, red (0 to 255) and a spare channel. */
export function sampleStrip(
	image: Pixels,
	strip: Strip,
	{ width, height }: Size,
): Grid {
	const values = new Float32Array(4 * width * height);
	// Shrinking averages several samples a pixel, or thin strokes would fall between them.
	const taps = clamp(Math.ceil(strip.height / height - 0.4), 1, MAX_TAPS);
	const rows = height * taps;
	const columns = width * taps;
	const downX = (-Math.sin(strip.angle) * strip.height) / rows;
	const downY = (Math.cos(strip.angle) * strip.height) / rows;
	const tops = Array.from({ length: columns }, (_, column) =>
		pointIn(
			strip,
			((column + 0.5) / columns - 0.5) * strip.length,
			-strip.height / 2,
		),
	);
	const { data } = image;
	const stride = 4 * image.width;
	const share = 1 / (taps * taps);

	for (let row = 0; row < rows; row++)
		for (let column = 0; column < columns; column++) {
			const x = clamp(
				tops[column].x + (row + 0.5) * downX - 0.5,
				0,
				image.width - 1,
			);
			const y = clamp(
				tops[column].y + (row + 0.5) * downY - 0.5,
				0,
				image.height - 1,
			);
			const partX = x - (x | 0);
			const partY = y - (y | 0);
			const right = partX > 0 ? 4 : 0;
			const below = partY > 0 ? stride : 0;
			const blue = (y | 0) * stride + 4 * (x | 0) + 2;
			const target = 4 * (((row / taps) | 0) * width + ((column / taps) | 0));
			for (let channel = 0; channel < 3; channel++) {
				const at = blue - channel;
				const upper = data[at] + (data[at + right] - data[at]) * partX;
				const lower =
					data[at + below] +
					(data[at + below + right] - data[at + below]) * partX;
				values[target + channel] += (upper + (lower - upper) * partY) * share;
			}
		}
	return { width, height, channels: 4, values };
}

/** Subtracts each colour's mean and divides by its spread, in place. */
export function standardize(
	grid: Grid,
	means: number[],
	spreads: number[],
): Grid {
	const { values } = grid;
	for (let channel = 0; channel < 3; channel++) {
		const mean = means[channel];
		const gain = 1 / spreads[channel];
		for (let at = channel; at < values.length; at += 4)
			values[at] = (values[at] - mean) * gain;
	}
	return grid;
}
