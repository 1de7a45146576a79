import { blankWall, EAN, LINK, twoCodes } from "./support/images";
import { expect, test } from "./support/test";

test("check 9: a QR code and an EAN-13 give two rows, and the link offers Open", async ({
	app,
	page,
}) => {
	await app.scan("Codes", twoCodes());
	await expect(app.words(/^(QR|EAN-13)$/)).toHaveText(["QR", "EAN-13"]);
	await expect(app.field("Code 1 value")).toHaveValue(LINK);
	await expect(app.field("Code 2 value")).toHaveValue(EAN);
	await expect(app.words("Open")).toHaveCount(1);
	await app.press("Open");
	await expect(page.getByRole("dialog").last()).toContainText(LINK);
	await app.answer("Cancel");
	await app.press("Copy");
	await expect.poll(app.clipboard).toBe(`QR: ${LINK}\nEAN13: ${EAN}`);
});

test("a photo without codes says so and can't be saved", async ({ app }) => {
	await app.scan("Codes", blankWall());
	await expect(app.words(/No QR codes or barcodes found/)).toBeVisible();
	await expect(app.button("Save")).toBeDisabled();
});
