import fc from "fast-check";
import {
	editFace,
	FACE_MEASURE_KEYS,
	faceLine,
	faceResultOf,
	isSmiling,
	readMeasure,
	writeMeasure,
} from "./faces";
import { KIND_RULES } from "./kinds";
import { readRecord } from "./records";
import { SAMPLE_IMAGE, sampleDraft } from "./testing/drafts";

const FACE = {
	box: [10, 10, 100, 100],
	smilingProb: 0.874,
	leftEyeOpenProb: 0.57,
	rightEyeOpenProb: 1,
	headEulerY: 4.24,
	headEulerZ: -1.5,
};
const resultOf = (...changes) =>
	faceResultOf(
		changes.map((change) => ({ ...FACE, ...change })),
		SAMPLE_IMAGE,
	);

test("faces are numbered left to right by their middles", () => {
	const { faces } = resultOf(
		{ box: [500, 0, 50, 50] },
		{ box: [0, 0, 400, 400] },
		{ box: [50, 500, 50, 50] },
	);
	expect(faces.map(({ index, box }) => [index, box[0]])).toEqual([
		[1, 50],
		[2, 0],
		[3, 500],
	]);
});

test("a recognizer's values are clamped, and those that are no number are unknown", () => {
	expect(
		resultOf({
			smilingProb: 1.2,
			leftEyeOpenProb: -0.1,
			rightEyeOpenProb: Number.NaN,
			headEulerY: 200,
			headEulerZ: -Infinity,
		}).faces[0],
	).toMatchObject({
		smilingProb: 1,
		leftEyeOpenProb: 0,
		rightEyeOpenProb: null,
		headEulerY: 180,
		headEulerZ: null,
	});
});

test("whatever values a recognizer reports, the saved scan opens again", () => {
	const values = fc.record(
		Object.fromEntries(
			FACE_MEASURE_KEYS.map((key) => [key, fc.option(fc.double())]),
		),
	);
	fc.assert(
		fc.property(values, (change) => {
			const { scan } = sampleDraft("face", resultOf(change));
			expect(readRecord(scan.id, JSON.stringify(scan))).toMatchObject({
				shareText: scan.shareText,
			});
			expect(scan.shareText).not.toMatch(/NaN|Infinity|-0\.0°|\de/);
		}),
		{ seed: 5 },
	);
});

test("a face shows 50% or more exactly when it has the badge", () => {
	const nearHalf = fc.double({ min: 0.49, max: 0.51, noNaN: true });
	fc.assert(
		fc.property(nearHalf, (smilingProb) => {
			const [face] = resultOf({ smilingProb }).faces;
			expect(isSmiling(face)).toBe(
				Number(writeMeasure("smilingProb", smilingProb)) >= 50,
			);
		}),
		{ seed: 5, examples: [[0.495], [0.4999], [0.5]] },
	);
	expect(
		[0.499, 0.5, null].map((smilingProb) => isSmiling({ smilingProb })),
	).toEqual([false, true, false]);
});

test.each([
	["smilingProb", "87", 0.87],
	["smilingProb", " 87 % ", 0.87],
	["smilingProb", "８７", 0.87],
	["smilingProb", "100", 1],
	["smilingProb", "", null],
	["smilingProb", "—", null],
	["headEulerY", "4,2", 4.2],
	["headEulerY", "−1.5", -1.5],
	["headEulerZ", "-180°", -180],
	["headEulerZ", "+.5", 0.5],
	["headEulerZ", "-0", 0],
])("%s typed as %j is %p", (measure, typed, value) => {
	expect(readMeasure(measure, typed)).toEqual({ value });
});

test.each(["101", "-1", "abc", "1e1", "0x10", "5°", "%", "-", "1,2,3", "8 7"])(
	"a probability typed as %j is refused with the range, not clamped",
	(typed) => {
		expect(readMeasure("smilingProb", typed)).toEqual({
			refusal: { reason: "notInRange", low: 0, high: 100 },
		});
	},
);

test("an angle past 180 is refused", () => {
	expect(readMeasure("headEulerY", "180.1").refusal).toEqual({
		reason: "notInRange",
		low: -180,
		high: 180,
	});
});

test("every whole percentage is shown as it was typed", () => {
	for (let percent = 0; percent <= 100; percent++) {
		const { value } = readMeasure("smilingProb", String(percent));
		expect(writeMeasure("smilingProb", value)).toBe(String(percent));
	}
});

test("share text has a line for each face, a dash for unknown values and no note", () => {
	const result = resultOf(
		{},
		{ box: [300, 0, 50, 50], smilingProb: null, headEulerZ: -0.04 },
	);
	expect(
		KIND_RULES.face.shareText(editFace(result, "face-1", { note: "Ada" })),
	).toBe(
		"Face 1: smile 87%, left eye 57%, right eye 100%, yaw 4.2°, roll -1.5°\nFace 2: smile —, left eye 57%, right eye 100%, yaw 4.2°, roll 0.0°",
	);
});

test("an edit marks only its face, until the shown value is typed back", () => {
	const result = resultOf({}, { box: [300, 0, 50, 50] });
	const edited = editFace(result, "face-1", { smilingProb: 0.1 });
	expect(edited.faces.map((face) => face.edited)).toEqual([true, false]);
	expect(faceLine(edited.faces[0])).toContain("smile 10%");
	expect(
		editFace(edited, "face-1", { smilingProb: 0.87 }).faces[0].edited,
	).toBe(false);
});

test("a note counts as an edit, and Revert removes it", () => {
	const result = resultOf({});
	const noted = editFace(result, "face-1", { note: "Ada" });
	expect(KIND_RULES.face.isEdited(noted)).toBe(true);
	expect(KIND_RULES.face.revert(noted)).toEqual(result);
});
