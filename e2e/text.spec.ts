import {
	blankWall,
	newsprint,
	PAGE_LINES,
	PAGE_TEXT,
	printed,
} from "./support/images";
import { expect, test } from "./support/test";

test("check 2: an edited word is saved and survives a reload", async ({
	app,
	page,
}) => {
	const edited = PAGE_TEXT.replace("harbour", "marina");
	await app.scan("Text", printed());
	await app.field("Scanned text").fill(edited);
	await app.save();
	await page.reload();
	await app.press("Saved");
	await expect(app.rows()).toHaveCount(1);
	await app.rows().click();
	await expect(app.field("Scanned text")).toHaveValue(edited);
	await app.press("Revert to original");
	await app.answer("Revert");
	await expect(app.field("Scanned text")).toHaveValue(PAGE_TEXT);
});

test("check 4: a blank wall gives the handwriting message", async ({ app }) => {
	await app.scan("Text", blankWall());
	await expect(
		app.words(/No printed Latin-alphabet text found. Handwriting isn't/),
	).toBeVisible();
	await expect(app.button("Share")).toBeDisabled();
	await expect(app.button("Save")).toBeEnabled();
});

test("Join lines makes a paragraph of wrapped lines, and undoes it", async ({
	app,
}) => {
	const lines = [
		"The ferry leaves the north pier on the hour and",
		"calls at each of the three islands before it turns",
		"for home in the evening.",
	];
	await app.scan("Text", printed(lines));
	await app.press("Join lines");
	await expect(app.field("Scanned text")).toHaveValue(lines.join(" "));
	await app.press("Join lines");
	await expect(app.field("Scanned text")).toHaveValue(lines.join("\n"));
});

test("Rotate turns the image and reads it again", async ({ app }) => {
	await app.scan("Text", printed());
	await app.press("Rotate");
	await expect
		.poll(async () => {
			const box = await app.role("img", "Scanned image").boundingBox();
			return box && box.height > box.width;
		})
		.toBe(true);
	await expect(app.field("Scanned text")).toHaveValue(PAGE_TEXT);
});

test("tapping a block copies that block alone", async ({ app, page }) => {
	await app.scan("Text", printed([PAGE_LINES[0], "", "", "", PAGE_LINES[2]]));
	await expect(app.boxes()).toHaveCount(2);
	const { x, y, width, height } = await app.boxes().last().boundingBox();
	await page.mouse.click(x + width / 2, y + height / 2);
	await expect.poll(app.clipboard).toBe(PAGE_LINES[2]);
});

test("discarding an edited draft asks first", async ({ app }) => {
	await app.scan("Text", blankWall());
	await app.field("Scanned text").fill("Typed by hand");
	await app.press("Discard");
	await app.answer("Keep editing");
	await expect(app.field("Scanned text")).toHaveValue("Typed by hand");
	await app.press("Discard");
	await app.answer("Discard");
	await expect(app.button("Settings")).toBeVisible();
});

test("justified columns with a narrow gutter are read one after the other", async ({
	app,
	context,
}) => {
	const columns = [
		"The ferry leaves the north pier on the hour and calls at each of the three islands before it turns for home. In winter the last boat goes at four, and nobody should count on a later one, for the crew will not cross the sound in the dark when the wind is from the west and the tide is running out against it.",
		"Tickets are sold on board and at the harbour office, where the keeper also takes in parcels for the islands. Dogs travel free if they stay on the open deck, and bicycles go in the rack at the stern, which holds about a dozen and is often full on a fine morning in the school holidays.",
	];
	await app.scan("Text", newsprint(context, columns));
	const text = await app.field("Scanned text").inputValue();
	expect(text.split(/\s+/).join(" ")).toBe(columns.join(" "));
});

test("the browser's Back closes the title dialog and keeps the scan", async ({
	app,
	page,
}) => {
	await app.scan("Text", printed());
	await app.press("Save");
	await app.field("Title").fill("Harbour");
	await page.goBack();
	await expect(app.field("Title")).toBeHidden();
	await expect(app.field("Scanned text")).toHaveValue(PAGE_TEXT);
});
