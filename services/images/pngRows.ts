import { Unzlib } from "fflate";

// PNG libraries decode a whole file in one call, which blocks Hermes for seconds.

const SIGNATURE_BYTES = 8;
/** Deflate expands at most 1,032 times, which bounds the work of one push. */
const PUSH_BYTES = 256;
const WORK_SLICE_MS = 30;

/** For each PNG colour type, the samples that hold red, green, blue and alpha. */
const CHANNELS: Record<number, number[] | undefined> = {
	0: [0, 0, 0],
	2: [0, 1, 2],
	4: [0, 0, 0, 1],
	6: [0, 1, 2, 3],
};

function* compressedData(png: Uint8Array, view: DataView) {
	for (let chunk = SIGNATURE_BYTES; chunk < png.length; ) {
		const start = chunk + 8;
		const end = start + view.getUint32(chunk);
		if (String.fromCharCode(...png.subarray(chunk + 4, start)) === "IDAT")
			for (let at = start; at < end; at += PUSH_BYTES)
				yield png.subarray(at, Math.min(end, at + PUSH_BYTES));
		chunk = end + 4;
	}
}

function paeth(left: number, up: number, corner: number): number {
	const toLeft = up > corner ? up - corner : corner - up;
	const toUp = left > corner ? left - corner : corner - left;
	const sum = left + up - 2 * corner;
	const toCorner = sum < 0 ? -sum : sum;
	if (toLeft <= toUp && toLeft <= toCorner) return left;
	return toUp <= toCorner ? up : corner;
}

/** Both rows start with one pixel of zeros, `step` bytes long, so that every pixel has one to its left. */
function unfilter(
	filter: number,
	row: Uint8Array,
	above: Uint8Array,
	step: number,
): void {
	const end = row.length;
	if (filter === 1) for (let i = step; i < end; i++) row[i] += row[i - step];
	if (filter === 2) for (let i = step; i < end; i++) row[i] += above[i];
	if (filter === 3)
		for (let i = step; i < end; i++) row[i] += (row[i - step] + above[i]) >> 1;
	if (filter === 4)
		for (let i = step; i < end; i++)
			row[i] += paeth(row[i - step], above[i], above[i - step]);
}

/** Takes inflated data in parts of any length, and yields each row that they complete. */
function rowDecoder(width: number, channels: number[], sampleBytes: number) {
	const step = (Math.max(...channels) + 1) * sampleBytes;
	const isRgba = channels[3] === 3 && sampleBytes === 1;
	const rgba = new Uint8Array(4 * width).fill(255);
	let row = new Uint8Array((width + 1) * step);
	let above = row.slice();
	// The row's filter type is read into the last byte of the leading pixel.
	const filterAt = step - 1;
	let filled = filterAt;

	function asRgba(): Uint8Array {
		if (isRgba) return row.subarray(step);
		channels.forEach((sample, channel) => {
			let from = step + sample * sampleBytes;
			for (let to = channel; to < 4 * width; to += 4, from += step)
				rgba[to] = row[from];
		});
		return rgba;
	}

	return function* (data: Uint8Array) {
		for (let at = 0; at < data.length; ) {
			const part = data.subarray(at, at + row.length - filled);
			row.set(part, filled);
			at += part.length;
			filled += part.length;
			if (filled < row.length) return;
			const filter = row[filterAt];
			row[filterAt] = 0;
			unfilter(filter, row, above, step);
			yield asRgba();
			[row, above, filled] = [above, row, filterAt];
		}
	};
}

/**
 * Decodes a PNG that the system's encoder wrote, pausing often so that touches and timers are
 * served. Rows come from the top, and each is valid only during its call.
 */
export async function readPngRows(
	png: Uint8Array,
	onRow: (rgba: Uint8Array) => void,
): Promise<void> {
	const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
	const [bitDepth, colourType, , , interlaced] = png.subarray(24, 29);
	const channels = CHANNELS[colourType];
	if (!channels || bitDepth < 8 || interlaced)
		throw new Error(
			`Unexpected PNG: colour type ${colourType}, depth ${bitDepth}`,
		);
	const rowsIn = rowDecoder(view.getUint32(16), channels, bitDepth / 8);
	const inflated: Uint8Array[] = [];
	const inflater = new Unzlib((data) => inflated.push(data));
	let rowsLeft = view.getUint32(20);
	let pauseAt = performance.now() + WORK_SLICE_MS;

	for (const compressed of compressedData(png, view)) {
		inflater.push(compressed);
		for (const data of inflated.splice(0))
			for (const rgba of rowsIn(data)) {
				onRow(rgba);
				rowsLeft--;
				if (performance.now() < pauseAt) continue;
				await new Promise((resume) => setTimeout(resume, 0));
				pauseAt = performance.now() + WORK_SLICE_MS;
			}
	}
	// Android's manipulator ignores a failed write.
	if (rowsLeft > 0) throw new Error("The PNG is cut short");
}
