import { median } from "@/domain/text/statistics";
import type { Gap } from "./inkGaps";
import { offsetIn, pointIn, type Strip } from "./strip";

// The detector joins lines across a gutter of about a letter's height, as newspapers have, and the
// columns are then read as one. Lengths here are in strip heights.
const MIN_WORD_GAP = 0.18;
const MIN_GUTTER_WIDTH = 0.36;
const MIN_COLUMN_WIDTH = 5;
/** A gap this many times the line's usual one is full evidence of a gutter, as a line's end is. */
const WIDE_GAP_RATIO = 1.4;
/** The evidence of a gap that is no wider than the line's others. */
const WEAK_EVIDENCE = 0.34;
/** Monospaced spaces are this wide and line up by chance, so they are no evidence. */
const MONOSPACED_GAP = 0.58;
const MIN_EVIDENCE_EACH_SIDE = 3;
/** From a strip's end to the middle of a gutter beside it. */
const END_TO_GUTTER = 0.08;
/** How far a gutter may move sideways from one line to the next. */
const MAX_DRIFT = { strong: 0.5, weak: 0.3 };
const MAX_ROW_DISTANCE = 3.2;
/** Cut beyond a gap on each side. More would clip a hyphen, which is too thin to count as ink. */
const CUT_MARGIN = 0.14;
const MAX_SPECK_LENGTH = 1.6;
/** A wider gap includes an indent or a ragged end, and the gutter may be anywhere in it. */
const USUAL_GUTTER_WIDTH = 1.15;

/**
 * Where a gutter might pass a line, with `evidence` from 0 to 1. `before` and `after` tell whether
 * the line has a column's width on that side.
 */
type Opening = {
	place: Strip;
	evidence: number;
	before: boolean;
	after: boolean;
};

function openingAt(
	line: Strip,
	{ along, width }: Gap,
	evidence: number,
): Opening {
	const { length, height } = line;
	return {
		place: {
			...line,
			centre: pointIn(line, along, 0),
			length: width + 2 * CUT_MARGIN * height,
			centreLine: undefined,
		},
		evidence,
		before: length / 2 + along > MIN_COLUMN_WIDTH * height,
		after: length / 2 - along > MIN_COLUMN_WIDTH * height,
	};
}

function wideGaps(line: Strip, gaps: Gap[]): Opening[] {
	const usual = median(
		gaps
			.map(({ width }) => width)
			.filter((width) => width > MIN_WORD_GAP * line.height),
	);
	const weak = usual < MONOSPACED_GAP * line.height ? WEAK_EVIDENCE : 0;
	return gaps
		.filter(({ width }) => width > MIN_GUTTER_WIDTH * line.height)
		.map((gap) =>
			openingAt(line, gap, gap.width > WIDE_GAP_RATIO * usual ? 1 : weak),
		);
}

function ends(line: Strip): Opening[] {
	const along = line.length / 2 + END_TO_GUTTER * line.height;
	return [-along, along].map((along) =>
		openingAt(line, { along, width: 0 }, 1),
	);
}

const slackOf = ({ length, height }: Strip) =>
	Math.max(0, length - USUAL_GUTTER_WIDTH * height) / 2;

function adjoins({ place, evidence }: Opening, other: Opening): boolean {
	const height = Math.min(place.height, other.place.height);
	const { x, y } = other.place.centre;
	// Most pairs are far apart, and a page has many.
	if (
		Math.abs(x - place.centre.x) + Math.abs(y - place.centre.y) >
		2 * MAX_ROW_DISTANCE * height
	)
		return false;
	const { along, down } = offsetIn(place, other.place.centre);
	const drift =
		evidence + other.evidence === 2 ? MAX_DRIFT.strong : MAX_DRIFT.weak;
	return (
		Math.abs(along) < drift * height + slackOf(place) + slackOf(other.place) &&
		Math.abs(down) < MAX_ROW_DISTANCE * height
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
		const evidenceOn = (side: "before" | "after") =>
			run.reduce((sum, each) => sum + (each[side] ? each.evidence : 0), 0);
		if (
			Math.min(evidenceOn("before"), evidenceOn("after")) >=
			MIN_EVIDENCE_EACH_SIDE
		)
			found.push(...run);
	}
	return found;
}

/** What the detector has marked in gutters, for cutting from its map. */
export function findBridges(
	strips: Strip[],
	gapsOf: (line: Strip) => Gap[],
): Strip[] {
	const isSpeck = ({ length, height }: Strip) =>
		length < MAX_SPECK_LENGTH * height;
	const gaps = strips
		.filter(({ length, height }) => length > MIN_COLUMN_WIDTH * height)
		.flatMap((line) => wideGaps(line, gapsOf(line)));
	const lineEnds = strips.filter((strip) => !isSpeck(strip)).flatMap(ends);
	const gutters = inGutters(
		[...gaps, ...lineEnds].filter(({ evidence }) => evidence > 0),
	);
	const specks = strips
		.filter(isSpeck)
		.map((place) => ({ place, evidence: 0, before: false, after: false }));
	return [...gaps, ...specks]
		.filter((each) => gutters.some((other) => adjoins(each, other)))
		.map(({ place }) => place);
}
