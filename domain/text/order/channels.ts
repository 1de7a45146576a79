import type { Cell } from "./cells";
import { insertionIndex, type Row } from "./rows";

/** A vertical strip of white space down the rows `from` up to `to`: a candidate for an XY-cut. */
export type Channel = { left: number; right: number; from: number; to: number };

type Gap = { left: number; right: number };
type OpenChannel = Channel & { twoSidedRows: number };

const CLOSED: Gap = { left: Infinity, right: -Infinity };
const MIN_TWO_SIDED_ROWS = 2;

// In line heights.
const MIN_DISPLAY_HEIGHT = 1.6;
const MAX_BOX_OVERLAP = 0.2;
const BLOCKED_WIDTH = 0.1;
const CLEAR_WIDTH = 0.5;

export function isDisplayType({ height }: Cell, lineHeight: number): boolean {
	return height > MIN_DISPLAY_HEIGHT * lineHeight;
}

/** The blank before a row's cell. A space in a headline is no gap, though it is as wide as a gutter. */
function gapBefore({ cells }: Row, index: number, lineHeight: number): Gap {
	const before = cells[index - 1];
	const after = cells[index];
	const gap = {
		left: before?.right ?? -Infinity,
		right: after?.left ?? Infinity,
	};
	const inHeadline =
		before &&
		after &&
		isDisplayType(before, lineHeight) &&
		isDisplayType(after, lineHeight) &&
		gap.right - gap.left < Math.min(before.height, after.height);
	return inHeadline ? CLOSED : gap;
}

/** Columns whose baselines are half a line apart fall in alternate rows, so the next row bounds the gap. */
function boundedBy(below: Row, gap: Gap): Gap {
	const { left } = below.cells[0];
	const { right } = below.cells[below.cells.length - 1];
	if (gap.left === -Infinity && right < gap.right)
		return { left: right, right: gap.right };
	if (gap.right === Infinity && left > gap.left)
		return { left: gap.left, right: left };
	return gap;
}

/** Engines pad their boxes, so the two sides of a narrow gutter may overlap a little. */
function isWideEnough(
	left: number,
	right: number,
	lineHeight: number,
): boolean {
	return right - left >= -MAX_BOX_OVERLAP * lineHeight;
}

function extendUpwards(
	channel: Channel,
	rows: Row[],
	lineHeight: number,
): void {
	while (channel.from > 0) {
		const row = rows[channel.from - 1];
		const gap = gapBefore(
			row,
			insertionIndex(row, (channel.left + channel.right) / 2),
			lineHeight,
		);
		const left = Math.max(channel.left, gap.left);
		const right = Math.min(channel.right, gap.right);
		if (!isWideEnough(left, right, lineHeight)) return;
		channel.left = left;
		channel.right = right;
		channel.from--;
	}
}

/** Narrows the open channels to one more row's gaps, and opens one in each gap that had none. */
function passThrough(
	open: OpenChannel[],
	rows: Row[],
	index: number,
	lineHeight: number,
): OpenChannel[] {
	const row = rows[index];
	const below = rows[index + 1];
	const to = index + 1;
	const passed: OpenChannel[] = [];
	let first = 0;
	for (let at = 0; at <= row.cells.length; at++) {
		let gap = gapBefore(row, at, lineHeight);
		if (!isWideEnough(gap.left, gap.right, lineHeight)) continue;
		if (below && below.top < row.bottom) gap = boundedBy(below, gap);
		const twoSided = gap.right - gap.left < Infinity ? 1 : 0;
		while (
			first < open.length &&
			!isWideEnough(gap.left, open[first].right, lineHeight)
		)
			first++;
		const passedBefore = passed.length;
		for (
			let each = first;
			each < open.length &&
			isWideEnough(open[each].left, gap.right, lineHeight);
			each++
		) {
			const channel = open[each];
			const left = Math.max(channel.left, gap.left);
			const right = Math.min(channel.right, gap.right);
			// A wide channel ends at a line that nearly blocks it, since narrowing would shift its centre.
			if (
				right - left < BLOCKED_WIDTH * lineHeight &&
				channel.right - channel.left > CLEAR_WIDTH * lineHeight
			)
				continue;
			channel.to = to;
			passed.push({
				left,
				right,
				from: channel.from,
				to,
				twoSidedRows: channel.twoSidedRows + twoSided,
			});
		}
		if (twoSided && passed.length === passedBefore)
			passed.push({
				left: gap.left,
				right: gap.right,
				from: index,
				to,
				twoSidedRows: 1,
			});
	}
	return passed;
}

/** Every channel with text on both sides, found in one sweep down the rows. */
export function findChannels(rows: Row[], lineHeight: number): Channel[] {
	const ended: OpenChannel[] = [];
	let open: OpenChannel[] = [];
	for (let index = 0; index < rows.length; index++) {
		const passed = passThrough(open, rows, index, lineHeight);
		for (const channel of open) if (channel.to === index) ended.push(channel);
		open = passed;
	}
	const channels = ended
		.concat(open)
		.filter(({ twoSidedRows }) => twoSidedRows >= MIN_TWO_SIDED_ROWS);
	for (const channel of channels) extendUpwards(channel, rows, lineHeight);
	return channels;
}
