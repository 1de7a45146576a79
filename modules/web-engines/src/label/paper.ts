import type { RgbaImage } from "../photo";
import type { Thing } from "./things";

/** The model knows no paper, and takes a printed page for one of these. */
export const PAGE_LOOKALIKES: string[] = ["book", "laptop"] satisfies Thing[];

const MIN_PAPER_LEVEL = 128;
const MIN_PAPER_SHARE = 0.85;

/** In a small view print blurs to light grey, while a laptop or a book's cover stays dark or coloured. */
export function looksLikePage({ data, width, height }: RgbaImage): boolean {
	let paper = 0;
	for (let at = 0; at < data.length; at += 4)
		if (Math.min(data[at], data[at + 1], data[at + 2]) >= MIN_PAPER_LEVEL)
			paper++;
	return paper >= MIN_PAPER_SHARE * width * height;
}
