import type { Size } from "@/domain/geometry";

const HEADER_BYTES = 54;

/** RGBA pixels over a grey ground, as a BMP file: compressing them in JavaScript would take seconds. */
export function flattenToBitmapFile(
	rgba: Uint8Array,
	{ width, height }: Size,
	ground: number,
): Uint8Array {
	const rowBytes = Math.ceil((width * 3) / 4) * 4;
	const file = new Uint8Array(HEADER_BYTES + rowBytes * height);
	const header = new DataView(file.buffer);
	file.set([0x42, 0x4d]);
	header.setUint32(2, file.length, true);
	header.setUint32(10, HEADER_BYTES, true);
	header.setUint32(14, 40, true);
	header.setInt32(18, width, true);
	header.setInt32(22, height, true);
	header.setUint16(26, 1, true);
	header.setUint16(28, 24, true);
	for (let row = 0, from = 0; row < height; row++) {
		// BMP rows run from the bottom up, in blue, green, red order.
		let to = HEADER_BYTES + (height - 1 - row) * rowBytes;
		for (let column = 0; column < width; column++, from += 4) {
			const alpha = rgba[from + 3] / 255;
			const behind = ground * (1 - alpha) + 0.5;
			file[to++] = rgba[from + 2] * alpha + behind;
			file[to++] = rgba[from + 1] * alpha + behind;
			file[to++] = rgba[from] * alpha + behind;
		}
	}
	return file;
}
