import {
	getPendingResultAsync,
	launchImageLibraryAsync,
	pickedPhoto,
	pickerResult,
	requestMediaLibraryPermissionsAsync,
} from "@/test/fakes/picker";
import { pickImage, resumePick } from "./pickImage";

function stopAppDuringPick(kind) {
	launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
	void pickImage(kind);
}

test("refused photo access does not block the system picker", async () => {
	const photo = pickedPhoto();
	requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
	launchImageLibraryAsync.mockResolvedValue(pickerResult(photo));
	expect(await pickImage("text")).toEqual(photo);
});

test("cancelling gives nothing, now or at the next launch", async () => {
	launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
	getPendingResultAsync.mockResolvedValue(pickerResult());
	expect(await pickImage("text")).toBeNull();
	expect(await resumePick()).toBeNull();
});

test("a file that the picker can't decode comes back with no size", async () => {
	launchImageLibraryAsync.mockRejectedValue(new Error("Failed to read"));
	expect(await pickImage("text")).toMatchObject({ width: 0, height: 0 });
});

test("an interrupted pick carries on once, with the same scanner", async () => {
	const image = pickedPhoto();
	stopAppDuringPick("face");
	getPendingResultAsync.mockResolvedValue(pickerResult(image));
	expect(await resumePick()).toEqual({ kind: "face", image });
	expect(await resumePick()).toBeNull();
});

test.each([
	[null],
	[{ canceled: true, assets: null }],
	[{ code: "E", message: "Failed" }],
])("an interrupted pick that ended in %j is dropped", async (pending) => {
	stopAppDuringPick("code");
	getPendingResultAsync.mockResolvedValue(pending);
	expect(await resumePick()).toBeNull();
});
