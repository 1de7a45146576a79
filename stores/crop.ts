import type { Box } from "@/domain/geometry";
import type { Picture } from "@/domain/images";

/** What the Crop screen shows, and where its answer goes: an area, or undefined if it is left. */
export type CropRequest = {
	photo: Picture;
	area: Box;
	answer(area?: Box): void;
};

let request: CropRequest | undefined;

export const currentCropRequest = () => request;

export function requestCrop(
	photo: Picture,
	area: Box,
): Promise<Box | undefined> {
	return new Promise((answer) => {
		request = { photo, area, answer };
	});
}
