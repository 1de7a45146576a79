import type { Size } from "@/domain/geometry";

// JavaScript hands pixels back as an uncompressed BMP file, since compressing them would take seconds.

const HEADER_BYTES = 54;

const rowBytes = (width: number) => Math.ceil((width * 3) / 4) * 4;

export function bitmapHeader({ width, height }: Size): Uint8Array {
	const bytes = new Uint8Array(HEADER_BYTES);
	const header = new DataView(bytes.buffer);
	bytes.set([0x42, 0x4d]);
	header.setUint32(2, HEADER_BYTES + rowBytes(width) * height, true);
	header.setUint32(10, HEADER_BYTES, true);
	header.setUint32(14, 40, true);
	header.setInt32(18, width, true);
	// A negative height puts the top row first.
	header.setInt32(22, -height, true);
	header.setUint16(26, 1, true);
	header.setUint16(28, 24, true);
	return bytes;
}

/** RGBA pixels over a grey ground, which also fills the rest of the row, in blue, green, red order. */
export function bitmapRow(
	rgba: Uint8Array,
	width: number,
	ground: number,
): Uint8Array {
	const row = new Uint8Array(rowBytes(width)).fill(ground);
	for (
		let from = 0, to = 0, end = rgba.length;
		from < end;
		from += 4, to += 3
	) {
		const alpha = rgba[from + 3] / 255;
		if (alpha === 0) continue;
		const behind = ground * (1 - alpha) + 0.5;
		row[to] = rgba[from + 2] * alpha + behind;
		row[to + 1] = rgba[from + 1] * alpha + behind;
		row[to + 2] = rgba[from] * alpha + behind;
	}
	return row;
}
