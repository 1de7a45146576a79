import { locateLines } from "./locateLines";
import type { Strip } from "./strip";

const line = (x: number, y: number, length: number, height: number): Strip => ({
	centre: { x, y },
	length,
	height,
	angle: 0,
});

/** Each pass of the detector answers with the next list. */
async function locate(...passes: Strip[][]) {
	const detect = jest.fn(
		async (_scale: number, _angle: number) => passes.shift() ?? [],
	);
	const strips = await locateLines({ width: 2000, height: 2000 }, detect);
	return { strips, calls: detect.mock.calls };
}

test("ordinary print is detected once", async () => {
	expect((await locate([line(900, 500, 800, 50)])).calls).toEqual([[2, 0]]);
});

test("small print is detected again, more finely", async () => {
	const fine = [line(900, 500, 800, 15), line(900, 515, 800, 15)];
	const { strips, calls } = await locate([line(900, 500, 800, 18)], fine);
	expect(strips).toEqual(fine);
	expect(calls[1][0]).toBeLessThan(1.2);
});

test("a steep page is levelled", async () => {
	const { calls } = await locate([{ ...line(900, 500, 800, 50), angle: 0.2 }]);
	expect(calls[1][1]).toBeCloseTo(0.2);
});

test("the pieces of a large heading give way to the whole, and the small print stays", async () => {
	const body = line(900, 1500, 1200, 50);
	const heading = line(900, 400, 1300, 320);
	const { strips } = await locate(
		[line(500, 400, 400, 300), line(1200, 400, 500, 280), body],
		[heading, line(900, 1500, 1200, 90)],
	);
	expect(strips).toEqual([heading, body]);
});
