import fc from "fast-check";
import { confidenceOf } from "./confidence";

test("confidence rises with the score and is never certain", () => {
	const score = fc.double({ min: 0, max: 1, noNaN: true });
	fc.assert(
		fc.property(score, score, (a, b) => {
			const low = confidenceOf(Math.min(a, b));
			const high = confidenceOf(Math.max(a, b));
			expect(low).toBeGreaterThanOrEqual(0);
			expect(high).toBeGreaterThanOrEqual(low);
			expect(high).toBeLessThan(1);
		}),
		{ seed: 1 },
	);
});
