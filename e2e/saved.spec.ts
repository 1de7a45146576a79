import { appOn } from "./support/app";
import { printed } from "./support/images";
import { expect, test } from "./support/test";

test("check 3: an empty history offers Start scanning", async ({ app }) => {
	await app.press("Saved");
	await expect(app.words("No saved scans yet")).toBeVisible();
	await app.press("Start scanning");
	await expect(app.button("Codes")).toBeVisible();
});

test.describe("with one saved scan open", () => {
	test.beforeEach(async ({ app }) => {
		await app.scan("Text", printed());
		await app.save("Ferry times");
	});

	test("check 12: a swipe deletes the scan and its image", async ({
		app,
		page,
	}) => {
		await app.press("Back", "Saved");
		expect(await app.storedImages()).not.toEqual([]);
		const row = app.button(/^Ferry times/);
		await row.hover();
		const { x, y, width, height } = await row.boundingBox();
		await page.mouse.move(x + width - 10, y + height / 2);
		await page.mouse.down();
		await page.mouse.move(x + 10, y + height / 2, { steps: 12 });
		await page.mouse.up();
		await app.answer("Delete");
		await expect(app.words("No saved scans yet")).toBeVisible();
		await expect.poll(app.storedImages).toEqual([]);
	});

	test("search looks in the content and ignores case and accents", async ({
		app,
	}) => {
		await app.press("Back", "Saved");
		await app.field("Search").fill("airport");
		await expect(app.words("No scans match")).toBeVisible();
		await app.field("Search").fill("TÍCKET");
		await expect(app.rows()).toHaveCount(1);
	});

	test("an edit survives closing within the autosave second", async ({
		app,
		page,
		context,
	}) => {
		await app.field("Scanned text").fill("Last words");
		await page.goto("about:blank");
		const reopened = await appOn(await context.newPage());
		await reopened.openSaved("Ferry times");
		await expect(reopened.field("Scanned text")).toHaveValue("Last words");
	});

	test("a second tab follows an edit and a deletion", async ({
		app,
		context,
	}) => {
		const other = await appOn(await context.newPage());
		await other.openSaved("Ferry times");
		await app.field("Scanned text").fill("From the first tab");
		await expect(other.field("Scanned text")).toHaveValue("From the first tab");
		await other.press("Delete");
		await other.answer("Delete");
		await expect(app.words("This scan has been deleted")).toBeVisible();
	});

	test("Clear all removes every scan and image", async ({ app }) => {
		await app.press("Back", "Settings", "Clear all saved scans");
		await app.answer("Clear all");
		await expect.poll(app.storedImages).toEqual([]);
		await app.press("Back", "Saved");
		await expect(app.words("No saved scans yet")).toBeVisible();
	});
});
