import { endsSentence, startsInLowerCase } from "../cues";
import { count, median, most } from "../statistics";
import { areColumns, startsWithAddress } from "./columns";
import { areLevel, type Flanks, type Phrase, sideOf } from "./flanks";

/** Rows with no blank strip across the page between them. */
type Band = Flanks[];

const LONGEST_RIVER = 5;
/** A space between words is narrower than the larger of these. */
const WORD_SPACE = { lineHeights: 0.8, letters: 1.4 };
const EQUAL_WIDTH_RATIO = 0.9;
const MARGINAL_ROWS = 2;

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
	return !next || (next.left !== undefined && next.right !== undefined);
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
		if (startsWithAddress(band)) sections.push([band], []);
		else if (isTable(band)) sections.push([]);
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

function haveEqualWidths(...sides: Phrase[][]): boolean {
	const widths = sides.map((side) =>
		median(side.map(({ left, right }) => right - left)),
	);
	return Math.min(...widths) > EQUAL_WIDTH_RATIO * Math.max(...widths);
}

/** A river is word spaces that line up by chance. Only justified columns have a gutter as narrow. */
function isRiver(body: Flanks[], lineHeight: number): boolean {
	const flanked = body.filter(({ left, right }) => left && right);
	if (flanked.length === 0) return false;
	const gap = median(
		flanked.map(
			({ row: { cells }, place }) => cells[place].left - cells[place - 1].right,
		),
	);
	const lefts = sideOf(flanked, "left");
	const rights = sideOf(flanked, "right");
	const letterWidth = median(
		rights.map(({ left, right, text }) => (right - left) / text.length),
	);
	if (
		gap >=
		Math.max(
			WORD_SPACE.lineHeights * lineHeight,
			WORD_SPACE.letters * letterWidth,
		)
	)
		return false;
	const isWordByWord = !most(flanked, ({ row, place }) =>
		/\S{12}| /.test(row.cells[place].text),
	);
	if (flanked.length < LONGEST_RIVER || isWordByWord) return true;
	if (
		!most(flanked, ({ left, right }) => left && right && areLevel(left, right))
	)
		return false;
	const continues = ({ text }: Phrase) => startsInLowerCase(text);
	return (
		(gap < letterWidth && !haveEqualWidths(lefts, rights)) ||
		![lefts, rights].every((side) => most(side, ({ wordy }) => wordy)) ||
		(most(rights, continues) && !most(lefts, continues))
	);
}

/** The stretches of a channel along which its two sides are separate columns. */
export function columnSections(
	flanks: Flanks[],
	lineHeight: number,
): Flanks[][] {
	if (isRiver(flanks, lineHeight)) return [];
	return splitSections(splitBands(flanks, lineHeight), lineHeight)
		.map(withoutMargins)
		.filter(areColumns);
}
