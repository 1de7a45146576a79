import type { Point, Size } from "@/domain/geometry";
import { bow, commonAngle, pointIn, type Strip } from "./strip";

/** The detector's chances, 0 to 255, with `scale` image pixels to a cell. */
export type TextMap = Size & { chances: Uint8Array; scale: number };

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
	return regions.map(({ cells, centre, angle, length, height }) => {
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
}

function connectedRegions({ chances, width }: TextMap): Point[][] {
	const unvisited = chances.slice();
	const threshold = 255 * CORE_CHANCE;
	const regions: Point[][] = [];
	for (let start = 0; start < unvisited.length; start++) {
		if (unvisited[start] < threshold) continue;
		const cells: number[] = [];
		let total = 0;
		const visit = (at: number) => {
			if (at < 0 || at >= unvisited.length || unvisited[at] < threshold) return;
			total += unvisited[at];
			unvisited[at] = 0;
			cells.push(at);
		};
		visit(start);
		for (const at of cells) {
			if (at % width > 0) visit(at - 1);
			if (at % width < width - 1) visit(at + 1);
			visit(at - width);
			visit(at + width);
		}
		if (cells.length >= MIN_CELLS && total >= 255 * MEAN_CHANCE * cells.length)
			regions.push(
				cells.map((at) => ({
					x: (at % width) + 0.5,
					y: Math.floor(at / width) + 0.5,
				})),
			);
	}
	return regions;
}

function meanOf<Item>(items: Item[], measure: (item: Item) => number): number {
	return items.reduce((sum, item) => sum + measure(item), 0) / items.length;
}

/** The rectangle with the same second moments as the cells. */
function mainAxis(cells: Point[]) {
	const centre = {
		x: meanOf(cells, ({ x }) => x),
		y: meanOf(cells, ({ y }) => y),
	};
	const xx = meanOf(cells, ({ x }) => (x - centre.x) ** 2);
	const yy = meanOf(cells, ({ y }) => (y - centre.y) ** 2);
	const xy = meanOf(cells, ({ x, y }) => (x - centre.x) * (y - centre.y));
	const difference = Math.hypot(xx - yy, 2 * xy);
	return {
		centre,
		angle: Math.atan2(2 * xy, xx - yy) / 2,
		length: Math.sqrt(6 * (xx + yy + difference) + 1),
		height: Math.sqrt(6 * (xx + yy - difference) + 1),
	};
}

function fitStrip(cells: Point[], centre: Point, angle: number): Strip {
	const cos = Math.cos(angle);
	const sin = Math.sin(angle);
	const turned = cells.map(({ x, y }) => ({
		along: (x - centre.x) * cos + (y - centre.y) * sin,
		down: (y - centre.y) * cos - (x - centre.x) * sin,
	}));
	const first = turned.reduce((least, { along }) => Math.min(least, along), 0);
	const last = turned.reduce((most, { along }) => Math.max(most, along), 0);
	const length = last - first + 1;
	const middle = (first + last) / 2;
	const curve = (along: number) => bow((along - middle) / length);
	const sag =
		length * length > MIN_CURLED_ELONGATION * cells.length
			? meanOf(turned, ({ along, down }) => down * curve(along)) /
				meanOf(turned, ({ along }) => curve(along) ** 2)
			: 0;
	// From the spread and not the extremes, which one stray cell would move.
	const height = Math.sqrt(
		12 * meanOf(turned, ({ along, down }) => (down - sag * curve(along)) ** 2) +
			1,
	);
	const strip = { centre, length, height, angle, sag: 0 };
	return { ...strip, centre: pointIn(strip, middle, 0), sag };
}
