import type { Point, Quad } from "../geometry";

export type Outlined = { corners: Quad };

/** A line's ends in another line's frame: `start` and `end` along it, and the drops below it. */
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

/** Whether two lines cover some of the same print, whatever their text. */
export function linesOverlap(a: Outlined, b: Outlined): boolean {
	const [long, short] = lengthOf(a) >= lengthOf(b) ? [a, b] : [b, a];
	const { start, end, startDrop, endDrop } = spanAlong(long, short);
	const from = Math.max(0, start);
	const to = Math.min(lengthOf(long), end);
	const height = Math.max(heightOf(a), heightOf(b));
	if (to - from < Math.min(end - start, height) / 2) return false;
	const share = ((from + to) / 2 - start) / (end - start || 1);
	return Math.abs(startDrop + share * (endDrop - startDrop)) <= height / 2;
}
