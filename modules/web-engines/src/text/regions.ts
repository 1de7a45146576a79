// DB (Differentiable Binarization) post-processing: threshold the detector's map, take its
// connected components, and unclip each to the size of its line.
import { clamp, type Size } from "@/domain/geometry";
import { type Cells, connectedComponents } from "./components";
import { fitStrip, mainAxis } from "./fitStrip";
import {
	commonAngle,
	contains,
	elongation,
	offsetIn,
	pointIn,
	type Strip,
} from "./strip";

/** The detector's probabilities, 0 to 255, with `scale` image pixels to a cell. */
export type ProbabilityMap = Size & {
	probabilities: Uint8Array;
	scale: number;
};

type Region = { cells: Cells; strip: Strip };

/** A region that joins several lines is parted at the next of these probabilities. */
const CELL_THRESHOLDS = [0.3, 0.7, 0.93, 0.99];
/** One line fills its strip, while lines that touch leave this share or less of theirs filled. */
const TOUCHING_FILL = 0.72;
const REGION_THRESHOLD = 0.6;
const MIN_CELLS = 9;
/** A region rounder than this has no direction of its own, and takes the page's. */
const MIN_ELONGATION = 2.5;
const SQUARE = 1.5;
/** The detector marks a line shrunk by this multiple of its area over its perimeter. */
const UNCLIP_RATIO = 2.3;
/** Ends get more, for the hyphens and stops that the detector leaves out. */
const END_MARGIN = 1.2;
/** Pieces of one line differ by no more than this in height. */
const MAX_HEIGHT_RATIO = 1.8;
/** In line heights: how far out of line the ends of two pieces may be. */
const MAX_STEP = 0.3;

/** A strip around each line that the map shows, in image pixels. No line crosses one of the `cuts`. */
export function findStrips(map: ProbabilityMap, cuts: Strip[] = []): Strip[] {
	const components = lineComponents(map, cuts);
	const pageAngle = commonAngle(components.map(mainAxis));
	const regionOf = (cells: Cells): Region => {
		const axis = mainAxis(cells);
		const angle = elongation(axis) > MIN_ELONGATION ? axis.angle : pageAngle;
		const core = fitStrip(cells, axis.centre, angle);
		return { cells, strip: unclip(core, map.scale) };
	};

	// Pieces of a line whose strips overlap would each read the letters that they share.
	const lines: Region[] = [];
	const waiting = components.map(regionOf);
	for (const region of waiting) {
		const at = lines.findIndex(({ strip }) => meet(strip, region.strip, cuts));
		if (at < 0) lines.push(region);
		else
			waiting.push(
				regionOf(joined(lines.splice(at, 1)[0].cells, region.cells)),
			);
	}
	const strips = lines.map(({ strip }) => strip);
	return strips.filter(
		(strip) => !strips.some((line) => isFragmentOf(line, strip)),
	);
}

function joined(first: Cells, second: Cells): Cells {
	const cells = new Float32Array(first.length + second.length);
	cells.set(first);
	cells.set(second, first.length);
	return cells;
}

function unclip(core: Strip, scale: number): Strip {
	const { centre, length, height, angle, centreLine } = core;
	const margin = (UNCLIP_RATIO * length * height) / (length + height);
	return {
		centre: { x: centre.x * scale, y: centre.y * scale },
		length: (length + margin * END_MARGIN) * scale,
		height: (height + margin) * scale,
		angle,
		centreLine: centreLine?.map((drop) => drop * scale),
	};
}

/** Whether an end of the shorter strip runs into the longer one, in line with it. */
function meet(a: Strip, b: Strip, cuts: Strip[]): boolean {
	if (a.length < b.length) return meet(b, a, cuts);
	const reach = (a.length + b.length) / 2;
	const height = Math.max(a.height, b.height);
	if (
		Math.abs(a.centre.x - b.centre.x) > reach ||
		Math.abs(a.centre.y - b.centre.y) > reach ||
		height > MAX_HEIGHT_RATIO * Math.min(a.height, b.height) ||
		Math.abs(Math.sin(a.angle - b.angle)) > 0.4
	)
		return false;
	return [-0.5, 0.5].some((side) => {
		const end = pointIn(b, side * b.length, 0);
		const { along, down } = offsetIn(a, end);
		return (
			Math.abs(along) < a.length / 2 &&
			Math.abs(down) < MAX_STEP * height &&
			!cuts.some((cut) => contains(cut, end))
		);
	});
}

/** A piece that broke off a line's edge, and would be read as nonsense. */
function isFragmentOf(line: Strip, piece: Strip): boolean {
	if (piece.length * 2 > line.length || piece.height > line.height)
		return false;
	const { along, down } = offsetIn(line, piece.centre);
	// A square region may be an icon, whose margin takes in its caption.
	const reach = line.height / (elongation(line) < SQUARE ? 3 : 2);
	return (
		Math.abs(along) < (line.length - piece.length) / 2 + line.height / 4 &&
		Math.abs(down) < reach
	);
}

/** A copy of the probabilities, cleared under each cut. */
function withCuts(map: ProbabilityMap, cuts: Strip[]): Uint8Array {
	const { width, height, scale } = map;
	const probabilities = map.probabilities.slice();
	const step = scale / 2;
	for (const cut of cuts)
		for (let along = -cut.length / 2; along <= cut.length / 2; along += step)
			for (let down = -cut.height / 2; down <= cut.height / 2; down += step) {
				const { x, y } = pointIn(cut, along, down);
				const row = clamp(Math.floor(y / scale), 0, height - 1);
				probabilities[
					row * width + clamp(Math.floor(x / scale), 0, width - 1)
				] = 0;
			}
	return probabilities;
}

function joinsLines(cells: Cells): boolean {
	const { centre, angle } = mainAxis(cells);
	const core = fitStrip(cells, centre, angle);
	return (
		elongation(core) > MIN_ELONGATION &&
		cells.length / 2 < TOUCHING_FILL * core.length * core.height
	);
}

function lineComponents(map: ProbabilityMap, cuts: Strip[]): Cells[] {
	const found: Cells[] = [];
	let remaining = withCuts(map, cuts);
	for (const threshold of CELL_THRESHOLDS) {
		const components = connectedComponents(
			remaining,
			map.width,
			255 * threshold,
			{ minMean: 255 * REGION_THRESHOLD, minCells: MIN_CELLS },
		);
		const touching =
			threshold === CELL_THRESHOLDS.at(-1) ? [] : components.filter(joinsLines);
		found.push(...components.filter((cells) => !touching.includes(cells)));
		if (touching.length === 0) break;
		remaining = new Uint8Array(remaining.length);
		for (const cells of touching)
			for (let at = 0; at < cells.length; at += 2) {
				const cell = (cells[at + 1] | 0) * map.width + (cells[at] | 0);
				remaining[cell] = map.probabilities[cell];
			}
	}
	return found;
}
