import {
	endsSentence,
	isWordy,
	looksLikeCode,
	runsOn,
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
const WIDEST_PITCH = 3.2;

/** The longest cell speaks for the row, so a drop capital or a bullet doesn't set its size. */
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
		large.height > 1.4 * small.height &&
		large.letterWidth > 1.3 * small.letterWidth &&
		!runsOn(a.text, b.text)
	);
}

function isIndented(lines: PrintedLine[], index: number): boolean {
	const line = lines[index];
	const above = lines[index - 1];
	if (startsInLowerCase(line.text) || startsListItem(line.text)) return false;
	const near = lines.slice(Math.max(0, index - 3), index + 4);
	const outdented = near.filter(
		({ left }) =>
			line.left - left > 0.5 * line.height &&
			line.left - left < 6 * line.height,
	);
	// Centred lines share no margin, and the margin of a hanging list holds only its markers.
	const margin = outdented.filter(
		({ left, text }) =>
			!startsListItem(text) &&
			isWordy(text) &&
			Math.abs(left - outdented[0].left) < 0.4 * line.height,
	);
	if (margin.length < 2) return false;
	const aboveEndsEarly = near.some(
		({ right }) => right - above.right > 4 * line.height,
	);
	const returnsToMargin = margin.includes(lines[index + 1]);
	// Engines often miss a full stop, and then the shape must speak for itself.
	if (!endsSentence(above.text))
		return returnsToMargin && outdented.includes(above) && aboveEndsEarly;
	return returnsToMargin || margin.includes(above) || aboveEndsEarly;
}

/** The distance from each line to the next, in line heights. */
function pitchesOf(lines: PrintedLine[]): number[] {
	const usual = median(lines.map(({ height }) => height));
	const sizeOf = ({ height }: PrintedLine) =>
		height > 0.65 * usual && height < 1.4 * usual ? usual : height;
	return lines.slice(1).map((line, index) => {
		const above = lines[index];
		const size = Math.max(
			(sizeOf(above) + sizeOf(line)) / 2,
			Math.min(above.height, line.height) / 1.15,
		);
		return (line.middle - above.middle) / size;
	});
}

function isWider(pitch: number, than: number): boolean {
	return pitch > 1.2 * than + 0.15;
}

/** Parts a region's rows at wide gaps, changes of size and first-line indents. */
export function splitParagraphs(rows: Row[]): PrintedLine[][] {
	const lines = rows.map(printedLine);
	const pitches = pitchesOf(lines);
	const usualPitch = Math.max(0.6, quantile(pitches, 0.3));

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
		if (pitch > WIDEST_PITCH) return true;
		if (spaced)
			return pitch > 1.7 * usualPitch || !runsOn(above.text, line.text);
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
