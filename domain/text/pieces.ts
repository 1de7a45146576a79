import type { TextLine } from "../findings";
import { type Box, boxAround, type Quad, type Size } from "../geometry";
import { cutStrip } from "../strips";
import { heightOf, lengthOf, linesOverlap } from "./lineGeometry";
import { stitch } from "./stitch";

/** Holds a headline whole, or enough letters of a banner to match its two parts. */
const OVERLAP = 400;
/** The reading further from its piece's edge wins, unless the other covers this many times its area. */
const CLEARLY_MORE_AREA = 1.5;

/** A box's index for x or y: the direction in which the pieces follow one another. */
type Axis = 0 | 1;
/** The stretch of the axis that two neighbouring pieces both show. */
type Seam = { axis: Axis; start: number; end: number };
/** What the earlier and the later piece each read from the same print. */
type Duplicates = { earlier: TextLine[]; later: TextLine[] };

export function planPieces(image: Size): Box[] {
	return cutStrip(image, OVERLAP);
}

function inImage(line: TextLine, [left, top]: Box): TextLine {
	return {
		...line,
		corners: line.corners.map(({ x, y }) => ({
			x: x + left,
			y: y + top,
		})) as Quad,
	};
}

function extentOf(
	lines: TextLine[],
	axis: Axis,
): { start: number; end: number } {
	const box = boxAround(lines.flatMap(({ corners }) => corners));
	return { start: box[axis], end: box[axis] + box[axis + 2] };
}

function runsAlong({ corners: [a, b] }: TextLine, axis: Axis): boolean {
	return Math.abs(b.x - a.x) > Math.abs(b.y - a.y) === (axis === 0);
}

/** Matches by place and not by text, so that a line printed twice stays twice. */
function matchDuplicates(earlier: TextLine[], later: TextLine[]): Duplicates[] {
	let groups: Duplicates[] = earlier.map((line) => ({
		earlier: [line],
		later: [],
	}));
	for (const line of later) {
		const touched = groups.filter((group) =>
			group.earlier.some((other) => linesOverlap(line, other)),
		);
		groups = groups.filter((group) => !touched.includes(group));
		groups.push({
			earlier: touched.flatMap((group) => group.earlier),
			later: [...touched.flatMap((group) => group.later), line],
		});
	}
	return groups;
}

function areaOf(lines: TextLine[]): number {
	return lines.reduce((sum, line) => sum + lengthOf(line) * heightOf(line), 0);
}

/** Print that one piece could not read is no loss if the other piece read it. */
function withoutUnread(duplicates: Duplicates): Duplicates {
	const isRead = ({ text }: TextLine) => text !== "";
	const earlier = duplicates.earlier.filter(isRead);
	const later = duplicates.later.filter(isRead);
	return earlier.length + later.length > 0 ? { earlier, later } : duplicates;
}

function resolveDuplicates(duplicates: Duplicates, seam: Seam): TextLine[] {
	const { earlier, later } = withoutUnread(duplicates);
	const all = [...earlier, ...later];
	if (earlier.length === 0 || later.length === 0) return all;
	const { start, end } = extentOf(all, seam.axis);
	const roomInEarlier = seam.end - end;
	const roomInLater = start - seam.start;
	const along = all.every((line) => runsAlong(line, seam.axis));
	// A line that stops within a letter of the edge may go on beyond it.
	const cutInBoth =
		Math.max(roomInEarlier, roomInLater) < (along ? heightOf(all[0]) : 0);
	if (cutInBoth && along) return [stitch(all)];
	const [clearer, other] =
		roomInEarlier >= roomInLater ? [earlier, later] : [later, earlier];
	return areaOf(other) > (cutInBoth ? 1 : CLEARLY_MORE_AREA) * areaOf(clearer)
		? other
		: clearer;
}

/** Takes lines in each piece's own pixels, and gives each printed line once, in the image's. */
export function mergePieces(
	pieces: { box: Box; lines: TextLine[] }[],
): TextLine[] {
	const axis: Axis = pieces.some(({ box }) => box[0] !== pieces[0].box[0])
		? 0
		: 1;
	const settled: TextLine[][] = [];
	let open: TextLine[] = [];
	let reached = -Infinity;
	for (const { box, lines } of [...pieces].sort(
		(a, b) => a.box[axis] - b.box[axis],
	)) {
		const seam = { axis, start: box[axis], end: reached };
		const reachesSeam = (line: TextLine) =>
			extentOf([line], axis).end > seam.start;
		const startsInSeam = (line: TextLine) =>
			extentOf([line], axis).start < seam.end;
		const placed = lines.map((line) => inImage(line, box));
		settled.push(open.filter((line) => !reachesSeam(line)));
		open = matchDuplicates(
			open.filter(reachesSeam),
			placed.filter(startsInSeam),
		)
			.flatMap((duplicates) => resolveDuplicates(duplicates, seam))
			.concat(placed.filter((line) => !startsInSeam(line)));
		reached = box[axis] + box[axis + 2];
	}
	return settled.flat().concat(open);
}
