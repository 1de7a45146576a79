import type { HostTensor, Network, Tensor } from "../../inference/runtime";

/** The sides of the detector's input are multiples of this. */
export const DETECTOR_GRID = 32;

/** PP-OCRv4's DB detector: for each pixel, the probability (0 to 255) that it is in the core of a line. */
export function detectText(network: Network, image: HostTensor): Uint8Array {
	const logits = network.run(image, (input) => {
		const features = network.keepOnly(backbone(network, input));
		const levels = network.keepOnly(pyramid(network, features));
		const [narrowed] = network.keepOnly([
			network.apply(network.concat(levels)),
		]);
		const merged = network.apply(narrowed);
		// A transposed 2×2 convolution is a dense layer whose outputs are four pixels.
		const doubled = {
			...merged,
			width: merged.width * 4,
			channels: merged.channels / 4,
		};
		return network.read(network.apply(doubled));
	});
	const { width, height } = image;
	const map = new Uint8Array(width * height);
	for (let y = 0; y < height; y++)
		for (let x = 0; x < width; x++) {
			const cell = (y >> 2) * width + (x & ~3) + (y & 2) + ((x & 2) >> 1);
			const logit =
				logits.values[cell * logits.channels + 2 * (y & 1) + (x & 1)];
			if (logit > -6) map[y * width + x] = 255 / (1 + Math.exp(-logit));
		}
	return map;
}

/** Features at 1/4, 1/8, 1/16 and 1/32 of the size. */
function backbone(network: Network, input: Tensor): Tensor[] {
	const quarter = network.apply(input, 7);
	const eighth = network.apply(quarter, 4);
	const sixteenth = network.apply(eighth, 10);
	let smallest = network.squeezeExcite(network.apply(sixteenth));
	smallest = network.squeezeExcite(network.apply(smallest, 2));
	smallest = network.apply(smallest, 5);
	return [quarter, eighth, sixteenth, smallest].map((level) =>
		network.apply(level),
	);
}

function pyramid(network: Network, features: Tensor[]): Tensor[] {
	const refine = (level: Tensor) =>
		network.squeezeExcite(network.apply(level), 1);
	const levels = [...features].reverse().map(refine);
	levels.reduce((coarse, fine) => network.add(fine, coarse));
	return levels.map(refine);
}
