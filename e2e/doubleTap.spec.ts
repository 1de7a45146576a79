import { party, printed } from "./support/images";
import { expect, test } from "./support/test";

test.use({ hasTouch: true });

/** Both taps carry their own times, as a finger's do however busy the page is. */
async function doubleTap(page, target, gap) {
	await target.click({ trial: true });
	const { x, y, width, height } = await target.boundingBox();
	const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
	const session = await page.context().newCDPSession(page);
	await page.waitForTimeout(450);
	const start = Date.now();
	for (const delay of [0, gap]) {
		const timestamp = (start + delay) / 1000;
		await page.waitForTimeout(Math.max(0, start + delay - Date.now()));
		await session.send("Input.dispatchTouchEvent", {
			type: "touchStart",
			touchPoints,
			timestamp,
		});
		await session.send("Input.dispatchTouchEvent", {
			type: "touchEnd",
			touchPoints: [],
			timestamp,
		});
	}
	await page.waitForTimeout(450);
}

for (const gap of [80, 300]) {
	test(`Save, Rescan and Delete act once for taps ${gap} ms apart`, async ({
		app,
		page,
	}) => {
		await app.scan("Text", printed());
		await doubleTap(page, app.button("Save"), gap);
		await expect(app.field("Title")).toBeVisible();
		await doubleTap(page, app.button("Save"), gap);
		await expect(app.button("Rename")).toBeVisible();
		await expect(page.getByRole("dialog")).toBeHidden();
		await doubleTap(page, app.button("Rescan"), gap);
		await app.answer("Keep current");
		await doubleTap(page, app.button("Delete"), gap);
		await expect(app.words("Delete this scan?")).toBeVisible();
	});

	test(`the shutter and Freeze act once for taps ${gap} ms apart`, async ({
		app,
		page,
	}) => {
		await app.press("Text", "Camera");
		await doubleTap(page, app.button("Take photo"), gap);
		await expect(app.button("Retake")).toBeVisible();
		await page.reload();
		await app.press("Text", "Live Read");
		await doubleTap(page, app.button("Freeze"), gap);
		await expect(app.field("Scanned text")).toBeVisible();
	});
}

test("Clear all does not answer its own question in landscape", async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 844, height: 390 });
	await app.scan("Text", printed());
	await app.save();
	await app.press("Back", "Settings");
	await doubleTap(page, app.button("Clear all saved scans"), 200);
	await expect(app.words("Delete 1 saved scan?")).toBeVisible();
});

test("a double tap deletes one label, though the rows move up", async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 390, height: 1200 });
	await app.scan("Label", party());
	await app.field("New label").fill("One, Two, Three");
	await app.press("Add label", "Delete One");
	await doubleTap(page, app.button("Delete Two"), 150);
	await expect(app.button("Undo deleting Two")).toBeVisible();
	await expect(app.button("Rename Three")).toBeVisible();
});
