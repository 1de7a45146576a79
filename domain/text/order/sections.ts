import { endsSentence, startsInLowerCase } from "../cues";
import { count, median, most } from "../statistics";
import { areColumns, startsWithAddress } from "./columns";
import { areLevel, type Phrase, type SplitRow, sideOf } from "./splitRows";

/** Rows with no blank strip across the page between them. */
type Band = SplitRow[];

/** A narrow channel down fewer rows than this is always a river. */
const MIN_NARROW_GUTTER_ROWS = 5;
/** A space between words is narrower than the larger of these. */
const WORD_SPACE = { lineHeights: 0.8, letters: 1.4 };
const EQUAL_WIDTH_RATIO = 0.9;
const MAX_HEADER_ROWS = 2;
const MAX_HEADER_BANDS = 2;
const TABLE = { minRows: 3, rowShare: 0.7 };
/** A space, or so many characters that an engine must have missed one. */
const MORE_THAN_A_WORD = /\S{12}| /;

// In line heights.
const MIN_BAND_GAP = 0.5;
const MIN_HEADING_HEIGHT = 1.3;
const MAX_CENTRING_ERROR = 3;

function splitBands(splitRows: SplitRow[], lineHeight: number): Band[] {
	const leading = median(
		splitRows
			.slice(1)
			.map(({ row }, index) => row.top - splitRows[index].row.bottom),
	);
	const bands: Band[] = [];
	splitRows.forEach((each, index) => {
		if (
			index === 0 ||
			each.row.top - splitRows[index - 1].row.bottom >
				Math.max(0, leading) + MIN_BAND_GAP * lineHeight
		)
			bands.push([]);
		bands[bands.length - 1].push(each);
	});
	return bands;
}

function isProse({ text, multiword }: Phrase): boolean {
	return startsInLowerCase(text) || (multiword && endsSentence(text));
}

/** A running head or foot, as opposed to the columns' own headings or last lines. */
function isHeaderOrFooter(
	band: Band,
	body: Band,
	end: "head" | "foot",
): boolean {
	if (band.length > MAX_HEADER_ROWS) return false;
	const lefts = sideOf(band, "left");
	const rights = sideOf(band, "right");
	if (lefts.some(isProse) || rights.some(isProse)) return false;
	if (end === "foot" || rights.length === 0) return true;
	const column = sideOf(body, "right");
	const { left, right, height } = rights[0];
	const indent = left - median(column.map((phrase) => phrase.left));
	const shortfall = median(column.map((phrase) => phrase.right)) - right;
	return (
		Math.abs(indent) > height &&
		Math.abs(indent - shortfall) > MAX_CENTRING_ERROR * height
	);
}

/** A table across the page, which happens to have a gap where the gutter runs. */
function isTable(band: Band): boolean {
	const across = count(
		band,
		({ left, right }) =>
			left &&
			right &&
			!left.multiword &&
			!right.multiword &&
			areLevel(left, right),
	);
	return (
		across >= Math.max(TABLE.minRows, TABLE.rowShare * band.length) &&
		!areColumns(band)
	);
}

/** A large heading with nothing beside it starts a new set of columns, however short it is. */
function opensSection(
	[{ left, right }, next]: Band,
	lineHeight: number,
): boolean {
	if (!left || right || left.height < MIN_HEADING_HEIGHT * lineHeight)
		return false;
	return !next || (next.left !== undefined && next.right !== undefined);
}

/** In a table of wrapped cells both sides start each band together, and one ends early. */
function areTableRows(bands: Band[]): boolean {
	if (bands.length < TABLE.minRows) return false;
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

function withoutHeaderAndFooter(bands: Band[]): SplitRow[] {
	const body = bands.flat();
	let from = 0;
	let to = bands.length;
	while (
		from < Math.min(MAX_HEADER_BANDS, to - 1) &&
		isHeaderOrFooter(bands[from], body, "head")
	)
		from++;
	if (to - from > 1 && isHeaderOrFooter(bands[to - 1], body, "foot")) to--;
	return bands.slice(from, to).flat();
}

function haveEqualWidths(...sides: Phrase[][]): boolean {
	const widths = sides.map((side) =>
		median(side.map(({ left, right }) => right - left)),
	);
	return Math.min(...widths) > EQUAL_WIDTH_RATIO * Math.max(...widths);
}

/** A river is word spaces that line up by chance. Only justified columns have a gutter as narrow. */
function isRiver(body: SplitRow[], lineHeight: number): boolean {
	const twoSided = body.filter(({ left, right }) => left && right);
	if (twoSided.length === 0) return false;
	const gap = median(
		twoSided.map(
			({ row: { cells }, place }) => cells[place].left - cells[place - 1].right,
		),
	);
	const lefts = sideOf(twoSided, "left");
	const rights = sideOf(twoSided, "right");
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
	const isWordByWord = !most(twoSided, ({ row, place }) =>
		MORE_THAN_A_WORD.test(row.cells[place].text),
	);
	if (twoSided.length < MIN_NARROW_GUTTER_ROWS || isWordByWord) return true;
	if (
		!most(twoSided, ({ left, right }) => left && right && areLevel(left, right))
	)
		return false;
	const continues = ({ text }: Phrase) => startsInLowerCase(text);
	return (
		(gap < letterWidth && !haveEqualWidths(lefts, rights)) ||
		![lefts, rights].every((side) =>
			most(side, ({ multiword }) => multiword),
		) ||
		(most(rights, continues) && !most(lefts, continues))
	);
}

/** The stretches of a channel along which its two sides are separate columns. */
export function columnSections(
	splitRows: SplitRow[],
	lineHeight: number,
): SplitRow[][] {
	if (isRiver(splitRows, lineHeight)) return [];
	return splitSections(splitBands(splitRows, lineHeight), lineHeight)
		.map(withoutHeaderAndFooter)
		.filter(areColumns);
}
