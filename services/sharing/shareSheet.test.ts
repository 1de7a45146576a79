import { AppState, Platform } from "react-native";
import Share from "react-native-share";
import { failSteps } from "@/test/fakes/faults";
import { contentOf, Paths, putFile } from "@/test/fakes/fileSystem";
import { shareNeverAnswers } from "@/test/fakes/share";
import { IMAGE_FOLDER } from "@/test/scans";
import { shareSheet } from "./shareSheet";

test("text is shared alone, and cancelling is not an error", async () => {
	Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });
	expect(await shareSheet("Hello", null)).toBe("offered");
	expect(Share.open).toHaveBeenCalledWith({
		message: "Hello",
		failOnCancel: false,
	});
});

test("a stored image is shared as a copy in the cache", async () => {
	const stored = putFile(`${IMAGE_FOLDER}/a.jpg`, "photo");
	await shareSheet("Hello", stored);
	const [{ message, url, type }] = Share.open.mock.calls[0];
	expect([message, type]).toEqual(["Hello", "image/jpeg"]);
	expect(url.startsWith(Paths.cache)).toBe(true);
	expect([contentOf(url), contentOf(stored)]).toEqual(["photo", "photo"]);
});

test("the sheet stays shut if the image can't be copied", async () => {
	failSteps(/^copy/);
	await expect(
		shareSheet("Hello", putFile(`${IMAGE_FOLDER}/a.jpg`, "photo")),
	).rejects.toThrow();
	expect(Share.open).not.toHaveBeenCalled();
});

if (Platform.OS === "android")
	test("a share that is never answered ends when the app comes back", async () => {
		jest.useFakeTimers();
		shareNeverAnswers();
		const ended = jest.fn();
		void shareSheet("Hello", null).then(ended);
		await jest.advanceTimersByTimeAsync(5000);
		expect(ended).not.toHaveBeenCalled();
		for (const [, listener] of AppState.addEventListener.mock.calls)
			listener("active");
		await jest.advanceTimersByTimeAsync(1000);
		expect(ended).toHaveBeenCalledWith("offered");
	});
