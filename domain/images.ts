import { type Box, boxWithin, type Size, type Turn } from "./geometry";
import type { ScanKind } from "./scan";

export type Picture = Size & { uri: string };

/** A file as the picker or camera gave it. Its sides are 0 or less if it could not be measured. */
export type SourceImage = Picture & { bytes: number };

export const MAX_MEGABYTES = 100;
export const MAX_MEGAPIXELS = 220;
export const THUMBNAIL_SIDE = 168;

export const RECOGNIZER_SIDE = 2048;
const STRIP_WIDTH = 1440;
// Under the smallest canvas side that browsers allow.
const STRIP_LENGTH = 32_000;

export type ImageProblem = "fileTooLarge" | "tooManyPixels";

/** The limit that a file is over. Whether it is an image at all is for the decoder to say. */
export function imageProblem({
	width,
	height,
	bytes,
}: Omit<SourceImage, "uri">): ImageProblem | null {
	if (bytes > MAX_MEGABYTES * 1e6) return "fileTooLarge";
	return width * height > MAX_MEGAPIXELS * 1e6 ? "tooManyPixels" : null;
}

/** A long screenshot or receipt, which has no legible text left if it is shrunk whole. */
export function isStrip({ width, height }: Size): boolean {
	return Math.max(width, height) > 3 * Math.min(width, height);
}

/** The longest side that an image may keep. It is the same whichever way EXIF turns the image. */
export function longSideLimit(size: Size, kind: ScanKind): number {
	const readInPieces = kind === "text" || kind === "code";
	if (!readInPieces || !isStrip(size)) return RECOGNIZER_SIDE;
	const ratio =
		Math.max(size.width, size.height) / Math.min(size.width, size.height);
	return Math.min(STRIP_LENGTH, Math.floor(STRIP_WIDTH * ratio));
}

/** Never enlarges. */
export function shrunkTo({ width, height }: Size, longSide: number): Size {
	const scale = Math.min(1, longSide / Math.max(width, height));
	return {
		width: Math.max(1, Math.round(width * scale)),
		height: Math.max(1, Math.round(height * scale)),
	};
}

/** A part of an image: `area` is in fractions, 0 to 1, of the upright image after `turn`. */
export type ImageView = { turn: Turn; area: Box };

export const WHOLE_IMAGE: ImageView = { turn: 0, area: [0, 0, 1, 1] };

/** Applied in this order. `crop` is in pixels. */
export type Redrawing = { crop?: Box; longSide?: number; turn?: Turn };

function areaBeforeTurn({ turn, area }: ImageView): Box {
	let [x, y, width, height] = area;
	for (let undone = 0; undone < turn; undone += 90)
		[x, y, width, height] = [y, 1 - x - width, height, width];
	return [x, y, width, height];
}

/** Cuts first, so that the size limit applies to the cut and small print gains detail. */
export function redrawingFor(
	upright: Size,
	kind: ScanKind,
	view: ImageView,
): Required<Redrawing> {
	const { width, height } = upright;
	const area = areaBeforeTurn(view);
	const box = boxWithin(
		[area[0] * width, area[1] * height, area[2] * width, area[3] * height],
		upright,
	);
	const cut = { width: Math.max(1, box[2]), height: Math.max(1, box[3]) };
	return {
		crop: [
			Math.min(box[0], width - cut.width),
			Math.min(box[1], height - cut.height),
			cut.width,
			cut.height,
		],
		longSide: longSideLimit(cut, kind),
		turn: view.turn,
	};
}

/** The long side that an image has once it is shrunk to at most this many pixels. */
export function longSideWithin(
	{ width, height }: Size,
	pixels: number,
): number {
	const scale = Math.min(1, Math.sqrt(pixels / (width * height)));
	return Math.floor(Math.max(width, height) * scale);
}

/** The square that a thumbnail shows: the top of a tall image, the middle of a wide one. */
export function thumbnailCrop({ width, height }: Size): Box {
	const side = Math.min(width, height);
	return [Math.floor((width - side) / 2), 0, side, side];
}
