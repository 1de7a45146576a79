import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { PAGE_TEXT, printed } from "./support/images";
import { expect, test } from "./support/test";

/** `printed()`, encoded by libheif's heif-enc. */
const heic = () => readFile("e2e/support/printed.heic");

const UNREADABLE = {
	"a cut-off HEIC file": async () => (await heic()).subarray(0, 1000),
	"an empty file": async () => Buffer.alloc(0),
	"a text file": async () => Buffer.from("Not a photo"),
	"a cut-off file": async () => (await printed()).subarray(0, 20),
};

for (const [name, image] of Object.entries(UNREADABLE))
	test(`${name} is refused, and another pick is offered`, async ({ app }) => {
		await app.pick("Text", image());
		await expect(app.words("This image can't be read")).toBeVisible();
		await expect(app.button("Retry")).toBeHidden();
		await app.choose("Choose another photo", printed());
		await expect(app.field("Scanned text")).toHaveValue(PAGE_TEXT);
	});

const turned = async (degrees) => sharp(await printed()).rotate(degrees);
const transparent = () => printed(undefined, { ground: "#00000000" });

const AWKWARD = {
	"black print on a transparent ground": transparent,
	"white print on a transparent ground": async () =>
		sharp(await transparent())
			.negate({ alpha: false })
			.toBuffer(),
	"black print beside pale fills on a transparent ground": async () =>
		sharp(await transparent())
			.composite([
				{
					input: {
						create: {
							width: 1100,
							height: 220,
							channels: 3,
							background: "#cde8d0",
						},
					},
					left: 90,
					top: 480,
				},
			])
			.toBuffer(),
	"a photo with an EXIF rotation": async () =>
		(await turned(270)).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
	"a sideways page": async () => (await turned(90)).toBuffer(),
	"an upside-down page": async () => (await turned(180)).toBuffer(),
};

for (const [name, image] of Object.entries(AWKWARD))
	test(`${name} is read`, async ({ app }) => {
		await app.scan("Text", image());
		await expect(app.field("Scanned text")).toHaveValue(PAGE_TEXT);
	});

test("a HEIC photo is read, and only then is its decoder loaded", async ({
	app,
	page,
}) => {
	const workers = [];
	page.on("worker", (worker) => workers.push(worker.url()));
	await app.scan("Text", printed());
	await app.press("Discard");
	expect(workers.join()).not.toContain("heic");
	await app.scan("Text", heic(), "photo.jpg");
	await expect(app.field("Scanned text")).toHaveValue(PAGE_TEXT);
	expect(workers.join()).toContain("heic");
});

const UNSUPPORTED = {
	PDF: async () => Buffer.from("%PDF-1.7\n%%EOF"),
	TIFF: async () =>
		sharp(await printed())
			.tiff()
			.toBuffer(),
};

for (const [format, file] of Object.entries(UNSUPPORTED))
	test(`a ${format} is named by its content`, async ({ app }) => {
		await app.pick("Text", file(), "photo.jpg");
		await expect(app.words("This image can't be read")).toBeVisible();
		await expect(app.words(new RegExp(`is a ${format}`))).toBeVisible();
		await expect(app.button("Choose another photo")).toBeVisible();
	});

test("a misnamed image is read by its content", async ({ app }) => {
	await app.scan("Text", printed(), "notes.txt");
	await expect(app.field("Scanned text")).toHaveValue(PAGE_TEXT);
});

test("a long screenshot gives every line once, in order", async ({ app }) => {
	const numbers = Array.from({ length: 60 }, (_, line) => String(line + 101));
	const lines = numbers.map((number) => `Parcel ${number} has arrived`);
	await app.scan("Text", printed(lines, { width: 720, height: 4400 }));
	const text = await app.field("Scanned text").inputValue();
	expect(text.match(/\d{3}/g)).toEqual(numbers);
});

test("pounds, euros and accents are read", async ({ app }) => {
	const lines = [
		"Lunch at the café costs £5.40",
		"A ticket to the museum is €4.50",
	];
	await app.scan("Text", printed(lines));
	await expect(app.field("Scanned text")).toHaveValue(lines.join("\n"));
});

test("the photo is drawn in its own shape, under its boxes", async ({
	app,
	page,
}) => {
	await app.scan("Text", printed());
	const photo = app.role("img", "Scanned image");
	const { width, height } = await photo.boundingBox();
	await expect
		.poll(() =>
			photo
				.locator("canvas")
				.evaluate((canvas) => canvas.width / canvas.height),
		)
		.toBeCloseTo(width / height, 1);
	const ink = await app.boxes().first().boundingBox();
	const { channels } = await sharp(
		await page.screenshot({ clip: ink }),
	).stats();
	expect(channels[0].mean).toBeGreaterThan(128);
	expect(channels[0].min).toBeLessThan(80);
});
