import { appendFile, cp } from "node:fs/promises";
import { writeServiceWorker } from "../scripts/build/serviceWorker";
import { serve } from "../scripts/serve";
import { appOn } from "./support/app";
import {
	LINK,
	PAGE_TEXT,
	party,
	printed,
	threeFaces,
	twoCodes,
} from "./support/images";
import { expect, test } from "./support/test";

test.use({ serviceWorkers: "allow" });

test("check 1: after one visit, text and the other scanners work offline", async ({
	page,
	context,
}) => {
	// A server of its own, so that it can be shut: offline mode alone may not reach workers.
	const site = await serve(process.env.APP_DIR ?? "dist");
	const app = await appOn(page, site.url);
	await expect(app.words("Ready for offline use")).toBeVisible();
	await site.close();
	await context.setOffline(true);
	await page.reload();

	await app.scan("Text", printed());
	await expect(app.field("Scanned text")).toHaveValue(PAGE_TEXT);
	await app.press("Discard");
	await app.scan("Label", party());
	await expect(app.button("Rename Person")).toBeVisible();
	await app.press("Discard");
	await app.scan("Face", threeFaces());
	await expect(app.boxes()).toHaveCount(3);
	await app.press("Discard");
	await app.scan("Codes", twoCodes());
	await expect(app.field("Code 1 value")).toHaveValue(LINK);
	const fonts = await page.evaluate(() =>
		[...document.fonts].map(({ status }) => status),
	);
	expect(fonts).toContain("loaded");
	expect(fonts).not.toContain("error");
});

test("an update waits while a draft is open, and comes with the next visit", async ({
	page,
	context,
}, testInfo) => {
	const folder = testInfo.outputPath("app");
	await cp(process.env.APP_DIR ?? "dist", folder, { recursive: true });
	const site = await serve(folder);
	const app = await appOn(page, site.url);
	await page.waitForFunction(() => navigator.serviceWorker.controller);
	await app.scan("Text", printed());
	await app.field("Scanned text").fill("Not saved yet");

	await appendFile(`${folder}/index.html`, '<meta name="release" content="2">');
	await writeServiceWorker(folder);
	await page.evaluate(async () =>
		(await navigator.serviceWorker.ready).update(),
	);
	await expect
		.poll(() =>
			page.evaluate(
				async () => (await navigator.serviceWorker.ready).waiting?.state,
			),
		)
		.toBe("installed");
	await expect(app.field("Scanned text")).toHaveValue("Not saved yet");
	await app.save("Before the update");

	await page.close();
	const next = await context.newPage();
	await expect(async () => {
		await next.goto("about:blank");
		await next.goto(site.url);
		expect(await next.locator("meta[name=release]").count()).toBe(1);
	}).toPass();
	const updated = await appOn(next, site.url);
	await updated.openSaved("Before the update");
	await expect(updated.field("Scanned text")).toHaveValue("Not saved yet");
	await site.close();
});
