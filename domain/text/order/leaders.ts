import { concatText, sliceText } from "../slices";
import { shareOf } from "../statistics";
import type { Cell } from "./cells";
import { type Row, textOf } from "./rows";

// Dot leaders guide the eye from a title to its page or price, and are no part of the text.

/** An ellipsis with a full stop has four dots. A dot that starts a figure after a space is its decimal point. */
const LEADER = / ?[.·…](?: ?[.·…](?!\d)|[.·…]){4,} ?| ?…{2,} ?/;
/** Engines often read only the few dots next to the title or the page number. */
const PAGE_NUMBER = /([ .·…]+)(\d{1,4}|[ivxl]{1,6})$/i;
/** Dots that touch neither side, which can be no full stop or decimal point. */
const LOOSE_DOTS = /^ .+ $/;
const DETACHED_DOT = /(?:^|[ .])\.|[·…]/;
const DECIMAL_POINT = /(?:^|\.\.) \.$/;
/** One dot straight after the title is its own, as in "etc.", unless other rows show leaders. */
const FULL_STOP = ". ";
const MIN_ENTRIES = 3;
const MAX_ENTRY_LENGTH = 200;
/** In line heights: the least room between a title and its page number. */
const MIN_GAP = 2;

/** Replaces a range of the row's text with one space. */
function withoutRange(row: Row, start: number, end: number): Row {
	let offset = 0;
	const cells = row.cells.flatMap((cell): Cell[] => {
		const from = start - offset;
		const to = end - offset;
		offset += cell.text.length + 1;
		if (to <= 0 || from >= cell.text.length) return [cell];
		const head = sliceText(cell.line, 0, Math.max(0, from));
		const tail = sliceText(cell.line, to);
		const kept = concatText(head, tail, head.text && tail.text && " ");
		return kept.text
			? [{ ...cell, text: kept.text, line: { ...cell.line, ...kept } }]
			: [];
	});
	return { ...row, cells };
}

/** Dots with nothing on one side are a blank to fill in or a rule, and stay. */
function withoutLeader(row: Row): Row {
	const text = textOf(row.cells);
	const leader = LEADER.exec(text);
	if (!leader) return row;
	const end = leader.index + leader[0].length;
	return leader.index > 0 && end < text.length
		? withoutRange(row, leader.index, end)
		: row;
}

function contentsEntry(row: Row) {
	const { cells } = row;
	const hasGap = cells.some(
		(cell, index) =>
			index > 0 && cell.left - cells[index - 1].right > MIN_GAP * cell.height,
	);
	const text = textOf(cells);
	if (text.length > MAX_ENTRY_LENGTH) return [];
	const match = PAGE_NUMBER.exec(text);
	if (
		!match ||
		!(hasGap || /[.·] ?[.·]| [.·] |…/.test(match[1])) ||
		!/\p{L}[)?!'’"”]?$/u.test(text.slice(0, match.index))
	)
		return [];
	return [
		{
			row,
			hasGap,
			start: match.index,
			dots: match[1],
			page: Number(match[2]) || 0,
		},
	];
}

/** Tables print a few dots where a value is missing. */
function isPlaceholder({ text }: Cell): boolean {
	return /^(?:\.{1,3}|…)$/.test(text);
}

/** Takes the dot leaders out of a region's rows. */
export function removeLeaders(region: Row[]): Row[] {
	if (
		!region.some(({ cells }) =>
			cells.some(({ text }) => DETACHED_DOT.test(text)),
		)
	)
		return region;
	const entries = region.flatMap(contentsEntry);
	const isContents =
		entries.length >= MIN_ENTRIES &&
		entries.every(
			({ page }, index) => index === 0 || page >= entries[index - 1].page,
		) &&
		// A column such as ".25", ".50", ".75" rises too.
		shareOf(entries, ({ dots }) => !DECIMAL_POINT.test(dots)) > 1 / 2;
	const byRow = new Map(
		entries
			.filter(
				({ row, dots, hasGap }) =>
					isContents ||
					(hasGap && LOOSE_DOTS.test(dots) && !row.cells.some(isPlaceholder)),
			)
			.map((entry) => [entry.row, entry]),
	);
	const hasLeaders = entries.some(
		({ dots }) => dots !== " " && dots !== FULL_STOP,
	);
	return region.map((row) => {
		const entry = byRow.get(row);
		return entry && (entry.dots !== FULL_STOP || hasLeaders)
			? withoutRange(row, entry.start, entry.start + entry.dots.length)
			: withoutLeader(row);
	});
}
