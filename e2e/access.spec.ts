import AxeBuilder from "@axe-core/playwright";
import { party, printed, threeFaces, twoCodes } from "./support/images";
import { expect, test } from "./support/test";

// Contrast measured halfway through a fade would be wrong.
test.use({ contextOptions: { reducedMotion: "reduce" } });

async function expectAccessible(page, landmark) {
	await expect(landmark).toBeVisible();
	await page.waitForFunction(() =>
		document
			.getAnimations()
			.every(
				({ effect, playState }) =>
					playState !== "running" || effect.getTiming().iterations === Infinity,
			),
	);
	const { violations } = await new AxeBuilder({ page }).analyze();
	const found = violations.flatMap(({ id, nodes }) =>
		nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`),
	);
	expect.soft(found, String(landmark)).toEqual([]);
}

test("axe passes Home, Settings, the empty list, Source Picker and Processing", async ({
	app,
	page,
	context,
}) => {
	await expectAccessible(page, app.button("Codes"));
	await app.press("Settings");
	await expectAccessible(page, app.words("About"));
	await app.press("Back", "Saved");
	await expectAccessible(page, app.button("Start scanning"));
	// An engine that never arrives holds Processing on its spinner.
	await context.route("**/engines/code.js", () => {});
	await app.press("Back", "Codes");
	await expectAccessible(page, app.button("Gallery"));
	await app.choose("Gallery", Buffer.alloc(0));
	await expectAccessible(page, app.button("Choose another photo"));
	await app.choose("Choose another photo", twoCodes());
	await expectAccessible(page, app.words("Scanning…"));
});

test("axe passes the camera screens", async ({ app, page }) => {
	await app.press("Text", "Live Read");
	await expect(app.button("Freeze")).toBeEnabled();
	await expectAccessible(page, app.button("Freeze"));
	await app.press("Back", "Text", "Camera");
	await expectAccessible(page, app.button("Take photo"));
	await app.press("Take photo");
	await expectAccessible(page, app.button("Retake"));
});

test("axe passes a text Result, its dialogs, Saved Detail and Saved List", async ({
	app,
	page,
}) => {
	await app.scan("Text", printed());
	await expectAccessible(page, app.button("Discard"));
	await app.press("Save");
	await expectAccessible(page, app.field("Title"));
	await app.answer("Save");
	await expectAccessible(page, app.button("Rename"));
	await app.press("Delete");
	await expectAccessible(page, app.words("Delete this scan?"));
	await app.answer("Cancel");
	await app.press("Back", "Saved");
	await expectAccessible(page, app.rows());
});

for (const [tile, image] of Object.entries({
	Face: threeFaces,
	Label: party,
	Codes: twoCodes,
}))
	test(`axe passes the ${tile} Result`, async ({ app, page }) => {
		await app.scan(tile, image());
		await expectAccessible(page, app.button("Discard"));
	});
