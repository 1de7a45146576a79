export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
/** Left, top, width and height in pixels. */
export type Box = [number, number, number, number];
/** Clockwise from the top left of the text as it is read, however the image is turned. */
export type Quad = [Point, Point, Point, Point];
/** Degrees clockwise. */
export type Turn = 0 | 90 | 180 | 270;

export function clamp(value: number, low: number, high: number): number {
	return Math.min(high, Math.max(low, value));
}

export function boxAround(points: Point[]): Box {
	let left = Infinity;
	let top = Infinity;
	let right = -Infinity;
	let bottom = -Infinity;
	for (const { x, y } of points) {
		left = Math.min(left, x);
		top = Math.min(top, y);
		right = Math.max(right, x);
		bottom = Math.max(bottom, y);
	}
	return [left, top, right - left, bottom - top];
}

export function cornersOf([x, y, width, height]: Box): Quad {
	return [
		{ x, y },
		{ x: x + width, y },
		{ x: x + width, y: y + height },
		{ x, y: y + height },
	];
}

/** Engines report boxes that pass the edge; stored boxes are whole pixels inside the image. */
export function boxWithin([x, y, width, height]: Box, image: Size): Box {
	const left = clamp(Math.round(x), 0, image.width);
	const top = clamp(Math.round(y), 0, image.height);
	const right = clamp(Math.round(x + width), left, image.width);
	const bottom = clamp(Math.round(y + height), top, image.height);
	return [left, top, right - left, bottom - top];
}

export function turnedSize({ width, height }: Size, turn: Turn): Size {
	return turn % 180 === 0
		? { width, height }
		: { width: height, height: width };
}
