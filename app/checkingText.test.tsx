import { act, fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import {
	fireGestureHandler,
	getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { PhotoLayer } from "@/components/photo/PhotoLayer";
import { cornersOf } from "@/domain/geometry";
import { textResultOf } from "@/domain/text/edits";
import { files } from "@/test/fakes/fileSystem";
import {
	action,
	copied,
	field,
	launch,
	pass,
	scanAndSave,
	scanFromGallery,
	shows,
	storedScan,
	tap,
	type,
} from "@/test/runningApp";
import { savedScan } from "@/test/scans";
import { recognizeAs, textReading } from "@/test/standInRecognizer";

const line = (text, top, doubts) => ({
	text,
	corners: cornersOf([40, top, 400, 40]),
	doubts,
});
const RECEIPT = textResultOf(
	[line("Tota1 18.50", 40, [[0, 5]]), line("", 200), line("Key 7O0X-9", 360)],
	{ width: 800, height: 600 },
);
const { setSelection } = TextInput.prototype;

const shown = () => screen.UNSAFE_getAllByType(PhotoLayer).at(-1).props;

async function measure(testID, width, height) {
	fireEvent(screen.getByTestId(testID), "layout", {
		nativeEvent: { layout: { width, height } },
	});
	await pass();
}

async function gesture(testID, ...events) {
	act(() => fireGestureHandler(getByGestureTestId(testID), events));
	await pass();
}

/** Taps an image point in a viewport of 400 by 400. */
function tapPhoto(testID, x, y) {
	const { camera } = shown();
	const tap = {
		x: 200 + (x - camera.x) * camera.scale,
		y: 200 + (y - camera.y) * camera.scale,
	};
	return gesture(testID, tap, tap);
}

async function crop(by) {
	await tap("Crop");
	await measure("crop", 448, 1000);
	await gesture(
		"crop right",
		...[0, 0, by].map((absoluteX) => ({ absoluteX, absoluteY: 0 })),
	);
	await tap("Read area");
}

async function shownShape() {
	await measure("photo", 400, 400);
	return shown().image.width / shown().image.height;
}

beforeEach(() => recognizeAs({ text: RECEIPT }));

test("Check text walks through doubts, unread lines and look-alikes with the photo on each", async () => {
	await scanFromGallery("Text");
	await measure("photo", 400, 400);
	expect(shows("1 line couldn't be read")).toBe(true);
	const visits = [];
	for (const left of [3, 2, 1]) {
		await tap("Check text");
		expect(action("Check text")).toHaveTextContent(`${left}Check text`);
		visits.push([
			RECEIPT.fullText.slice(...setSelection.mock.lastCall),
			shown().camera.y,
		]);
	}
	expect(visits).toEqual([
		["Tota1", 60],
		["", 220],
		["7O0X-9", 380],
	]);
	await tap("Check text");
	expect([
		shows("Nothing left to check"),
		shows(/line couldn't be read/),
	]).toEqual([true, false]);
});

test("each unread line is typed on a line of its own", async () => {
	recognizeAs({
		text: textResultOf(
			[line("Pier 12", 40), line("", 90), line("", 140), line("Welcome", 190)],
			{ width: 800, height: 600 },
		),
	});
	await scanFromGallery("Text");
	for (const typed of ["7 trains", "Mind the gap"]) {
		await tap("Check text");
		const [caret] = setSelection.mock.lastCall;
		const { value } = field("Scanned text").props;
		await type(
			"Scanned text",
			value.slice(0, caret) + typed + value.slice(caret),
		);
	}
	expect(field("Scanned text").props.value.split(/\n+/)).toEqual([
		"Pier 12",
		"7 trains",
		"Mind the gap",
		"Welcome",
	]);
	expect(action("Check text")).toHaveTextContent("Check text");
});

test("undoing a cut brings the places to check back", async () => {
	await scanFromGallery("Text");
	await type("Scanned text", "");
	await type("Scanned text", RECEIPT.fullText);
	expect(action("Check text")).toHaveTextContent("3Check text");
});

test("an edited place clears, and the next tap skips no other", async () => {
	await scanFromGallery("Text");
	await tap("Check text");
	await type("Scanned text", RECEIPT.fullText.replace("Tota1", "Total"));
	expect(action("Check text")).toHaveTextContent("2Check text");
	await tap("Check text");
	expect(action("Check text")).toHaveTextContent("2Check text");
});

test("a tapped block is copied as corrected, and not at all once it is removed", async () => {
	await scanFromGallery("Text");
	await measure("photo", 400, 400);
	await type("Scanned text", RECEIPT.fullText.replace("18.50", "13.60"));
	await type("Scanned text", "Tota1 13.60");
	await tapPhoto("photo tap", 100, 60);
	await tapPhoto("photo tap", 100, 380);
	expect([copied(), shows(/Nothing copied/)]).toEqual(["Tota1 13.60", true]);
});

test("lines selected on the enlarged photo are copied with their corrections", async () => {
	await scanFromGallery("Text");
	await type("Scanned text", RECEIPT.fullText.replace("7O0X", "700X"));
	await gesture("photo pinch", { scale: 1.2 });
	await measure("enlarged photo", 400, 400);
	await tapPhoto("enlarged tap", 100, 380);
	await tap("Copy");
	expect(copied()).toBe("Key 700X-9");
	await tapPhoto("enlarged tap", 100, 60);
	await tap("Copy", "Close");
	expect(copied()).toBe(field("Scanned text").props.value);
});

test("a draft's crop can be widened again, and leaves no file behind", async () => {
	await scanFromGallery("Text");
	const whole = await shownShape();
	await crop(-200);
	expect(await shownShape()).toBeCloseTo(whole / 2);
	await crop(500);
	expect(await shownShape()).toBeCloseTo(whole);
	await tap("Discard");
	expect([...files.keys()]).toEqual([]);
});

test("a crop asks before it loses edits", async () => {
	await scanFromGallery("Text");
	await type("Scanned text", "Edited");
	await crop(-200);
	await tap("Keep current");
	expect(field("Scanned text")).toHaveDisplayValue("Edited");
});

test("a saved scan's crop is confirmed, and an empty reading changes nothing", async () => {
	await scanAndSave("Text");
	const before = storedScan();
	recognizeAs({ text: textReading("") });
	await crop(-200);
	expect([shows(/Nothing was found/), storedScan()]).toEqual([true, before]);
	recognizeAs({ text: textReading("Half") });
	await crop(-200);
	expect(shows(/cut off for good/)).toBe(true);
	await tap("Replace");
	expect(storedScan()).toMatchObject({
		shareText: "Half",
		imageWidth: before.imageWidth / 2,
	});
});

test("a photo with no print turns and keeps the note typed under it", async () => {
	recognizeAs({ text: textReading("") });
	await scanFromGallery("Text");
	const shape = await shownShape();
	await type("Scanned text", "My note");
	await tap("Rotate");
	expect(await shownShape()).toBeCloseTo(1 / shape);
	expect(field("Scanned text")).toHaveDisplayValue("My note");
});

test("the title dialog offers the first line, and Scan another goes to the same source", async () => {
	await scanFromGallery("Text");
	await tap("Save", "Use “Tota1 18.50”", "Save");
	expect(storedScan().title).toBe("Tota1 18.50");
	recognizeAs({ text: textReading("Page two") });
	await tap("Scan another");
	expect(field("Scanned text")).toHaveDisplayValue("Page two");
});

test("a scan found by a search opens on the match", async () => {
	await savedScan();
	await launch();
	await tap("Saved");
	await type("Search", "BROWN");
	await tap(/Sample/);
	expect(setSelection).toHaveBeenLastCalledWith(10, 15);
});
