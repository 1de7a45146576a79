import { codeResultOf } from "./codes";
import { faceResultOf } from "./faces";
import { labelResultOf } from "./labels";
import {
	hasEdits,
	lacksContent,
	replaceResult,
	withImage,
	withPendingText,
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

test("pending or refused text counts as an edit, and moving the filter does not", () => {
	expect(hasEdits({ ...dog, pendingText: "Rex" })).toBe(true);
	expect(
		hasEdits({ ...dog, refusedFields: [{ id: "1", label: "Label name" }] }),
	).toBe(true);
	expect(
		hasEdits(replaceResult(dog, { ...dog.scan.result, minConfidence: 1 })),
	).toBe(false);
});

test("whitespace can be saved but gives nothing to share", () => {
	expect(lacksContent(typedOver(" \n").scan)).toBe(false);
	expect(typedOver(" \n").scan.shareText).toBe("");
});

test.each([
	["label", labelResultOf([])],
	["face", faceResultOf([], SAMPLE_IMAGE)],
	["code", codeResultOf([], SAMPLE_IMAGE)],
])("an empty %s scan can't be saved", (kind, result) => {
	expect(lacksContent(sampleDraft(kind, result).scan)).toBe(true);
});

test("a label still in the field enables Save and is saved", () => {
	const open = {
		...sampleDraft("label", labelResultOf([])),
		pendingText: "Rex",
	};
	expect(lacksContent(withPendingText(open).scan)).toBe(false);
	expect(withPendingText(open).scan.shareText).toBe("Rex");
});

test("saving adds the typed names that are new", () => {
	expect(withPendingText({ ...dog, pendingText: "dog, Rex" })).toMatchObject({
		scan: { shareText: "Dog, Rex" },
		pendingText: "",
	});
});

test("replacing the result clears refused and pending text", () => {
	const open = {
		...dog,
		refusedFields: [{ id: "1", label: "Label name" }],
		pendingText: "Rex",
	};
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
