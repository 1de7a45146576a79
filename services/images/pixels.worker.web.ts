import { expose, transfer } from "comlink";
import { type Size, turnedSize } from "@/domain/geometry";
import {
	GROUND_SAMPLE_PIXELS,
	groundEstimator,
	OPACITY_SAMPLE_PIXELS,
} from "@/domain/ground";
import {
	type ImageView,
	longSideWithin,
	type Redrawing,
	redrawingFor,
	shrunkTo,
} from "@/domain/images";
import type { ScanKind } from "@/domain/scan";
import { JPEG_QUALITY } from "./types";

export type Encoded = Size & { blob: Blob };

function contextOf({ width, height }: Size): OffscreenCanvasRenderingContext2D {
	const context = new OffscreenCanvas(width, height).getContext("2d", {
		willReadFrequently: true,
	});
	if (!context) throw new Error("No canvas");
	context.imageSmoothingQuality = "high";
	return context;
}

function draw(
	source: ImageBitmap | OffscreenCanvas,
	{ crop, longSide = Infinity, turn = 0 }: Redrawing,
) {
	const from = crop ?? ([0, 0, source.width, source.height] as const);
	const { width, height } = shrunkTo(
		{ width: from[2], height: from[3] },
		longSide,
	);
	const context = contextOf(turnedSize({ width, height }, turn));
	context.translate(context.canvas.width / 2, context.canvas.height / 2);
	context.rotate((turn * Math.PI) / 180);
	context.drawImage(
		source,
		from[0],
		from[1],
		from[2],
		from[3],
		-width / 2,
		-height / 2,
		width,
		height,
	);
	context.resetTransform();
	return context;
}

function sampleGround(image: OffscreenCanvas, pixels: number): number | null {
	const sample = draw(image, {
		longSide: longSideWithin(image, pixels),
	});
	const { width, height } = sample.canvas;
	const { data } = sample.getImageData(0, 0, width, height);
	const estimator = groundEstimator(width);
	for (let at = 0; at < data.length; at += 4 * width)
		estimator.addRow(data.subarray(at, at + 4 * width));
	return estimator.ground();
}

function fillBehind(context: OffscreenCanvasRenderingContext2D): void {
	const rough = sampleGround(context.canvas, OPACITY_SAMPLE_PIXELS);
	if (rough === null) return;
	const ground = sampleGround(context.canvas, GROUND_SAMPLE_PIXELS) ?? rough;
	context.globalCompositeOperation = "destination-over";
	context.fillStyle = `rgb(${ground} ${ground} ${ground})`;
	context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}

async function encode(
	bitmap: ImageBitmap,
	redrawing: Redrawing,
	flatten = false,
): Promise<Encoded> {
	const context = draw(bitmap, redrawing);
	bitmap.close();
	if (flatten) fillBehind(context);
	const { canvas } = context;
	const { width, height } = canvas;
	const blob = await canvas.convertToBlob({
		type: "image/jpeg",
		quality: JPEG_QUALITY,
	});
	// Emptying a canvas frees its pixels now, not at the next collection.
	canvas.width = 0;
	return { blob, width, height };
}

async function bitmapOf(source: Blob | ImageBitmap): Promise<ImageBitmap> {
	return source instanceof Blob ? createImageBitmap(source) : source;
}

const api = {
	/** A file that is no image is answered and not thrown, which would end this worker's other calls. */
	decode: (
		source: Blob | ImageBitmap,
		kind: ScanKind,
		view: ImageView,
	): Promise<Encoded | { cause: string }> =>
		bitmapOf(source).then(
			(bitmap) => encode(bitmap, redrawingFor(bitmap, kind, view), true),
			(error) => ({ cause: String(error) }),
		),
	async shrink(image: Blob, longSide: number): Promise<ImageBitmap | null> {
		const bitmap = await createImageBitmap(image).catch(() => null);
		if (!bitmap) return null;
		const shrunk = draw(bitmap, { longSide }).canvas.transferToImageBitmap();
		bitmap.close();
		return transfer(shrunk, [shrunk]);
	},
	redraw: async (source: Blob | ImageBitmap, redrawing: Redrawing) =>
		encode(await bitmapOf(source), redrawing),
};

export type PixelsApi = typeof api;

expose(api);
