import {
	endsSentence,
	endsWithAmount,
	hasPostcode,
	isTitled,
	runsOn,
	startsListItem,
} from "../cues";
import { count, median, most, quantile } from "../statistics";
import type { Cell } from "./cells";
import {
	areLevel,
	type Flanks,
	nearestColumn,
	type Phrase,
	sideOf,
} from "./flanks";

const WORD = /\p{L}{3}/u;
const CODE_COMMENT = /^(?:\/[/*]|# |-- )/;
const LONGEST_ADDRESS = 10;

/** A list on the right: its items, their share of its lines, and the lines on the left for each of those. */
const SIDE_LIST = { minItems: 3, itemShare: 0.6, otherShare: 0.7 };

type Side = {
	phrases: Phrase[];
	/** The lines that only carry on a sentence from the line above. */
	carried: Set<Phrase>;
	/** Whether the lines read downwards, as prose or a list does. */
	flows: boolean;
	listItems: number;
};

/** For text whose next line gives no hint, as in capitals or verse. */
function mayWrap(text: string): boolean {
	return (
		!endsSentence(text) && (text === text.toUpperCase() || !isTitled(text))
	);
}

function readSide(phrases: Phrase[]): Side {
	const width = quantile(
		phrases.map(({ text }) => text.length),
		0.75,
	);
	const carried = new Set<Phrase>();
	let filled = 0;
	let items = 0;
	phrases.forEach((phrase, index) => {
		if (
			!carried.has(phrase) &&
			startsListItem(phrase.text) &&
			WORD.test(phrase.text)
		)
			items++;
		const next = phrases[index + 1];
		if (!phrase.wordy || !next || phrase.text.length < 0.75 * width) return;
		const pitch = (next.middle - phrase.middle) / phrase.height;
		if (pitch < 3 && runsOn(phrase.text, next.text)) carried.add(next);
		if (
			pitch < 2 &&
			phrase.text.length > 0.85 * width &&
			(carried.has(next) || mayWrap(phrase.text))
		)
			filled++;
	});
	const breaks = phrases.length - 1;
	const flows =
		carried.size >= Math.max(1, Math.min(0.3 * breaks, 4 + 0.05 * breaks)) ||
		filled >= Math.max(2, 0.6 * breaks) ||
		items >= Math.max(2, 0.4 * phrases.length);
	return { phrases, carried, flows, listItems: items };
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
			Math.abs(phrase.middle - other.middle) < pitch / 5 &&
			!prose.carried.has(other),
	);
	return pairs.length > 0.55 * beside && keys < 0.45 * pairs.length;
}

/** List markers start lines, so a list is its own column unless the other side only labels its groups. */
function isListBeside(list: Side, other: Side): boolean {
	return (
		list.listItems >=
			Math.max(SIDE_LIST.minItems, SIDE_LIST.itemShare * list.phrases.length) &&
		other.phrases.length >= SIDE_LIST.otherShare * list.phrases.length &&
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
	return cells.some(({ text }) => WORD.test(text));
}

/** An address reads downwards, whatever stands to its right. One on the right may be a form's answer. */
export function startsWithAddress(flanks: Flanks[]): boolean {
	if (flanks.length > LONGEST_ADDRESS) return false;
	const lines = sideOf(flanks, "left").map(({ text }) => text);
	return (
		lines.length >= 3 &&
		count(lines, hasPostcode) === 1 &&
		lines.findIndex(hasPostcode) >= 2 &&
		sideOf(flanks, "right").length >= 2 &&
		flanks.every(
			({ row, place }) =>
				place <= 1 && !endsWithAmount(row.cells[row.cells.length - 1].text),
		)
	);
}

/** Whether the two sides are read one after the other, or across like the cells of a table. */
export function areColumns(flanks: Flanks[]): boolean {
	if (startsWithAddress(flanks)) return true;
	const lefts = nearestColumn(flanks, "left");
	const rights = nearestColumn(flanks, "right");
	if (lefts.length < 2 || rights.length < 2) return false;
	// The bubbles of a chat take turns, and never stand side by side.
	if (
		pairUp(lefts, rights).length <
		Math.max(2, 0.25 * Math.min(lefts.length, rights.length))
	)
		return false;
	if (most(rights, ({ text }) => CODE_COMMENT.test(text))) return false;
	const left = readSide(lefts);
	const right = readSide(rights);
	if (left.flows && right.flows && left.carried.size + right.carried.size > 0)
		return true;
	if (arePriceLists(flanks)) return true;
	// Cells of even length pass for prose, until a price at the end of each row gives them away.
	if ((left.flows && right.flows) || isListBeside(right, left))
		return (
			count(flanks, ({ row }) =>
				endsWithAmount(row.cells[row.cells.length - 1].text),
			) <
			flanks.length / 2
		);
	const proseIsLeft =
		left.flows || (!right.flows && left.carried.size > right.carried.size);
	const [prose, side] = proseIsLeft ? [left, right] : [right, left];
	if (!prose.flows && prose.carried.size < 3) return false;
	const worded = count(flanks, ({ row, place }) =>
		hasWords(proseIsLeft ? row.cells.slice(place) : row.cells.slice(0, place)),
	);
	return worded > side.phrases.length / 2 && isSidebar(side, prose);
}
