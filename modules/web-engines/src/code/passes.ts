import type { Size } from "@/domain/geometry";
import { type Region, wholeOf } from "../photo";

/** One look at the photo. */
export type Pass = {
	region: Region;
	size: Size;
	inverted?: boolean;
	/** ZXing reads square codes at any angle and in either shade, so these passes skip them. */
	barsOnly?: boolean;
};

/** Up to this long side, a code's bars may be too thin to read without enlarging. */
const SMALL_SIDE = 640;
/** Bounds the time of the passes that look for slanted and light-on-dark bars. */
const BARS_SIDE = 1024;
/** Turning blurs thin bars unless they are enlarged. */
const MAX_BARS_SCALE = 1.5;
/** ZXing scans rows and columns, so with these no code is more than 12 degrees off a scan. */
const SLANTS = [1, 2, 3].map((eighths) => (eighths * Math.PI) / 8);
/** Codes cropped to their edge need a quiet zone put back. A share of the long side. */
const QUIET_ZONE = 0.05;

function turnedPass(photo: Size, scale: number, angle: number, margin: number) {
	const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
	const width = photo.width * cos + photo.height * sin + 2 * margin;
	const height = photo.width * sin + photo.height * cos + 2 * margin;
	const size = {
		width: Math.ceil(width * scale),
		height: Math.ceil(height * scale),
	};
	const covered = { width: size.width / scale, height: size.height / scale };
	return { size, region: { ...wholeOf(photo), ...covered, angle } };
}

export function passesOver(photo: Size): Pass[] {
	const longSide = Math.max(photo.width, photo.height);
	const margin = Math.ceil(longSide * QUIET_ZONE);
	const barsScale = Math.min(MAX_BARS_SCALE, BARS_SIDE / longSide);
	return [
		turnedPass(photo, 1, 0, 0),
		...(longSide <= SMALL_SIDE ? [turnedPass(photo, 2, 0, margin)] : []),
		{
			...turnedPass(photo, Math.min(1, barsScale), 0, 0),
			barsOnly: true,
			inverted: true,
		},
		...SLANTS.map((angle) => ({
			...turnedPass(photo, barsScale, angle, 0),
			barsOnly: true,
		})),
	];
}
