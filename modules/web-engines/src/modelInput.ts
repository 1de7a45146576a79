import { type Tensor4D, tensor4d } from "@tensorflow/tfjs-core";
import type { RgbaImage } from "./photo";

/** One input channel: the byte of a pixel it is made from, as (byte - mean) / std. */
export type Channel = { byte: 0 | 1 | 2; mean: number; std: number };

export function rgbChannels(mean: number, std: number): Channel[] {
	return ([0, 1, 2] as const).map((byte) => ({ byte, mean, std }));
}

/** A batch of one image, with its channels last. */
export function modelInput(
	{ data, width, height }: RgbaImage,
	channels: Channel[],
): Tensor4D {
	const values = new Float32Array(width * height * 3);
	channels.forEach(({ byte, mean, std }, channel) => {
		for (let pixel = 0; pixel < width * height; pixel++)
			values[pixel * 3 + channel] = (data[pixel * 4 + byte] - mean) / std;
	});
	return tensor4d(values, [1, height, width, 3]);
}
