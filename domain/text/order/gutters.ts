import { endsSentence, startsInLowerCase } from "../cues";
import { count, median } from "../statistics";
import { type Channel, findChannels } from "./channels";
import {
	areColumns,
	areLevel,
	type Flanks,
	flanksOf,
	type Phrase,
	sideOf,
} from "./flanks";
import type { Row } from "./rows";

/** A channel that parts two columns. Its strength is the number of lines on its thinner side. */
export type Gutter = Channel & { strength: number };

/** Rows with no blank strip across the page between them. */
type Band = Flanks[];

/** In fewer rows than this, spaces between words line up by chance. */
const LONGEST_RIVER = 5;
const MARGINAL_ROWS = 2;

function isSpacedFrom(above: Row, row: Row, lineHeight: number): boolean {
	return row.top - above.bottom > 0.7 * lineHeight;
}

function splitBands(flanks: Flanks[], lineHeight: number): Band[] {
	const leading = median(
		flanks.slice(1).map(({ row }, index) => row.top - flanks[index].row.bottom),
	);
	const bands: Band[] = [];
	flanks.forEach((each, index) => {
		if (
			index === 0 ||
			each.row.top - flanks[index - 1].row.bottom >
				Math.max(0, leading) + 0.5 * lineHeight
		)
			bands.push([]);
		bands[bands.length - 1].push(each);
	});
	return bands;
}

function isProse({ text, wordy }: Phrase): boolean {
	return startsInLowerCase(text) || (wordy && endsSentence(text));
}

/** A running head or foot, as opposed to the columns' own headings or last lines. */
function isMarginal(band: Band, body: Band, end: "head" | "foot"): boolean {
	if (band.length > MARGINAL_ROWS) return false;
	const lefts = sideOf(band, "left");
	const rights = sideOf(band, "right");
	if (lefts.some(isProse) || rights.some(isProse)) return false;
	if (end === "foot" || rights.length === 0) return true;
	const column = sideOf(body, "right");
	const { left, right, height } = rights[0];
	const indent = left - median(column.map((phrase) => phrase.left));
	const shortfall = median(column.map((phrase) => phrase.right)) - right;
	return Math.abs(indent) > height && Math.abs(indent - shortfall) > 3 * height;
}

/** A table across the page, which happens to have a gap where the gutter runs. */
function isTable(band: Band): boolean {
	const across = count(
		band,
		({ left, right }) =>
			left && right && !left.wordy && !right.wordy && areLevel(left, right),
	);
	return across >= Math.max(3, 0.7 * band.length) && !areColumns(band);
}

/** A large heading with the page to itself starts a new set of columns, however short it is. */
function opensSection(
	[{ left, right }, next]: Band,
	lineHeight: number,
): boolean {
	if (!left || right || left.height < 1.3 * lineHeight) return false;
	return (
		!next ||
		(next.left !== undefined &&
			next.right !== undefined &&
			next.row.top > left.middle)
	);
}

/** In a table of wrapped cells both sides start each band together, and one ends early. */
function areTableRows(bands: Band[]): boolean {
	if (bands.length < 3) return false;
	const level = bands.every(
		([{ left, right }]) =>
			left && right && areLevel(left, right) && !startsInLowerCase(left.text),
	);
	return (
		level &&
		bands
			.slice(0, -1)
			.some(
				(band) => !band[band.length - 1].left || !band[band.length - 1].right,
			)
	);
}

function splitSections(bands: Band[], lineHeight: number): Band[][] {
	if (areTableRows(bands)) return bands.map((band) => [band]);
	const sections: Band[][] = [[]];
	for (const band of bands) {
		if (isTable(band)) sections.push([]);
		else if (opensSection(band, lineHeight)) sections.push([band]);
		else sections[sections.length - 1].push(band);
	}
	return sections;
}

function withoutMargins(bands: Band[]): Flanks[] {
	const body = bands.flat();
	let from = 0;
	let to = bands.length;
	while (from < Math.min(2, to - 1) && isMarginal(bands[from], body, "head"))
		from++;
	if (to - from > 1 && isMarginal(bands[to - 1], body, "foot")) to--;
	return bands.slice(from, to).flat();
}

function guttersIn(
	channel: Channel,
	rows: Row[],
	lineHeight: number,
): Gutter[] {
	const x = (channel.left + channel.right) / 2;
	const flanks = rows
		.slice(channel.from, channel.to)
		.map((row) => flanksOf(row, x));
	const gutters: Gutter[] = [];
	for (const section of splitSections(
		splitBands(flanks, lineHeight),
		lineHeight,
	)) {
		const body = withoutMargins(section);
		const strength = Math.min(
			sideOf(body, "left").length,
			sideOf(body, "right").length,
		);
		const gap = median(
			body.flatMap(({ left, right }) =>
				left && right ? [right.left - left.right] : [],
			),
		);
		if (
			(strength < LONGEST_RIVER && gap < 0.8 * lineHeight) ||
			!areColumns(body)
		)
			continue;
		const from = channel.from + flanks.indexOf(body[0]);
		gutters.push({
			left: channel.left,
			right: channel.right,
			from,
			to: from + body.length,
			strength,
		});
	}
	return gutters;
}

/** Columns flow on past an inset caption, or past a line that an engine read across the gutter. */
function carriesOn(
	upper: Gutter,
	lower: Gutter,
	rows: Row[],
	lineHeight: number,
): boolean {
	const blocked = lower.from - upper.to;
	if (blocked < 0 || blocked > upper.strength + lower.strength) return false;
	if (
		Math.max(upper.left, lower.left) - Math.min(upper.right, lower.right) >
		lineHeight
	)
		return false;
	const between = rows.slice(upper.to, lower.from);
	if (
		blocked === 0 ||
		rows
			.slice(upper.to, lower.from + 1)
			.some((row, index) =>
				isSpacedFrom(rows[upper.to + index - 1], row, lineHeight),
			)
	)
		return false;
	const flanked = count(
		between,
		({ cells }) =>
			cells[0].right < upper.left || cells[cells.length - 1].left > upper.right,
	);
	return blocked <= 2
		? between.every(
				({ top, bottom }) => flanked > 0 || bottom - top < 1.3 * lineHeight,
			)
		: flanked > blocked / 2;
}

/** The gutters to cut along first: the strongest that share no rows, from the top down. */
export function findGutters(rows: Row[], lineHeight: number): Gutter[] {
	const pieces = findChannels(rows, lineHeight)
		.flatMap((channel) => guttersIn(channel, rows, lineHeight))
		.sort((a, b) => a.from - b.from);
	const gutters: Gutter[] = [];
	for (const piece of pieces) {
		const upper = gutters.find((gutter) =>
			carriesOn(gutter, piece, rows, lineHeight),
		);
		if (upper) {
			upper.left = Math.max(upper.left, piece.left);
			upper.right = Math.min(upper.right, piece.right);
			upper.to = piece.to;
			upper.strength += piece.strength;
		} else gutters.push(piece);
	}
	const chosen: Gutter[] = [];
	for (const gutter of gutters.sort(
		(a, b) => b.to - b.from - (a.to - a.from) || b.strength - a.strength,
	))
		if (chosen.every(({ from, to }) => gutter.to <= from || gutter.from >= to))
			chosen.push(gutter);
	return chosen.sort((a, b) => a.from - b.from);
}
