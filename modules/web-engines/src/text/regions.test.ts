import fc from "fast-check";
import { planMap } from "./bands";
import { findStrips } from "./regions";
import { commonAngle, offsetIn, pointIn, type Strip } from "./strip";

const SIDE = 300;
const LINE: Strip = {
	centre: { x: 150, y: 150 },
	length: 200,
	height: 8,
	angle: 0,
};

function stripsFoundFor(cores: Strip[], probability = 255): Strip[] {
	const probabilities = new Uint8Array(SIDE * SIDE);
	for (const core of cores)
		for (let along = -core.length / 2; along < core.length / 2; along += 0.5)
			for (let down = -core.height / 2; down < core.height / 2; down += 0.5) {
				const { x, y } = pointIn(core, along, down);
				probabilities[Math.floor(y) * SIDE + Math.floor(x)] = probability;
			}
	return findStrips({ width: SIDE, height: SIDE, probabilities, scale: 2 });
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

test.each([
	["curled", [8, 0, -3, 0, 8]],
	["creased", [0, 0, 12, 0, 4]],
])("a %s line is followed, not boxed", (_, centreLine) => {
	const line = { ...LINE, length: 260, height: 5 };
	const [found] = stripsFoundFor([{ ...line, centreLine }]);
	for (let along = -120; along <= 120; along += 10) {
		const { x, y } = pointIn({ ...line, centreLine }, along, 0);
		expect(Math.abs(offsetIn(found, { x: 2 * x, y: 2 * y }).down)).toBeLessThan(
			0.25 * found.height,
		);
	}
	expect(found.height).toBeLessThan(1.3 * stripsFoundFor([line])[0].height);
});

const piece = (x: number, y = 150) => ({
	...LINE,
	centre: { x, y },
	length: 100,
});

test("a caption close under an icon is no fragment of it", () => {
	const icon = { ...LINE, length: 76, height: 76 };
	expect(
		stripsFoundFor([icon, { ...piece(150, 228), length: 50 }]),
	).toHaveLength(2);
});

test("pieces of a line whose strips would overlap are one line, and distant ones are not", () => {
	expect(stripsFoundFor([piece(80), piece(188)])).toHaveLength(1);
	expect(stripsFoundFor([piece(80), piece(230)])).toHaveLength(2);
	expect(stripsFoundFor([piece(80), piece(188, 170)])).toHaveLength(2);
});

test("lines that a fainter patch joins are parted", () => {
	const probabilities = new Uint8Array(SIDE * SIDE);
	for (let y = 100; y < 118; y++)
		if (y < 105 || y >= 113)
			probabilities.fill(255, y * SIDE + 50, y * SIDE + 250);
		else probabilities.fill(150, y * SIDE + 140, y * SIDE + 150);
	const strips = findStrips({
		width: SIDE,
		height: SIDE,
		probabilities,
		scale: 1,
	});
	expect(strips.map(({ centre }) => Math.floor(centre.y))).toEqual([102, 115]);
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
