import type { Point } from "@/domain/geometry";

/** A square around a face, from the brows to the chin. The angle is radians clockwise. */
export type FaceSquare = { centre: Point; side: number; angle: number };
export type Candidate = FaceSquare & { score: number };

export function distance(a: Point, b: Point): number {
	return Math.hypot(a.x - b.x, a.y - b.y);
}

export function midpoint(a: Point, b: Point): Point {
	return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** Radians clockwise. */
export function tiltBetween(from: Point, to: Point): number {
	return Math.atan2(to.y - from.y, to.x - from.x);
}

/** True also for a small square within a large one, which is a part mistaken for a face. */
export function isSameFace(a: FaceSquare, b: FaceSquare): boolean {
	return distance(a.centre, b.centre) < 0.5 * Math.max(a.side, b.side);
}

/** Stricter than `isSameFace`, so that a large false candidate hides no small face within it. */
export function isSameSquare(a: FaceSquare, b: FaceSquare): boolean {
	const smaller = Math.min(a.side, b.side);
	return (
		distance(a.centre, b.centre) < 0.5 * smaller &&
		Math.max(a.side, b.side) < 2 * smaller
	);
}
