import type { TextLine } from "../../findings";
import { hasSeveralWords } from "../cues";

/** A line on the straightened page, where x runs along the text and y down the page. */
export type Cell = {
	line: TextLine;
	text: string;
	/** Whether the text is a run of words, and more than a label or a figure. */
	multiword: boolean;
	left: number;
	right: number;
	middle: number;
	height: number;
	/** How far the line falls for each pixel along it. */
	slope: number;
};

/** Bins in the histogram of line directions. */
const ANGLE_BINS = 24;
/** A line turned more than 35 degrees from the page's direction is read apart, as an axis label is. */
const MIN_ALIGNED_COSINE = Math.cos((35 * Math.PI) / 180);
/** The direction of a box around fewer characters is an engine's guess. */
const MIN_LETTERS_FOR_DIRECTION = 3;
/** Aspect is a box's height over its width. */
const VERTICAL_LABEL = { minLetters: 4, minAspect: 2, aspectPerLetter: 0.25 };

/** A line's two sides as vectors: (dx, dy) along the text, and (downX, downY) down its letters. */
type LineAxes = {
	line: TextLine;
	dx: number;
	dy: number;
	downX: number;
	downY: number;
	length: number;
};

function axesOf(line: TextLine): LineAxes {
	const { corners } = line;
	const dx = (corners[1].x - corners[0].x + corners[2].x - corners[3].x) / 2;
	const dy = (corners[1].y - corners[0].y + corners[2].y - corners[3].y) / 2;
	const downX = (corners[3].x - corners[0].x + corners[2].x - corners[1].x) / 2;
	const downY = (corners[3].y - corners[0].y + corners[2].y - corners[1].y) / 2;
	const length = Math.hypot(dx, dy);
	const height = Math.hypot(downX, downY);
	// A box tall enough to hold its letters end to end is a vertical label whose corners were not turned.
	if (
		line.text.length >= VERTICAL_LABEL.minLetters &&
		length > 0 &&
		height >
			length *
				Math.max(
					VERTICAL_LABEL.minAspect,
					VERTICAL_LABEL.aspectPerLetter * line.text.length,
				)
	)
		return {
			line,
			dx: -downX,
			dy: -downY,
			downX: dx,
			downY: dy,
			length: height,
		};
	return { line, dx, dy, downX, downY, length };
}

/** The way that most characters run. A plain mean would be pulled aside by vertical labels. */
function mainDirection(axes: LineAxes[]): { cos: number; sin: number } {
	const bins = Array.from({ length: ANGLE_BINS }, () => ({ x: 0, y: 0 }));
	for (const { line, dx, dy, length } of axes) {
		if (length === 0) continue;
		const turns = Math.atan2(dy, dx) / (2 * Math.PI) + 1;
		const bin = bins[Math.round(turns * ANGLE_BINS) % ANGLE_BINS];
		bin.x += (dx / length) * line.text.length;
		bin.y += (dy / length) * line.text.length;
	}
	let best = { cos: 1, sin: 0, votes: 0 };
	bins.forEach((bin, index) => {
		const before = bins[(index + ANGLE_BINS - 1) % ANGLE_BINS];
		const after = bins[(index + 1) % ANGLE_BINS];
		const x = before.x + bin.x + after.x;
		const y = before.y + bin.y + after.y;
		const votes = Math.hypot(x, y);
		if (votes > best.votes) best = { cos: x / votes, sin: y / votes, votes };
	});
	return best;
}

/** The direction in which the text runs, in degrees clockwise from left to right. */
export function readingAngle(lines: TextLine[]): number {
	const { cos, sin } = mainDirection(lines.map(axesOf));
	return (Math.atan2(sin, cos) * 180) / Math.PI;
}

/** Turns the page so that its text runs left to right. Lines that run another way are set aside. */
export function turnUpright(lines: TextLine[]): {
	cells: Cell[];
	rotated: TextLine[];
} {
	const axes = lines.map(axesOf);
	const { cos, sin } = mainDirection(axes);
	const cells: Cell[] = [];
	const rotated: TextLine[] = [];
	for (const { line, dx, dy, downX, downY, length } of axes) {
		const along = dx * cos + dy * sin;
		const across = dy * cos - dx * sin;
		const aligned = along >= MIN_ALIGNED_COSINE * length;
		if (!aligned && line.text.length >= MIN_LETTERS_FOR_DIRECTION) {
			rotated.push(line);
			continue;
		}
		const { corners } = line;
		const x =
			corners[0].x / 4 + corners[1].x / 4 + corners[2].x / 4 + corners[3].x / 4;
		const y =
			corners[0].y / 4 + corners[1].y / 4 + corners[2].y / 4 + corners[3].y / 4;
		const width = Math.max(
			Math.abs(along),
			aligned ? 0 : Math.abs(downX * cos + downY * sin),
		);
		const height = Math.max(
			Math.abs(downY * cos - downX * sin),
			aligned ? 1 : Math.abs(across),
		);
		const centre = x * cos + y * sin;
		cells.push({
			line,
			text: line.text,
			multiword: hasSeveralWords(line.text),
			left: centre - width / 2,
			right: centre + width / 2,
			middle: y * cos - x * sin,
			height,
			slope: aligned && along > 0 ? across / along : 0,
		});
	}
	return { cells, rotated };
}
