import { act, fireEvent } from "@testing-library/react-native";
import {
	fireGestureHandler,
	getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { labelResultOf } from "@/domain/labels";
import {
	action,
	copied,
	field,
	isHome,
	pass,
	raiseMinimumTo,
	scanAndSave,
	scanFromGallery,
	shows,
	storedScan,
	tap,
	type,
} from "@/test/runningApp";
import { recognizeAs } from "@/test/standInRecognizer";

async function rename(from, to) {
	await tap(`Rename ${from}`);
	await type("Label name", to);
	fireEvent(field("Label name"), "blur");
}

async function add(names) {
	await type("New label", names);
	await tap("Add label");
}

async function copy() {
	await tap("Copy");
	return copied();
}

test("a name slowly backspaced to nothing stays as it was", async () => {
	const stored = await scanAndSave("Label");
	await tap("Rename Dog");
	await type("Label name", "D");
	await pass(3000);
	await type("Label name", "");
	await tap("Back", "Leave");
	expect(stored()).toBe("Dog, Grass, Ball");
});

test("Undo names its label, and stays if the name is in use", async () => {
	await scanFromGallery("Label");
	await tap("Delete Dog");
	await rename("Ball", "Dog");
	await tap("Undo deleting Dog");
	expect(shows(/Another label is called “Dog”/)).toBe(true);
	await tap("Restore Ball", "Undo deleting Dog");
	expect(await copy()).toBe("Dog, Grass, Ball");
});

test("a name in use is accepted once the other label is deleted", async () => {
	await scanFromGallery("Label");
	await rename("Ball", "Dog");
	expect(action("Save")).toBeDisabled();
	await tap("Delete Dog");
	expect([shows(/already on this scan/), await copy()]).toEqual([
		false,
		"Grass, Dog",
	]);
	expect(action("Rename Dog")).toBeOnTheScreen();
});

test.each([
	["Cancel", () => tap("Cancel")],
	[
		"Escape",
		() =>
			fireEvent(field("Label name"), "keyPress", {
				nativeEvent: { key: "Escape" },
			}),
	],
])("%s takes back the renaming of a hand-added label", async (_, cancel) => {
	await scanFromGallery("Label");
	await add("Rex");
	await tap("Rename Rex");
	await type("Label name", "Fido");
	await cancel();
	expect(await copy()).toBe("Dog, Grass, Ball, Rex");
});

test("a comma can't get into a name", async () => {
	await scanFromGallery("Label");
	await rename("Dog", "Dog, brown");
	expect(shows("A label can't contain a comma.")).toBe(true);
	expect(action("Copy")).toBeDisabled();
});

test("Revert names the hand-added labels, and an emptied scan is stored only after a question", async () => {
	recognizeAs({ label: labelResultOf([]) });
	await scanFromGallery("Label");
	await add("Daisy, Meadow");
	await tap("Save", "Save", "Revert to original");
	expect(
		shows(
			"The labels you added will go: Daisy, Meadow. No labels will be left.",
		),
	).toBe(true);
	await tap("Revert");
	await pass(3000);
	await tap("Back");
	expect([
		shows("Leave this scan with no labels?"),
		storedScan().shareText,
	]).toEqual([true, "Daisy, Meadow"]);
	await tap("Leave");
	expect([isHome(), storedScan().shareText]).toEqual([true, ""]);
});

test("adding a name that the filter hides shows it", async () => {
	await scanFromGallery("Label");
	await raiseMinimumTo(90);
	await add("ball");
	expect(await copy()).toBe("Dog, Ball");
});

test.each([
	["Undo deleting Ball", () => tap("Delete Ball")],
	["Restore Ball", () => rename("Ball", "Toy")],
])("%s says so if the filter hides the label", async (button, change) => {
	await scanFromGallery("Label");
	await change();
	await raiseMinimumTo(90);
	await tap(button);
	expect(shows("“Ball” is hidden by the confidence filter.")).toBe(true);
});

test("dragging the slider sets the minimum under the finger", async () => {
	await scanFromGallery("Label");
	fireEvent(field("Minimum confidence"), "layout", {
		nativeEvent: { layout: { width: 122, height: 48 } },
	});
	await pass();
	act(() =>
		fireGestureHandler(getByGestureTestId("slider"), [
			{ x: 20 },
			{ x: 40 },
			{ x: 81 },
		]),
	);
	await pass();
	expect(field("Minimum confidence")).toHaveAccessibilityValue({ text: "85%" });
	expect(await copy()).toBe("Dog");
});

test("Rescan's preview is what Replace shows", async () => {
	await scanAndSave("Label");
	await add("Rex");
	await raiseMinimumTo(90);
	await tap("Rescan");
	expect([shows("Dog, Rex"), shows(/The label you added stays/)]).toEqual([
		true,
		true,
	]);
	await tap("Replace");
	expect(await copy()).toBe("Dog, Rex");
});

test("half-typed text is neither copied nor stored, and leaving asks", async () => {
	const stored = await scanAndSave("Label");
	await type("New label", "Bic");
	expect(await copy()).toBe("Dog, Grass, Ball");
	await tap("Back");
	expect(shows("“Bic” hasn't been added.")).toBe(true);
	await tap("Leave");
	expect(stored()).toBe("Dog, Grass, Ball");
});

test("Save adds what is typed", async () => {
	await scanFromGallery("Label");
	await type("New label", "Bicycle");
	await tap("Save", "Save");
	expect(storedScan().shareText).toBe("Dog, Grass, Ball, Bicycle");
});
