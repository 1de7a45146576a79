import { fireEvent, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import { logError } from "@/services/logger";
import { loadScan } from "@/services/saved/repository";
import { listScans } from "@/services/saved/scanIndex";
import {
	allowCamera,
	cameraDevice,
	cameraPhoto,
	takePictureAsync,
} from "@/test/fakes/camera";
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
	await pass(500);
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

test("switching cameras leaves the new one running", async () => {
	await tap("Text", "Camera", "Switch camera");
	await pass(1000);
	expect(cameraDevice.bound).toBe("front");
	expect(action("Take photo")).toBeEnabled();
});

test.each(["Camera", "Live Read"])(
	"a camera that won't start says so in %s, and offers the other and Gallery",
	async (source) => {
		cameraDevice.broken.add("back");
		await tap("Text", source);
		expect(shows("The camera won't start")).toBe(true);
		expect(action("Gallery")).toBeEnabled();
		expect(logError).toHaveBeenCalledWith("start the camera", {
			message: "Camera could not be started",
		});
		await tap("Switch camera");
		await pass(1000);
		expect(cameraDevice.bound).toBe("front");
	},
);

test("Live Read does not blame the recognizer for failed captures", async () => {
	takePictureAsync.mockRejectedValue(new Error("Failed to capture image"));
	await tap("Text", "Live Read");
	await pass(3000);
	expect(shows("The camera won't start")).toBe(true);
});

if (Platform.OS === "android")
	test.each([
		["a photo", ["Camera", "Take photo"], [3000, 4000], [2000, 4000]],
		[
			"a sideways photo on a locked screen",
			["Camera", "Take photo"],
			[4000, 3000],
			[4000, 2000],
		],
		["a Live Read frame", ["Live Read"], [1080, 1440], [720, 1440]],
	])(
		"%s holds only what the preview shows",
		async (_, [source, ...taps], sensor, [width, height]) => {
			takePictureAsync.mockImplementation(async () => cameraPhoto(...sensor));
			await tap("Text", source);
			fireEvent(screen.getByTestId("preview"), "layout", {
				nativeEvent: { layout: { width: 400, height: 800 } },
			});
			await tap(...taps);
			await pass(1000);
			expect([...files.values()]).toMatchObject([
				{ content: { width, height } },
			]);
		},
	);
