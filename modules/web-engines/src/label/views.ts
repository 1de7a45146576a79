import { clamp, type Size } from "@/domain/geometry";
import { type Photo, type RgbaImage, wholeOf } from "../photo";
import { STRIDES } from "./detections";

/**
 * Large things score best in a small view and small things in a large one, while a mistake seldom
 * survives a change of size and a mirror.
 */
const VIEWS = [
	{ side: 128, mirrored: false },
	{ side: 160, mirrored: true },
	{ side: 224, mirrored: false },
	{ side: 288, mirrored: true },
	{ side: 352, mirrored: false },
	{ side: 512, mirrored: true },
];
const MAX_ASPECT = 4;
/** A view's width and height must be multiples of this. */
const COARSEST_STRIDE = Math.max(...STRIDES);

/** The size nearest to the photo's shape that the model takes, with about `side` squared pixels. */
function viewSize({ width, height }: Size, side: number): Size {
	const stretch = Math.sqrt(clamp(width / height, 1 / MAX_ASPECT, MAX_ASPECT));
	const snap = (length: number) =>
		Math.round(length / COARSEST_STRIDE) * COARSEST_STRIDE;
	return { width: snap(side * stretch), height: snap(side / stretch) };
}

/** The whole photo several times over, smallest first. */
export function viewsOf(photo: Photo): { side: number; image: RgbaImage }[] {
	return VIEWS.map(({ side, mirrored }) => ({
		side,
		image: photo.view({ ...wholeOf(photo), mirrored }, viewSize(photo, side)),
	}));
}
