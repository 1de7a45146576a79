import type { Size } from "@/domain/geometry";
import { type Region, square, wholeOf } from "../photo";

/** Tiles share this much of their side, so a face too small for the scale above is whole in one. */
const OVERLAP = 0.2;
/** As shares of the photo's long side. */
const TILE_SIDES = [0.56, 0.3];
/** A smaller tile would only be enlarged. */
const MIN_TILE_SIDE = 192;

function centresAlong(length: number, side: number): number[] {
	if (length <= side) return [length / 2];
	const steps = Math.ceil((length - side) / (side * (1 - OVERLAP)));
	return Array.from(
		{ length: steps + 1 },
		(_, step) => side / 2 + ((length - side) * step) / steps,
	);
}

/** Squares that cover the photo at several scales, since the detector sees only 192 pixels. */
export function searchTiles(photo: Size): Region[] {
	const longSide = Math.max(photo.width, photo.height);
	// The detector misses a face that fills its view, so the widest tile leaves room around it.
	const wholes = [2, 1].map((share) => ({
		...wholeOf(photo),
		...square(longSide * share),
	}));
	const parts = TILE_SIDES.map((share) => longSide * share)
		.filter((side) => side >= MIN_TILE_SIDE)
		.flatMap((side) =>
			centresAlong(photo.height, side).flatMap((y) =>
				centresAlong(photo.width, side).map((x) => ({
					centre: { x, y },
					...square(side),
				})),
			),
		);
	return [...wholes, ...parts];
}
