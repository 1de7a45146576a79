import type { TextLine } from "../findings";
import { clamp, type Point } from "../geometry";
import { concatText, sliceText } from "./slices";

type Outlined = Pick<TextLine, "corners">;

/** A line seen from another: `start` and `end` run along that line, and the drops across it. */
type Span = { start: number; end: number; startDrop: number; endDrop: number };

function halfway(a: Point, b: Point): Point {
	return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

export function lengthOf({ corners: [a, b] }: Outlined): number {
	return Math.hypot(b.x - a.x, b.y - a.y);
}

export function heightOf({ corners: [a, , , d] }: Outlined): number {
	return Math.hypot(d.x - a.x, d.y - a.y);
}

export function spanAlong(base: Outlined, { corners }: Outlined): Span {
	const [a, b, , d] = base.corners;
	const angle = Math.atan2(b.y - a.y, b.x - a.x);
	const origin = halfway(a, d);
	const [head, tail] = [
		halfway(corners[0], corners[3]),
		halfway(corners[1], corners[2]),
	]
		.map(({ x, y }) => ({
			along:
				(x - origin.x) * Math.cos(angle) + (y - origin.y) * Math.sin(angle),
			drop: (y - origin.y) * Math.cos(angle) - (x - origin.x) * Math.sin(angle),
		}))
		.sort((p, q) => p.along - q.along);
	return {
		start: head.along,
		end: tail.along,
		startDrop: head.drop,
		endDrop: tail.drop,
	};
}

/** Whether two readings cover some of the same print, whatever they made of it. */
export function shareInk(a: TextLine, b: TextLine): boolean {
	const [long, short] = lengthOf(a) >= lengthOf(b) ? [a, b] : [b, a];
	const { start, end, startDrop, endDrop } = spanAlong(long, short);
	const from = Math.max(0, start);
	const to = Math.min(lengthOf(long), end);
	const height = Math.max(heightOf(a), heightOf(b));
	if (to - from < Math.min(end - start, height) / 2) return false;
	const share = ((from + to) / 2 - start) / (end - start || 1);
	return Math.abs(startDrop + share * (endDrop - startDrop)) <= height / 2;
}

/** The longest run of characters that agree when `tail` is laid over the last `overlap` of `head`. */
function agreement(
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
		overlap <= Math.min(longest, 2 * expected + 3);
		overlap++
	) {
		const { length, middle } = agreement(head, tail, overlap);
		if (length < Math.min(3, overlap / 2)) continue;
		const score =
			(length - 0.3 * Math.abs(overlap - expected)) /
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
		...(letters < 0.5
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
