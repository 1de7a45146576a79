import {
	continuesSentence,
	endsSentence,
	endsWithAmount,
	hasPostcode,
	isTitleCase,
	startsListItem,
} from "../cues";
import { count, median, most, quantile } from "../statistics";
import type { Cell } from "./cells";
import {
	areLevel,
	nearestColumn,
	type Phrase,
	type SplitRow,
	sideOf,
} from "./splitRows";

const WORD = /\p{L}{3}/u;
const CODE_COMMENT = /^(?:\/[/*]|# |-- )/;
const ADDRESS_LINES = { min: 3, max: 10 };

const MIN_COLUMN_LINES = 2;
/** The quantile of a side's line lengths that is taken as its width. */
const WIDTH_QUANTILE = 0.75;
// Fill is a share of the side's width, and pitch is in line heights.
const CONTINUED_LINE = { minFill: 0.75, maxPitch: 3 };
const FULL_LINE = { minFill: 0.85, maxPitch: 2 };
/** In line heights: lines further apart than this are not beside each other. */
const MAX_PAIR_OFFSET = 0.9;
/** How far a table's key may lie from its entry, as a share of the pitch. */
const MAX_KEY_OFFSET = 0.2;
/** Density is the sidebar's lines for each line of the prose beside it. */
const SIDEBAR = {
	minLines: 4,
	minDensity: 0.55,
	maxKeyShare: 0.45,
	minContinuations: 3,
};
/** In prose, sentences cross this share of the line breaks. The cap eases that for long columns. */
const CONTINUATIONS = { share: 0.3, cap: 4, capShare: 0.05 };

/** A count must reach both `min` and this share of the total. */
type Threshold = { min: number; share: number };
const FULL_LINES: Threshold = { min: 2, share: 0.6 };
const LIST_ITEMS: Threshold = { min: 2, share: 0.4 };
const RIGHT_LIST_ITEMS: Threshold = { min: 3, share: 0.6 };
const LINES_BESIDE_LIST: Threshold = { min: 2, share: 0.7 };
const PAIRED_LINES: Threshold = { min: 2, share: 0.25 };
const PRICED_ROWS: Threshold = { min: 3, share: 0.2 };

type Side = {
	phrases: Phrase[];
	/** The lines that continue a sentence from the line above. */
	continuations: Set<Phrase>;
	/** Whether the lines read downwards, as prose or a list does. */
	readsDown: boolean;
	listItems: number;
};

function reaches(
	{ min, share }: Threshold,
	found: number,
	total: number,
): boolean {
	return found >= Math.max(min, share * total);
}

function minContinuations(breaks: number): number {
	const { share, cap, capShare } = CONTINUATIONS;
	return Math.max(1, Math.min(share * breaks, cap + capShare * breaks));
}

/** For text whose next line gives no hint, as in capitals or verse. */
function mayWrap(text: string): boolean {
	return (
		!endsSentence(text) && (text === text.toUpperCase() || !isTitleCase(text))
	);
}

function readSide(phrases: Phrase[]): Side {
	const width = quantile(
		phrases.map(({ text }) => text.length),
		WIDTH_QUANTILE,
	);
	const continuations = new Set<Phrase>();
	let filled = 0;
	let items = 0;
	phrases.forEach((phrase, index) => {
		if (
			!continuations.has(phrase) &&
			startsListItem(phrase.text) &&
			WORD.test(phrase.text)
		)
			items++;
		const next = phrases[index + 1];
		if (
			!phrase.multiword ||
			!next ||
			phrase.text.length < CONTINUED_LINE.minFill * width
		)
			return;
		const pitch = (next.middle - phrase.middle) / phrase.height;
		if (
			pitch < CONTINUED_LINE.maxPitch &&
			continuesSentence(phrase.text, next.text)
		)
			continuations.add(next);
		if (
			pitch < FULL_LINE.maxPitch &&
			phrase.text.length > FULL_LINE.minFill * width &&
			(continuations.has(next) || mayWrap(phrase.text))
		)
			filled++;
	});
	const breaks = phrases.length - 1;
	const readsDown =
		continuations.size >= minContinuations(breaks) ||
		reaches(FULL_LINES, filled, breaks) ||
		reaches(LIST_ITEMS, items, phrases.length);
	return { phrases, continuations, readsDown, listItems: items };
}

/** Each phrase that stands beside one of the others, with the nearest of them. */
function pairUp(phrases: Phrase[], others: Phrase[]): [Phrase, Phrase][] {
	const pairs: [Phrase, Phrase][] = [];
	let at = 0;
	for (const phrase of phrases) {
		while (
			at + 1 < others.length &&
			others[at].middle + others[at + 1].middle < 2 * phrase.middle
		)
			at++;
		const other = others[at];
		if (
			Math.abs(other.middle - phrase.middle) <
			(MAX_PAIR_OFFSET * (other.height + phrase.height)) / 2
		)
			pairs.push([phrase, other]);
	}
	return pairs;
}

/** A table's keys stand level with the starts of their entries; a sidebar's lines fall anywhere. */
function isSidebar(side: Side, prose: Side): boolean {
	const pairs = pairUp(side.phrases, prose.phrases);
	if (pairs.length < SIDEBAR.minLines) return false;
	const beside = count(
		prose.phrases,
		({ middle }) =>
			middle >= pairs[0][1].middle &&
			middle <= pairs[pairs.length - 1][1].middle,
	);
	// Padded boxes can be taller than the rows are apart, which would make any two lines level.
	const pitch = median(
		side.phrases
			.slice(1)
			.map(({ middle }, index) => middle - side.phrases[index].middle),
	);
	const keys = count(
		pairs,
		([phrase, other]) =>
			areLevel(phrase, other) &&
			Math.abs(phrase.middle - other.middle) < MAX_KEY_OFFSET * pitch &&
			!prose.continuations.has(other),
	);
	return (
		pairs.length > SIDEBAR.minDensity * beside &&
		keys < SIDEBAR.maxKeyShare * pairs.length
	);
}

/** List markers start lines, so a list is its own column unless the other side only labels its groups. */
function isListBeside(list: Side, other: Side): boolean {
	return (
		reaches(RIGHT_LIST_ITEMS, list.listItems, list.phrases.length) &&
		reaches(LINES_BESIDE_LIST, other.phrases.length, list.phrases.length) &&
		most(other.phrases, ({ text }) => WORD.test(text) && !text.endsWith(":")) &&
		// A dash may join a term to its meaning.
		!most(list.phrases, ({ text }) => /^[-–—>+*]/.test(text))
	);
}

function isPriced(cells: Cell[]): boolean {
	return (
		cells.length > 0 &&
		WORD.test(cells[0].text) &&
		endsWithAmount(cells[cells.length - 1].text)
	);
}

/** A menu's two halves each have names and prices of their own. */
function arePriceLists(splitRows: SplitRow[]): boolean {
	const least = Math.max(PRICED_ROWS.min, PRICED_ROWS.share * splitRows.length);
	return (
		count(
			splitRows,
			({ row, place, right }) =>
				right && WORD.test(right.text) && isPriced(row.cells.slice(place)),
		) >= least &&
		count(splitRows, ({ row, place }) => isPriced(row.cells.slice(0, place))) >=
			least
	);
}

function hasWords(cells: Cell[]): boolean {
	return cells.some(({ text }) => WORD.test(text));
}

/** An address reads downwards, whatever stands to its right. One on the right may be a form's answer. */
export function startsWithAddress(splitRows: SplitRow[]): boolean {
	if (splitRows.length > ADDRESS_LINES.max) return false;
	const lines = sideOf(splitRows, "left").map(({ text }) => text);
	return (
		lines.length >= ADDRESS_LINES.min &&
		count(lines, hasPostcode) === 1 &&
		lines.findIndex(hasPostcode) >= ADDRESS_LINES.min - 1 &&
		sideOf(splitRows, "right").length >= MIN_COLUMN_LINES &&
		splitRows.every(
			({ row, place }) =>
				place <= 1 && !endsWithAmount(row.cells[row.cells.length - 1].text),
		)
	);
}

/** Whether the two sides are read one after the other, or across like the cells of a table. */
export function areColumns(splitRows: SplitRow[]): boolean {
	if (startsWithAddress(splitRows)) return true;
	const lefts = nearestColumn(splitRows, "left");
	const rights = nearestColumn(splitRows, "right");
	if (Math.min(lefts.length, rights.length) < MIN_COLUMN_LINES) return false;
	// The bubbles of a chat take turns, and never stand side by side.
	if (
		!reaches(
			PAIRED_LINES,
			pairUp(lefts, rights).length,
			Math.min(lefts.length, rights.length),
		)
	)
		return false;
	if (most(rights, ({ text }) => CODE_COMMENT.test(text))) return false;
	const left = readSide(lefts);
	const right = readSide(rights);
	if (
		left.readsDown &&
		right.readsDown &&
		left.continuations.size + right.continuations.size > 0
	)
		return true;
	if (arePriceLists(splitRows)) return true;
	// Table cells of even length look like prose, but prose has no price at the end of most rows.
	if ((left.readsDown && right.readsDown) || isListBeside(right, left))
		return (
			count(splitRows, ({ row }) =>
				endsWithAmount(row.cells[row.cells.length - 1].text),
			) <
			splitRows.length / 2
		);
	const proseIsLeft =
		left.readsDown ||
		(!right.readsDown && left.continuations.size > right.continuations.size);
	const [prose, side] = proseIsLeft ? [left, right] : [right, left];
	if (!prose.readsDown && prose.continuations.size < SIDEBAR.minContinuations)
		return false;
	const worded = count(splitRows, ({ row, place }) =>
		hasWords(proseIsLeft ? row.cells.slice(place) : row.cells.slice(0, place)),
	);
	return worded > side.phrases.length / 2 && isSidebar(side, prose);
}
