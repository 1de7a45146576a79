import {
	addLabels,
	deleteLabel,
	hasCorrections,
	keepHandAdded,
	labelResultOf,
	originalName,
	readLabelName,
	renameLabel,
	shownLabels,
	undeleteLabel,
} from "./labels";

const recognized = (scores) =>
	labelResultOf(
		Object.entries(scores).map(([name, confidence]) => ({
			name,
			confidence: Number(confidence),
		})),
	);
const park = recognized({ grass: 0.57, dog: 0.95, café: 0.7 });
const [dog, cafe, grass] = park.labels;
const names = (labels) => labels.map(({ name }) => name);

describe("recognized labels", () => {
	test("are capitalised, likeliest first, and at least half sure", () => {
		const { labels } = recognized({
			cat: 0.4999,
			" hot  dog ": 0.5,
			tree: 1.2,
			" ": 0.9,
			sky: Number.NaN,
		});
		expect(labels).toMatchObject([
			{ name: "Tree", confidence: 1 },
			{ name: "Hot dog", confidence: 0.5 },
		]);
	});

	test("keep the likelier of two that differ in case or accents", () => {
		expect(recognized({ CAFE: 0.6, café: 0.8 }).labels).toMatchObject([
			{ name: "Café", confidence: 0.8 },
		]);
	});

	test("stop at the likeliest 20, which does not bind hand-added ones", () => {
		const many = labelResultOf(
			Array.from({ length: 30 }, (_, n) => ({
				name: `thing ${n}`,
				confidence: 0.6 + n / 100,
			})),
		);
		expect(many.labels).toHaveLength(20);
		expect(many.labels[19].name).toBe("Thing 10");
		expect(addLabels(many, "Mine").result.labels).toHaveLength(21);
	});
});

describe("renaming", () => {
	test("keeps the confidence, marks the row and remembers what it was", () => {
		const renamed = renameLabel(park, dog.id, "  Beagle ");
		expect(renamed.labels[0]).toEqual({ ...dog, name: "Beagle", edited: true });
		expect(originalName(renamed, dog.id)).toBe("Dog");
		expect(hasCorrections(renamed)).toBe(true);
	});

	test("back to the recognized name clears the mark", () => {
		expect(
			renameLabel(renameLabel(park, dog.id, "Beagle"), dog.id, "Dog"),
		).toEqual(park);
	});

	test("may change only the case of the row's own name", () => {
		expect(renameLabel(park, dog.id, "DOG").labels[0].name).toBe("DOG");
	});

	test.each([
		[" \t", { reason: "blank" }],
		["x".repeat(61), { reason: "tooLong", limit: 60 }],
		[" CAFE ", { reason: "duplicate", name: "Café" }],
	])("to %j is refused and changes nothing", (typed, refusal) => {
		expect(readLabelName(park, typed, dog.id)).toEqual({ refusal });
		expect(renameLabel(park, dog.id, typed)).toBe(park);
	});
});

describe("undoing a delete", () => {
	test("puts the label back in its place", () => {
		expect(undeleteLabel(deleteLabel(park, cafe.id), cafe)).toEqual(park);
	});

	test("does nothing once the name has been given to another", () => {
		const { result } = addLabels(deleteLabel(park, dog.id), "dog");
		expect(undeleteLabel(result, dog)).toBe(result);
	});

	test("keeps both labels when a newer one took the place", () => {
		const first = addLabels(park, "Rex").result;
		const rex = first.labels[3];
		const { labels } = undeleteLabel(
			addLabels(deleteLabel(first, rex.id), "Ball").result,
			rex,
		);
		expect(names(labels.slice(3))).toEqual(["Ball", "Rex"]);
		expect(labels[3].id).not.toBe(labels[4].id);
	});
});

describe("the confidence filter", () => {
	test("agrees with the percentage on the row", () => {
		expect(shownLabels({ ...park, minConfidence: 0.57 })).toContain(grass);
		expect(shownLabels({ ...park, minConfidence: 0.58 })).toEqual([dog, cafe]);
	});

	test("never hides a renamed or hand-added label", () => {
		const { result } = addLabels(renameLabel(park, grass.id, "Lawn"), "Rex");
		expect(names(shownLabels({ ...result, minConfidence: 1 }))).toEqual([
			"Lawn",
			"Rex",
		]);
	});

	test("shows a hidden label that is added by hand", () => {
		const { result, refusal } = addLabels(
			{ ...park, minConfidence: 1 },
			"grass",
		);
		expect([
			refusal,
			shownLabels(result)
				.map(({ name }) => name)
				.join(),
		]).toEqual([undefined, "Grass"]);
		expect(result.labels).toHaveLength(park.labels.length);
	});
});

describe("adding by hand", () => {
	test("appends each comma-separated name as typed, with no confidence", () => {
		const { result, leftOver, refusal } = addLabels(park, "iPad, ,Rex,");
		expect(result.labels.slice(3)).toMatchObject([
			{ name: "iPad", confidence: null },
			{ name: "Rex", confidence: null },
		]);
		expect([leftOver, refusal]).toEqual(["", undefined]);
	});

	test("leaves refused names in the field and adds the rest", () => {
		const { result, leftOver, refusal } = addLabels(park, "dog, Rex, rex");
		expect(names(result.labels.slice(3))).toEqual(["Rex"]);
		expect(leftOver).toBe("dog, rex");
		expect(refusal).toEqual({ reason: "duplicate", name: "Dog" });
	});

	test("refuses commas alone", () => {
		expect(addLabels(park, " , ,").refusal).toEqual({ reason: "blank" });
	});
});

test("a rescan keeps the filter and hand-added labels, which win over their namesakes", () => {
	const old = { ...addLabels(park, "ball, Rex").result, minConfidence: 0.8 };
	const next = keepHandAdded(old, recognized({ Ball: 0.6, Puppy: 0.9 }));
	expect(names(shownLabels(next))).toEqual(["Puppy", "ball", "Rex"]);
	expect(next.labels).toHaveLength(3);
	expect(next.minConfidence).toBe(0.8);
	expect(hasCorrections(next)).toBe(false);
});
