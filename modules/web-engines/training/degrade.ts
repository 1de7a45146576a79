// What printing, wear and a camera do to a line.
import sharp from "sharp";
import { clamp } from "@/domain/geometry";
import type { RgbaImage } from "../src/photo";
import { type Plane, planeOf, resize, valueNoise } from "./planes";
import type { Random } from "./random";
import type { Medium } from "./sampleText";

/** The least and most pixels of a line's height in a photo. */
const RESOLUTIONS: Record<Medium, [number, number]> = {
	page: [11, 42],
	screen: [14, 48],
	receipt: [15, 44],
	sign: [14, 48],
};

/** Ink that spread or broke up, as with metal type, photocopies and bilevel scans. */
function roughen(random: Random, ink: Plane): Plane {
	const { values } = resize(ink, ink, [0.9, 0.9]);
	const grain = valueNoise(random, ink, random.between(1.5, 4));
	const depth = random.between(0.03, 0.3);
	const threshold = random.between(0.22, 0.55);
	return planeOf(ink, (at) =>
		clamp(0.5 + 5 * (values[at] + depth * grain[at] - threshold), 0, 1),
	);
}

/** A coarse grid of dots: round and apart from a pin printer, square from a thermal one. */
function printAsDots(random: Random, ink: Plane): Plane {
	const isPins = random.chance(0.4);
	const down = isPins ? random.between(2.2, 3.4) : random.between(1.4, 2.6);
	const across = down * random.between(0.6, 1);
	const width = Math.ceil(ink.width / across);
	const height = Math.ceil(ink.height / down);
	const { values } = resize(ink, { width, height }, [0.3, 0.3]);
	const threshold = random.between(0.25, 0.55);
	return planeOf(ink, (_, x, y) => {
		const column = ((x + 0.5) * width) / ink.width;
		const row = ((y + 0.5) * height) / ink.height;
		if (values[(row | 0) * width + (column | 0)] < threshold) return 0;
		const offCentre = ((column % 1) - 0.5) ** 2 + ((row % 1) - 0.5) ** 2;
		return isPins ? clamp(1.5 - 5 * offCentre, 0, 1) : 1;
	});
}

/** Pale patches, or the streaks that a thermal head's dead dots leave. */
function fade(random: Random, ink: Plane): Plane {
	const [across, down] = random.pick([
		[1.5, 99],
		[99, 2],
		[2.5, 2.5],
		[6, 6],
		[50, 30],
	]);
	const noise = valueNoise(random, ink, across, down);
	const depth = random.between(0.4, 1.4);
	const least = across === 50 ? 0.3 : 0.1;
	return planeOf(
		ink,
		(at) => ink.values[at] * clamp(0.9 + depth * noise[at], least, 1),
	);
}

/** What is left of a crease or a curl once the strip has followed the line. */
function ripple(random: Random, ink: Plane): Plane {
	const { width, height, values } = ink;
	const drops = valueNoise(
		random,
		{ width, height: 1 },
		random.between(50, 160),
	);
	const depth = random.between(1, 6);
	return planeOf(ink, (_, x, y) => {
		const from = clamp(y + depth * drops[x], 0, height - 1.001);
		const at = (from | 0) * width + x;
		return values[at] + (values[at + width] - values[at]) * (from % 1);
	});
}

/** Raised or shadowed lettering. */
function emboss(random: Random, ink: Plane): Plane {
	const offset = random.integer(1, 2) * ink.width + random.integer(-2, 2);
	const shade = random.between(-0.6, 0.5);
	return planeOf(
		ink,
		(at) =>
			ink.values[at] +
			(1 - ink.values[at]) * shade * ink.values[Math.max(0, at - offset)],
	);
}

const WEAR: Record<Medium, [probability: number, typeof fade][]> = {
	page: [
		[0.35, roughen],
		[0.12, fade],
		[0.3, ripple],
	],
	screen: [],
	receipt: [
		[0.55, printAsDots],
		[0.25, roughen],
		[0.5, fade],
		[0.15, ripple],
	],
	sign: [
		[0.15, roughen],
		[0.2, fade],
		[0.15, ripple],
		[0.2, emboss],
	],
};

function pickColours(random: Random, medium: Medium) {
	const isColourful = random.chance(
		{ page: 0.08, screen: 0.3, receipt: 0.05, sign: 0.8 }[medium],
	);
	const light = random.chance(medium === "sign" ? 0.1 : 0.4)
		? 258
		: random.between(110, 255);
	const dark = light * random.between(0, random.chance(0.3) ? 0.75 : 0.35);
	const tint = isColourful ? 70 : random.pick([0, 8, 18]);
	const colours = [light, dark].map((grey) => {
		const [red, blue] = [0, 1].map(() => random.between(-tint, tint));
		return [grey + red, grey - 0.5 * red - 0.2 * blue, grey + blue];
	});
	const isInverted = random.chance(
		{ page: 0.04, screen: 0.3, receipt: 0.02, sign: 0.5 }[medium],
	);
	const [paper, ink] = isInverted ? colours.reverse() : colours;
	return { paper, ink, contrast: light - dark };
}

async function compress(image: RgbaImage, quality: number): Promise<RgbaImage> {
	const { width, height } = image;
	const jpeg = await sharp(image.data, { raw: { width, height, channels: 4 } })
		.removeAlpha()
		.jpeg({ quality, optimiseCoding: false })
		.toBuffer();
	const data = await sharp(jpeg).ensureAlpha().raw().toBuffer();
	return { width, height, data: new Uint8ClampedArray(data) };
}

/** The line as it would lie in a photo. */
export async function degrade(
	random: Random,
	medium: Medium,
	clean: Plane,
): Promise<RgbaImage> {
	const worn = WEAR[medium].reduce(
		(ink, [probability, wear]) =>
			random.chance(probability) ? wear(random, ink) : ink,
		clean,
	);
	const [least, most] = RESOLUTIONS[medium];
	const height = Math.round(least * (most / least) ** random.between(0, 1));
	const size = {
		height,
		width: Math.ceil((worn.width * height) / worn.height),
	};
	const isSharp = random.chance(medium === "screen" ? 0.7 : 0.3);
	const blur = [0, 1].map(() =>
		isSharp ? 0.36 : random.between(0.36, 0.25 + height / 30),
	);
	const { values } = resize(worn, size, blur);

	const { paper, ink, contrast } = pickColours(random, medium);
	const grain = isSharp ? 0 : contrast * random.pick([0.01, 0.03, 0.06, 0.1]);
	const shading = valueNoise(
		random,
		size,
		height * random.pick([0.2, 1, 3, 3]),
	);
	const shadingDepth = isSharp
		? 0
		: contrast * random.between(0, medium === "sign" ? 0.35 : 0.18);
	const data = new Uint8ClampedArray(4 * values.length).fill(255);
	for (let at = 0; at < values.length; at++) {
		const light = shadingDepth * shading[at] + random.between(-grain, grain);
		for (let channel = 0; channel < 3; channel++)
			data[4 * at + channel] =
				paper[channel] + (ink[channel] - paper[channel]) * values[at] + light;
	}
	const image = { ...size, data };
	return random.chance(0.3) ? compress(image, random.integer(40, 92)) : image;
}
