import { endsWithAmount, isWordy, runsOn, startsListItem } from "../cues";
import { count, quantile } from "../statistics";
import type { Cell } from "./cells";
import { placeInRow, type Row, textOf } from "./rows";

/** The words of one row that stand next to a channel. */
export type Phrase = {
	text: string;
	left: number;
	right: number;
	middle: number;
	height: number;
	wordy: boolean;
};

/** What a row has on each side of a channel. */
export type Flanks = { row: Row; place: number; left?: Phrase; right?: Phrase };

const WORD = /\p{L}{3}/u;

/** Engines split a line at wide spaces, so close cells are gathered, up to the next column. */
function phraseFrom(
	cells: Cell[],
	start: number,
	step: 1 | -1,
): Phrase | undefined {
	const nearest = cells[start];
	if (!nearest) return undefined;
	const wordy = isWordy(nearest.line.text);
	let end = start;
	for (let next = cells[end + step]; next && !wordy; next = cells[end + step]) {
		const gap =
			step > 0 ? next.left - cells[end].right : cells[end].left - next.right;
		if (gap > nearest.height || Math.abs(end - start) > 10) break;
		end += step;
	}
	const first = step > 0 ? start : end;
	const last = step > 0 ? end : start;
	const text =
		first === last ? nearest.line.text : textOf(cells.slice(first, last + 1));
	return {
		text,
		left: cells[first].left,
		right: cells[last].right,
		middle: nearest.middle,
		height: nearest.height,
		wordy: first === last ? wordy : isWordy(text),
	};
}

export function flanksOf(row: Row, x: number): Flanks {
	const place = placeInRow(row, x);
	return {
		row,
		place,
		left: phraseFrom(row.cells, place - 1, -1),
		right: phraseFrom(row.cells, place, 1),
	};
}

export function sideOf(flanks: Flanks[], side: "left" | "right"): Phrase[] {
	return flanks
		.map((each) => each[side])
		.filter((phrase) => phrase !== undefined);
}

type Side = {
	phrases: Phrase[];
	/** The lines that only carry on a sentence from the line above. */
	carried: Set<Phrase>;
	/** Whether the lines read downwards, as prose or a list does. */
	flows: boolean;
};

function readSide(phrases: Phrase[]): Side {
	const width = quantile(
		phrases.map(({ left, right }) => right - left),
		0.75,
	);
	const carried = new Set<Phrase>();
	let filled = 0;
	let items = 0;
	phrases.forEach((phrase, index) => {
		if (startsListItem(phrase.text) && WORD.test(phrase.text)) items++;
		const next = phrases[index + 1];
		if (!phrase.wordy || !next || phrase.right - phrase.left < 0.75 * width)
			return;
		const pitch = (next.middle - phrase.middle) / phrase.height;
		if (pitch < 3 && runsOn(phrase.text, next.text)) carried.add(next);
		if (
			pitch < 2 &&
			phrase.right - phrase.left > 0.85 * width &&
			!/[.?!]$/.test(phrase.text)
		)
			filled++;
	});
	const breaks = phrases.length - 1;
	const flows =
		carried.size >= Math.max(1, Math.min(0.3 * breaks, 4 + 0.05 * breaks)) ||
		filled >= Math.max(2, 0.6 * breaks) ||
		items >= Math.max(2, 0.4 * phrases.length);
	return { phrases, carried, flows };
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
			0.45 * (other.height + phrase.height)
		)
			pairs.push([phrase, other]);
	}
	return pairs;
}

export function areLevel(a: Phrase, b: Phrase): boolean {
	return Math.abs(a.middle - b.middle) < 0.3 * Math.max(a.height, b.height);
}

/** A table's keys stand level with the starts of their entries; a sidebar's lines fall anywhere. */
function isSidebar(side: Side, prose: Side): boolean {
	const pairs = pairUp(side.phrases, prose.phrases);
	if (pairs.length < 4) return false;
	const beside = count(
		prose.phrases,
		({ middle }) =>
			middle >= pairs[0][1].middle &&
			middle <= pairs[pairs.length - 1][1].middle,
	);
	const keys = count(
		pairs,
		([phrase, other]) => areLevel(phrase, other) && !prose.carried.has(other),
	);
	return pairs.length > 0.55 * beside && keys < 0.45 * pairs.length;
}

function isPriced(cells: Cell[]): boolean {
	return (
		cells.length > 0 &&
		WORD.test(cells[0].line.text) &&
		endsWithAmount(cells[cells.length - 1].line.text)
	);
}

/** A menu's two halves each have names and prices of their own. */
function arePriceLists(flanks: Flanks[]): boolean {
	const least = Math.max(3, 0.2 * flanks.length);
	return (
		count(
			flanks,
			({ row, place, right }) =>
				right && WORD.test(right.text) && isPriced(row.cells.slice(place)),
		) >= least &&
		count(flanks, ({ row, place }) => isPriced(row.cells.slice(0, place))) >=
			least
	);
}

function hasWords(cells: Cell[]): boolean {
	return cells.some(({ line }) => WORD.test(line.text));
}

/** Whether the two sides are read one after the other, or across like the cells of a table. */
export function areColumns(flanks: Flanks[]): boolean {
	const lefts = sideOf(flanks, "left");
	const rights = sideOf(flanks, "right");
	if (lefts.length < 2 || rights.length < 2) return false;
	// The bubbles of a chat take turns, and never stand side by side.
	if (
		pairUp(lefts, rights).length <
		Math.max(2, 0.25 * Math.min(lefts.length, rights.length))
	)
		return false;
	if (arePriceLists(flanks)) return true;
	const left = readSide(lefts);
	const right = readSide(rights);
	if (left.flows === right.flows) return left.flows;
	const worded = count(flanks, ({ row, place }) =>
		hasWords(left.flows ? row.cells.slice(place) : row.cells.slice(0, place)),
	);
	const [side, prose] = left.flows ? [right, left] : [left, right];
	return worded > side.phrases.length / 2 && isSidebar(side, prose);
}
