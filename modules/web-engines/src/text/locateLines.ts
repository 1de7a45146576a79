// The detector is good on level lines of some 15 to 70 cells in height. A first pass shows what size
// and tilt the print has, and further passes are made only for print outside that range.
import type { Size } from "@/domain/geometry";
import { commonAngle, contains, type Strip, usualHeight } from "./strip";

/** Detects lines with `scale` image pixels to a cell of the map, levelled from `angle`. */
export type Detect = (scale: number, angle: number) => Promise<Strip[]>;

const FIRST_PASS_CELLS = 1_000_000;
const MAX_CELLS = 3_200_000;
const MAX_ENLARGEMENT = 2;
/** Line heights in cells: print beyond the first figure is detected again at the second. */
const SMALL_PRINT = { below: 15, ideal: 20 };
const LARGE_PRINT = { above: 70, ideal: 40 };
/** In radians. Steeper lines break up where they cross from one band to the next. */
const STEEP = 0.1;

export const scaleFor = ({ width, height }: Size, cells: number) =>
	Math.sqrt((width * height) / cells);

export const finestScale = (image: Size) =>
	Math.max(scaleFor(image, MAX_CELLS), 1 / MAX_ENLARGEMENT);

export async function locateLines(
	image: Size,
	detect: Detect,
): Promise<Strip[]> {
	const firstScale = Math.max(1, scaleFor(image, FIRST_PASS_CELLS));
	const first = await detect(firstScale, 0);
	if (first.length === 0) return [];

	const tilt = commonAngle(first);
	const angle = Math.abs(tilt) > STEEP ? tilt : 0;
	const height = usualHeight(first);
	const scale =
		height < SMALL_PRINT.below * firstScale
			? Math.max(height / SMALL_PRINT.ideal, finestScale(image))
			: firstScale;
	const strips =
		angle === 0 && scale === firstScale ? first : await detect(scale, angle);

	// Large letters come apart into pieces, which the whole lines of a coarser pass replace.
	const large = strips.filter(
		({ height }) => height > LARGE_PRINT.above * scale,
	);
	if (large.length === 0) return strips;
	const coarse = await detect(usualHeight(large) / LARGE_PRINT.ideal, angle);
	const whole = coarse.filter((line) =>
		large.some(({ centre }) => contains(line, centre)),
	);
	return [
		...whole,
		...strips.filter(
			({ centre }) =>
				!whole.some((line) =>
					contains({ ...line, height: 0.8 * line.height }, centre),
				),
		),
	];
}
