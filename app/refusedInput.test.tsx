import { fireEvent, screen } from "@testing-library/react-native";
import fc from "fast-check";
import { Platform } from "react-native";
import Share from "react-native-share";
import { clearScans, countScans, saveEdit } from "@/services/saved/repository";
import { DISK_FULL, failSteps, heal } from "@/test/fakes/faults";
import { shareNeverAnswers } from "@/test/fakes/share";
import {
	action,
	copied,
	field,
	isHome,
	launch,
	pass,
	scanAndSave,
	scanFromGallery,
	shows,
	storedScan,
	tap,
	type,
} from "@/test/runningApp";
import { withText } from "@/test/scans";
import { recognizeAs, textReading } from "@/test/standInRecognizer";

const EAN = "4006381333931";

test("a code backspaced to nothing keeps its old value, and leaving asks", async () => {
	const stored = await scanAndSave("Codes");
	for (const length of [12, 6, 1, 0]) {
		await type("Code 2 value", EAN.slice(0, length));
		await pass(1300);
	}
	expect(stored()).toContain(`EAN13: ${EAN}`);
	expect(action("Share")).toBeDisabled();
	await tap("Back", "Keep editing", "Back", "Leave");
	expect([isHome(), stored().endsWith(EAN)]).toEqual([true, true]);
});

test("150 typed slowly into a smile leaves the old smile", async () => {
	const stored = await scanAndSave("Face");
	for (const typed of ["1", "15", "150"]) {
		await type("Face 1 Smile", typed);
		await pass(1300);
	}
	expect(stored()).toContain("Face 1: smile 87%");
	expect(shows("Not saved. Correct “Face 1 Smile” first.")).toBe(true);
});

test("Smiling only hides no error, and a blocked Save points to it", async () => {
	await scanFromGallery("Face");
	await type("Face 2 Smile", "150");
	fireEvent.press(field("Smiling only"));
	expect(shows("Enter a number from 0 to 100.")).toBe(true);
	expect(action("Save")).toBeDisabled();
	fireEvent.press(screen.getAllByTestId("blocked").at(-1));
	expect(shows("Correct “Face 2 Smile” first.")).toBe(true);
});

test.each([
	["Face", "Face 1 Note", 520],
	["Text", "Scanned text", 102_000],
])(
	"too long a paste into a %s scan is not saved or copied, and leaving asks",
	async (scanner, label, length) => {
		await scanAndSave(scanner);
		await type(label, "x".repeat(length));
		await pass(2000);
		expect([shows(/^Not saved/), shows(/· Saved/)]).toEqual([true, false]);
		await tap("Copy", "Back");
		expect([copied(), shows("Leave without saving?")]).toEqual([
			undefined,
			true,
		]);
	},
);

test.each([0, 1500])(
	"an edit abandoned %i ms after typing on full storage stays gone",
	async (pause) => {
		const stored = await scanAndSave("Text");
		failSteps(/^set scans/, DISK_FULL);
		await type("Scanned text", "Abandoned");
		await pass(pause);
		await tap("Back", "Leave");
		heal();
		screen.unmount();
		await launch();
		await pass(3000);
		expect(stored()).toBe("The quick brown fox");
	},
);

test("a share that never settles leaves Share and Copy working", async () => {
	shareNeverAnswers();
	await scanFromGallery("Text");
	await tap("Share");
	await pass(3000);
	await tap("Copy", "Share");
	expect([copied(), Share.open.mock.calls.length]).toEqual([
		"The quick brown fox",
		2,
	]);
});

test("yaw and roll get a keyboard with digits and a minus", async () => {
	await scanFromGallery("Face");
	expect(field("Face 1 Yaw (Y)").props.keyboardType).toBe(
		{ android: "numeric", ios: "numbers-and-punctuation" }[Platform.OS],
	);
});

test("Rescan names the face notes that it erases, and speaks of no labels", async () => {
	await scanAndSave("Face");
	await type("Face 2 Note", "Blinked");
	await tap("Rescan");
	expect([shows("The note on face 2 will be lost."), shows(/label/)]).toEqual([
		true,
		false,
	]);
});

test("Replace after an edit elsewhere replaces nothing and makes no second scan", async () => {
	await scanAndSave("Text");
	await tap("Rescan");
	await saveEdit(withText(storedScan(), "Theirs"), [storedScan().updatedAt]);
	await tap("Replace");
	expect([shows(/changed in another tab/), await countScans()]).toEqual([
		true,
		1,
	]);
	expect(field("Scanned text")).toHaveDisplayValue("Theirs");
});

test("what is stored and copied is what is shown, after any edits, joins, refusals and pauses", async () => {
	const step = fc.record({
		act: fc.constantFrom("edit", "edit", "join", "refuse", "copy"),
		at: fc.nat(120),
		removed: fc.nat(12),
		typed: fc.constantFrom("", "Z", " infor-\nmation ", "\n"),
		pause: fc.constantFrom(0, 300, 1300),
	});
	const shown = () => field("Scanned text").props.value;
	recognizeAs({
		text: textReading(
			"The committee met on Monday to hear the infor-\nmation that had been gathered over the course of\nthe winter.",
		),
	});
	await fc.assert(
		fc.asyncProperty(
			fc.array(step, { minLength: 6, maxLength: 12 }),
			async (steps) => {
				const stored = await scanAndSave("Text");
				let valid = shown();
				for (const { act, at, removed, typed, pause } of steps) {
					const before = copied();
					if (act === "edit")
						await type(
							"Scanned text",
							`${valid.slice(0, at)}${typed}${valid.slice(at + removed)}.`,
						);
					if (act === "refuse")
						await type("Scanned text", valid.padEnd(100_001, "x"));
					if (act === "join") await tap("Join lines");
					if (act === "copy") await tap("Copy");
					await pass(pause);
					const refused = shown().length > 100_000;
					if (!refused) valid = shown();
					expect(shows(/^Not saved/)).toBe(refused);
					if (act === "copy") expect(copied()).toBe(refused ? before : shown());
					if (pause > 1000 || shows(/· Saved$/)) expect(stored()).toBe(valid);
				}
				screen.unmount();
				await pass();
				expect(stored()).toBe(valid);
				await clearScans();
			},
		),
		{ seed: 11, numRuns: 12 },
	);
});
