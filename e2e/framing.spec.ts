import sharp from "sharp";
import { drawText } from "../scripts/drawText";
import { expect, test } from "./support/test";

/** A wide scene. An upright phone's preview shows only its middle. */
async function scene() {
	const word = async (text, left) => ({
		input: await (
			await drawText([text], { width: 280, height: 80, size: 44 })
		).toBuffer(),
		left,
		top: 320,
	});
	return sharp({
		create: { width: 1280, height: 720, channels: 3, background: "white" },
	})
		.composite([
			await word("Harbour", 40),
			await word("Tickets", 500),
			await word("Station", 960),
		])
		.png()
		.toBuffer();
}

test.beforeEach(async ({ context }) => {
	await context.addInitScript(
		(png) => {
			navigator.mediaDevices.getUserMedia = async () => {
				const image = Object.assign(new Image(), {
					src: `data:image/png;base64,${png}`,
				});
				await image.decode();
				const { width, height } = image;
				const canvas = Object.assign(document.createElement("canvas"), {
					width,
					height,
				});
				setInterval(() => canvas.getContext("2d").drawImage(image, 0, 0), 100);
				return canvas.captureStream();
			};
		},
		(await scene()).toString("base64"),
	);
});

test("a photo holds only what the preview framed", async ({ app }) => {
	await app.press("Text", "Camera", "Take photo", "Use");
	await expect(app.field("Scanned text")).toHaveValue("Tickets");
});

test("Live Read reads what is framed, and its boxes follow a turned window", async ({
	app,
	page,
}) => {
	const boxes = page
		.getByRole("main", { name: "Live Read" })
		.locator("svg [fill-opacity]");
	// The print is centred in the scene.
	async function offCentre() {
		const preview = await page.locator("video").boundingBox();
		const drawn = await boxes.evaluateAll((all) =>
			all.map((box) => box.getBoundingClientRect().toJSON()),
		);
		const middle = (from, to) =>
			(Math.min(...drawn.map((box) => box[from])) +
				Math.max(...drawn.map((box) => box[to]))) /
			2;
		return Math.hypot(
			middle("left", "right") - preview.x - preview.width / 2,
			middle("top", "bottom") - preview.y - preview.height / 2,
		);
	}
	await app.press("Text", "Live Read");
	await expect(app.role("region", "Live text")).toHaveText("Tickets");
	await expect.poll(offCentre).toBeLessThan(10);
	await page.setViewportSize({ width: 844, height: 390 });
	await expect(app.role("region", "Live text")).toHaveText(
		"Harbour Tickets Station",
	);
	await expect.poll(offCentre).toBeLessThan(10);
});
