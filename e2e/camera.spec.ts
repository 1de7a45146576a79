import { LABEL_LINES } from "../scripts/fakeCamera";
import { PAGE_TEXT, printed } from "./support/images";
import { expect, test } from "./support/test";

const LABEL_TEXT = LABEL_LINES.join("\n");

test("check 5: Freeze opens Result with the frame and its text", async ({
	app,
	page,
}) => {
	await app.press("Text", "Live Read");
	await expect(app.role("region", "Live text")).toHaveText(LABEL_TEXT);
	const stream = await page
		.locator("video")
		.evaluateHandle((video) => video.srcObject);
	await app.press("Freeze");
	await expect(app.field("Scanned text")).toHaveValue(LABEL_TEXT);
	await expect(app.role("img", "Scanned image")).toBeVisible();
	await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});

test("a photo can be retaken and then used", async ({ app }) => {
	await app.press(
		"Text",
		"Camera",
		"Take photo",
		"Retake",
		"Take photo",
		"Use",
	);
	await expect(app.field("Scanned text")).toHaveValue(LABEL_TEXT);
});

test.describe("without camera permission", () => {
	test.use({ permissions: ["clipboard-read"] });

	test("check 11: the explanation offers Settings and Gallery", async ({
		app,
	}) => {
		await app.press("Text", "Camera");
		await expect(app.words("Camera access is off")).toBeVisible();
		await app.press("Settings");
		await expect(app.words(/open the site's settings/)).toBeVisible();
		await app.choose("Gallery", printed());
		await expect(app.field("Scanned text")).toHaveValue(PAGE_TEXT);
	});

	test("granting it later carries on", async ({ app, context }) => {
		await app.press("Text", "Camera");
		await expect(app.words("Camera access is off")).toBeVisible();
		await context.grantPermissions(["camera"]);
		await expect(app.button("Take photo")).toBeEnabled();
	});
});

test("a camera that another program holds says so, and offers Gallery", async ({
	app,
	page,
}) => {
	await page.evaluate(() => {
		navigator.mediaDevices.getUserMedia = () =>
			Promise.reject(new DOMException("In use", "NotReadableError"));
	});
	await app.press("Text", "Camera");
	await expect(app.words("The camera won't start")).toBeVisible();
	await app.choose("Gallery", printed());
	await expect(app.field("Scanned text")).toHaveValue(PAGE_TEXT);
});
