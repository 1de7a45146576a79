import { clamp } from "../../geometry";
import { hasSeveralWords, looksLikeCode } from "../cues";
import { count, shareOf, weightedMedian } from "../statistics";
import type { PrintedLine } from "./paragraphs";

// Indentation is kept only in source code, where it carries meaning.

type Level = { left: number; spaces: number };

const MIN_CODE_LINES = 2;
const MIN_CODE_SHARE = 0.4;
/** In letter widths: edges closer than this are aligned. */
const ALIGNMENT_TOLERANCE = 0.9;
/** Code steps by even numbers of spaces, so a step within this of one is rounded to it. */
const EVEN_STEP_TOLERANCE = 0.7;
/** Fewer lines share a centre by chance. */
const MIN_CENTRED_LINES = 3;
const MAX_SPACES = 80;

const isCode = ({ text }: PrintedLine) => looksLikeCode(text);

/** Runs of paragraphs that start with code, and end before prose at the margin. */
function findListings(paragraphs: PrintedLine[][]): PrintedLine[][] {
	const listings: PrintedLine[][] = [[]];
	for (const paragraph of paragraphs) {
		const listing = listings[listings.length - 1];
		const [{ text, left, letterWidth }] = paragraph;
		const continues =
			listing.length > 0 &&
			(!hasSeveralWords(text) || left - listing[0].left > letterWidth);
		if (continues || shareOf(paragraph, isCode) >= MIN_CODE_SHARE)
			listing.push(...paragraph);
		else listings.push([]);
	}
	return listings.filter(
		(lines) =>
			count(lines, isCode) >=
			Math.max(MIN_CODE_LINES, MIN_CODE_SHARE * lines.length),
	);
}

function areCentred(lines: PrintedLine[], tolerance: number): boolean {
	const centres = lines.map(({ left, right }) => (left + right) / 2);
	return (
		lines.length >= MIN_CENTRED_LINES &&
		centres.every((centre) => Math.abs(centre - centres[0]) < tolerance)
	);
}

function roundStep(letters: number): number {
	const even = 2 * Math.round(letters / 2);
	return Math.abs(letters - even) < EVEN_STEP_TOLERANCE
		? even
		: Math.round(letters);
}

/** The levels drift with the lines, so a margin that leans in the photo adds no spaces. */
function spacesBefore(lines: PrintedLine[], letterWidth: number): number[] {
	const levels: Level[] = [{ left: lines[0].left, spaces: 0 }];
	return lines.map(({ left }) => {
		const nearest = levels.reduce((a, b) =>
			Math.abs(b.left - left) < Math.abs(a.left - left) ? b : a,
		);
		const step = (left - nearest.left) / letterWidth;
		if (Math.abs(step) < ALIGNMENT_TOLERANCE) {
			const drift = (left - nearest.left) / 2;
			for (const level of levels) level.left += drift;
			return nearest.spaces;
		}
		const spaces = nearest.spaces + roundStep(step);
		levels.push({ left, spaces });
		return spaces;
	});
}

/** Sets the `indent` of the lines of source code among a region's paragraphs. */
export function indentCode(paragraphs: PrintedLine[][]): PrintedLine[][] {
	for (const lines of findListings(paragraphs)) {
		const letterWidth = weightedMedian(
			lines.map((line) => ({
				value: line.letterWidth,
				weight: line.text.length,
			})),
		);
		if (
			letterWidth <= 0 ||
			areCentred(lines, ALIGNMENT_TOLERANCE * letterWidth)
		)
			continue;
		const spaces = spacesBefore(lines, letterWidth);
		const margin = Math.min(
			...spaces.filter((_, index) => index === 0 || isCode(lines[index])),
		);
		lines.forEach((line, index) => {
			line.indent = clamp(spaces[index] - margin, 0, MAX_SPACES);
		});
	}
	return paragraphs;
}
