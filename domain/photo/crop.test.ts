import fc from "fast-check";
import { redrawingFor } from "../images";
import { dragArea, turnedClockwise } from "./crop";

test("no drag takes the area outside the photo or under its smallest size", () => {
	const distance = fc.double({ min: -2, max: 2, noNaN: true });
	const edges = fc.constantFrom(
		[],
		["left"],
		["bottom"],
		["right", "top"],
		["left", "bottom"],
	);
	fc.assert(
		fc.property(fc.array(fc.tuple(edges, distance, distance)), (drags) => {
			let area = [0, 0, 1, 1];
			for (const [held, x, y] of drags)
				area = dragArea(area, held, { x, y }, { width: 0.1, height: 0.1 });
			const [left, top, width, height] = area;
			expect(
				Math.min(
					left,
					top,
					1 - left - width,
					1 - top - height,
					width - 0.1,
					height - 0.1,
				),
			).toBeGreaterThan(-1e-9);
		}),
		{ seed: 16 },
	);
});

test("turning a cropped photo keeps the same part of it", () => {
	let view = { turn: 0, area: [0.125, 0.25, 0.5, 0.25] };
	for (let turns = 0; turns < 4; turns++) {
		view = turnedClockwise(view);
		expect(
			redrawingFor({ width: 800, height: 400 }, "text", view).crop,
		).toEqual([100, 100, 400, 100]);
	}
});
