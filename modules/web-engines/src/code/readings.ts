import type { CodeFinding } from "@/domain/findings";
import type { Box } from "@/domain/geometry";

export type Reading = CodeFinding & {
	/** How many scan lines agreed on a bar code. It is 0 for a code with error correction. */
	scanLines: number;
};

// A line that clips a corner of the bars can pass a check digit, but few lines agree with it.
const MIN_LINES = 4;
const LINES_BEYOND_DOUBT = 24;

function overlap([ax, ay, aw, ah]: Box, [bx, by, bw, bh]: Box): boolean {
	return ax <= bx + bw && bx <= ax + aw && ay <= by + bh && by <= ay + ah;
}

function isRepeat(a: Reading, b: Reading): boolean {
	if (a.format !== b.format || a.value !== b.value) return false;
	// Binary codes have no value to tell them apart.
	return a.value !== null || overlap(a.box, b.box);
}

/** One finding for each code, without the misreadings. */
export function settleReadings(readings: Reading[]): CodeFinding[] {
	const codes: Reading[] = [];
	// The reading with the most lines has the fullest box.
	for (const reading of [...readings].sort(
		(a, b) => b.scanLines - a.scanLines,
	)) {
		const known = codes.find((code) => isRepeat(code, reading));
		if (known) known.scanLines += reading.scanLines;
		else codes.push({ ...reading });
	}
	const isTrusted = ({ scanLines, box }: Reading) =>
		scanLines === 0 ||
		scanLines >= LINES_BEYOND_DOUBT ||
		(scanLines >= MIN_LINES &&
			!codes.some(
				(rival) => rival.scanLines > scanLines && overlap(rival.box, box),
			));
	return codes
		.filter(isTrusted)
		.map(({ format, value, box }) => ({ format, value, box }));
}
