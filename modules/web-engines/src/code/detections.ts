import type { CodeFinding } from "@/domain/findings";
import type { Box } from "@/domain/geometry";

export type Detection = CodeFinding & {
	/** How many scan lines agreed on a bar code. It is 0 for a code with error correction. */
	scanLines: number;
};

// A line that clips a corner of the bars can pass a check digit, but few lines agree with it.
const MIN_SCAN_LINES = 4;
const TRUSTED_SCAN_LINES = 24;

function overlap([ax, ay, aw, ah]: Box, [bx, by, bw, bh]: Box): boolean {
	return ax <= bx + bw && bx <= ax + aw && ay <= by + bh && by <= ay + ah;
}

function isDuplicate(a: Detection, b: Detection): boolean {
	if (a.format !== b.format || a.value !== b.value) return false;
	// Binary codes have no value to tell them apart.
	return a.value !== null || overlap(a.box, b.box);
}

/** One finding for each code, without the misreadings. */
export function mergeDetections(detections: Detection[]): CodeFinding[] {
	const codes: Detection[] = [];
	// The detection with the most lines has the fullest box.
	for (const detection of [...detections].sort(
		(a, b) => b.scanLines - a.scanLines,
	)) {
		const known = codes.find((code) => isDuplicate(code, detection));
		if (known) known.scanLines += detection.scanLines;
		else codes.push({ ...detection });
	}
	const isTrusted = ({ scanLines, box }: Detection) =>
		scanLines === 0 ||
		scanLines >= TRUSTED_SCAN_LINES ||
		(scanLines >= MIN_SCAN_LINES &&
			!codes.some(
				(other) => other.scanLines > scanLines && overlap(other.box, box),
			));
	return codes
		.filter(isTrusted)
		.map(({ format, value, box }) => ({ format, value, box }));
}
