import { expose, transfer } from "comlink";
import createLibheif from "libheif-js/libheif-wasm/libheif-bundle.mjs";
import type { Size } from "@/domain/geometry";

// libheif is under the LGPL, so it has this worker to itself, as a file that can be replaced.

async function open(file: Blob) {
	const { HeifDecoder } = createLibheif();
	const images = new HeifDecoder().decode(
		new Uint8Array(await file.arrayBuffer()),
	);
	const image = images.find((each) => each.is_primary());
	if (!image) throw new Error("The HEIC file holds no image");
	return { image, width: image.get_width(), height: image.get_height() };
}

const api = {
	async measure(file: Blob): Promise<Size> {
		const { width, height } = await open(file);
		return { width, height };
	},
	async decode(file: Blob): Promise<ImageBitmap> {
		const { image, width, height } = await open(file);
		const decoded = await new Promise<ImageData | null>((resolve) =>
			image.display(new ImageData(width, height), resolve),
		);
		if (!decoded) throw new Error("The HEIC image can't be decoded");
		const bitmap = await createImageBitmap(decoded);
		return transfer(bitmap, [bitmap]);
	},
};

export type HeicApi = typeof api;

// `display` never answers if it throws. An error event ends the worker, which fails the call.
addEventListener("unhandledrejection", ({ reason }) => reportError(reason));

expose(api);
