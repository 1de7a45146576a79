import {
	continuesSentence,
	endsSentence,
	hasSeveralWords,
	looksLikeCode,
	startsInLowerCase,
	startsListItem,
} from "../cues";
import { median, quantile } from "../statistics";
import type { Cell } from "./cells";
import { type Row, textOf } from "./rows";

export type PrintedLine = {
	text: string;
	cells: Cell[];
	left: number;
	right: number;
	middle: number;
	height: number;
	letterWidth: number;
	hasColumns: boolean;
	/** The spaces before the text. */
	indent: number;
};

/** Lines further apart than this many line heights are never one paragraph. */
const MAX_PITCH = 3.2;
const MIN_PITCH = 0.6;
/** Below the median, since short paragraphs make half of the pitches wide. */
const USUAL_PITCH_QUANTILE = 0.3;
/** A pitch is wider than another when it passes `ratio` times that one by `extra` line heights. */
const WIDER_PITCH = { ratio: 1.2, extra: 0.15 };
/** This many times the usual pitch parts paragraphs even in the middle of a sentence. */
const BLANK_LINE_PITCH_RATIO = 1.7;
/** Type is larger when both measures grow by these ratios. */
const SIZE_CHANGE = { height: 1.4, letterWidth: 1.3 };
/** Boxes within these ratios of the median height hold body text. */
const BODY_HEIGHT = { min: 0.65, max: 1.4 };
/** The most that a box is taken to exceed its type's size, as a ratio. */
const MAX_BOX_PADDING = 1.15;

// First-line indents. Lengths are in line heights.
const MIN_INDENT = 0.5;
const MAX_INDENT = 6;
const MARGIN_TOLERANCE = 0.4;
const MIN_LAST_LINE_SHORTFALL = 4;
/** The margin is sought in this many lines above and below. */
const MARGIN_WINDOW = 3;
const MIN_MARGIN_LINES = 2;

/** The row's size is its longest cell's, not that of a drop capital or a bullet. */
function printedLine({ cells }: Row): PrintedLine {
	const main = cells.reduce((a, b) => (b.text.length > a.text.length ? b : a));
	return {
		text: textOf(cells),
		cells,
		left: cells[0].left,
		right: cells[cells.length - 1].right,
		middle: main.middle,
		height: main.height,
		letterWidth: (main.right - main.left) / main.text.length,
		indent: 0,
		hasColumns: cells.some(
			(cell, index) =>
				index > 0 && cell.left - cells[index - 1].right > main.height,
		),
	};
}

/** Heights alone mislead, since a line with no tall or hanging letters has a low box. */
function changesSize(a: PrintedLine, b: PrintedLine): boolean {
	const [small, large] = a.height < b.height ? [a, b] : [b, a];
	return (
		large.height > SIZE_CHANGE.height * small.height &&
		large.letterWidth > SIZE_CHANGE.letterWidth * small.letterWidth &&
		!continuesSentence(a.text, b.text)
	);
}

function isIndented(lines: PrintedLine[], index: number): boolean {
	const line = lines[index];
	const above = lines[index - 1];
	if (startsInLowerCase(line.text) || startsListItem(line.text)) return false;
	const near = lines.slice(
		Math.max(0, index - MARGIN_WINDOW),
		index + MARGIN_WINDOW + 1,
	);
	const outdented = near.filter(
		({ left }) =>
			line.left - left > MIN_INDENT * line.height &&
			line.left - left < MAX_INDENT * line.height,
	);
	// Centred lines share no margin, and the margin of a hanging list holds only its markers.
	const margin = outdented.filter(
		({ left, text }) =>
			!startsListItem(text) &&
			hasSeveralWords(text) &&
			Math.abs(left - outdented[0].left) < MARGIN_TOLERANCE * line.height,
	);
	if (margin.length < MIN_MARGIN_LINES) return false;
	const aboveEndsEarly = near.some(
		({ right }) => right - above.right > MIN_LAST_LINE_SHORTFALL * line.height,
	);
	const returnsToMargin = margin.includes(lines[index + 1]);
	// Engines often miss a full stop, so without one every sign of an indent must be there.
	if (!endsSentence(above.text))
		return returnsToMargin && outdented.includes(above) && aboveEndsEarly;
	return returnsToMargin || margin.includes(above) || aboveEndsEarly;
}

/** The distance from each line to the next, in line heights. */
function pitchesOf(lines: PrintedLine[]): number[] {
	const usual = median(lines.map(({ height }) => height));
	const sizeOf = ({ height }: PrintedLine) =>
		height > BODY_HEIGHT.min * usual && height < BODY_HEIGHT.max * usual
			? usual
			: height;
	return lines.slice(1).map((line, index) => {
		const above = lines[index];
		const size = Math.max(
			(sizeOf(above) + sizeOf(line)) / 2,
			Math.min(above.height, line.height) / MAX_BOX_PADDING,
		);
		return (line.middle - above.middle) / size;
	});
}

function isWider(pitch: number, than: number): boolean {
	return pitch > WIDER_PITCH.ratio * than + WIDER_PITCH.extra;
}

/** Parts a region's rows at wide gaps, changes of size and first-line indents. */
export function splitParagraphs(rows: Row[]): PrintedLine[][] {
	const lines = rows.map(printedLine);
	const pitches = pitchesOf(lines);
	const usualPitch = Math.max(
		MIN_PITCH,
		quantile(pitches, USUAL_PITCH_QUANTILE),
	);

	function startsParagraph(index: number): boolean {
		const above = lines[index - 1];
		const line = lines[index];
		const pitch = pitches[index - 1];
		const spaced = isWider(pitch, usualPitch);
		// An airy table is one block, as long as its rows are evenly spaced.
		if (above.hasColumns && line.hasColumns)
			return (
				spaced &&
				isWider(
					pitch,
					Math.min(pitches[index - 2] ?? pitch, pitches[index] ?? pitch),
				)
			);
		if (pitch > MAX_PITCH) return true;
		if (spaced)
			return (
				pitch > BLANK_LINE_PITCH_RATIO * usualPitch ||
				!continuesSentence(above.text, line.text)
			);
		return (
			(changesSize(above, line) || isIndented(lines, index)) &&
			!(looksLikeCode(above.text) && looksLikeCode(line.text))
		);
	}

	const paragraphs: PrintedLine[][] = [];
	lines.forEach((line, index) => {
		if (index === 0 || startsParagraph(index)) paragraphs.push([line]);
		else paragraphs[paragraphs.length - 1].push(line);
	});
	return paragraphs;
}
