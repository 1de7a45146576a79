import type { Box, Size } from "./geometry";
import { RECOGNIZER_SIDE } from "./images";

/** Equal, overlapping pieces along the image's long side, as few as will fit a recognizer. */
export function cutStrip({ width, height }: Size, overlap: number): Box[] {
	const length = Math.max(width, height);
	if (length <= RECOGNIZER_SIDE) return [[0, 0, width, height]];
	const count = Math.ceil((length - overlap) / (RECOGNIZER_SIDE - overlap));
	const size = Math.ceil((length - overlap) / count) + overlap;
	return Array.from({ length: count }, (_, index) => {
		const start = Math.round((index * (length - size)) / (count - 1));
		return height >= width ? [0, start, width, size] : [start, 0, size, height];
	});
}
