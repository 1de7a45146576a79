// Run as a child process: draws one share of the lines and answers with their lessons.

import type { Model } from "../src/inference/model";
import { Network } from "../src/inference/runtime";
import { chancesOf, likeliest } from "../src/text/chances";
import { lineInput } from "../src/text/imageReader";
import { HEAD_CLASSES } from "../src/text/latinSigns";
import { scoreLine } from "../src/text/network/reader";
import { diceFrom } from "./dice";
import { drawLine, openFonts } from "./drawLine";
import { labelSteps } from "./labelSteps";
import { sampleText } from "./sampleText";

export type Course = {
	kernels: Uint8Array<ArrayBuffer>;
	reader: Model;
	alphabet: string[];
	words: string[];
};
/** One line: the reader's features and the right class for each step, or -1 where any will do. */
export type Lesson = { features: Float32Array; classes: number[] };

const LINE_LENGTH = 24;
const WORN_SHARE = 0.2;

async function lessonsFor(
	{ kernels, reader, alphabet, words }: Course,
	lines: number[],
): Promise<Lesson[]> {
	const network = new Network(
		(await WebAssembly.instantiate(kernels)).instance,
		reader,
	);
	const fonts = openFonts();
	const lessons: Lesson[] = [];
	for (const line of lines) {
		const dice = diceFrom(line);
		// Worn print has no accents, so that the head learns not to see them in blots and gaps.
		const worn = dice.happens(WORN_SHARE);
		const text = () => sampleText(dice, words, LINE_LENGTH, worn);
		const { image, steps, characters } = await drawLine(
			dice,
			fonts[line % fonts.length],
			[text(), text()],
			worn,
		);
		const { width, height } = image;
		const whole = {
			centre: { x: width / 2, y: height / 2 },
			length: width,
			height,
			angle: 0,
			sag: 0,
		};
		const { logits, features } = scoreLine(
			network,
			lineInput(image, whole, steps),
		);
		const reported = chancesOf(logits, alphabet).map(
			(chances) => likeliest(chances)[0],
		);
		lessons.push({
			features: features.values,
			classes: labelSteps(characters, reported).map((name) =>
				name === undefined ? -1 : HEAD_CLASSES.indexOf(name),
			),
		});
	}
	return lessons;
}

process.on("message", async ([course, lines]: [Course, number[]]) => {
	process.send?.(await lessonsFor(course, lines));
});
