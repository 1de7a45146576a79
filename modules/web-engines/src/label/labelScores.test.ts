import { labelScores } from "./labelScores";
import { rankLabels } from "./rankLabels";
import { THINGS, type Thing } from "./things";

type Seen = Partial<Record<Thing | "size", number>>;

function scoresOf(inSmallView: Seen[], inLargeView = inSmallView) {
	const view = (side: number, objects: Seen[]) => ({
		side,
		detections: objects.map((seen) => ({
			size: seen.size ?? 0.4,
			scores: Float32Array.from(THINGS, (thing) => seen[thing] ?? 0),
		})),
	});
	return labelScores([view(128, inSmallView), view(512, inLargeView)]);
}

const scoreOf = (label: string, objects: Seen[]) =>
	scoresOf(objects).find(({ name }) => name === label)?.score ?? Number.NaN;
const namesOf = (...views: Parameters<typeof scoresOf>) =>
	rankLabels(scoresOf(...views)).map(({ name }) => name);

test("a photo in which nothing is seen has no label", () => {
	expect(namesOf([])).toEqual([]);
});

test("a small object counts when only the large view shows it, and a large one does not", () => {
	expect(namesOf([], [{ kite: 0.55, size: 0.1 }])).toEqual(["kite"]);
	expect(namesOf([], [{ kite: 0.75, size: 0.7 }])).toEqual([]);
});

test("a runner-up lowers a score only on the same object", () => {
	expect(scoreOf("cat", [{ cat: 0.6 }, { dog: 0.5 }])).toBeGreaterThan(0.599);
	expect(scoreOf("cat", [{ cat: 0.6, dog: 0.5 }])).toBeLessThan(0.5);
});

test("an object that is a little like several foods is not Food", () => {
	expect(namesOf([{ apple: 0.45, orange: 0.44 }])).toEqual([]);
});

test("a large object with a weak score needs another known thing in the photo", () => {
	const weak = { oven: 0.31, size: 0.8 };
	expect(namesOf([weak])).toEqual([]);
	expect(namesOf([weak, { cup: 0.6 }])).toEqual(["cup", "oven"]);
});

test("a sheet of paper is no book or laptop, while a clear or a shelved book is one", () => {
	expect(namesOf([{ book: 0.45, laptop: 0.45, size: 0.9 }])).toEqual([]);
	expect(namesOf([{ book: 0.37, size: 0.6 }])).toEqual([]);
	expect(namesOf([{ book: 0.6, size: 0.9 }])).toEqual(["book"]);
	expect(namesOf([{ book: 0.37, size: 0.1 }])).toEqual(["book"]);
});

test("a group comes after all of its members", () => {
	const meal = [{ "dining table": 0.6 }, { pizza: 0.7 }, { chair: 0.4 }];
	expect(namesOf(meal)).toEqual([
		"pizza",
		"Food",
		"dining table",
		"chair",
		"Furniture",
	]);
});
