import { type Tensor4D, tensor4d } from "@tensorflow/tfjs-core";
import type { Pixels } from "./photo";

/** One input channel: the byte of a pixel it is made from, as (byte - mean) / spread. */
export type Channel = { byte: 0 | 1 | 2; mean: number; spread: number };

export function rgbChannels(mean: number, spread: number): Channel[] {
	return ([0, 1, 2] as const).map((byte) => ({ byte, mean, spread }));
}

/** A batch of one image, with its channels last. */
export function modelInput(
	{ data, width, height }: Pixels,
	channels: Channel[],
): Tensor4D {
	const values = new Float32Array(width * height * 3);
	channels.forEach(({ byte, mean, spread }, channel) => {
		for (let pixel = 0; pixel < width * height; pixel++)
			values[pixel * 3 + channel] = (data[pixel * 4 + byte] - mean) / spread;
	});
	return tensor4d(values, [1, height, width, 3]);
}
