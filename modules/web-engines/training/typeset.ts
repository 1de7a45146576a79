import { createCanvas } from "@napi-rs/canvas";
import { type Face, type FontGroup, type Fonts, pickFace } from "./fonts";
import type { Plane } from "./planes";
import type { Random } from "./random";
import type { Medium, Span } from "./sampleText";

/** Lines are set at this height, and then shrunk. */
const HEIGHT = 48;
const MAX_WIDTH = 1600;
const FONT_SIZE = 36;

const FONT_MIXES: Record<Medium, Partial<Record<FontGroup, number>>> = {
	page: { common: 45, text: 45, mono: 7, display: 3 },
	screen: { common: 48, text: 22, mono: 28, display: 2 },
	receipt: { common: 32, text: 6, mono: 24, bitmap: 38 },
	sign: { common: 30, text: 30, display: 40 },
};

type Word = { text: string; face: Face; x: number };

const context = createCanvas(MAX_WIDTH, HEIGHT).getContext("2d");

function selectFace({ name }: Face): void {
	context.font = `${FONT_SIZE}px ${name}`;
}

/** Sets words one by one, since justified lines and tables stretch their spaces. */
function placeWords(random: Random, runs: [string, Face][], tracking: number) {
	const stretch = random.weighted([
		[6, 1],
		[2, random.between(0.65, 1)],
		[2, random.between(1, 2.4)],
	]);
	const words: Word[] = [];
	let [x, ascent, descent] = [0, 0.6 * FONT_SIZE, 0];
	for (const [run, face] of runs) {
		selectFace(face);
		for (const text of run.match(/ |[^ ]+/g) ?? []) {
			const metrics = context.measureText(text);
			if (text === " ") {
				const tab = random.chance(0.04) ? random.between(0, FONT_SIZE) : 0;
				x += metrics.width * stretch + 1.3 * Math.abs(tracking) + tab;
				continue;
			}
			words.push({ text, face, x });
			x += metrics.width;
			ascent = Math.max(ascent, metrics.actualBoundingBoxAscent);
			descent = Math.max(descent, metrics.actualBoundingBoxDescent);
		}
	}
	return { words, width: x - tracking, ascent, descent };
}

/** A line's ink, framed as loosely as the detector frames it. Undefined if no face can draw it. */
export function typeset(
	random: Random,
	fonts: Fonts,
	medium: Medium,
	spans: Span[],
	neighbour: string,
): { ink: Plane; face: Face } | undefined {
	const group = random.weighted(
		Object.entries(FONT_MIXES[medium]).map(
			([name, weight]) => [weight, fonts[name as FontGroup]] as const,
		),
	);
	const own = spans.filter((span) => !span.fonts).map(({ drawn }) => drawn);
	const face = pickFace(random, group, own.join(""));
	if (!face) return undefined;
	const runs: [string, Face][] = [];
	for (const { drawn, fonts: other } of spans) {
		const used = other ? pickFace(random, fonts[other], drawn) : face;
		if (!used) return undefined;
		runs.push([drawn, used]);
	}

	context.reset();
	const isTracked = random.chance(medium === "sign" ? 0.5 : 0.2);
	const tracking = isTracked
		? FONT_SIZE *
			random.between(-0.04, medium === "sign" ? random.pick([0.15, 0.5]) : 0.09)
		: 0;
	context.letterSpacing = `${tracking.toFixed(2)}px`;
	const { words, width, ascent, descent } = placeWords(random, runs, tracking);
	const height = Math.max(
		(ascent + descent) * random.between(0.98, 1.2),
		FONT_SIZE * random.between(0.95, random.chance(0.2) ? 2 : 1.55),
	);
	const slack = height - ascent - descent;
	const baseline = ascent + slack * random.between(0.25, 0.75);
	const [left, right] = [0, 1].map(
		() => height * random.between(0.02, random.chance(0.15) ? 0.9 : 0.4),
	);
	const scale = HEIGHT / height;
	const condensing =
		medium === "receipt"
			? random.between(0.65, 1.2)
			: random.between(0.92, 1.12);
	const columns = Math.ceil((left + width + right) * scale * condensing);
	if (columns > MAX_WIDTH || columns < 8) return undefined;

	const lean = random.chance(0.35) ? random.between(-0.2, 0.2) : 0;
	const slope = random.chance(0.4)
		? (random.between(-0.4, 0.4) * slack) / Math.max(width, 3 * height)
		: 0;
	context.scale(scale * condensing, scale);
	context.transform(1, slope, lean, 1, left, baseline - (slope * width) / 2);
	for (const word of words) {
		selectFace(word.face);
		context.fillText(word.text, word.x, 0);
	}
	selectFace(face);
	const pitch = FONT_SIZE * random.between(1.02, 1.5);
	for (const drop of [-pitch, pitch])
		if (random.chance(0.55))
			context.fillText(neighbour, -random.between(0, 200), drop);
	const thickness = random.between(1, 2.8);
	if (
		random.chance(
			/\w[/@]\w|www/.test(own.join("")) && medium === "screen" ? 0.4 : 0.03,
		)
	)
		context.fillRect(0, random.between(2, 5), width, thickness);
	// A table's rules, under, over and beside the cell.
	for (const y of [
		descent + random.between(3, 9),
		-ascent - random.between(5, 11),
	])
		if (random.chance(0.04)) context.fillRect(-99, y, 9999, thickness);
	if (random.chance(0.02) && left > 8)
		context.fillRect(2 - left, -99, thickness, 200);

	const { data } = context.getImageData(0, 0, columns, HEIGHT);
	const values = new Float32Array(columns * HEIGHT);
	for (let at = 0; at < values.length; at++)
		values[at] = data[4 * at + 3] / 255;
	return { ink: { width: columns, height: HEIGHT, values }, face };
}
