import { statSync } from "node:fs";
import path from "node:path";
import { applyDelta } from "./recognizerWeights";

const LAYER = { filters: [Float32Array.of(1, 2)], biases: [10] };
const DELTA = Buffer.concat([
	Buffer.from(Float32Array.of(-1, 0.25).buffer),
	Buffer.from([4, -2]),
]);

test("a delta moves the bias, and each weight by its scaled byte", () => {
	expect(applyDelta([LAYER], DELTA)).toEqual([
		{ filters: [Float32Array.of(2, 1.5)], biases: [9] },
	]);
});

test("a delta for other layers is refused", () => {
	expect(() => applyDelta([LAYER], Buffer.concat([DELTA, DELTA]))).toThrow(
		"other layers",
	);
});

test("the committed delta is under 4 MB", () => {
	const file = path.join(__dirname, "../weights/recognizer-delta.bin");
	expect(statSync(file).size).toBeLessThan(4e6);
});
