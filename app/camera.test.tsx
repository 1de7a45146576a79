import { screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { loadScan } from "@/services/saved/repository";
import { listScans } from "@/services/saved/scanIndex";
import { allowCamera, takePictureAsync } from "@/test/fakes/camera";
import { files } from "@/test/fakes/fileSystem";
import { heldNatives } from "@/test/fakes/manipulator";
import {
	action,
	doubleTap,
	field,
	launch,
	pass,
	setAppState,
	shows,
	tap,
} from "@/test/runningApp";
import { failRecognition, recognizeAs } from "@/test/standInRecognizer";

const cameraIsOpen = () => screen.queryByTestId("camera") !== null;

async function savedSource() {
	await tap("Save", "Save");
	const [{ id }] = (await listScans()).summaries;
	return (await loadScan(id)).source;
}

beforeEach(launch);

test("a denied camera offers Settings and Gallery, and carries on once allowed", async () => {
	allowCamera(false);
	await tap("Text", "Camera");
	expect(shows("Camera access is off")).toBe(true);
	expect(action("Gallery")).toBeEnabled();
	await tap("Settings");
	expect(openSettings).toHaveBeenCalledTimes(1);
	allowCamera(true);
	await setAppState("active");
	expect(cameraIsOpen()).toBe(true);
});

test("the shutter acts once, Retake drops the photo and Use scans it", async () => {
	await tap("Text", "Camera");
	await doubleTap("Take photo");
	expect(takePictureAsync).toHaveBeenCalledTimes(1);
	await tap("Retake");
	expect(files.size).toBe(0);
	await tap("Take photo", "Use");
	expect(field("Scanned text")).toHaveDisplayValue("The quick brown fox");
	expect(await savedSource()).toBe("camera");
	expect(heldNatives.size).toBe(0);
});

test("a hung shutter says so and can be tried again", async () => {
	takePictureAsync.mockReturnValueOnce(new Promise(() => {}));
	await tap("Text", "Camera", "Take photo");
	await pass(10_000);
	expect(shows(/photo wasn't taken/)).toBe(true);
	await tap("Take photo");
	expect(action("Use")).toBeEnabled();
});

test("Freeze opens the text on screen with its frame, and keeps no other", async () => {
	await tap("Text", "Live Read");
	await pass(2000);
	expect(shows("The quick brown fox")).toBe(true);
	await doubleTap("Freeze");
	await pass(2000);
	expect(field("Scanned text")).toHaveDisplayValue("The quick brown fox");
	expect([cameraIsOpen(), files.size]).toEqual([false, 1]);
	expect(await savedSource()).toBe("live");
});

test("Live Read rests in the background and leaves no frame behind", async () => {
	await tap("Text", "Live Read");
	await setAppState("background");
	takePictureAsync.mockClear();
	await pass(3000);
	expect(takePictureAsync).not.toHaveBeenCalled();
	await setAppState("active");
	await pass(1000);
	expect(takePictureAsync).toHaveBeenCalledWith({
		pictureRef: true,
		shutterSound: false,
	});
	await tap("Back");
	expect([files.size, heldNatives.size]).toEqual([0, 0]);
});

test("repeated Live Read failures offer Retry", async () => {
	failRecognition(50);
	await tap("Text", "Live Read");
	await pass(3000);
	expect(shows("Scanning failed on this device")).toBe(true);
	recognizeAs();
	await tap("Retry");
	await pass(1000);
	expect(shows("The quick brown fox")).toBe(true);
});
