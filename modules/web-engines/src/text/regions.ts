import { clamp, type Point, type Size } from "@/domain/geometry";
import { bow, commonAngle, offsetIn, pointIn, type Strip } from "./strip";

/** The detector's chances, 0 to 255, with `scale` image pixels to a cell. */
export type TextMap = Size & { chances: Uint8Array; scale: number };

/** The x and y of each cell in turn. Flat, because the other workers wait while these are fitted. */
type Cells = Float32Array;

const CORE_CHANCE = 0.3;
const MEAN_CHANCE = 0.6;
const MIN_CELLS = 9;
/** A region rounder than this has no direction of its own, and takes the page's. */
const MIN_ELONGATION = 2.5;
const MIN_CURLED_ELONGATION = 12;
/** The detector marks a line shrunk by a multiple of its area over its perimeter. */
const GROWTH = 2.1;

/** A strip around each line that the map shows, in image pixels. */
export function findStrips(map: TextMap): Strip[] {
	const regions = connectedRegions(map).map((cells) => ({
		cells,
		...mainAxis(cells),
	}));
	const pageAngle = commonAngle(regions);
	const strips = regions.map(({ cells, centre, angle, length, height }) => {
		const core = fitStrip(
			cells,
			centre,
			length > MIN_ELONGATION * height ? angle : pageAngle,
		);
		const growth =
			(GROWTH * core.length * core.height) / (core.length + core.height);
		return {
			centre: { x: core.centre.x * map.scale, y: core.centre.y * map.scale },
			length: (core.length + growth) * map.scale,
			height: (core.height + growth) * map.scale,
			angle: core.angle,
			sag: core.sag * map.scale,
		};
	});
	return strips.filter(
		(strip) => !strips.some((line) => isSplinterOf(line, strip)),
	);
}

/** Clears the map under a strip, in place. */
export function erase(
	{ chances, width, height, scale }: TextMap,
	strip: Strip,
): void {
	const step = scale / 2;
	for (let along = -strip.length / 2; along <= strip.length / 2; along += step)
		for (let down = -strip.height / 2; down <= strip.height / 2; down += step) {
			const { x, y } = pointIn(strip, along, down);
			const column = clamp(Math.floor(x / scale), 0, width - 1);
			chances[clamp(Math.floor(y / scale), 0, height - 1) * width + column] = 0;
		}
}

/** A piece that broke off a line's edge, and would be read as nonsense. */
function isSplinterOf(line: Strip, piece: Strip): boolean {
	if (piece.length * 2 > line.length || piece.height > line.height)
		return false;
	const { along, down } = offsetIn(line, piece.centre);
	return (
		Math.abs(along) < (line.length - piece.length) / 2 + line.height / 4 &&
		Math.abs(down) < line.height / 2
	);
}

function connectedRegions({ chances, width }: TextMap): Cells[] {
	const unvisited = chances.slice();
	const threshold = Math.ceil(255 * CORE_CHANCE);
	const queue = new Int32Array(chances.length);
	const regions: Cells[] = [];
	let count = 0;
	let total = 0;
	const visit = (at: number) => {
		if (at < 0 || at >= unvisited.length || unvisited[at] < threshold) return;
		total += unvisited[at];
		unvisited[at] = 0;
		queue[count++] = at;
	};
	for (let start = 0; start < unvisited.length; start++) {
		if (unvisited[start] < threshold) continue;
		count = 0;
		total = 0;
		visit(start);
		for (let next = 0; next < count; next++) {
			const at = queue[next];
			if (at % width > 0) visit(at - 1);
			if (at % width < width - 1) visit(at + 1);
			visit(at - width);
			visit(at + width);
		}
		if (count < MIN_CELLS || total < 255 * MEAN_CHANCE * count) continue;
		const cells = new Float32Array(2 * count);
		for (let next = 0; next < count; next++) {
			cells[2 * next] = (queue[next] % width) + 0.5;
			cells[2 * next + 1] = Math.floor(queue[next] / width) + 0.5;
		}
		regions.push(cells);
	}
	return regions;
}

/** The rectangle with the same second moments as the cells. */
function mainAxis(cells: Cells) {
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

function fitStrip(cells: Cells, centre: Point, angle: number): Strip {
	const count = cells.length / 2;
	const cos = Math.cos(angle);
	const sin = Math.sin(angle);
	const along = (at: number) =>
		(cells[at] - centre.x) * cos + (cells[at + 1] - centre.y) * sin;
	let [first, last] = [0, 0];
	for (let at = 0; at < cells.length; at += 2) {
		first = Math.min(first, along(at));
		last = Math.max(last, along(at));
	}
	const length = last - first + 1;
	const middle = (first + last) / 2;

	// Least squares for the sag. The height comes from what is left, as one stray cell would move the extremes.
	let [downs, curves, both] = [0, 0, 0];
	for (let at = 0; at < cells.length; at += 2) {
		const down =
			(cells[at + 1] - centre.y) * cos - (cells[at] - centre.x) * sin;
		const curve = bow((along(at) - middle) / length);
		downs += down * down;
		curves += curve * curve;
		both += down * curve;
	}
	const sag =
		length * length > MIN_CURLED_ELONGATION * count ? both / curves : 0;
	const height = Math.sqrt((12 * (downs - sag * both)) / count + 1);
	const strip = { centre, length, height, angle, sag: 0 };
	return { ...strip, centre: pointIn(strip, middle, 0), sag };
}
