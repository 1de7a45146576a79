import { transfer } from "comlink";
import type { Picture } from "@/domain/images";
import { workerClient } from "../workerClient.web";
import type { Encoded, PixelsApi } from "./pixels.worker.web";
import type { Pixels } from "./types";

const worker = workerClient<PixelsApi>("pixels");

function pictureOf({ blob, width, height }: Encoded): Picture {
	return { uri: URL.createObjectURL(blob), width, height };
}

export async function encodeFrame(frame: ImageBitmap): Promise<Picture> {
	return pictureOf(
		await worker.call((api) => api.redraw(transfer(frame, [frame]), {})),
	);
}

export const pixels: Pixels = {
	async decode({ uri }, longSide) {
		const encoded = await worker.call((api) => api.decode(uri, longSide));
		return encoded && pictureOf(encoded);
	},
	redraw: async (uri, redrawing) =>
		pictureOf(await worker.call((api) => api.redraw(uri, redrawing))),
};
