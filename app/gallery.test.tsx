import { fireEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { logError } from "@/services/logger";
import { DISK_FULL } from "@/test/fakes/faults";
import { filesUnder, Paths } from "@/test/fakes/fileSystem";
import {
	launchImageLibraryAsync,
	pickerResult,
	requestMediaLibraryPermissionsAsync,
} from "@/test/fakes/picker";
import { action, field, launch, pass, shows, tap } from "@/test/runningApp";

const IOS_SLIDE_MS = 500;

beforeEach(launch);

test("refused photo access does not block the system picker", async () => {
	requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
	await tap("Text", "Gallery");
	expect(field("Scanned text")).toHaveDisplayValue("The quick brown fox");
});

test.each([
	["Failed to resolve activity", /gallery couldn't hand over a photo/],
	[DISK_FULL, /storage is full/],
])(
	"a picker that fails with %j does not blame the image",
	async (cause, message) => {
		const error = new Error(cause);
		launchImageLibraryAsync.mockRejectedValue(error);
		await tap("Text", "Gallery");
		expect([shows(message), shows("This image can't be read")]).toEqual([
			true,
			false,
		]);
		expect(logError).toHaveBeenCalledWith("pick a photo", error);
	},
);

test.each([
	["a pick", pickerResult],
	["Cancel", () => ({ canceled: true, assets: null })],
])(
	"after %s, Source Picker outlasts a picker that is still sliding away",
	async (_, result) => {
		launchImageLibraryAsync.mockResolvedValue(result());
		await tap("Text");
		fireEvent.press(action("Gallery"));
		await pass(IOS_SLIDE_MS);
		expect(shows("Gallery")).toBe(Platform.OS === "ios");
		await pass(IOS_SLIDE_MS);
		expect(shows("Gallery")).toBe(false);
	},
);

test("the picked file lives as long as its draft", async () => {
	await tap("Text", "Gallery");
	expect(filesUnder(`${Paths.cache}/ImagePicker`)).toHaveLength(1);
	await tap("Discard");
	expect(filesUnder(Paths.cache)).toEqual([]);
});
