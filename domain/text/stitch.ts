import type { TextLine } from "../findings";
import { clamp } from "../geometry";
import { lengthOf, spanAlong } from "./lineGeometry";
import { concatText, sliceText } from "./slices";

/** Overlaps up to `ratio` times the expected one, plus `extra` characters, are tried. */
const MAX_OVERLAP = { ratio: 2, extra: 3 };
const MIN_MATCH_LENGTH = 3;
/** Matching characters forfeited for each character that an overlap differs from the expected one. */
const OFFSET_PENALTY = 0.3;
/** Parts that overlap by less than this many letters are separate words. */
const MIN_SHARED_LETTERS = 0.5;

/** The longest run of characters that agree when `tail` is laid over the last `overlap` of `head`. */
function longestMatch(
	head: string,
	tail: string,
	overlap: number,
): { length: number; middle: number } {
	let best = { length: 0, middle: 0 };
	let length = 0;
	for (let index = 0; index < overlap; index++) {
		length =
			head[head.length - overlap + index] === tail[index] ? length + 1 : 0;
		if (length > best.length)
			best = { length, middle: index + 1 - Math.ceil(length / 2) };
	}
	return best;
}

/**
 * Joins two texts whose ends repeat about `expected` characters. The joint is made mid-overlap,
 * since letters cut by an edge are misread. `expected` settles text that repeats itself.
 */
function splice(first: TextLine, second: TextLine, expected: number) {
	const head = first.text;
	const tail = second.text;
	const longest = Math.min(head.length, tail.length);
	let best = {
		score: 0,
		overlap: clamp(Math.round(expected), 0, longest),
		middle: Math.floor(expected / 2),
	};
	for (
		let overlap = 1;
		overlap <=
		Math.min(longest, MAX_OVERLAP.ratio * expected + MAX_OVERLAP.extra);
		overlap++
	) {
		const { length, middle } = longestMatch(head, tail, overlap);
		if (length < Math.min(MIN_MATCH_LENGTH, overlap / 2)) continue;
		const score =
			(length - OFFSET_PENALTY * Math.abs(overlap - expected)) /
			Math.max(overlap, expected);
		if (score > best.score) best = { score, overlap, middle };
	}
	return concatText(
		sliceText(first, 0, head.length - best.overlap + best.middle),
		sliceText(second, best.middle),
	);
}

function extend(head: TextLine, tail: TextLine): TextLine {
	const { start, end } = spanAlong(head, tail);
	if (end <= lengthOf(head)) return head;
	const shared = lengthOf(head) - start;
	const lettersPerPixel =
		(head.text.length + tail.text.length) / (lengthOf(head) + lengthOf(tail));
	const letters = shared * lettersPerPixel;
	return {
		...(letters < MIN_SHARED_LETTERS
			? concatText(head, tail, head.text && " ")
			: splice(head, tail, letters)),
		corners: [
			head.corners[0],
			tail.corners[1],
			tail.corners[2],
			head.corners[3],
		],
	};
}

/** Makes one line of the overlapping parts that were read from it. */
export function stitch(parts: TextLine[]): TextLine {
	return [...parts]
		.sort((a, b) => spanAlong(parts[0], a).start - spanAlong(parts[0], b).start)
		.reduce(extend);
}
