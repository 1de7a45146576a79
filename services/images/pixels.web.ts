import { transfer } from "comlink";
import { Failure } from "@/domain/failure";
import { decodeProblem } from "@/domain/fileFormats";
import type { Box } from "@/domain/geometry";
import { type Picture, RECOGNIZER_SIDE } from "@/domain/images";
import { workerClient } from "../workerClient.web";
import { formatOf, withHeicDecoder } from "./heic.web";
import type { Encoded, PixelsApi } from "./pixels.worker.web";
import { addressOf, blobAt } from "./temporaryImages.web";
import type { ImageProcessor } from "./types";

const worker = workerClient<PixelsApi>("pixels");

function pictureOf({ blob, width, height }: Encoded): Picture {
	return { uri: addressOf(blob), width, height };
}

export async function encodeFrame(
	frame: ImageBitmap,
	crop: Box,
): Promise<Picture> {
	return pictureOf(
		await worker.call((api) =>
			api.redraw(transfer(frame, [frame]), { crop, longSide: RECOGNIZER_SIDE }),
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

async function decodeHeic(file: Blob): Promise<ImageBitmap> {
	try {
		const bitmap = await withHeicDecoder((heic) => heic.decode(file));
		return transfer(bitmap, [bitmap]);
	} catch (cause) {
		throw new Failure("unreadableImage", { cause });
	}
}

export const pixels: ImageProcessor = {
	async decode({ uri }, kind, view) {
		const file = blobAt(uri);
		const format = await formatOf(file);
		const source = format === "heic" ? await decodeHeic(file) : file;
		const outcome = await worker.call(async (api) =>
			api.decode(source, kind, view),
		);
		if ("cause" in outcome) throw new Failure(decodeProblem(format), outcome);
		return pictureOf(outcome);
	},
	async redraw(uri, redrawing) {
		const image = blobAt(uri);
		return pictureOf(await worker.call((api) => api.redraw(image, redrawing)));
	},
};
