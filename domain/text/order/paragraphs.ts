import {
	endsSentence,
	isWordy,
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
};

/** The longest cell speaks for the row, so a drop capital or a bullet doesn't set its size. */
function printedLine({ cells }: Row): PrintedLine {
	const main = cells.reduce((a, b) =>
		b.line.text.length > a.line.text.length ? b : a,
	);
	return {
		text: textOf(cells),
		cells,
		left: cells[0].left,
		right: cells[cells.length - 1].right,
		middle: main.middle,
		height: main.height,
		letterWidth: (main.right - main.left) / main.line.text.length,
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
	if (
		!endsSentence(above.text) ||
		startsInLowerCase(line.text) ||
		startsListItem(line.text)
	)
		return false;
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
	return (
		margin.includes(lines[index + 1]) ||
		margin.includes(above) ||
		aboveEndsEarly
	);
}

/** Parts a region's rows at wide gaps, changes of size and first-line indents. */
export function splitParagraphs(rows: Row[]): PrintedLine[][] {
	const lines = rows.map(printedLine);
	const usualHeight = median(lines.map(({ height }) => height));
	const sizes = lines.map(({ height }) =>
		height > 0.65 * usualHeight && height < 1.4 * usualHeight
			? usualHeight
			: height,
	);
	const pitches = lines
		.slice(1)
		.map(
			(line, index) =>
				(2 * (line.middle - lines[index].middle)) /
				(sizes[index] + sizes[index + 1]),
		);
	const usualPitch = Math.max(0.9, quantile(pitches, 0.3));
	const paragraphs = [[lines[0]]];
	pitches.forEach((pitch, index) => {
		const above = lines[index];
		const line = lines[index + 1];
		const inTable = above.cells.length > 1 && line.cells.length > 1;
		const spaced = pitch > 1.2 * usualPitch + 0.15 || (pitch > 3.2 && !inTable);
		if (
			spaced ||
			(!inTable && (changesSize(above, line) || isIndented(lines, index + 1)))
		)
			paragraphs.push([line]);
		else paragraphs[paragraphs.length - 1].push(line);
	});
	return paragraphs;
}
