import { codeResultOf } from "./codes";
import { faceResultOf } from "./faces";
import { labelResultOf } from "./labels";
import {
	canSave,
	hasEdits,
	replaceResult,
	settle,
	withImage,
	withResult,
} from "./openScan";
import { SAMPLE_IMAGE, sampleDraft, sampleText } from "./testing/drafts";
import { editText } from "./text/edits";

const note = sampleDraft("text", sampleText("Hello"));
const dog = sampleDraft(
	"label",
	labelResultOf([{ name: "Dog", confidence: 0.9 }]),
);
const typedOver = (text) => ({
	...note,
	scan: withResult(note.scan, editText(note.scan.result, text)),
});

test("share text follows the result", () => {
	expect(typedOver("Goodbye").scan.shareText).toBe("Goodbye");
});

test("a draft has edits only while it differs from what was recognized", () => {
	expect(
		[note, typedOver("Goodbye"), typedOver("Hello")].map(hasEdits),
	).toEqual([false, true, false]);
});

test("unadded or refused text counts as an edit, and moving the filter does not", () => {
	expect(hasEdits({ ...dog, unadded: "Rex" })).toBe(true);
	expect(hasEdits({ ...dog, invalidFields: ["label-0"] })).toBe(true);
	expect(
		hasEdits(replaceResult(dog, { ...dog.scan.result, minConfidence: 1 })),
	).toBe(false);
});

test("whitespace can be saved but gives nothing to share", () => {
	expect(canSave(typedOver(" \n"))).toBe(true);
	expect(typedOver(" \n").scan.shareText).toBe("");
});

test.each([
	["label", labelResultOf([])],
	["face", faceResultOf([], SAMPLE_IMAGE)],
	["code", codeResultOf([], SAMPLE_IMAGE, 10)],
])("an empty %s scan can't be saved", (kind, result) => {
	expect(canSave(sampleDraft(kind, result))).toBe(false);
});

test("a label still in the field enables Save and is saved", () => {
	const open = { ...sampleDraft("label", labelResultOf([])), unadded: "Rex" };
	expect(canSave(open)).toBe(true);
	expect(settle(open).scan.shareText).toBe("Rex");
});

test("settling takes in what it can and says why not the rest", () => {
	expect(settle({ ...dog, unadded: "dog, Rex" })).toMatchObject({
		scan: { shareText: "Dog, Rex" },
		refusal: { reason: "duplicate", name: "Dog" },
	});
});

test("a refused field blocks Save until the result is replaced", () => {
	const open = { ...dog, invalidFields: ["label-0"], unadded: "Rex" };
	expect(canSave(open)).toBe(false);
	expect(replaceResult(open, dog.scan.result)).toEqual({
		...dog,
		generation: 1,
	});
});

test("a turned image brings its size", () => {
	expect(
		withImage(note, { uri: "file:///turned.jpg", width: 600, height: 800 }),
	).toMatchObject({
		imageUri: "file:///turned.jpg",
		scan: { imageWidth: 600, imageHeight: 800 },
	});
});
