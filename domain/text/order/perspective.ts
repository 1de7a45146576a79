import { clamp } from "../../geometry";
import { median, weightedMedian } from "../statistics";
import type { Cell } from "./cells";

/** Lines that are parallel on paper fan out in a photo: slope = base + spread × offset. */
type Fan = { base: number; spread: number };
type Ray = { offset: number; slope: number; weight: number };

/** Slopes further than this from the fit count for less and less. */
const SLOPE_NOISE = 0.03;
/** The far side of a page is never taken to be under a third of the near side's size. */
const MOST_FORESHORTENING = 0.5;
const SHORTEST_MARGIN = 4;

function fitFan(rays: Ray[], reach: number): Fan {
	let base = weightedMedian(
		rays.map(({ slope, weight }) => ({ value: slope, weight })),
	);
	let spread = 0;
	for (const noise of [3 * SLOPE_NOISE, SLOPE_NOISE, SLOPE_NOISE / 2]) {
		let total = 0;
		let offsets = 0;
		let slopes = 0;
		let squares = 0;
		let products = 0;
		for (const { offset, slope, weight } of rays) {
			const miss = (slope - base - spread * offset) / noise;
			const trust = weight / (1 + miss * miss);
			total += trust;
			offsets += trust * offset;
			slopes += trust * slope;
			squares += trust * offset * offset;
			products += trust * offset * slope;
		}
		if (total === 0) break;
		// The last term keeps rays that lie close together from implying a wild fan.
		const variance =
			squares - (offsets * offsets) / total + total * (0.04 * reach) ** 2;
		const limit = MOST_FORESHORTENING / reach;
		spread = clamp(
			(products - (offsets * slopes) / total) / variance,
			-limit,
			limit,
		);
		base = (slopes - spread * offsets) / total;
	}
	return { base, spread };
}

/** Moves the origin to the middle of the text, and gives how far the text reaches from it. */
function centre(cells: Cell[]): { x: number; y: number } {
	let left = Infinity;
	let right = -Infinity;
	let top = Infinity;
	let bottom = -Infinity;
	for (const cell of cells) {
		if (cell.left < left) left = cell.left;
		if (cell.right > right) right = cell.right;
		if (cell.middle < top) top = cell.middle;
		if (cell.middle > bottom) bottom = cell.middle;
	}
	const x = (left + right) / 2;
	const y = (top + bottom) / 2;
	for (const cell of cells) {
		cell.left -= x;
		cell.right -= x;
		cell.middle -= y;
	}
	return { x: right - x + 1, y: bottom - y + 1 };
}

function levelLines(cells: Cell[]): void {
	const reach = centre(cells);
	const rays = cells.map(({ left, right, middle, slope }) => ({
		offset: middle - (slope * (left + right)) / 2,
		slope,
		weight: (right - left) ** 2,
	}));
	const { base, spread } = fitFan(rays, reach.x);
	for (const cell of cells) {
		const x = (cell.left + cell.right) / 2;
		cell.middle = (cell.middle - base * x) / (1 + spread * x);
		cell.height /= 1 + spread * x;
		cell.left /= 1 + spread * cell.left;
		cell.right /= 1 + spread * cell.right;
	}
}

/** Runs of long lines that start one under another. */
function findMargins(cells: Cell[]): Cell[][] {
	const margins: Cell[][] = [];
	let open: Cell[][] = [];
	const long = cells
		.filter(({ left, right, height }) => right - left > 5 * height)
		.sort((a, b) => a.middle - b.middle);
	for (const cell of long) {
		const { left, middle, height } = cell;
		const margin = open.find((run) => {
			const last = run[run.length - 1];
			const drop = middle - last.middle;
			const lean =
				(last.left - run[0].left) / (last.middle - run[0].middle + height);
			return (
				drop > height / 2 &&
				drop < 5 * height &&
				Math.abs(left - last.left - lean * drop) < 0.6 * height
			);
		});
		if (margin) {
			margin.push(cell);
			continue;
		}
		open = open
			.filter((run) => middle - run[run.length - 1].middle < 5 * height)
			.slice(-30);
		open.push([cell]);
		margins.push(open[open.length - 1]);
	}
	return margins.filter(({ length }) => length >= SHORTEST_MARGIN);
}

function rayAlong(margin: Cell[]): Ray {
	const half = Math.floor(margin.length / 2);
	const slope = median(
		margin
			.slice(half)
			.map(
				({ left, middle }, index) =>
					(left - margin[index].left) / (middle - margin[index].middle),
			),
	);
	const offset = median(
		margin.map(({ left, middle }) => left - slope * middle),
	);
	return { offset, slope, weight: margin.length ** 2 };
}

function plumbMargins(cells: Cell[]): void {
	const reach = centre(cells);
	const { base, spread } = fitFan(findMargins(cells).map(rayAlong), reach.y);
	for (const cell of cells) {
		const scale = 1 + spread * cell.middle;
		cell.left = (cell.left - base * cell.middle) / scale;
		cell.right = (cell.right - base * cell.middle) / scale;
		cell.height /= scale * scale;
		cell.middle /= scale;
	}
}

/** Moves the cells to where they would be in a flat scan: lines level, margins plumb. */
export function undoPerspective(cells: Cell[]): void {
	levelLines(cells);
	plumbMargins(cells);
}
