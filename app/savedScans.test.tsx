import { act, screen } from "@testing-library/react-native";
import {
	fireGestureHandler,
	getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import Share from "react-native-share";
import { SmallPhoto } from "@/components/scan/Photo";
import { countScans, loadScan } from "@/services/saved/repository";
import { files } from "@/test/fakes/fileSystem";
import { valuesIn } from "@/test/fakes/mmkv";
import {
	action,
	field,
	isHome,
	launch,
	pass,
	setAppState,
	shows,
	tap,
	type,
} from "@/test/runningApp";
import { savedScan, storedImages } from "@/test/scans";
import {
	failRecognition,
	recognizeAs,
	textReading,
} from "@/test/standInRecognizer";

async function openSaved(kind = "text") {
	const { id } = await savedScan(kind, "Sample");
	await launch();
	await tap("Saved", "Sample");
	return async () => (await loadScan(id)).shareText;
}

async function swipe(translationX) {
	act(() =>
		fireGestureHandler(getByGestureTestId("swipe"), [{ translationX }]),
	);
	await pass();
}

test("an empty history offers Start scanning", async () => {
	await launch();
	await tap("Saved");
	expect(shows("No saved scans yet")).toBe(true);
	await tap("Start scanning");
	expect(isHome()).toBe(true);
});

test("a saved face scan is shared in the face format", async () => {
	await openSaved("face");
	await tap("Share");
	expect(Share.open.mock.calls[0][0].message.split("\n")).toEqual([
		"Face 1: smile 87%, left eye 98%, right eye 95%, yaw 4.2°, roll -1.5°",
		"Face 2: smile 12%, left eye 98%, right eye 95%, yaw 4.2°, roll -1.5°",
	]);
});

test("swiping and confirming removes the scan and its image", async () => {
	await savedScan();
	await launch();
	await tap("Saved");
	await swipe(-20);
	expect(shows("Delete this scan?")).toBe(false);
	await swipe(-80);
	expect(storedImages()).toHaveLength(2);
	await tap("Delete");
	expect(shows("No saved scans yet")).toBe(true);
	expect(storedImages()).toEqual([]);
});

test("search ignores case and accents", async () => {
	await savedScan("text", "Café menu");
	await savedScan("label", "Park");
	await launch();
	await tap("Saved");
	await type("Search", "CAFE");
	expect([shows("Café menu"), shows("Park")]).toEqual([true, false]);
});

test("a damaged record is reported beside the others", async () => {
	valuesIn("scans").set("scan:broken", "{");
	await savedScan();
	await launch();
	await tap("Saved");
	expect([shows(/1 scan is damaged/), shows("Sample")]).toEqual([true, true]);
});

test.each([
	["after a second's rest", () => pass(1000)],
	["on leaving", () => tap("Back")],
	["on going to the background", () => setAppState("background")],
	["before Copy", () => tap("Copy")],
])("an edit is saved %s", async (_, happen) => {
	const storedText = await openSaved();
	await type("Scanned text", "Edited");
	expect(await storedText()).toBe("The quick brown fox");
	await happen();
	expect([await storedText(), await countScans()]).toEqual(["Edited", 1]);
});

test("Delete cancels a waiting edit", async () => {
	await openSaved();
	await type("Scanned text", "Edited");
	await tap("Delete", "Delete");
	await pass(2000);
	expect([await countScans(), storedImages()]).toEqual([0, []]);
});

test("Rescan says what would be lost and replaces only when confirmed", async () => {
	const storedText = await openSaved();
	await type("Scanned text", "Edited");
	recognizeAs({ text: textReading("Read again") });
	await tap("Rescan");
	expect([
		shows(/edits to this scan will be lost/),
		shows("Read again"),
	]).toEqual([true, true]);
	await tap("Keep current");
	expect(await storedText()).toBe("Edited");
	await tap("Rescan", "Replace");
	expect(field("Scanned text")).toHaveDisplayValue("Read again");
	expect(await storedText()).toBe("Read again");
});

test.each([
	[/Scanning failed/, () => failRecognition(100)],
	[/Nothing was found/, () => recognizeAs({ text: textReading("") })],
])("a rescan that ends in %s changes nothing", async (message, arrange) => {
	const storedText = await openSaved();
	arrange();
	await tap("Rescan");
	await pass(100);
	expect(shows(message)).toBe(true);
	expect(await storedText()).toBe("The quick brown fox");
});

test("a missing image shows a placeholder and hides Rescan", async () => {
	await savedScan();
	files.clear();
	await launch();
	await tap("Saved", "Sample");
	expect([shows("The image is missing."), shows("Rescan")]).toEqual([
		true,
		false,
	]);
});

test("Clear all states the count, removes everything and keeps the settings", async () => {
	await savedScan();
	await savedScan("code");
	await launch();
	await tap("Settings", "Text + image", "Clear all saved scans");
	expect(shows("Delete all 2 saved scans?")).toBe(true);
	await tap("Clear all", "Back", "Saved");
	expect([shows("No saved scans yet"), files.size]).toEqual([true, 0]);
	expect(
		JSON.parse(valuesIn("preferences").get("settings")).shareIncludesImage,
	).toBe(true);
});

test("Rename stores the new title and shows it in the list", async () => {
	await openSaved();
	await tap("Rename");
	await type("Title", "  Ferry times ");
	await tap("Save", "Back");
	expect([shows("Ferry times"), shows("Sample")]).toEqual([true, false]);
});

test("Revert asks, and brings back the recognized text after saving", async () => {
	const storedText = await openSaved();
	await type("Scanned text", "Edited");
	await tap("Back", "Sample", "Revert to original", "Cancel");
	expect(field("Scanned text")).toHaveDisplayValue("Edited");
	await tap("Revert to original", "Revert");
	await pass(1000);
	expect(await storedText()).toBe("The quick brown fox");
});

test("Rotate asks before losing edits, and leaves one image", async () => {
	const storedText = await openSaved();
	await type("Scanned text", "Edited");
	recognizeAs({ text: textReading("Turned") });
	await tap("Rotate", "Cancel");
	expect(field("Scanned text")).toHaveDisplayValue("Edited");
	await tap("Rotate", "Rotate");
	expect(await storedText()).toBe("Turned");
	expect(storedImages()).toHaveLength(2);
});

test("a thumbnail is drawn anew when two turns bring back its file name", async () => {
	const thumbnail = () => screen.UNSAFE_getByType(SmallPhoto);
	await savedScan();
	await launch();
	await tap("Saved");
	const before = thumbnail();
	const { uri } = before.props;
	await tap("Sample", "Rotate", "Rotate", "Back");
	expect([thumbnail().props.uri, thumbnail() === before]).toEqual([uri, false]);
});

test("nothing can cover Rescan's question while it reads", async () => {
	await openSaved();
	recognizeAs({}, 1000);
	await tap("Rescan");
	expect(action("Rename")).toBeDisabled();
	expect(action("Share")).toBeDisabled();
});
