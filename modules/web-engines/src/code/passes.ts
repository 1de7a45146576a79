import type { Size } from "@/domain/geometry";
import { type Region, wholeOf } from "../photo";

/** One view of the photo for ZXing to decode. */
export type Pass = {
	region: Region;
	size: Size;
	inverted?: boolean;
	/** ZXing reads matrix codes at any angle and inverted, so these passes skip them. */
	linearOnly?: boolean;
};

/** Up to this long side, a code's bars may be too thin to read without enlarging. */
const SMALL_SIDE = 640;
/** Bounds the time of the passes that look for slanted and light-on-dark bars. */
const LINEAR_PASS_SIDE = 1024;
/** Turning blurs thin bars unless they are enlarged. */
const MAX_LINEAR_SCALE = 1.5;
/** ZXing scans rows and columns, so with these no code is more than 12 degrees off a scan. */
const ROTATIONS = [1, 2, 3].map((eighths) => (eighths * Math.PI) / 8);
/** Codes cropped to their edge need a quiet zone put back. A share of the long side. */
const QUIET_ZONE = 0.05;

function rotatedPass(
	photo: Size,
	scale: number,
	angle: number,
	margin: number,
) {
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

export function decodePasses(photo: Size): Pass[] {
	const longSide = Math.max(photo.width, photo.height);
	const margin = Math.ceil(longSide * QUIET_ZONE);
	const linearScale = Math.min(MAX_LINEAR_SCALE, LINEAR_PASS_SIDE / longSide);
	return [
		rotatedPass(photo, 1, 0, 0),
		...(longSide <= SMALL_SIDE ? [rotatedPass(photo, 2, 0, margin)] : []),
		{
			...rotatedPass(photo, Math.min(1, linearScale), 0, 0),
			linearOnly: true,
			inverted: true,
		},
		...ROTATIONS.map((angle) => ({
			...rotatedPass(photo, linearScale, angle, 0),
			linearOnly: true,
		})),
	];
}
