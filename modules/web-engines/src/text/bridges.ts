import { median } from "@/domain/text/statistics";
import type { Gap } from "./inkGaps";
import { offsetIn, pointIn, type Strip } from "./strip";

// The detector joins lines across a gutter of about a letter's height, as newspapers have, and the
// columns are then read as one. Lengths here are in strip heights.
const WORD_GAP = 0.18;
const NARROWEST_GUTTER = 0.36;
const NARROWEST_COLUMN = 5;
/** A gap this much wider than the line's others is as good a sign of a gutter as a line's end. */
const STANDS_OUT = 1.4;
const FAINT_SIGN = 0.34;
/** A typewriter's spaces are this wide, and line up by chance. */
const TYPED_SPACE = 0.58;
const SIGNS_EACH_SIDE = 3;
/** From a strip's end to the middle of a gutter beside it. */
const OUTSET = 0.15;
/** How far a gutter may move aside from one line to the next. */
const SIDESTEP = { clear: 0.5, faint: 0.3 };
const MOST_DROP = 3.2;
/** Erased beyond a gap. More would clip a hyphen, which is too thin to count as ink. */
const CORE_INSET = 0.14;
const SPECK = 1.6;
/** What a gap has beyond this is an indent or a ragged end, and the gutter may be anywhere in it. */
const SNUG_PLACE = 1.15;

/**
 * Where a gutter might pass a line. `sign` is how strongly it says so, from 0 to 1, and `before`
 * and `after` tell whether the line has a column's width on that side.
 */
type Opening = { place: Strip; sign: number; before: boolean; after: boolean };

function openingAt(line: Strip, { along, width }: Gap, sign: number): Opening {
	const { length, height } = line;
	return {
		place: {
			...line,
			centre: pointIn(line, along, 0),
			length: width + 2 * CORE_INSET * height,
			sag: 0,
		},
		sign,
		before: length / 2 + along > NARROWEST_COLUMN * height,
		after: length / 2 - along > NARROWEST_COLUMN * height,
	};
}

function wideGaps(line: Strip, gaps: Gap[]): Opening[] {
	const usual = median(
		gaps
			.map(({ width }) => width)
			.filter((width) => width > WORD_GAP * line.height),
	);
	const faint = usual < TYPED_SPACE * line.height ? FAINT_SIGN : 0;
	return gaps
		.filter(({ width }) => width > NARROWEST_GUTTER * line.height)
		.map((gap) =>
			openingAt(line, gap, gap.width > STANDS_OUT * usual ? 1 : faint),
		);
}

function ends(line: Strip): Opening[] {
	const along = line.length / 2 + OUTSET * line.height;
	return [-along, along].map((along) =>
		openingAt(line, { along, width: 0 }, 1),
	);
}

const slackOf = ({ length, height }: Strip) =>
	Math.max(0, length - SNUG_PLACE * height) / 2;

function adjoins({ place, sign }: Opening, other: Opening): boolean {
	const height = Math.min(place.height, other.place.height);
	const { x, y } = other.place.centre;
	// Most pairs are far apart, and a page has many.
	if (
		Math.abs(x - place.centre.x) + Math.abs(y - place.centre.y) >
		2 * MOST_DROP * height
	)
		return false;
	const { along, down } = offsetIn(place, other.place.centre);
	const sidestep = sign + other.sign === 2 ? SIDESTEP.clear : SIDESTEP.faint;
	return (
		Math.abs(along) <
			sidestep * height + slackOf(place) + slackOf(other.place) &&
		Math.abs(down) < MOST_DROP * height
	);
}

/** The openings that follow one another down the page, with columns on both sides. */
function inGutters(openings: Opening[]): Opening[] {
	const unseen = new Set(openings);
	const found: Opening[] = [];
	for (const first of unseen) {
		unseen.delete(first);
		const run = [first];
		for (const reached of run)
			for (const next of unseen)
				if (adjoins(reached, next) && unseen.delete(next)) run.push(next);
		const signsOn = (side: "before" | "after") =>
			run.reduce((sum, each) => sum + (each[side] ? each.sign : 0), 0);
		if (Math.min(signsOn("before"), signsOn("after")) >= SIGNS_EACH_SIDE)
			found.push(...run);
	}
	return found;
}

/** What the detector has marked in gutters, for erasing from its map. */
export function findBridges(
	strips: Strip[],
	gapsOf: (line: Strip) => Gap[],
): Strip[] {
	const isSpeck = ({ length, height }: Strip) => length < SPECK * height;
	const gaps = strips
		.filter(({ length, height }) => length > NARROWEST_COLUMN * height)
		.flatMap((line) => wideGaps(line, gapsOf(line)));
	const lineEnds = strips.filter((strip) => !isSpeck(strip)).flatMap(ends);
	const gutters = inGutters(
		[...gaps, ...lineEnds].filter(({ sign }) => sign > 0),
	);
	const specks = strips
		.filter(isSpeck)
		.map((place) => ({ place, sign: 0, before: false, after: false }));
	return [...gaps, ...specks]
		.filter((each) => gutters.some((other) => adjoins(each, other)))
		.map(({ place }) => place);
}
