import type { TextLine } from "../../findings";
import type { Point, Size } from "../../geometry";
import { hasSeveralWords, startsInLowerCase, startsListItem } from "../cues";
import { isCommonWord } from "../dictionary";
import { heightOf, lengthOf } from "../lineGeometry";
import { count, median, quantile, shareOf } from "../statistics";
import { readingAngle } from "./cells";

// A photo of a book often shows a slice of the facing page. The first column of a closely cropped
// table touches the photo's edge too, so touching alone proves nothing.

/** A line measured from one edge of the photo: the distances to its two ends, and its place along the edge. */
type EdgeLine = {
	line: TextLine;
	near: number;
	far: number;
	along: number;
	height: number;
	startsAtEdge: boolean;
};
type Edge = { distanceTo(point: Point): number; axis: "x" | "y" };

/** In line heights. Engines leave out a letter that is half cut off, so its line stops short of the edge. */
const NEAR_EDGE = 1;
const ON_EDGE = 0.15;
/** In line heights: how far a scrap of the slice may reach past the lines around it. */
const MAX_OVERHANG = 2;
const MIN_LINES = 3;
/** Pages curve and lean, so the slice's width at each place comes from this many lines to each side. */
const NEIGHBOURS = 4;
/** The slice's width against the lines of the whole page. A column of the same page is as wide as they are. */
const MAX_WIDTH_RATIO = 0.8;
/** The two pages of an open book slope apart by at least this many degrees. */
const MIN_ANGLE = 2;
/** A line of wrapped prose is at least this share of the usual line's length. */
const FULL_LINE = 0.85;
const MIN_SHARE = {
	atEdge: 0.5,
	besidePage: 0.3,
	lowerCase: 0.4,
	brokenWords: 0.3,
	onEdge: 0.5,
	fullLines: 0.6,
};
const MAX_CROSSING_SHARE = 0.1;

function edgesOf({ width, height }: Size): Edge[] {
	return [
		{ distanceTo: ({ x }) => x, axis: "y" },
		{ distanceTo: ({ x }) => width - x, axis: "y" },
		{ distanceTo: ({ y }) => y, axis: "x" },
		{ distanceTo: ({ y }) => height - y, axis: "x" },
	];
}

function measureFrom({ distanceTo, axis }: Edge, line: TextLine): EdgeLine {
	const { corners } = line;
	const start = Math.min(distanceTo(corners[0]), distanceTo(corners[3]));
	const end = Math.min(distanceTo(corners[1]), distanceTo(corners[2]));
	return {
		line,
		near: Math.min(start, end),
		far: Math.max(start, end),
		along: (corners[0][axis] + corners[2][axis]) / 2,
		height: heightOf(line),
		startsAtEdge: start < end,
	};
}

/** A line that runs along the edge is not cut by it. */
function runsIntoEdge({ line, near, far, height }: EdgeLine): boolean {
	return near < NEAR_EDGE * height && far - near > lengthOf(line) / 2;
}

/** Hyphenation and other languages give unlisted words too, so the page's own share is the baseline. */
function cutsThroughWords(atEdge: EdgeLine[], body: TextLine[]): boolean {
	const outerWord = atEdge[0].startsAtEdge ? /^[a-z]+/ : /\b[a-z]+$/;
	const isBroken = ({ text }: TextLine) => {
		const word = outerWord.exec(text);
		return word && !isCommonWord(word[0]);
	};
	return (
		shareOf(atEdge, ({ near, height }) => near < ON_EDGE * height) >=
			MIN_SHARE.onEdge &&
		shareOf(atEdge, ({ line }) => isBroken(line)) - shareOf(body, isBroken) >=
			MIN_SHARE.brokenWords
	);
}

function degreesBetween(a: TextLine[], b: TextLine[]): number {
	const difference = Math.abs(readingAngle(a) - readingAngle(b));
	return Math.min(difference, 360 - difference);
}

function isWrappedProse(lines: TextLine[]): boolean {
	const usual = median(lines.map(lengthOf));
	return (
		shareOf(
			lines,
			(line) =>
				Math.min(lengthOf(line), usual) >
				FULL_LINE * Math.max(lengthOf(line), usual),
		) >= MIN_SHARE.fullLines &&
		shareOf(lines, ({ text }) => startsInLowerCase(text)) >=
			MIN_SHARE.lowerCase &&
		lines.some(({ text }) => /\p{Ll}[.,;?!](?: |$)/u.test(text))
	);
}

/** Parts the lines into the slice beside the edge, the page beyond it, and those that lie across both. */
function splitAtSlice(lines: EdgeLine[], atEdge: EdgeLine[]) {
	const slice: TextLine[] = [];
	const page: TextLine[] = [];
	const crossing: TextLine[] = [];
	for (const { line, near, far, along, height } of lines) {
		const index = count(atEdge, (other) => other.along < along);
		const width = Math.max(
			...atEdge
				.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS)
				.map((other) => other.far),
		);
		if (far <= width + MAX_OVERHANG * height) slice.push(line);
		else (near > width ? page : crossing).push(line);
	}
	return { slice, page, crossing };
}

function sliceAt(edge: Edge, lines: TextLine[]): TextLine[] {
	const measured = lines.map((line) => measureFrom(edge, line));
	const atEdge = measured
		.filter(runsIntoEdge)
		.sort((a, b) => a.along - b.along);
	if (
		atEdge.length < MIN_LINES ||
		shareOf(
			atEdge,
			({ line }) =>
				startsInLowerCase(line.text) && !startsListItem(`${line.text} `),
		) < MIN_SHARE.lowerCase
	)
		return [];
	const { slice, page, crossing } = splitAtSlice(measured, atEdge);
	const body = page.filter(({ text }) => hasSeveralWords(text));
	if (
		body.length < MIN_LINES ||
		crossing.length > MAX_CROSSING_SHARE * page.length ||
		atEdge.length < MIN_SHARE.atEdge * slice.length
	)
		return [];
	const inPage = new Set(page);
	const isBesidePage = ({ along, height }: EdgeLine) =>
		measured.some(
			(other) =>
				inPage.has(other.line) && Math.abs(other.along - along) < height,
		);
	// The bubbles of a chat take turns.
	if (shareOf(atEdge, isBesidePage) < MIN_SHARE.besidePage) return [];
	const isNarrow =
		quantile(slice.map(lengthOf), 1) <
		MAX_WIDTH_RATIO * quantile(body.map(lengthOf), 1);
	// A table's other columns are neither prose nor at an angle to its first.
	const isOtherPage =
		degreesBetween(slice, body) > MIN_ANGLE || isWrappedProse(body);
	return isOtherPage && (isNarrow || cutsThroughWords(atEdge, body))
		? slice
		: [];
}

/** The whole page's lines, and then those that each edge of the photo cuts off beside it. */
export function splitFacingPages(lines: TextLine[], image: Size): TextLine[][] {
	let page = lines;
	const facing: TextLine[][] = [];
	for (const edge of edgesOf(image)) {
		const slice = new Set(sliceAt(edge, page));
		if (slice.size === 0) continue;
		facing.push([...slice]);
		page = page.filter((line) => !slice.has(line));
	}
	return [page, ...facing];
}
