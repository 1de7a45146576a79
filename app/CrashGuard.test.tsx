import {
	field,
	isHome,
	scanFromGallery,
	shows,
	tap,
	type,
} from "@/test/runningApp";

let mockBroken = false;
jest.mock("@/components/text/TextPhoto", () => ({
	TextPhoto() {
		if (mockBroken) throw new Error("Broken on purpose");
		return null;
	},
}));

beforeEach(async () => {
	jest.spyOn(console, "error").mockImplementation(() => {});
	mockBroken = false;
	await scanFromGallery("Text");
	mockBroken = true;
	await type("Scanned text", "Edited");
	expect(shows("This screen ran into a problem")).toBe(true);
});

test("after a render error, Retry brings the edited draft back", async () => {
	mockBroken = false;
	await tap("Retry");
	expect(field("Scanned text")).toHaveDisplayValue("Edited");
});

test("a render error shows a way back to Home", async () => {
	await tap("Back to Home");
	expect(isHome()).toBe(true);
});
