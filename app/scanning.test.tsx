import { fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import Share from "react-native-share";
import { countScans } from "@/services/saved/repository";
import { DISK_FULL, failSteps, heal } from "@/test/fakes/faults";
import { files } from "@/test/fakes/fileSystem";
import { launchImageLibraryAsync, pickerResult } from "@/test/fakes/picker";
import {
	action,
	doubleTap,
	field,
	isHome,
	pass,
	raiseMinimumTo,
	scanFromGallery,
	shows,
	tap,
	type,
} from "@/test/runningApp";
import { storedImages } from "@/test/scans";
import {
	failRecognition,
	Recognizer,
	recognizeAs,
	textReading,
} from "@/test/standInRecognizer";

test("an edited text scan is saved under its default title", async () => {
	await scanFromGallery("Text");
	await type("Scanned text", "The quick red fox");
	await tap("Save", "Save", "Back");
	expect(isHome()).toBe(true);
	await tap("Saved");
	expect(
		screen.getAllByRole("button", { name: /^The quick red fox/ }),
	).toHaveLength(1);
	await tap("The quick red fox");
	expect(field("Scanned text")).toHaveDisplayValue("The quick red fox");
});

test("a blank wall explains handwriting and the Latin alphabet", async () => {
	recognizeAs({ text: textReading("") });
	await scanFromGallery("Text");
	expect(shows(/Latin-alphabet.*Handwriting/)).toBe(true);
	expect(action("Share")).toBeDisabled();
});

test("a smile of 150 shows an error and blocks Save until it is corrected", async () => {
	await scanFromGallery("Face");
	await type("Face 1 Smile", "150");
	expect(shows("Enter a number from 0 to 100.")).toBe(true);
	expect(action("Save")).toBeDisabled();
	await type("Face 1 Smile", "100");
	expect(shows("Enter a number from 0 to 100.")).toBe(false);
	expect(action("Save")).toBeEnabled();
});

test("Smiling only hides the other cards", async () => {
	await scanFromGallery("Face");
	expect(shows("Face 2")).toBe(true);
	fireEvent.press(field("Smiling only"));
	expect([shows("Face 1"), shows("Face 2")]).toEqual([true, false]);
});

test("renamed, deleted and hand-added labels are saved exactly", async () => {
	await scanFromGallery("Label");
	await tap("Rename Dog");
	await type("Label name", "Puppy");
	fireEvent(field("Label name"), "blur");
	await tap("Delete Grass");
	await type("New label", "Bicycle");
	await tap("Add label", "Save", "Save");
	const rows = screen.getAllByLabelText(/^Rename ./);
	expect(rows).toEqual(
		["Puppy", "Ball", "Bicycle"].map((name) => field(`Rename ${name}`)),
	);
	expect(
		screen.getAllByText(/^\d+%$/).map(({ children }) => children.join("")),
	).toEqual(["93%", "62%"]);
	expect(shows("Added by hand")).toBe(true);
	expect(await countScans()).toBe(1);
});

test("the confidence filter decides what is shared", async () => {
	await scanFromGallery("Label");
	await raiseMinimumTo(80);
	await tap("Share");
	expect(shows("1 hidden")).toBe(true);
	expect(Share.open.mock.calls[0][0].message).toBe("Dog, Grass");
});

test("a failed scan offers Retry", async () => {
	failRecognition(2000);
	await scanFromGallery("Text");
	expect(shows("Scanning…")).toBe(true);
	await pass(2000);
	expect(shows("Scanning failed on this device")).toBe(true);
	recognizeAs();
	await tap("Retry");
	expect(field("Scanned text")).toHaveDisplayValue("The quick brown fox");
});

test("an unreadable file offers another pick", async () => {
	const picked = pickerResult();
	files.delete(picked.assets[0].uri);
	launchImageLibraryAsync.mockResolvedValueOnce(picked);
	await scanFromGallery("Text");
	expect([shows("This image can't be read"), shows("Retry")]).toEqual([
		true,
		false,
	]);
	await tap("Choose another photo");
	expect(field("Scanned text")).toBeOnTheScreen();
});

test("a full disk during the pick is not blamed on the image", async () => {
	launchImageLibraryAsync.mockRejectedValueOnce(DISK_FULL);
	await scanFromGallery("Text");
	expect([shows(/storage is full/), shows("This image can't be read")]).toEqual(
		[true, false],
	);
});

test.each([
	["Open", "https://example.com/a?b=c", "https://example.com/a?b=c"],
	["Dial", "tel:+441632960123", "tel:+441632960123"],
])(
	"%s shows the whole value and acts only when confirmed",
	async (verb, value, address) => {
		await scanFromGallery("Codes");
		await type("Code 1 value", value);
		await tap(verb);
		expect(shows(value)).toBe(true);
		await tap("Cancel");
		expect(openURL).not.toHaveBeenCalled();
		await tap(verb, verb);
		expect(openURL.mock.calls).toEqual([[address]]);
	},
);

test("leaving Processing cancels the scan and frees its files", async () => {
	recognizeAs({}, 2000);
	await scanFromGallery("Text");
	await tap("Back");
	await pass(3000);
	expect(Recognizer.run.mock.calls[0][2].signal.aborted).toBe(true);
	expect([isHome(), files.size]).toEqual([true, 0]);
});

test("an untouched draft goes without a question", async () => {
	await scanFromGallery("Text");
	await tap("Discard");
	expect([isHome(), files.size]).toEqual([true, 0]);
});

test.each(["Back", "Discard"])("%s asks before losing edits", async (way) => {
	await scanFromGallery("Text");
	await type("Scanned text", "Edited");
	await tap(way, "Keep editing");
	expect(field("Scanned text")).toHaveDisplayValue("Edited");
	await tap(way, "Discard");
	expect([isHome(), files.size]).toEqual([true, 0]);
});

test("a double tap on Save saves once", async () => {
	await scanFromGallery("Text");
	await tap("Save");
	await doubleTap("Save");
	expect(await countScans()).toBe(1);
	expect([...files.keys()].sort()).toEqual(storedImages());
	expect(storedImages()).toHaveLength(2);
	await tap("Back");
	expect(isHome()).toBe(true);
});

test("a failed save names the cause and keeps the draft", async () => {
	await scanFromGallery("Text");
	await type("Scanned text", "Edited");
	failSteps(/^copy/, DISK_FULL);
	await tap("Save", "Save");
	expect(shows(/storage is full/)).toBe(true);
	heal();
	await tap("Save");
	expect(field("Scanned text")).toHaveDisplayValue("Edited");
	expect(await countScans()).toBe(1);
});
