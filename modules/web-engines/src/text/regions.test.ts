import fc from "fast-check";
import { planMap } from "./bands";
import { findStrips } from "./regions";
import { commonAngle, pointIn, type Strip } from "./strip";

const SIDE = 300;
const LINE: Strip = {
	centre: { x: 150, y: 150 },
	length: 200,
	height: 8,
	angle: 0,
	sag: 0,
};

function stripsFoundFor(cores: Strip[], chance = 255): Strip[] {
	const chances = new Uint8Array(SIDE * SIDE);
	for (const core of cores)
		for (let along = -core.length / 2; along < core.length / 2; along += 0.5)
			for (let down = -core.height / 2; down < core.height / 2; down += 0.5) {
				const { x, y } = pointIn(core, along, down);
				chances[Math.floor(y) * SIDE + Math.floor(x)] = chance;
			}
	return findStrips({ width: SIDE, height: SIDE, chances, scale: 2 });
}

test.each([0, 0.2, -0.7, 1.4])(
	"a line tilted by %f gets a wider strip, in image pixels",
	(angle) => {
		const [strip, ...others] = stripsFoundFor([{ ...LINE, angle }]);
		expect(others).toEqual([]);
		expect(strip.angle).toBeCloseTo(angle, 1);
		expect(Math.hypot(strip.centre.x - 300, strip.centre.y - 300)).toBeLessThan(
			2,
		);
		expect(strip.length).toBeGreaterThan(2 * LINE.length);
	},
);

test("a curled line is followed, not boxed", () => {
	const [curled] = stripsFoundFor([{ ...LINE, sag: 10 }]);
	expect(curled.sag).toBeCloseTo(20, -1);
	expect(curled.height).toBeLessThan(1.2 * stripsFoundFor([LINE])[0].height);
});

test("a lone character takes the page's tilt", () => {
	const dot = { ...LINE, centre: { x: 40, y: 250 }, length: 8 };
	expect(stripsFoundFor([{ ...LINE, angle: 0.3 }, dot])[1].angle).toBeCloseTo(
		0.3,
		1,
	);
});

test("a splinter beside a line is dropped, and the next line is kept", () => {
	const at = (y: number, height: number) => ({
		...LINE,
		centre: { x: 200, y },
		length: 30,
		height,
	});
	expect(stripsFoundFor([LINE, at(158, 3)])).toHaveLength(1);
	expect(stripsFoundFor([LINE, at(170, 8)])).toHaveLength(2);
});

test("faint regions and specks are not text", () => {
	expect(stripsFoundFor([LINE], 100)).toEqual([]);
	expect(stripsFoundFor([{ ...LINE, length: 2, height: 2 }])).toEqual([]);
});

test("an axis label does not turn the page", () => {
	expect(
		commonAngle([LINE, LINE, { ...LINE, angle: Math.PI / 2 }]),
	).toBeCloseTo(0);
});

test("bands cover every row of the map once", () => {
	const side = fc.integer({ min: 1, max: 2048 });
	fc.assert(
		fc.property(
			side,
			side,
			fc.integer({ min: 1, max: 4 }),
			(width, height, workers) => {
				const plan = planMap({ width, height }, 1, 0, workers);
				const { bands } = plan;
				expect([...bands.map(({ keepFrom }) => keepFrom), plan.height]).toEqual(
					[0, ...bands.map(({ keepTo }) => keepTo)],
				);
				expect(
					bands.every(
						(band) =>
							band.height % 32 === 0 && band.top + band.height >= band.keepTo,
					),
				).toBe(true);
			},
		),
		{ seed: 1 },
	);
});
