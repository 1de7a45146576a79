import type { Point } from "@/domain/geometry";
import type { Cells } from "./components";
import { pointIn, type Strip } from "./strip";

/** In region thicknesses. Closer knots would follow single ascenders and descenders. */
const KNOT_SPACING = 7;
const MIN_SEGMENTS = 2;

/** The rectangle with the same second moments as the cells. */
export function mainAxis(cells: Cells): Strip {
	const count = cells.length / 2;
	let [x, y, xx, yy, xy] = [0, 0, 0, 0, 0];
	for (let at = 0; at < cells.length; at += 2) {
		x += cells[at];
		y += cells[at + 1];
		xx += cells[at] * cells[at];
		yy += cells[at + 1] * cells[at + 1];
		xy += cells[at] * cells[at + 1];
	}
	const centre = { x: x / count, y: y / count };
	const spreadX = xx / count - centre.x ** 2;
	const spreadY = yy / count - centre.y ** 2;
	const shear = 2 * (xy / count - centre.x * centre.y);
	const difference = Math.hypot(spreadX - spreadY, shear);
	return {
		centre,
		angle: Math.atan2(shear, spreadX - spreadY) / 2,
		length: Math.sqrt(6 * (spreadX + spreadY + difference) + 1),
		height: Math.sqrt(6 * (spreadX + spreadY - difference) + 1),
	};
}

/** Local linear regression of `downs` at each knot. `positions` run from 0 to `segments`. */
function fitCentreLine(
	positions: Float32Array,
	downs: Float32Array,
	segments: number,
): number[] {
	const sums = Array.from({ length: segments + 1 }, () => new Float64Array(5));
	for (let at = 0; at < positions.length; at++) {
		const first = Math.floor(positions[at]);
		for (let knot = first; knot <= first + 1; knot++) {
			const offset = positions[at] - knot;
			const weight = 1 - Math.abs(offset);
			sums[knot][0] += weight;
			sums[knot][1] += weight * offset;
			sums[knot][2] += weight * offset * offset;
			sums[knot][3] += weight * downs[at];
			sums[knot][4] += weight * downs[at] * offset;
		}
	}
	return sums.map(([count, x, xx, y, xy]) => {
		// A little ridge keeps the slope from running away at a line's rounded end.
		const spread = xx + 0.01 * count;
		return count && (y * spread - x * xy) / (count * spread - x * x);
	});
}

/** The strip that runs through the cells at `angle`, following them where the line curls or is creased. */
export function fitStrip(cells: Cells, centre: Point, angle: number): Strip {
	const count = cells.length / 2;
	const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
	const alongs = new Float32Array(count);
	const downs = new Float32Array(count);
	let [first, last] = [0, 0];
	for (let at = 0; at < count; at++) {
		const x = cells[2 * at] - centre.x;
		const y = cells[2 * at + 1] - centre.y;
		alongs[at] = x * cos + y * sin;
		downs[at] = y * cos - x * sin;
		first = Math.min(first, alongs[at] - 0.5);
		last = Math.max(last, alongs[at] + 0.5);
	}
	const length = last - first;
	const thickness = count / length;
	const segments = Math.round(length / (KNOT_SPACING * thickness));
	const positions = alongs.map(
		(along) => (segments * (along - first)) / length,
	);
	const centreLine =
		segments < MIN_SEGMENTS
			? undefined
			: fitCentreLine(positions, downs, segments);

	// The height comes from the spread around the centre line, as one stray cell would move the extremes.
	let squares = 0;
	for (let at = 0; at < count; at++) {
		const knot = Math.floor(positions[at]);
		const share = positions[at] - knot;
		const middle = centreLine
			? centreLine[knot] * (1 - share) + centreLine[knot + 1] * share
			: 0;
		squares += (downs[at] - middle) ** 2;
	}
	const height = Math.sqrt((12 * squares) / count + 1);
	const strip = { centre, length, height, angle };
	return {
		...strip,
		centre: pointIn(strip, (first + last) / 2, 0),
		centreLine,
	};
}
