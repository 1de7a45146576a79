import type { Size } from "@/domain/geometry";
import type { Random } from "./random";

/** One value for each pixel, row by row. */
export type Plane = Size & { values: Float32Array };

export function planeOf(
	{ width, height }: Size,
	valueAt: (at: number, x: number, y: number) => number,
): Plane {
	const values = new Float32Array(width * height);
	for (let y = 0, at = 0; y < height; y++)
		for (let x = 0; x < width; x++, at++) values[at] = valueAt(at, x, y);
	return { width, height, values };
}

/** Resizes the rows through a Gaussian of `sigma` source pixels, and transposes. */
function resampleRows(plane: Plane, length: number, sigma: number): Plane {
	const { width, height, values: source } = plane;
	const values = new Float32Array(length * height);
	for (let to = 0; to < length; to++) {
		const centre = ((to + 0.5) * width) / length - 0.5;
		const first = Math.max(0, Math.ceil(centre - 2.5 * sigma));
		const last = Math.min(width - 1, Math.floor(centre + 2.5 * sigma));
		let total = 0;
		for (let from = first; from <= last; from++) {
			const weight = Math.exp(-0.5 * ((from - centre) / sigma) ** 2);
			total += weight;
			for (let y = 0; y < height; y++)
				values[to * height + y] += weight * source[y * width + from];
		}
		for (let y = 0; y < height; y++) values[to * height + y] /= total;
	}
	return { width: height, height: length, values };
}

/** `blur` is across and down, in pixels of the coarser of the two sizes. */
export function resize(plane: Plane, size: Size, blur = [0.4, 0.4]): Plane {
	const across = blur[0] * Math.max(1, plane.width / size.width);
	const down = blur[1] * Math.max(1, plane.height / size.height);
	return resampleRows(
		resampleRows(plane, size.width, across),
		size.height,
		down,
	);
}

/** Smooth noise within -1..1, with features of about `across` by `down` pixels. */
export function valueNoise(
	random: Random,
	size: Size,
	across: number,
	down = across,
): Float32Array {
	const coarse = {
		width: Math.ceil(size.width / across) + 1,
		height: Math.ceil(size.height / down) + 1,
	};
	return resize(
		planeOf(coarse, () => random.between(-1, 1)),
		size,
		[0.5, 0.5],
	).values;
}
