import { type Box, clamp, type Point, type Size } from "../geometry";

function overlap(a: Box, b: Box): number {
	const shared = (axis: 0 | 1) =>
		Math.max(
			0,
			Math.min(a[axis] + a[axis + 2], b[axis] + b[axis + 2]) -
				Math.max(a[axis], b[axis]),
		);
	return shared(0) * shared(1);
}

/** The centre of each box's number badge: beside its box, where it covers least of any box or other badge. */
export function placeBadges(
	boxes: Box[],
	radius: number,
	image: Size,
): Point[] {
	const occupied = [...boxes];
	const square = ({ x, y }: Point): Box => [
		x - radius,
		y - radius,
		2 * radius,
		2 * radius,
	];
	const covered = (centre: Point) =>
		occupied.reduce((sum, box) => sum + overlap(square(centre), box), 0);
	return boxes.map(([left, top, width, height]) => {
		const best = [
			{ x: left + width / 2, y: top + height + radius },
			{ x: left + width / 2, y: top - radius },
			{ x: left - radius, y: top + height / 2 },
			{ x: left + width + radius, y: top + height / 2 },
			{ x: left - radius, y: top - radius },
		]
			.map(({ x, y }) => ({
				x: clamp(x, radius, image.width - radius),
				y: clamp(y, radius, image.height - radius),
			}))
			.reduce((a, b) => (covered(b) < covered(a) - 1e-6 ? b : a));
		occupied.push(square(best));
		return best;
	});
}
