import type { Size } from "@/domain/geometry";
import { COARSEST_STRIDE } from "./nanoDet";

/** The size nearest to the photo's shape that the model takes, with about `side` squared pixels. */
export function viewSize({ width, height }: Size, side: number): Size {
	const stretch = Math.sqrt(Math.min(4, Math.max(1 / 4, width / height)));
	const fit = (length: number) =>
		Math.round(length / COARSEST_STRIDE) * COARSEST_STRIDE;
	return { width: fit(side * stretch), height: fit(side / stretch) };
}
