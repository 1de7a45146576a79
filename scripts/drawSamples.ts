// Draws the images of "Check this device": npx tsx scripts/drawSamples.ts
import { mkdir, readFile } from "node:fs/promises";
import sharp from "sharp";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";
import {
	SAMPLE_CODES,
	SAMPLE_LINES,
	SAMPLE_SIZE,
} from "@/services/deviceCheck/sampleContent";
import { drawText } from "./drawText";

const FOLDER = "assets/device-check";

const page = (ground = "white") =>
	drawText(SAMPLE_LINES, { ...SAMPLE_SIZE, size: 44, ground });

async function codeLayer(
	{ value, box: [left, top, width, height] }: typeof SAMPLE_CODES.qr,
	format: "QRCode" | "EAN13",
) {
	const { image } = await writeBarcode(value, { format, addQuietZones: false });
	const input = await sharp(await image?.arrayBuffer())
		.resize(width, height, { fit: "fill", kernel: "nearest" })
		.toBuffer();
	return { input, left, top };
}

async function drawCodes() {
	// Left to itself, the writer would fetch its WebAssembly from a CDN.
	const wasm = await readFile(
		"node_modules/zxing-wasm/dist/writer/zxing_writer.wasm",
	);
	prepareZXingModule({
		overrides: { wasmBinary: new Uint8Array(wasm).buffer },
	});
	return sharp({
		create: { ...SAMPLE_SIZE, channels: 3, background: "white" },
	}).composite([
		await codeLayer(SAMPLE_CODES.qr, "QRCode"),
		await codeLayer(SAMPLE_CODES.ean13, "EAN13"),
	]);
}

async function drawSamples(): Promise<void> {
	const samples = {
		"upright.png": await page(),
		"sideways.png": (await page()).rotate(270),
		"exif.jpg": (await page()).rotate(270).withMetadata({ orientation: 6 }),
		"tiny.png": await drawText(SAMPLE_LINES.slice(0, 1), {
			width: 300,
			height: 28,
			size: 23,
		}),
		"dark-ink.png": await page("#00000000"),
		"light-ink.png": (await page("#00000000")).negate({ alpha: false }),
		"codes.png": await drawCodes(),
	};
	await mkdir(FOLDER, { recursive: true });
	for (const [name, image] of Object.entries(samples))
		await image.toFile(`${FOLDER}/${name}`);
}

void drawSamples();
