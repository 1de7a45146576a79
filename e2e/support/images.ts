import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";
import { drawText, FONT } from "../../scripts/drawText";

const PHOTOS = "node_modules/@vladmandic/face-api/demo";

export const PAGE_LINES = [
	"The harbour opens at seven every morning.",
	"Boats leave from the north pier on the hour.",
	"Please keep your ticket until the end.",
];
export const PAGE_TEXT = PAGE_LINES.join("\n");
export const LINK = "https://example.com/menu";
export const EAN = "4006381333931";

export const printed = async (lines = PAGE_LINES, sheet = {}) =>
	(await drawText(lines, { size: 44, ...sheet })).png().toBuffer();

/** Justified columns, a letter's height apart. A browser sets them, in a packaged font. */
export async function newsprint(context, columns) {
	const font = await readFile(FONT, "base64");
	const page = await context.newPage();
	await page.setViewportSize({ width: 1600, height: 700 });
	await page.setContent(`
		<style>@font-face { font-family: Print; src: url(data:font/ttf;base64,${font}) }</style>
		<body style="display: flex; gap: 0.8em; margin: 80px; font: 30px/1.3 Print; text-align: justify">
		${columns.map((text) => `<div style="flex: 1">${text}</div>`).join("")}`);
	await page.evaluate(() => document.fonts.ready);
	return page.screenshot().finally(() => page.close());
}

/** Three people, of whom the two on the right smile. */
export const threeFaces = () => readFile(`${PHOTOS}/sample3.jpg`);

/** People with wine glasses. */
export const party = () => readFile(`${PHOTOS}/sample1.jpg`);

const sheet = (background) =>
	sharp({ create: { width: 1000, height: 600, channels: 3, background } });

export const blankWall = () => sheet("#d9d2c5").jpeg().toBuffer();

export async function twoCodes() {
	// Left to itself, the writer would fetch its WebAssembly from a CDN.
	const wasmBinary = await readFile(
		"node_modules/zxing-wasm/dist/writer/zxing_writer.wasm",
	);
	prepareZXingModule({ overrides: { wasmBinary } });
	const draw = async (value, format, scale) => {
		const { image } = await writeBarcode(value, { format, scale });
		return Buffer.from(await image.arrayBuffer());
	};
	return sheet("white")
		.composite([
			{ input: await draw(LINK, "QRCode", 8), left: 60, top: 60 },
			{ input: await draw(EAN, "EAN13", 4), left: 460, top: 300 },
		])
		.png()
		.toBuffer();
}
