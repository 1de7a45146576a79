import { clamp, type Point, type Quad, type Size } from "@/domain/geometry";
import { weightedMedian } from "@/domain/text/statistics";

/** A turned rectangle around one line. */
export type Strip = {
	centre: Point;
	length: number;
	height: number;
	/** The way it reads, in radians clockwise. */
	angle: number;
	/** How far below the axis the print runs, at even steps from end to end. Absent if it is straight. */
	centreLine?: number[];
	/** How many times wider than usual the recognizer sees it. */
	stretch?: number;
	/** Ink that the detector did not take for print. It counts only if it reads beyond doubt. */
	tentative?: boolean;
	/** A dot leader runs into its start, so a dot there is no decimal point. */
	afterLeader?: boolean;
	/** A dot leader runs on from its end, so a dot there is no full stop. */
	beforeLeader?: boolean;
};

export const QUARTER_TURN = Math.PI / 2;

export const elongation = ({ length, height }: Strip) => length / height;

/** The median, weighted by the number of letters that each line may hold. */
export const usualHeight = (strips: Strip[]) =>
	weightedMedian(
		strips.map((strip) => ({ value: strip.height, weight: elongation(strip) })),
	);

export function stripOver({ width, height }: Size): Strip {
	const centre = { x: width / 2, y: height / 2 };
	return { centre, length: width, height, angle: 0 };
}

function centreLineAt({ centreLine, length }: Strip, along: number): number {
	if (!centreLine) return 0;
	const position = clamp(along / length + 0.5, 0, 1) * (centreLine.length - 1);
	const knot = Math.min(Math.floor(position), centreLine.length - 2);
	const rise = centreLine[knot + 1] - centreLine[knot];
	return centreLine[knot] + rise * (position - knot);
}

/** The point `along` the line and `down` from its middle, both in pixels from the centre. */
export function pointIn(strip: Strip, along: number, down: number): Point {
	const cos = Math.cos(strip.angle);
	const sin = Math.sin(strip.angle);
	const drop = down + centreLineAt(strip, along);
	return {
		x: strip.centre.x + along * cos - drop * sin,
		y: strip.centre.y + along * sin + drop * cos,
	};
}

/** The inverse of `pointIn`. */
export function offsetIn(
	strip: Strip,
	point: Point,
): { along: number; down: number } {
	const cos = Math.cos(strip.angle);
	const sin = Math.sin(strip.angle);
	const x = point.x - strip.centre.x;
	const y = point.y - strip.centre.y;
	const along = x * cos + y * sin;
	return { along, down: y * cos - x * sin - centreLineAt(strip, along) };
}

export function contains(strip: Strip, point: Point): boolean {
	const { along, down } = offsetIn(strip, point);
	return (
		Math.abs(along) < strip.length / 2 && Math.abs(down) < strip.height / 2
	);
}

/** The same line, cut or lengthened to run between two distances from its centre. */
export function stripBetween(strip: Strip, from: number, to: number): Strip {
	const { centreLine } = strip;
	return {
		...strip,
		centre: pointIn({ ...strip, centreLine: undefined }, (from + to) / 2, 0),
		length: to - from,
		centreLine: centreLine?.map((_, knot) =>
			centreLineAt(
				strip,
				from + ((to - from) * knot) / (centreLine.length - 1),
			),
		),
	};
}

export function stripCorners(strip: Strip): Quad {
	const straight = { ...strip, centreLine: undefined };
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
	const { length, height, centreLine } = strip;
	if (quarters % 4 === 0) return { ...strip, angle };
	if (quarters % 2 !== 0)
		return {
			...strip,
			angle,
			length: height,
			height: length,
			centreLine: undefined,
		};
	const reversed = centreLine?.map((drop) => -drop).reverse();
	return { ...strip, angle, centreLine: reversed };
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
