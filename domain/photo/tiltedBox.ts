import {
	type Box,
	boxAround,
	cornersOf,
	type Point,
	type Quad,
	type Size,
} from "../geometry";

/** A rectangle by its centre, turned clockwise by `angle` radians. */
export type TiltedBox = Point & Size & { angle: number };

function rotated({ x, y }: Point, angle: number): Point {
	const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
	return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The rectangle round some lines of print, running the way that they are read. */
export function tiltedBoxAround(quads: Quad[]): TiltedBox {
	let [across, down] = [0, 0];
	for (const [topLeft, topRight, bottomRight, bottomLeft] of quads) {
		across += topRight.x - topLeft.x + bottomRight.x - bottomLeft.x;
		down += topRight.y - topLeft.y + bottomRight.y - bottomLeft.y;
	}
	const angle = Math.atan2(down, across);
	const [left, top, width, height] = boxAround(
		quads.flat().map((corner) => rotated(corner, -angle)),
	);
	const centre = rotated({ x: left + width / 2, y: top + height / 2 }, angle);
	return { ...centre, width, height, angle };
}

/** The point at these fractions of the box's own width and height. */
export function pointIn(box: TiltedBox, across: number, down: number): Point {
	const offset = rotated(
		{ x: (across - 0.5) * box.width, y: (down - 0.5) * box.height },
		box.angle,
	);
	return { x: box.x + offset.x, y: box.y + offset.y };
}

export function padded(box: TiltedBox, margin: number): TiltedBox {
	return {
		...box,
		width: box.width + 2 * margin,
		height: box.height + 2 * margin,
	};
}

export function boundsOf(boxes: TiltedBox[]): Box {
	const unitCorners = cornersOf([0, 0, 1, 1]);
	return boxAround(
		boxes.flatMap((box) => unitCorners.map(({ x, y }) => pointIn(box, x, y))),
	);
}

/** The index of the box nearest a point and within `reach` of it. Where boxes overlap, the nearest centre line wins. */
export function nearestBox(
	boxes: TiltedBox[],
	point: Point,
	reach: number,
): number | undefined {
	const [nearest] = boxes
		.map((box, index) => {
			const { x, y } = rotated(
				{ x: point.x - box.x, y: point.y - box.y },
				-box.angle,
			);
			const distance = Math.hypot(
				Math.max(0, Math.abs(x) - box.width / 2),
				Math.max(0, Math.abs(y) - box.height / 2),
			);
			// Adding the height lets a small box win inside a large one.
			return { index, distance, offCentre: Math.abs(y) + box.height / 2 };
		})
		.filter(({ distance }) => distance <= reach)
		.sort((a, b) => a.distance - b.distance || a.offCentre - b.offCentre);
	return nearest?.index;
}
