import { clamp, type Size } from "@/domain/geometry";
import { type Photo, type RgbaImage, wholeOf } from "../photo";
import { COARSEST_STRIDE } from "./nanoDet";

/**
 * Large things score best in a small view and small things in a large one, while a mistake seldom
 * survives a change of size and a mirror. More views than these gain nothing.
 */
const VIEWS = [
	{ side: 224, mirrored: false },
	{ side: 288, mirrored: true },
	{ side: 352, mirrored: false },
	{ side: 512, mirrored: true },
];
const MAX_ASPECT = 4;

/** The size nearest to the photo's shape that the model takes, with about `side` squared pixels. */
function viewSize({ width, height }: Size, side: number): Size {
	const stretch = Math.sqrt(clamp(width / height, 1 / MAX_ASPECT, MAX_ASPECT));
	const snap = (length: number) =>
		Math.round(length / COARSEST_STRIDE) * COARSEST_STRIDE;
	return { width: snap(side * stretch), height: snap(side / stretch) };
}

/** The whole photo several times over, smallest first. */
export function viewsOf(photo: Photo): RgbaImage[] {
	return VIEWS.map(({ side, mirrored }) =>
		photo.view({ ...wholeOf(photo), mirrored }, viewSize(photo, side)),
	);
}
