import { expose } from "comlink";
import type { Size } from "@/domain/geometry";
import type { Band, MapPlan } from "./bands";
import { TEXT_FILES } from "./files";
import { detectBand, type Models, readStrip } from "./imageReader";
import { decodeModel } from "./network/model";
import { Network } from "./network/runtime";
import type { Pixels } from "./pixels";
import { findStrips } from "./regions";
import { spellingOf } from "./spelling";
import type { Strip } from "./strip";

async function download(name: string): Promise<Response> {
	const response = await fetch(new URL(name, self.location.href));
	if (!response.ok) throw new Error(`${name} could not be loaded`);
	return response;
}

async function loadModels(): Promise<Models> {
	const kernels = download(TEXT_FILES.kernels).then(async (file) =>
		WebAssembly.instantiate(
			await WebAssembly.compile(await file.arrayBuffer()),
		),
	);
	const network = async (name: string) => {
		const bytes = new Uint8Array(await (await download(name)).arrayBuffer());
		return new Network(await kernels, decodeModel(bytes));
	};
	const [detector, reader, latinHead, { alphabet, words }] = await Promise.all([
		network(TEXT_FILES.detector),
		network(TEXT_FILES.reader),
		network(TEXT_FILES.latinHead),
		download(TEXT_FILES.language).then((file) => file.json()),
		kernels,
	]);
	return { detector, reader, latinHead, alphabet, spelling: spellingOf(words) };
}

const models = loadModels();
// A failure is reported by the calls that wait for the models.
models.catch(() => {});
const canvas = new OffscreenCanvas(1, 1);
let image: Pixels;

const api = {
	async load(): Promise<void> {
		await models;
	},
	/** Every worker decodes the image for itself, as they can share no memory. */
	async open(uri: string): Promise<Size> {
		const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
		const { width, height } = bitmap;
		const context = Object.assign(canvas, { width, height }).getContext("2d", {
			willReadFrequently: true,
		});
		if (!context) throw new Error("The image could not be drawn");
		context.drawImage(bitmap, 0, 0);
		bitmap.close();
		image = {
			width,
			height,
			data: context.getImageData(0, 0, width, height).data,
		};
		canvas.width = 0;
		return { width, height };
	},
	detect: async (plan: MapPlan, band: Band) =>
		detectBand(await models, image, plan, band),
	findStrips,
	read: async (strip: Strip) => readStrip(await models, image, strip),
};

export type TextWorker = typeof api;

expose(api);
