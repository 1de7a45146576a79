import { ANCHOR_VALUES, decodeDetections } from "./detections";
import { THINGS } from "./things";

/** A 64 px view has 64, 16 and 4 anchors. One sees a cat that reaches `cells` to every side. */
function catAt(anchor: number, cells: number) {
	const output = new Float32Array(84 * ANCHOR_VALUES).fill(-20);
	const values = output.subarray(anchor * ANCHOR_VALUES);
	values[THINGS.indexOf("cat")] = 0;
	for (let side = 0; side < 4; side++)
		values[THINGS.length + side * 11 + cells] = 0;
	return decodeDetections(output, { width: 64, height: 64 });
}

test("only anchors that see something are kept, with their scores", () => {
	expect(
		catAt(27, 1).map(({ scores }) => scores[THINGS.indexOf("cat")]),
	).toEqual([0.5]);
});

test("a box is measured in its own grid's cells, and ends at the photo's edge", () => {
	expect(catAt(27, 1)[0].size).toBeCloseTo(0.25);
	expect(catAt(64 + 5, 1)[0].size).toBeCloseTo(0.5);
	expect(catAt(80, 10)[0].size).toBeCloseTo(1);
});
