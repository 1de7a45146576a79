import type { TextLine } from "../../findings";
import { isWordy } from "../cues";

/** A line on the straightened page, where x runs along the text and y down the page. */
export type Cell = {
	line: TextLine;
	text: string;
	wordy: boolean;
	left: number;
	right: number;
	middle: number;
	height: number;
	/** How far the line falls for each pixel along it. */
	slope: number;
};

const SECTORS = 24;
/** A line turned further than this from the page's direction is a label apart from it. */
const STRAY = Math.cos((35 * Math.PI) / 180);

/** A line's two sides as vectors: (dx, dy) along the text, and (downX, downY) down its letters. */
type Stroke = {
	line: TextLine;
	dx: number;
	dy: number;
	downX: number;
	downY: number;
	length: number;
};

function strokeOf(line: TextLine): Stroke {
	const { corners } = line;
	const dx = (corners[1].x - corners[0].x + corners[2].x - corners[3].x) / 2;
	const dy = (corners[1].y - corners[0].y + corners[2].y - corners[3].y) / 2;
	const downX = (corners[3].x - corners[0].x + corners[2].x - corners[1].x) / 2;
	const downY = (corners[3].y - corners[0].y + corners[2].y - corners[1].y) / 2;
	const length = Math.hypot(dx, dy);
	const height = Math.hypot(downX, downY);
	// A box tall enough to hold its letters end to end is a vertical label whose corners were not turned.
	if (
		line.text.length > 3 &&
		length > 0 &&
		height > length * Math.max(2, line.text.length / 4)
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
function mainDirection(strokes: Stroke[]): { cos: number; sin: number } {
	const sectors = Array.from({ length: SECTORS }, () => ({ x: 0, y: 0 }));
	for (const { line, dx, dy, length } of strokes) {
		if (length === 0) continue;
		const turns = Math.atan2(dy, dx) / (2 * Math.PI) + 1;
		const sector = sectors[Math.round(turns * SECTORS) % SECTORS];
		sector.x += (dx / length) * line.text.length;
		sector.y += (dy / length) * line.text.length;
	}
	let best = { cos: 1, sin: 0, votes: 0 };
	sectors.forEach((sector, index) => {
		const before = sectors[(index + SECTORS - 1) % SECTORS];
		const after = sectors[(index + 1) % SECTORS];
		const x = before.x + sector.x + after.x;
		const y = before.y + sector.y + after.y;
		const votes = Math.hypot(x, y);
		if (votes > best.votes) best = { cos: x / votes, sin: y / votes, votes };
	});
	return best;
}

/** The direction in which the text runs, in degrees clockwise from left to right. */
export function readingAngle(lines: TextLine[]): number {
	const { cos, sin } = mainDirection(lines.map(strokeOf));
	return (Math.atan2(sin, cos) * 180) / Math.PI;
}

/** Turns the page so that its text runs left to right. Lines that run another way are strays. */
export function turnUpright(lines: TextLine[]): {
	cells: Cell[];
	strays: TextLine[];
} {
	const strokes = lines.map(strokeOf);
	const { cos, sin } = mainDirection(strokes);
	const cells: Cell[] = [];
	const strays: TextLine[] = [];
	for (const { line, dx, dy, downX, downY, length } of strokes) {
		const along = dx * cos + dy * sin;
		const across = dy * cos - dx * sin;
		const follows = along >= STRAY * length;
		// The direction of a box around one or two characters is an engine's guess.
		if (!follows && line.text.length > 2) {
			strays.push(line);
			continue;
		}
		const { corners } = line;
		const x =
			corners[0].x / 4 + corners[1].x / 4 + corners[2].x / 4 + corners[3].x / 4;
		const y =
			corners[0].y / 4 + corners[1].y / 4 + corners[2].y / 4 + corners[3].y / 4;
		const width = Math.max(
			Math.abs(along),
			follows ? 0 : Math.abs(downX * cos + downY * sin),
		);
		const height = Math.max(
			Math.abs(downY * cos - downX * sin),
			follows ? 1 : Math.abs(across),
		);
		const centre = x * cos + y * sin;
		cells.push({
			line,
			text: line.text,
			wordy: isWordy(line.text),
			left: centre - width / 2,
			right: centre + width / 2,
			middle: y * cos - x * sin,
			height,
			slope: follows && along > 0 ? across / along : 0,
		});
	}
	return { cells, strays };
}
