import type { Point, Quad } from "@/domain/geometry";

/** A turned rectangle around one line. `angle` is the way it reads, in radians clockwise. */
export type Strip = {
	centre: Point;
	length: number;
	height: number;
	angle: number;
};

/** The point `along` the line and `down` from its middle, both in pixels from the centre. */
export function pointIn(strip: Strip, along: number, down: number): Point {
	const cos = Math.cos(strip.angle);
	const sin = Math.sin(strip.angle);
	return {
		x: strip.centre.x + along * cos - down * sin,
		y: strip.centre.y + along * sin + down * cos,
	};
}

export function stripCorners(strip: Strip): Quad {
	const along = strip.length / 2;
	const down = strip.height / 2;
	return [
		pointIn(strip, -along, -down),
		pointIn(strip, along, -down),
		pointIn(strip, along, down),
		pointIn(strip, -along, down),
	];
}

/** The same rectangle, read after `quarters` clockwise quarter turns. */
export function turnStrip(strip: Strip, quarters: number): Strip {
	const angle = strip.angle + (quarters * Math.PI) / 2;
	return quarters % 2 === 0
		? { ...strip, angle }
		: { ...strip, angle, length: strip.height, height: strip.length };
}

/** The same rectangle, read the way that is nearest to `angle`. */
export function facing(strip: Strip, angle: number): Strip {
	return turnStrip(strip, Math.round((angle - strip.angle) / (Math.PI / 2)));
}
