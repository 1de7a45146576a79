import fc from "fast-check";
import {
	imageProblem,
	longSideLimit,
	redrawingFor,
	shrunkTo,
	thumbnailCrop,
} from "./images";

test.each([
	[20_000, 11_000, 100e6, null],
	[100, 100, 100e6 + 1, "fileTooLarge"],
	[20_000, 11_001, 1, "tooManyPixels"],
])(
	"a file of %p by %p pixels and %p bytes has problem %p",
	(width, height, bytes, problem) => {
		expect(imageProblem({ width, height, bytes })).toBe(problem);
	},
);

test("only text and codes on a long strip may keep more than 2,048 px", () => {
	const strip = { width: 1080, height: 10_800 };
	expect(shrunkTo(strip, longSideLimit(strip, "text"))).toEqual(strip);
	expect(shrunkTo(strip, longSideLimit(strip, "code"))).toEqual(strip);
	expect(longSideLimit(strip, "label")).toBe(2048);
	expect(longSideLimit({ width: 1000, height: 3000 }, "text")).toBe(2048);
});

test("any image shrinks to whole pixels, is never enlarged, and gets one limit however it is turned", () => {
	const side = fc.integer({ min: 1, max: 100_000 });
	fc.assert(
		fc.property(side, side, (width, height) => {
			const limit = longSideLimit({ width, height }, "text");
			expect(longSideLimit({ width: height, height: width }, "text")).toBe(
				limit,
			);
			const shrunk = shrunkTo({ width, height }, limit);
			expect(Math.max(shrunk.width, shrunk.height)).toBe(
				Math.min(limit, Math.max(width, height)),
			);
			expect(Math.min(shrunk.width, shrunk.height)).toBeGreaterThanOrEqual(1);
			expect(limit).toBeLessThanOrEqual(32_000);
		}),
		{ seed: 7 },
	);
});

test("a thumbnail shows the top of a tall image and the middle of a wide one", () => {
	expect(thumbnailCrop({ width: 100, height: 900 })).toEqual([0, 0, 100, 100]);
	expect(thumbnailCrop({ width: 301, height: 100 })).toEqual([
		100, 0, 100, 100,
	]);
});

test.each([
	[0, [0, 0, 2000, 750]],
	[90, [0, 1500, 1000, 1500]],
	[180, [2000, 2250, 2000, 750]],
	[270, [3000, 0, 1000, 1500]],
])(
	"the top left of a photo turned by %d degrees is cut from %j",
	(turn, crop) => {
		const photo = { width: 4000, height: 3000 };
		expect(
			redrawingFor(photo, "text", { turn, area: [0, 0, 0.5, 0.25] }),
		).toEqual({ crop, longSide: 2048, turn });
	},
);

test("any area gives a cut of whole pixels inside the image", () => {
	const side = fc.integer({ min: 1, max: 20_000 });
	const share = fc.double({ min: 0, max: 1, noNaN: true });
	const view = fc.record({
		turn: fc.constantFrom(0, 90, 180, 270),
		area: fc.tuple(share, share, share, share),
	});
	fc.assert(
		fc.property(side, side, view, (width, height, view) => {
			const { crop } = redrawingFor({ width, height }, "text", view);
			expect(crop.every((at) => Number.isInteger(at) && at >= 0)).toBe(true);
			expect(Math.min(crop[2], crop[3])).toBeGreaterThanOrEqual(1);
			expect(crop[0] + crop[2]).toBeLessThanOrEqual(width);
			expect(crop[1] + crop[3]).toBeLessThanOrEqual(height);
		}),
		{ seed: 7 },
	);
});
