import { readFile } from "node:fs/promises";
import AxeBuilder from "@axe-core/playwright";
import { strFromU8, unzipSync, zipSync } from "fflate";
import { PAGE_TEXT, printed } from "./support/images";
import { expect, test } from "./support/test";

const sample = () => readFile("test/fixtures/archive-1.zip");

async function exported(app, page) {
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		app.press("Export"),
	]);
	const zip = await readFile(await download.path());
	await app.press("Close");
	return zip;
}

async function expectImport(app, zip, report) {
	await app.choose("Import", zip, "scans.zip");
	await expect(app.words(report)).toBeVisible();
	await app.press("Close");
}

const spooledExports = (page) =>
	page.evaluate(async () => {
		const root = await navigator.storage.getDirectory();
		return Array.fromAsync((await root.getDirectoryHandle("exports")).keys());
	});

test("an export brings a scan back after Clear all, also when zipped again", async ({
	app,
	page,
}) => {
	await app.scan("Text", printed());
	await app.save("Ferry times");
	await app.press("Back", "Settings");
	const zip = await exported(app, page);
	await expect(app.words(/^Last export: \d/)).toBeVisible();
	const entries = unzipSync(zip);
	const textName = Object.keys(entries).find((name) => name.endsWith(".txt"));
	expect(strFromU8(entries[textName])).toBe(PAGE_TEXT);

	expect(await spooledExports(page)).toHaveLength(1);
	await app.press("Clear all saved scans");
	await app.answer("Clear all");
	await expect.poll(() => spooledExports(page)).toEqual([]);

	await expectImport(
		app,
		Buffer.from(zipSync({ folder: entries })),
		"1 scan added.",
	);
	await expectImport(app, zip, /^1 scan skipped/);
	await app.press("Back");
	await app.openSaved("Ferry times");
	await expect(app.field("Scanned text")).toHaveValue(PAGE_TEXT);
	await expect(app.role("img", "Scanned image")).toBeVisible();
});

test("the sample archive imports, and exports again where there is no private file system", async ({
	app,
	page,
}) => {
	await page.evaluate(() => {
		navigator.storage.getDirectory = () =>
			Promise.reject(new DOMException("", "SecurityError"));
	});
	await app.press("Settings");
	await expectImport(app, sample(), "4 scans added.");
	expect(await app.storedImages()).toHaveLength(8);
	await expectImport(app, await exported(app, page), /^4 scans skipped/);
});

test("full storage stops an import with its cause, and leaves no image behind", async ({
	app,
	page,
}) => {
	await page.evaluate(() => {
		const { put } = IDBObjectStore.prototype;
		IDBObjectStore.prototype.put = function (value, key) {
			if (key.startsWith("scan:"))
				throw new DOMException("", "QuotaExceededError");
			return put.call(this, value, key);
		};
	});
	await app.press("Settings");
	await expectImport(app, sample(), /storage is full/);
	expect(await app.storedImages()).toEqual([]);
});

test("a photo and half an export are refused by name", async ({ app }) => {
	await app.press("Settings");
	await expectImport(app, printed(), /not an export/);
	await expectImport(app, (await sample()).subarray(0, 3000), /cut short/);
});

test("label chips and picked rows pass the accessibility rules", async ({
	app,
	page,
}) => {
	await app.press("Settings");
	await expectImport(app, sample(), "4 scans added.");
	await app.press("Back", "Saved", "Label", /, 1 scan$/, "Select");
	await page.getByRole("checkbox").check();
	expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});
