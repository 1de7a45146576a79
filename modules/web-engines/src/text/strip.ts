import type { Point, Quad } from "@/domain/geometry";

/** A turned rectangle around one line. */
export type Strip = {
	centre: Point;
	length: number;
	height: number;
	/** The way it reads, in radians clockwise. */
	angle: number;
	/** How far its ends hang below its middle, as on a curled page. */
	sag: number;
};

export const QUARTER_TURN = Math.PI / 2;

/** The point `along` the line and `down` from its middle, both in pixels from the centre. */
export function pointIn(strip: Strip, along: number, down: number): Point {
	const cos = Math.cos(strip.angle);
	const sin = Math.sin(strip.angle);
	const drop = down + strip.sag * bow(along / strip.length);
	return {
		x: strip.centre.x + along * cos - drop * sin,
		y: strip.centre.y + along * sin + drop * cos,
	};
}

/** Where a point lies from the strip's centre, leaving its sag aside. */
export function offsetIn(
	{ centre, angle }: Strip,
	point: Point,
): { along: number; down: number } {
	const x = point.x - centre.x;
	const y = point.y - centre.y;
	return {
		along: x * Math.cos(angle) + y * Math.sin(angle),
		down: y * Math.cos(angle) - x * Math.sin(angle),
	};
}

/** A parabola over -0.5..0.5 that rises by 1 at the ends and averages 0. */
export function bow(share: number): number {
	return 4 * share * share - 1 / 3;
}

export function stripCorners(strip: Strip): Quad {
	const straight = { ...strip, sag: 0 };
	const along = strip.length / 2;
	const down = strip.height / 2;
	return [
		pointIn(straight, -along, -down),
		pointIn(straight, along, -down),
		pointIn(straight, along, down),
		pointIn(straight, -along, down),
	];
}

/** The same rectangle, read after `quarters` clockwise quarter turns. */
export function turnStrip(strip: Strip, quarters: number): Strip {
	const angle = strip.angle + quarters * QUARTER_TURN;
	return quarters % 2 === 0
		? { ...strip, angle, sag: quarters % 4 === 0 ? strip.sag : -strip.sag }
		: { ...strip, angle, length: strip.height, height: strip.length, sag: 0 };
}

/** The same rectangle, read the way that is nearest to `angle`. */
export function facing(strip: Strip, angle: number): Strip {
	return turnStrip(strip, Math.round((angle - strip.angle) / QUARTER_TURN));
}

/** The direction that most of the length runs in, within a quarter turn of level. */
export function commonAngle(
	strips: Pick<Strip, "angle" | "length" | "height">[],
): number {
	const mean = (folds: number, angleOf: (angle: number) => number) => {
		let sin = 0;
		let cos = 0;
		for (const { angle, length, height } of strips) {
			const weight = Math.max(0, length - 1.5 * height);
			sin += weight * Math.sin(folds * angleOf(angle));
			cos += weight * Math.cos(folds * angleOf(angle));
		}
		return Math.atan2(sin, cos) / folds;
	};
	// Lines at right angles agree on the tilt, and then vote on which of them is the page's.
	const tilt = mean(4, (angle) => angle);
	const sideways =
		Math.abs(mean(2, (angle) => angle - tilt)) > QUARTER_TURN / 2;
	if (!sideways) return tilt;
	return tilt > 0 ? tilt - QUARTER_TURN : tilt + QUARTER_TURN;
}
