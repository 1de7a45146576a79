import { expose } from "comlink";
import { env, InferenceSession, Tensor } from "onnxruntime-web/wasm";
import type { TextLine } from "@/domain/findings";
import { type Pixels, sampleStrip } from "./pixels";
import { findStrips } from "./regions";
import { type Strip, stripCorners } from "./strip";

const beside = (name: string) => new URL(name, self.location.href).href;
env.wasm.numThreads = 1;
env.wasm.wasmPaths = { wasm: beside("text-runtime.wasm") };
const models = (async () => ({
	detector: await InferenceSession.create(beside("text-detector.onnx")),
	reader: await InferenceSession.create(beside("text-reader.onnx")),
	alphabet: [
		"",
		...(await (await fetch(beside("text-alphabet.txt"))).text())
			.split("\n")
			.slice(0, 6623),
		" ",
	],
}))();
let image: Pixels;

async function run(
	session: InferenceSession,
	strip: Strip,
	width: number,
	height: number,
) {
	const x = new Tensor(sampleStrip(image, strip, { width, height }), [
		1,
		3,
		height,
		width,
	]);
	return Object.values(await session.run({ x }))[0].data as Float32Array;
}

const api = {
	async load() {
		await models;
	},
	async open(uri: string) {
		const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
		const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext(
			"2d",
		) as OffscreenCanvasRenderingContext2D;
		context.drawImage(bitmap, 0, 0);
		image = context.getImageData(0, 0, bitmap.width, bitmap.height);
		bitmap.close();
	},
	async detect(side: number) {
		const scale = Math.max(1, Math.max(image.width, image.height) / side);
		const width = Math.ceil(image.width / scale / 32) * 32,
			height = Math.ceil(image.height / scale / 32) * 32;
		const all = {
			centre: { x: (width * scale) / 2, y: (height * scale) / 2 },
			length: width * scale,
			height: height * scale,
			angle: 0,
		};
		return findStrips(
			await run((await models).detector, all, width, height),
			{ width, height },
			scale,
		);
	},
	async read(strip: Strip): Promise<TextLine[]> {
		const { reader, alphabet } = await models;
		const scores = await run(
			reader,
			strip,
			Math.max(16, Math.round((6 * strip.length) / strip.height) * 8),
			48,
		);
		let text = "",
			last = 0;
		for (let at = 0; at < scores.length; at += alphabet.length) {
			const step = scores.subarray(at, at + alphabet.length);
			const best = step.indexOf(Math.max(...step));
			if (best !== last) text += alphabet[best];
			last = best;
		}
		return text.trim()
			? [{ text: text.trim(), corners: stripCorners(strip) }]
			: [];
	},
};
export type TextWorker = typeof api;
expose(api);
