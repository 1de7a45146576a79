import { labelScores } from "./labelScores";
import { THINGS, type Thing } from "./things";

type Place = Partial<Record<Thing, number>>;

function scoreOf(label: string, ...views: Place[][]): number | undefined {
	const scores = views.map((places) =>
		Float32Array.from(
			places.flatMap((place) => THINGS.map((thing) => place[thing] ?? 0)),
		),
	);
	return labelScores(scores).find(({ name }) => name === label)?.score;
}

test("a thing scores at its best place, averaged over the views", () => {
	expect(scoreOf("cat", [{ cat: 0.3 }, { cat: 0.8 }], [{}])).toBeCloseTo(0.4);
});

test("a rival lowers a score only at the same place", () => {
	expect(scoreOf("cat", [{ cat: 0.6 }, { dog: 0.5 }])).toBeCloseTo(0.6);
	expect(scoreOf("cat", [{ cat: 0.6, dog: 0.5 }])).toBeLessThan(0.5);
});

test("doubt between two animals does not lower Animal", () => {
	expect(scoreOf("Animal", [{ cat: 0.6, dog: 0.5 }])).toBeCloseTo(0.6);
	expect(scoreOf("Food", [{ cat: 0.6, dog: 0.5 }])).toBe(0);
});
