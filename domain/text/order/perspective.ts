import { clamp } from "../../geometry";
import { median, weightedMedian } from "../statistics";
import type { Cell } from "./cells";

/** Lines that are parallel on paper converge in a photo: slope = base + gradient × offset. */
type SlopeModel = { base: number; gradient: number };
type SlopeSample = { offset: number; slope: number; weight: number };

/** Slopes further than this from the fit count for less and less. */
const SLOPE_NOISE = 0.03;
/** The far side of a page is never taken to be under a third of the near side's size. */
const MAX_FORESHORTENING = 0.5;
const MIN_MARGIN_LINES = 4;
/** Regularises the fit, as a share of the text's reach from its centre. */
const RIDGE = 0.04;
/** Bounds the work for each line on a page of scattered labels. */
const MAX_OPEN_MARGINS = 30;

// The lines of one margin, in line heights.
const MIN_LINE_LENGTH = 5;
const MAX_MARGIN_GAP = 5;
const MARGIN_TOLERANCE = 0.6;

/** Iteratively reweighted least squares with Cauchy weights, so that stray slopes count for little. */
function fitSlopes(samples: SlopeSample[], reach: number): SlopeModel {
	let base = weightedMedian(
		samples.map(({ slope, weight }) => ({ value: slope, weight })),
	);
	let gradient = 0;
	for (const noise of [3 * SLOPE_NOISE, SLOPE_NOISE, SLOPE_NOISE / 2]) {
		let total = 0;
		let offsets = 0;
		let slopes = 0;
		let squares = 0;
		let products = 0;
		for (const { offset, slope, weight } of samples) {
			const residual = (slope - base - gradient * offset) / noise;
			const robustWeight = weight / (1 + residual * residual);
			total += robustWeight;
			offsets += robustWeight * offset;
			slopes += robustWeight * slope;
			squares += robustWeight * offset * offset;
			products += robustWeight * offset * slope;
		}
		if (total === 0) break;
		// The ridge term keeps samples that lie close together from implying a steep gradient.
		const variance =
			squares - (offsets * offsets) / total + total * (RIDGE * reach) ** 2;
		const limit = MAX_FORESHORTENING / reach;
		gradient = clamp(
			(products - (offsets * slopes) / total) / variance,
			-limit,
			limit,
		);
		base = (slopes - gradient * offsets) / total;
	}
	return { base, gradient };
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
	const samples = cells.map(({ left, right, middle, slope }) => ({
		offset: middle - (slope * (left + right)) / 2,
		slope,
		weight: (right - left) ** 2,
	}));
	const { base, gradient } = fitSlopes(samples, reach.x);
	for (const cell of cells) {
		const x = (cell.left + cell.right) / 2;
		cell.middle = (cell.middle - base * x) / (1 + gradient * x);
		cell.height /= 1 + gradient * x;
		cell.left /= 1 + gradient * cell.left;
		cell.right /= 1 + gradient * cell.right;
	}
}

/** Runs of long lines that start one under another. */
function findMargins(cells: Cell[]): Cell[][] {
	const margins: Cell[][] = [];
	let open: Cell[][] = [];
	const long = cells
		.filter(
			({ left, right, height }) => right - left > MIN_LINE_LENGTH * height,
		)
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
				drop < MAX_MARGIN_GAP * height &&
				Math.abs(left - last.left - lean * drop) < MARGIN_TOLERANCE * height
			);
		});
		if (margin) {
			margin.push(cell);
			continue;
		}
		open = open
			.filter(
				(run) => middle - run[run.length - 1].middle < MAX_MARGIN_GAP * height,
			)
			.slice(-MAX_OPEN_MARGINS);
		open.push([cell]);
		margins.push(open[open.length - 1]);
	}
	return margins.filter(({ length }) => length >= MIN_MARGIN_LINES);
}

function marginSample(margin: Cell[]): SlopeSample {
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

function straightenMargins(cells: Cell[]): void {
	const reach = centre(cells);
	const { base, gradient } = fitSlopes(
		findMargins(cells).map(marginSample),
		reach.y,
	);
	for (const cell of cells) {
		const scale = 1 + gradient * cell.middle;
		cell.left = (cell.left - base * cell.middle) / scale;
		cell.right = (cell.right - base * cell.middle) / scale;
		cell.height /= scale * scale;
		cell.middle /= scale;
	}
}

/** Moves the cells to where they would be in a flat scan: lines level, margins vertical. */
export function undoPerspective(cells: Cell[]): void {
	levelLines(cells);
	straightenMargins(cells);
}
