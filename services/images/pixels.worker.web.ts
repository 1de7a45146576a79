import { expose, transfer } from "comlink";
import { type Size, turnedSize } from "@/domain/geometry";
import {
	GROUND_SAMPLE_SIDE,
	groundFor,
	type ImageView,
	redrawingFor,
	shrunkTo,
} from "@/domain/images";
import type { ScanKind } from "@/domain/scan";
import { JPEG_QUALITY, type Redrawing } from "./types";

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

function fillBehind(context: OffscreenCanvasRenderingContext2D): void {
	const sample = draw(context.canvas, { longSide: GROUND_SAMPLE_SIDE });
	const ground = groundFor(
		sample.getImageData(0, 0, sample.canvas.width, sample.canvas.height).data,
	);
	if (ground === null) return;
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

const api = {
	async decode(
		file: Blob,
		kind: ScanKind,
		view: ImageView,
	): Promise<Encoded | null> {
		const bitmap = await createImageBitmap(file).catch(() => null);
		return bitmap && encode(bitmap, redrawingFor(bitmap, kind, view), true);
	},
	async shrink(image: Blob, longSide: number): Promise<ImageBitmap | null> {
		const bitmap = await createImageBitmap(image).catch(() => null);
		if (!bitmap) return null;
		const shrunk = draw(bitmap, { longSide }).canvas.transferToImageBitmap();
		bitmap.close();
		return transfer(shrunk, [shrunk]);
	},
	redraw: async (source: Blob | ImageBitmap, redrawing: Redrawing) =>
		encode(
			source instanceof Blob ? await createImageBitmap(source) : source,
			redrawing,
		),
};

export type PixelsApi = typeof api;

expose(api);
