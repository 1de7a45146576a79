import { clamp, type Size } from "@/domain/geometry";
import type { HostTensor } from "../inference/runtime";
import type { RgbaImage } from "../photo";
import { pointIn, type Strip } from "./strip";

const MAX_TAPS = 4;
const GROUND_SAMPLES = 16;

// One buffer serves every call, since a worker is slow to collect large garbage.
let buffer = new Float32Array();

const RED_BLUE = 0xff00ff;
const GREEN = 0xff00;

/** Mixes `share` 256ths of pixel `b` into pixel `a`. One product serves both red and blue. */
function blend(a: number, b: number, share: number): number {
	const redBlue =
		Math.imul(a & RED_BLUE, 256 - share) + Math.imul(b & RED_BLUE, share);
	const green = (a & GREEN) * (256 - share) + (b & GREEN) * share;
	return (
		(((redBlue + 0x800080) >> 8) & RED_BLUE) | (((green + 0x8000) >> 8) & GREEN)
	);
}

/** The byte offset of the pixel of median lightness along the strip's upper and lower edges. */
function groundPixel({ data, width, height }: RgbaImage, strip: Strip): number {
	const pixels = Array.from({ length: GROUND_SAMPLES }, (_, at) => {
		const along = ((at + 0.5) / GROUND_SAMPLES - 0.5) * strip.length;
		const { x, y } = pointIn(strip, along, ((at % 2) - 0.5) * strip.height);
		return (
			4 * (clamp(y | 0, 0, height - 1) * width + clamp(x | 0, 0, width - 1))
		);
	});
	return pixels.sort((a, b) => data[a + 1] - data[b + 1])[GROUND_SAMPLES / 2];
}

/**
 * The strip, straightened and resized by bilinear sampling, as blue, green, red (0 to 255) and a
 * spare channel. Outside the image lies plain ground, as repeated edge pixels would look like strokes.
 * The values are valid until the next call.
 */
export function sampleStrip(
	image: RgbaImage,
	strip: Strip,
	{ width, height }: Size,
): HostTensor {
	if (buffer.length < 4 * width * height)
		buffer = new Float32Array(4 * width * height);
	const values = buffer.subarray(0, 4 * width * height).fill(0);
	// Shrinking averages several samples a pixel, or thin strokes would fall between them.
	const taps = clamp(Math.ceil(strip.height / height - 0.4), 1, MAX_TAPS);
	const rows = height * taps;
	const columns = width * taps;
	const downX = (-Math.sin(strip.angle) * strip.height) / rows;
	const downY = (Math.cos(strip.angle) * strip.height) / rows;
	const tops = new Float64Array(2 * columns);
	for (let column = 0; column < columns; column++) {
		const along = ((column + 0.5) / columns - 0.5) * strip.length;
		const { x, y } = pointIn(strip, along, -strip.height / 2);
		tops[2 * column] = x + downX / 2 - 0.5;
		tops[2 * column + 1] = y + downY / 2 - 0.5;
	}
	const { data } = image;
	const pixels = new Int32Array(data.buffer, data.byteOffset, data.length / 4);
	const [lastX, lastY] = [image.width - 1, image.height - 1];
	const stride = image.width;
	const share = 1 / (taps * taps);
	const ground = pixels[groundPixel(image, strip) / 4];

	for (let row = 0; row < rows; row++) {
		let target = 4 * width * Math.floor(row / taps);
		for (let column = 0; column < columns; target += 4) {
			let redBlue = 0;
			let green = 0;
			for (let tap = 0; tap < taps; tap++, column++) {
				const x = tops[2 * column] + row * downX;
				const y = tops[2 * column + 1] + row * downY;
				let pixel = ground;
				if (x > -1 && y > -1 && x < lastX + 1 && y < lastY + 1) {
					const at = (y | 0) * stride + (x | 0);
					const right = x > 0 && x < lastX ? 1 : 0;
					const below = y > 0 && y < lastY ? at + stride : at;
					const across = (x * 256) & 255;
					pixel = blend(
						blend(pixels[at], pixels[at + right], across),
						blend(pixels[below], pixels[below + right], across),
						(y * 256) & 255,
					);
				}
				redBlue += pixel & RED_BLUE;
				green += pixel & GREEN;
			}
			values[target] += (redBlue >> 16) * share;
			values[target + 1] += (green >> 8) * share;
			values[target + 2] += (redBlue & 0xffff) * share;
		}
	}
	return { width, height, channels: 4, values };
}

/** Subtracts each colour's mean and divides by its standard deviation, in place. */
export function standardize(
	grid: HostTensor,
	means: number[],
	deviations: number[],
): HostTensor {
	const { values } = grid;
	for (let channel = 0; channel < 3; channel++) {
		const mean = means[channel];
		const gain = 1 / deviations[channel];
		for (let at = channel; at < values.length; at += 4)
			values[at] = (values[at] - mean) * gain;
	}
	return grid;
}
