import type { CodeFinding } from "./findings";
import { type Box, clamp, type Size } from "./geometry";
import { cutStrip } from "./strips";

/** The codes found in the part `box` of an image, drawn at `scale` of its size, in that drawing's pixels. */
export type CodePiece = { box: Box; scale: number; codes: CodeFinding[] };

const MIN_OVERLAP = 600;
const MAX_OVERLAP = 1440;

/** The pieces overlap by the strip's width, so that a square code of any size is whole in one. */
export function planCodePieces(image: Size): Box[] {
	const width = Math.min(image.width, image.height);
	return cutStrip(image, clamp(width, MIN_OVERLAP, MAX_OVERLAP));
}

function inImage({ box: [left, top], scale, codes }: CodePiece): CodeFinding[] {
	return codes.map((code) => {
		const [x, y, width, height] = code.box.map((value) => value / scale);
		return { ...code, box: [left + x, top + y, width, height] };
	});
}

function touches(a: Box, b: Box): boolean {
	return [0, 1].every(
		(axis) =>
			a[axis] <= b[axis] + b[axis + 2] && b[axis] <= a[axis] + a[axis + 2],
	);
}

/** Bars that a piece's edge cuts can decode as a part of the real value. */
function repeats(code: CodeFinding, whole: CodeFinding): boolean {
	return (
		code.format === whole.format &&
		touches(code.box, whole.box) &&
		(whole.value ?? "").includes(code.value ?? "")
	);
}

/** Gives each printed code once, in the image's pixels. */
export function mergeCodePieces(pieces: CodePiece[]): CodeFinding[] {
	const longestFirst = pieces
		.flatMap((piece) => inImage(piece).map((code) => ({ piece, code })))
		.sort((a, b) => (b.code.value?.length ?? 0) - (a.code.value?.length ?? 0));
	const kept: typeof longestFirst = [];
	for (const { piece, code } of longestFirst)
		if (
			!kept.some((other) => other.piece !== piece && repeats(code, other.code))
		)
			kept.push({ piece, code });
	return kept.map(({ code }) => code);
}
