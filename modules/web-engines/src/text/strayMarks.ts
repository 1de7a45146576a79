// The detector overlooks or clips characters that stand apart: a 1 in a table, a page number, a
// closing brace, a bullet. They are recovered here from the ink that its lines leave uncovered.
import type { RgbaImage } from "../photo";
import { inkMarks } from "./inkMarks";
import {
	commonAngle,
	contains,
	facing,
	offsetIn,
	pointIn,
	type Strip,
	stripBetween,
	usualHeight,
} from "./strip";

// Lengths are in line heights.
const MIN_CHARACTER_HEIGHT = 0.42;
const MAX_DOT_SIDE = 0.33;
/** A detection smaller than this is likely to be part of a character. */
const MAX_CLIPPED = { length: 1.6, height: 0.75 };
/** A mark this near a line's end is part of the line. */
const MAX_END_GAP = 0.55;
/** How far above or below a line a mark may stand. */
const MAX_ROW_DISTANCE = 5;
const BETWEEN_ROWS = { from: 0.42, to: 0.75 };
/** More marks than this for each line are a texture or a picture. */
const MAX_MARKS_PER_LINE = 2;

function covers(line: Strip, { centre }: Strip): boolean {
	const reach = (line.length * Math.abs(line.angle)) / 2 + 3 * line.height;
	if (Math.abs(centre.y - line.centre.y) > reach) return false;
	const { along, down } = offsetIn(line, centre);
	return (
		Math.abs(along) < line.length / 2 - 0.1 * line.height &&
		Math.abs(down) < 0.6 * line.height
	);
}

/** The line, lengthened to take in a mark at either end. Undefined if the mark lies elsewhere. */
function lengthenedTo(line: Strip, mark: Strip): Strip | undefined {
	const { length, height } = line;
	const { along, down } = offsetIn(line, mark.centre);
	const gap = Math.abs(along) - (length + mark.length) / 2;
	if (
		Math.abs(down) + mark.height / 4 > 0.42 * height ||
		gap > MAX_END_GAP * height
	)
		return undefined;
	const added = Math.max(0, gap + mark.length + 0.25 * height);
	return along < 0
		? stripBetween(line, -length / 2 - added, length / 2)
		: stripBetween(line, -length / 2, length / 2 + added);
}

function isAmong(lines: Strip[], { centre }: Strip, height: number): boolean {
	return lines.some((line) => {
		const { along, down } = offsetIn(line, centre);
		const isInColumn = Math.abs(along) < line.length / 2 + 2 * height;
		return Math.abs(down) < (isInColumn ? MAX_ROW_DISTANCE : 0.5) * height;
	});
}

/** A character has bare paper above and below it, and a fleck of texture has other flecks. */
function isCrowded(mark: Strip, marks: Strip[], height: number): boolean {
	return marks.some(({ centre }) => {
		if (Math.abs(centre.x - mark.centre.x) > 2 * height) return false;
		const { along, down } = offsetIn(mark, centre);
		const rows = Math.abs(down) / height;
		return (
			Math.abs(along) < height &&
			rows > BETWEEN_ROWS.from &&
			rows < BETWEEN_ROWS.to
		);
	});
}

function meetsLeader(line: Strip, side: -1 | 1, dots: Strip[]): boolean {
	const length = 1.6 * line.height;
	const centre = pointIn(line, (side * (line.length + length)) / 2, 0);
	const beyond = { ...line, centre, length, centreLine: undefined };
	const near = dots.filter((dot) => Math.abs(dot.centre.y - centre.y) < length);
	return near.filter((dot) => contains(beyond, dot.centre)).length >= 2;
}

/** Lengthens the first strip that the mark adjoins, in place, and tells whether there was one. */
function absorb(strips: Strip[], mark: Strip): boolean {
	return strips.some((strip, at) => {
		strips[at] = lengthenedTo(strip, mark) ?? strip;
		return strips[at] !== strip;
	});
}

/** The lines with the marks at their ends taken in, and a strip for each other mark among them. */
export function withStrayMarks(image: RgbaImage, detected: Strip[]): Strip[] {
	if (detected.length === 0) return [];
	const angle = commonAngle(detected);
	const strips = detected.map((strip) => facing(strip, angle));
	const height = usualHeight(strips);
	const clipped = strips.filter(
		(strip) =>
			strip.height < MAX_CLIPPED.height * height &&
			strip.length < MAX_CLIPPED.length * height,
	);
	const lines = strips.filter((strip) => !clipped.includes(strip));
	const marks = inkMarks(image, lines, { angle, height });

	const uncovered = marks
		.filter((mark) => !lines.some((line) => covers(line, mark)))
		.sort((a, b) => b.height - a.height);
	// Twice, since taking in one mark can bring the next within reach.
	const apart = uncovered
		.filter((mark) => !absorb(lines, mark))
		.filter((mark) => !absorb(lines, mark));
	const lone: Strip[] = [];
	for (const mark of apart)
		if (
			!absorb(lone, mark) &&
			mark.height >= MIN_CHARACTER_HEIGHT * height &&
			isAmong(lines, mark, height) &&
			!isCrowded(mark, apart, height)
		)
			lone.push({
				...mark,
				height: Math.max(height, 1.2 * mark.height),
				length: mark.length + 0.6 * height,
			});

	const isTexture = lone.length > MAX_MARKS_PER_LINE * strips.length;
	for (const strip of lone) {
		const tentative = !clipped.some(({ centre }) => contains(strip, centre));
		if (!(tentative && isTexture)) lines.push({ ...strip, tentative });
	}
	const dots = marks.filter(
		(mark) => Math.max(mark.length, mark.height) < MAX_DOT_SIDE * height,
	);
	return [
		...lines.map((line) => ({
			...line,
			afterLeader: meetsLeader(line, -1, dots),
			beforeLeader: meetsLeader(line, 1, dots),
		})),
		...clipped.filter(
			({ centre }) => !lines.some((line) => contains(line, centre)),
		),
	];
}
