import sharp from "sharp";

/** Moves each column down by `dropAt(x, y)` pixels, where x and y run from 0 to 1. */
export async function warped(sheet, dropAt) {
	const { data, info } = await sheet
		.extractChannel("green")
		.raw()
		.toBuffer({ resolveWithObject: true });
	const { width, height } = info;
	const moved = data.map((_, at) => {
		const [x, y] = [at % width, Math.floor(at / width)];
		const from = y - dropAt(x / width, y / height);
		const row = Math.floor(from);
		const [upper, lower] = [row, row + 1].map(
			(each) => data[each * width + x] ?? 255,
		);
		return upper + (lower - upper) * (from - row);
	});
	return sharp(moved, { raw: { width, height, channels: 1 } });
}

/** The sheet as a phone would take it: tilted, soft, grey and compressed. */
export const photographed = (sheet, degrees = 2) =>
	sheet
		.rotate(degrees, { background: "white" })
		.blur(0.7)
		.linear(0.65, 40)
		.jpeg({ quality: 75 })
		.toBuffer();
