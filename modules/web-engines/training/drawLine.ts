import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { create, type Font } from "fontkit";
import sharp from "sharp";
import { LINE_HEIGHT, STEP_WIDTH } from "../src/text/network/reader";
import type { Pixels } from "../src/text/pixels";
import type { Dice } from "./dice";

const FAMILIES = [
	"dejavu-fonts-ttf",
	...[
		"arimo",
		"courier-prime",
		"crimson-text",
		"inter",
		"jost",
		"pt-sans-narrow",
		"pt-serif",
	].map((name) => `@expo-google-fonts/${name}`),
];
const FACES =
	/(400Regular|400Regular_Italic|700Bold|(Sans|SansMono|Serif)(-Bold)?)\.ttf$/;

/** `from` and `to` are in the reader's steps. */
export type DrawnCharacter = { text: string; from: number; to: number };
export type DrawnLine = {
	image: Pixels;
	steps: number;
	characters: DrawnCharacter[];
};

export function openFonts(): Font[] {
	return FAMILIES.flatMap((family) => {
		const folder = path.join("node_modules", family);
		return readdirSync(folder, { recursive: true, encoding: "utf8" })
			.filter((file) => FACES.test(file))
			.sort()
			.map((file) => create(readFileSync(path.join(folder, file))) as Font);
	});
}

/** The text as a crop from a photo: any size and colour, blurred, grainy, with its neighbours showing. */
export async function drawLine(
	dice: Dice,
	font: Font,
	[text, neighbour]: string[],
	worn: boolean,
): Promise<DrawnLine> {
	const size = LINE_HEIGHT / dice.between(1.2, 1.85);
	const style = {
		size,
		squeeze: dice.between(0.75, 1.15),
		tracking: dice.pick([0, 0, 0, -0.02, 0.05, 0.12]),
	};
	const baseline = LINE_HEIGHT / 2 + size * dice.between(0.28, 0.42);
	const line = typeset(dice, font, text, style);
	const steps = Math.ceil(line.width / STEP_WIDTH + dice.between(0, 1.5));
	const pitch = size * dice.between(1.05, 1.7);
	const other = typeset(dice, font, neighbour, style).outlines;
	const rows = [
		[line.outlines, 0],
		[other, pitch],
		[other, -pitch],
	] as const;
	const rule = dice.happens(0.1)
		? `<rect y="${baseline + size * dice.between(0.1, 0.3)}" width="9999" height="2"/>`
		: "";

	const zoom = worn ? dice.between(0.26, 0.5) : dice.between(0.36, 1);
	const width = Math.round(steps * STEP_WIDTH * zoom);
	const height = Math.round(LINE_HEIGHT * zoom);
	const svg = `<svg width="${width}" height="${height}" viewBox="0 0 ${steps * STEP_WIDTH} ${LINE_HEIGHT}" preserveAspectRatio="none">
		${rows.map(([outlines, drop]) => `<path transform="translate(0 ${baseline + drop})" d="${outlines}"/>`).join("")}${rule}</svg>`;
	const coverage = await sharp(Buffer.from(svg))
		.blur({
			sigma: worn ? 0.35 : dice.between(0.3, 0.4 + zoom),
			precision: "float",
			minAmplitude: 0.01,
		})
		.extractChannel("alpha")
		.raw()
		.toBuffer();
	return {
		image: { width, height, data: print(dice, coverage, worn) },
		steps,
		characters: line.characters,
	};
}

function typeset(
	dice: Dice,
	font: Font,
	text: string,
	style: { size: number; squeeze: number; tracking: number },
) {
	const scaleY = style.size / font.unitsPerEm;
	const scaleX = scaleY * style.squeeze;
	const characters: DrawnCharacter[] = [];
	let outlines = "";
	let x = dice.between(1, 14);
	for (const character of text) {
		const glyph = font.glyphForCodePoint(character.charCodeAt(0));
		if (glyph.id === 0) continue;
		const advance =
			glyph.advanceWidth *
				scaleX *
				(character === " " ? dice.pick([0.85, 1, 1, 1.3, 2]) : 1) +
			style.tracking * style.size;
		outlines += glyph.path.transform(scaleX, 0, 0, -scaleY, x, 0).toSVG();
		characters.push({
			text: character,
			from: x / STEP_WIDTH,
			to: (x + advance) / STEP_WIDTH,
		});
		x += advance;
	}
	return { outlines, characters, width: x };
}

function print(
	dice: Dice,
	coverage: Uint8Array,
	worn: boolean,
): Uint8ClampedArray {
	const colour = (low: number, high: number) => {
		const grey = dice.between(low, high);
		return [0, 1, 2].map(() => grey + dice.between(-15, 15));
	};
	const colours = [colour(170, 280), colour(-20, 100)];
	const [paper, ink] = dice.happens(0.15) ? colours.reverse() : colours;
	const grain = worn
		? dice.between(0.1, 0.35)
		: dice.pick([0, 0.05, 0.1, 0.25]);
	// A hard edge with a low or a high threshold is a scanner's spread or broken ink.
	const [hardness, threshold] =
		worn || dice.happens(0.15) ? [5, dice.between(0.3, 0.55)] : [1, 0.5];
	const data = new Uint8ClampedArray(4 * coverage.length);
	coverage.forEach((covered, at) => {
		const share =
			0.5 +
			hardness * (covered / 255 + dice.between(-grain, grain) - threshold);
		const inked = Math.min(1.1, Math.max(-0.1, share));
		for (const channel of [0, 1, 2])
			data[4 * at + channel] =
				paper[channel] + (ink[channel] - paper[channel]) * inked;
	});
	return data;
}
