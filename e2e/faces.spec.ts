import { threeFaces } from "./support/images";
import { expect, test } from "./support/test";

const MEASURES = [
	"Smile",
	"Left eye open",
	"Right eye open",
	"Yaw (Y)",
	"Roll (Z)",
];

test.beforeEach(({ app }) => app.scan("Face", threeFaces()));

test("check 6: three faces have boxes and cards, and Smiling only filters them", async ({
	app,
	page,
}) => {
	await expect(app.boxes()).toHaveCount(3);
	await expect(page.locator("svg text")).toHaveText(["1", "2", "3"]);
	for (const face of [1, 2, 3])
		for (const measure of MEASURES)
			await expect(app.field(`Face ${face} ${measure}`)).toHaveValue(/\d[%°]$/);
	await app.role("switch", "Smiling only").click();
	await expect(app.words(/^Face \d$/)).toHaveText(["Face 2", "Face 3"]);
});

test("check 7: a smile of 150 is refused and blocks Save", async ({ app }) => {
	const error = app.words("Enter a number from 0 to 100.");
	await app.field("Face 1 Smile").fill("150");
	await expect(error).toBeVisible();
	await expect(app.button("Save")).toBeDisabled();
	await app.field("Face 1 Smile").fill("87");
	await expect(error).toBeHidden();
	await app.save();
	await expect(app.field("Face 1 Smile")).toHaveValue("87%");
});

test("check 10: a saved face scan is shared in the face format", async ({
	app,
	page,
}) => {
	await app.save();
	// Headless Chromium has no share sheet, so this takes what would go to it.
	await page.evaluate(() => {
		navigator.canShare = () => true;
		navigator.share = async ({ text }) => {
			window.shared = text;
		};
	});
	await app.press("Share");
	await expect
		.poll(() => page.evaluate(() => window.shared?.split("\n")))
		.toEqual(
			[1, 2, 3].map((face) =>
				expect.stringMatching(
					`^Face ${face}: smile \\d+%, left eye \\d+%, right eye \\d+%, yaw -?\\d+\\.\\d°, roll -?\\d+\\.\\d°$`,
				),
			),
		);
});
