import { expose } from "comlink";
import type { Size } from "@/domain/geometry";
import { RECOGNIZER_SIDE } from "@/domain/images";
import { decodeModel } from "../inference/model";
import { Network } from "../inference/runtime";
import type { RgbaImage } from "../photo";
import type { Band, MapPlan } from "./bands";
import { detectBand, findLines } from "./detectLines";
import { TEXT_FILES } from "./files";
import { recognizeLine } from "./recognizeLine";
import { spellingOf } from "./spelling";
import type { Strip } from "./strip";

async function download(name: string): Promise<Response> {
	const response = await fetch(new URL(name, self.location.href));
	if (!response.ok) throw new Error(`${name} could not be loaded`);
	return response;
}

async function loadModels() {
	const kernels = download(TEXT_FILES.kernels).then(async (file) =>
		WebAssembly.instantiate(
			await WebAssembly.compile(await file.arrayBuffer()),
		),
	);
	const network = async (name: string) => {
		const bytes = new Uint8Array(await (await download(name)).arrayBuffer());
		return new Network(await kernels, decodeModel(bytes));
	};
	const [detector, recognizer, words] = await Promise.all([
		network(TEXT_FILES.detector),
		network(TEXT_FILES.recognizer),
		download(TEXT_FILES.words).then((file) => file.json()),
		kernels,
	]);
	return { detector, recognizer, spelling: spellingOf(words) };
}

const models = loadModels();
// A failure is reported by the calls that wait for the models.
models.catch(() => {});
const ROWS_AT_ONCE = 128;
// One buffer serves every image, since a worker is slow to collect large garbage.
const image: RgbaImage = {
	width: 0,
	height: 0,
	data: new Uint8ClampedArray(4 * RECOGNIZER_SIDE ** 2),
};

const api = {
	async load(): Promise<void> {
		await models;
	},
	/** Every worker decodes the image for itself, as they can share no memory. */
	async open(file: Blob): Promise<Size> {
		const bitmap = await createImageBitmap(file);
		const { width, height } = bitmap;
		const context = new OffscreenCanvas(width, ROWS_AT_ONCE).getContext("2d", {
			willReadFrequently: true,
		});
		if (!context) throw new Error("The image could not be drawn");
		for (let top = 0; top < height; top += ROWS_AT_ONCE) {
			context.drawImage(bitmap, 0, -top);
			const rows = Math.min(ROWS_AT_ONCE, height - top);
			image.data.set(
				context.getImageData(0, 0, width, rows).data,
				4 * width * top,
			);
		}
		bitmap.close();
		Object.assign(image, { width, height });
		return { width, height };
	},
	detect: async (plan: MapPlan, band: Band) =>
		detectBand((await models).detector, image, plan, band),
	findLines: (plan: MapPlan, probabilities: Uint8Array) =>
		findLines(image, plan, probabilities),
	async read(strip: Strip, secondLook: boolean) {
		const { recognizer, spelling } = await models;
		return recognizeLine(recognizer, spelling, image, strip, { secondLook });
	},
};

export type TextWorker = typeof api;

expose(api);
