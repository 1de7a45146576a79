import type { Box } from "@/domain/geometry";
import { fitToInk } from "./fitToInk";
import { sampleStrip } from "./sampling";
import { withStrayMarks } from "./strayMarks";
import { contains, stripOver } from "./strip";

const SIZE = { width: 600, height: 500 };
const LINE = { centre: { x: 200, y: 100 }, length: 220, height: 36, angle: 0 };
/** Upright strokes 16 px high along LINE. */
const LETTERS = Array.from(
	{ length: 23 },
	(_, at): Box => [100 + 9 * at, 92, 3, 16],
);

function imageOf(boxes: Box[]) {
	const data = new Uint8ClampedArray(4 * SIZE.width * SIZE.height).fill(255);
	for (const [x, top, width, height] of boxes)
		for (let y = top; y < top + height; y++)
			data.fill(0, 4 * (y * SIZE.width + x), 4 * (y * SIZE.width + x + width));
	return { ...SIZE, data };
}

describe("fitting a strip to its ink", () => {
	test("a strip far higher than its letters shrinks", () => {
		expect(
			fitToInk(imageOf(LETTERS), { ...LINE, height: 60 }).height,
		).toBeLessThan(46);
	});

	test("a strip that ends at the baseline gains room for an underscore", () => {
		const high = { ...LINE, centre: { x: 200, y: 95 }, height: 28 };
		expect(contains(fitToInk(imageOf(LETTERS), high), { x: 200, y: 115 })).toBe(
			true,
		);
	});

	test("a strip on bare paper is left alone", () => {
		expect(fitToInk(imageOf([]), LINE)).toEqual(LINE);
	});
});

describe("ink that the detector missed", () => {
	const stripsWith = (...marks: Box[]) =>
		withStrayMarks(imageOf([...LETTERS, ...marks]), [LINE]);

	test("a hyphen at a line's end is taken into the line", () => {
		const strips = stripsWith([314, 100, 9, 3]);
		expect(strips).toHaveLength(1);
		expect(contains(strips[0], { x: 323, y: 100 })).toBe(true);
	});

	test("a digit further along the row gets a tentative strip", () => {
		const [, digit] = stripsWith([500, 89, 4, 22]);
		expect(digit.tentative).toBe(true);
		expect(contains(digit, { x: 502, y: 100 })).toBe(true);
	});

	test("a speck, a rule and a mark far from all print get none", () => {
		expect(
			stripsWith([500, 100, 4, 4], [100, 140, 300, 3], [500, 450, 4, 22]),
		).toHaveLength(1);
	});

	test("a line knows when a dot leader runs into it", () => {
		const dots = [10, 22, 34, 46, 58].map((x): Box => [x, 105, 4, 4]);
		expect(stripsWith(...dots)[0].afterLeader).toBe(true);
		expect(stripsWith([92, 105, 4, 4])[0].afterLeader).toBe(false);
	});

	test("a line knows a dot leader after it from a full stop", () => {
		const dots = [340, 352, 364, 376, 388].map((x): Box => [x, 105, 4, 4]);
		expect(stripsWith(...dots)[0].beforeLeader).toBe(true);
		expect(stripsWith([304, 105, 4, 4])[0].beforeLeader).toBe(false);
	});
});

test("ink at the image's edge is not smeared beyond it", () => {
	const view = { ...stripOver(SIZE), height: 520 };
	const { values } = sampleStrip(imageOf([[300, 0, 4, 10]]), view, {
		width: 600,
		height: 520,
	});
	const blueAt = (row: number) => values[4 * (600 * row + 301)];
	expect([blueAt(3), blueAt(13)]).toEqual([255, 0]);
});
