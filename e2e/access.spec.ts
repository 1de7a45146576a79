import AxeBuilder from "@axe-core/playwright";
import { party, printed, threeFaces, twoCodes } from "./support/images";
import { expect, test } from "./support/test";

// Contrast measured halfway through a fade would be wrong.
test.use({ contextOptions: { reducedMotion: "reduce" } });

const smallTargets = (page) =>
	page
		.locator("button, input, textarea, [role=switch], [role=slider]")
		.filter({ visible: true })
		.evaluateAll((targets) =>
			targets
				.filter(
					(target) => Math.min(target.offsetWidth, target.offsetHeight) < 44,
				)
				.map((target) => target.outerHTML.slice(0, 200)),
		);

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
	expect.soft(await smallTargets(page), String(landmark)).toEqual([]);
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

async function expectHeldFocus(page) {
	const dialog = page.getByRole("dialog");
	await expect(dialog).toBeVisible();
	for (const key of [...Array(7).fill("Tab"), ...Array(7).fill("Shift+Tab")]) {
		await page.keyboard.press(key);
		await expect(dialog.locator(":focus")).toHaveCount(1);
	}
	await page.keyboard.press("Escape");
	await expect(dialog).toBeHidden();
}

test("dialogs hold focus, close on Escape and give focus back", async ({
	app,
	page,
}) => {
	await app.button("Text").press("Enter");
	await expectHeldFocus(page);
	await expect(app.button("Text")).toBeFocused();
	await app.scan("Text", printed());
	await app.button("Save").press("Enter");
	await expect(app.field("Title")).toBeFocused();
	await expectHeldFocus(page);
	await expect(app.button("Save")).toBeFocused();
});

test("a result and an error are announced", async ({ app, page }) => {
	await app.pick("Text", Buffer.from("No image"));
	await expect(page.getByRole("alert")).toHaveText("This image can't be read");
	await app.choose("Choose another photo", printed());
	await expect(
		page.locator("[aria-live]", { hasText: "Scan finished" }),
	).toBeAttached();
});

for (const [width, height] of [
	[320, 568],
	[844, 390],
	[1280, 800],
])
	test(`at ${width} by ${height}, Saved and the scanned text show without scrolling`, async ({
		app,
		page,
	}) => {
		await page.setViewportSize({ width, height });
		await expect(app.button("Saved")).toBeInViewport({ ratio: 1 });
		await app.scan("Text", printed());
		await expect(app.field("Scanned text")).toBeInViewport({ ratio: 0.4 });
		await expect(app.button("Save")).toBeInViewport({ ratio: 1 });
	});
