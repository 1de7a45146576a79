import fc from "fast-check";
import { PNG } from "pngjs";
import { readPngRows } from "./pngRows";

async function decoded(png) {
	const rows = [];
	await readPngRows(png, (rgba) => rows.push(Buffer.from(rgba)));
	return Buffer.concat(rows);
}

function noisePng(width, height, options = {}) {
	const sampleBytes = options.bitDepth === 16 ? 2 : 1;
	// Both bytes of a 16-bit sample are equal, so that it has an exact 8-bit value.
	const data = Buffer.alloc(width * height * 4 * sampleBytes).map(
		(_, at) => Math.imul(Math.floor(at / sampleBytes) ** 2, 2654435761) >>> 24,
	);
	return PNG.sync.write(
		{ width, height, data },
		{
			...options,
			inputColorType: options.colorType,
			inputHasAlpha: !(options.colorType < 4),
		},
	);
}

test("every colour type, depth and filter decodes as pngjs decodes it", async () => {
	const side = fc.integer({ min: 1, max: 40 });
	const options = fc.record({
		colorType: fc.constantFrom(0, 2, 4, 6),
		bitDepth: fc.constantFrom(8, 16),
		filterType: fc.integer({ min: -1, max: 4 }),
	});
	await fc.assert(
		fc.asyncProperty(side, side, options, async (width, height, options) => {
			const png = noisePng(width, height, options);
			expect((await decoded(png)).equals(PNG.sync.read(png).data)).toBe(true);
		}),
		{ seed: 7 },
	);
});

test("a file that is cut short is refused", async () => {
	await expect(decoded(noisePng(40, 40).subarray(0, 900))).rejects.toThrow(
		"cut short",
	);
});

test("an image larger than the inflater's window decodes whole", async () => {
	const png = noisePng(500, 400);
	expect((await decoded(png)).equals(PNG.sync.read(png).data)).toBe(true);
});
