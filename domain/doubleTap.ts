import type { Point } from "./geometry";

export const DOUBLE_TAP_MS = 400;
/** Less than the distance between the centres of two neighbouring targets. */
export const FINGER_WIDTH = 36;

export type Tap = Point & { time: number };

export function isDoubleTap(first: Tap, second: Tap): boolean {
	return (
		second.time - first.time < DOUBLE_TAP_MS &&
		Math.hypot(second.x - first.x, second.y - first.y) <= FINGER_WIDTH
	);
}
