import sharp from "sharp";
import { EAN, LINK, twoCodes } from "./support/images";
import { expect, test } from "./support/test";

test("the codes in a long screenshot are each found once", async ({ app }) => {
	const codes = await sharp(await twoCodes())
		.resize({ width: 700 })
		.toBuffer();
	const screenshot = sharp({
		create: { width: 1080, height: 8000, channels: 3, background: "white" },
	})
		.composite([{ input: codes, left: 100, top: 5200 }])
		.png()
		.toBuffer();
	await app.scan("Codes", screenshot);
	await expect(app.words(/^(QR|EAN-13)$/)).toHaveText(["QR", "EAN-13"]);
	await expect(app.field("Code 1 value")).toHaveValue(LINK);
	await expect(app.field("Code 2 value")).toHaveValue(EAN);
});
