import { clamp, type Point, type Quad, type Size } from "../geometry";
import type { TextResult } from "../scan";
import { isPlaced } from "../text/ranges";
import { pointIn, tiltedBoxAround } from "./tiltedBox";

/** The image point at the middle of a viewport, in points per pixel, turned by `angle` radians. */
export type Camera = Point & { scale: number; angle: number };

/** The print that a caret stands in. */
export type PrintFocus = {
	corners: Quad;
	/** The caret, as fractions of the print's width and height. */
	across: number;
	down: number;
	/** More than one only in scans of format 1, which know blocks but not lines. */
	rows: number;
	/** The characters of the longest row, or 0 for unread print. */
	columns: number;
};

// The editor's type, in points.
const LINE_HEIGHT = 22;
const CHARACTER_WIDTH = 8.5;
const LINE_END_MARGIN = 12;

export function fitScale(image: Size, viewport: Size): number {
	return Math.min(viewport.width / image.width, viewport.height / image.height);
}

export function wholeImage(image: Size, viewport: Size): Camera {
	return {
		x: image.width / 2,
		y: image.height / 2,
		scale: fitScale(image, viewport),
		angle: 0,
	};
}

/** In an unread line, after this many characters of it have been typed. */
export function unreadFocus(corners: Quad, typed: number): PrintFocus {
	const { width, height } = tiltedBoxAround([corners]);
	const across =
		(typed * height * CHARACTER_WIDTH) / LINE_HEIGHT / Math.max(1, width);
	return { corners, across, down: 0.5, rows: 1, columns: 0 };
}

/** The line that holds the caret, or else the nearest one. */
export function focusAtCaret(
	{ lines, originalText }: TextResult,
	caret: number,
): PrintFocus | undefined {
	const placed = lines.filter(isPlaced);
	if (placed.length === 0) return undefined;
	const distance = ({ range }: (typeof placed)[number]) =>
		Math.max(range[0] - caret, caret - range[1]);
	const { corners, range, originalRange } = placed.reduce((nearest, line) =>
		distance(line) <= distance(nearest) ? line : nearest,
	);
	const printed = originalText.slice(...originalRange);
	const along = clamp(
		(caret - range[0]) / Math.max(1, range[1] - range[0]),
		0,
		1,
	);
	const rows = printed.split("\n");
	const passed = printed
		.slice(0, Math.round(along * printed.length))
		.split("\n");
	const columns = Math.max(1, ...rows.map(({ length }) => length));
	return {
		corners,
		across: passed[passed.length - 1].length / columns,
		down: (passed.length - 0.5) / rows.length,
		rows: rows.length,
		columns,
	};
}

/** The middle of a window of this length, as near to `wanted` as it gets inside 0 to `length`. */
function centreWithin(wanted: number, window: number, length: number): number {
	return window >= length
		? length / 2
		: clamp(wanted, window / 2, length - window / 2);
}

/** Shows the print upright and as large as the editor's type, which the person may have scaled. */
export function cameraOn(
	focus: PrintFocus,
	viewport: Size,
	fontScale: number,
): Camera {
	const box = tiltedBoxAround([focus.corners]);
	const rowHeight = Math.max(1, box.height / focus.rows);
	const byHeight = (LINE_HEIGHT * fontScale) / rowHeight;
	// A curled line's box is taller than its letters, whose width then tells their size better.
	const byWidth =
		(CHARACTER_WIDTH * fontScale * focus.columns) / Math.max(1, box.width);
	const scale = clamp(byWidth, byHeight, 3 * byHeight);
	const visible = (viewport.width - 2 * LINE_END_MARGIN) / (scale * box.width);
	const quarterTurn = Math.PI / 2;
	return {
		...pointIn(box, centreWithin(focus.across, visible, 1), focus.down),
		scale,
		angle: -Math.round(box.angle / quarterTurn) * quarterTurn,
	};
}

export function imagePointAt(
	camera: Camera,
	viewport: Size,
	{ x, y }: Point,
): Point {
	return pointIn(
		{
			...camera,
			width: viewport.width / camera.scale,
			height: viewport.height / camera.scale,
			angle: -camera.angle,
		},
		x / viewport.width,
		y / viewport.height,
	);
}
