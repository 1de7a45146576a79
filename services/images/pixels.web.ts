import { transfer } from "comlink";
import { Failure } from "@/domain/failure";
import { type Picture, RECOGNIZER_SIDE } from "@/domain/images";
import { workerClient } from "../workerClient.web";
import type { Encoded, PixelsApi } from "./pixels.worker.web";
import { addressOf, blobAt } from "./temporaryImages.web";
import type { ImageProcessor } from "./types";

const worker = workerClient<PixelsApi>("pixels");

function pictureOf({ blob, width, height }: Encoded): Picture {
	return { uri: addressOf(blob), width, height };
}

export async function encodeFrame(frame: ImageBitmap): Promise<Picture> {
	return pictureOf(
		await worker.call((api) =>
			api.redraw(transfer(frame, [frame]), { longSide: RECOGNIZER_SIDE }),
		),
	);
}

/** Null if it is no image. */
export function shrunkBitmap(
	uri: string,
	longSide: number,
): Promise<ImageBitmap | null> {
	const image = blobAt(uri);
	return worker.call((api) => api.shrink(image, longSide));
}

export const pixels: ImageProcessor = {
	async decode({ uri }, kind, view) {
		const file = blobAt(uri);
		const encoded = await worker.call((api) => api.decode(file, kind, view));
		if (!encoded) throw new Failure("unreadableImage");
		return pictureOf(encoded);
	},
	async redraw(uri, redrawing) {
		const image = blobAt(uri);
		return pictureOf(await worker.call((api) => api.redraw(image, redrawing)));
	},
};
