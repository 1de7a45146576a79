import type { TextBlock, TextLine } from "../findings";
import { boxAround } from "../geometry";

export function layOutText(lines: TextLine[]): {
	fullText: string;
	blocks: TextBlock[];
} {
	const blocks = lines
		.map(({ text, corners }) => ({ text, box: boxAround(corners) }))
		.sort((a, b) => a.box[1] - b.box[1] || a.box[0] - b.box[0]);
	return { fullText: blocks.map(({ text }) => text).join("\n"), blocks };
}
