import { LINK, PAGE_TEXT, printed, twoCodes } from "./support/images";
import { expect, test } from "./support/test";

const FAILED = "Scanning failed on this device";

test("a model that fails to load offers Retry", async ({ app, context }) => {
	await context.route(
		({ pathname }) => /\/engines\/.*(?<!\.js)$/.test(pathname),
		(route) => route.fulfill({ status: 404 }),
	);
	await app.pick("Text", printed());
	await expect(app.words(FAILED)).toBeVisible();
	await context.unrouteAll({ behavior: "wait" });
	await app.press("Retry");
	await expect(app.field("Scanned text")).toHaveValue(PAGE_TEXT);
});

test("a worker that crashes offers Retry", async ({ app, context, page }) => {
	// The crash also surfaces on the page, where it would count as the app's own.
	await page.evaluate(() =>
		addEventListener("error", (event) => event.preventDefault()),
	);
	await context.route("**/engines/code.js", (route) =>
		route.fulfill({
			contentType: "text/javascript",
			body: "onmessage = () => { throw new Error('Crash on purpose'); };",
		}),
	);
	await app.pick("Codes", twoCodes());
	await expect(app.words(FAILED)).toBeVisible();
	await context.unrouteAll({ behavior: "wait" });
	await app.press("Retry");
	await expect(app.field("Code 1 value")).toHaveValue(LINK);
});

for (const store of ["images", "records"])
	test(`a save that finds no room for its ${store} keeps the draft`, async ({
		app,
		page,
	}) => {
		await app.scan("Text", printed());
		await app.field("Scanned text").fill("Worth keeping");
		await page.evaluate((store) => {
			const { put } = IDBObjectStore.prototype;
			window.full = true;
			IDBObjectStore.prototype.put = function (...entry) {
				if (window.full && this.name === store)
					throw new DOMException("No room", "QuotaExceededError");
				return put.apply(this, entry);
			};
		}, store);
		await app.press("Save");
		await app.answer("Save");
		await expect(
			app.words(/^Not saved. The device's storage is full/),
		).toBeVisible();
		expect(await app.storedImages()).toEqual([]);
		await page.evaluate(() => {
			window.full = false;
		});
		await app.answer("Save");
		await expect(app.button("Rename")).toBeVisible();
		await expect(app.field("Scanned text")).toHaveValue("Worth keeping");
	});

test("an edit abandoned on full storage does not come back", async ({
	app,
	page,
}) => {
	await app.scan("Text", printed());
	await app.save("Harbour");
	await page.evaluate(() => {
		IDBObjectStore.prototype.put = () => {
			throw new DOMException("No room", "QuotaExceededError");
		};
	});
	await app.field("Scanned text").fill("Abandoned");
	await app.press("Back");
	await app.answer("Leave");
	await expect(app.button("Settings")).toBeVisible();
	await page.reload();
	await app.openSaved("Harbour");
	await expect(app.field("Scanned text")).toHaveValue(PAGE_TEXT);
});
