import { PAGE_LINES, printed } from "./support/images";
import { expect, test } from "./support/test";

const SPACED = [
	PAGE_LINES[0],
	"",
	"",
	"",
	PAGE_LINES[1],
	"",
	"",
	"",
	PAGE_LINES[2],
];

const imageBox = (app) => app.role("img", "Scanned image").boundingBox();
const imageWidth = async (app) => (await imageBox(app)).width;
const centreOf = ({ x, y, width, height }) => [x + width / 2, y + height / 2];
const selected = (field) =>
	field.evaluate(({ value, selectionStart, selectionEnd }) =>
		value.slice(selectionStart, selectionEnd),
	);

test("a tapped block never gives text that was corrected or removed", async ({
	app,
	page,
}) => {
	await app.scan(
		"Text",
		printed([
			"Total 18.50",
			"",
			"",
			"",
			"Card 4111 2222",
			"",
			"",
			"",
			"Thank you",
		]),
	);
	const tapBlock = async (block) => page.mouse.click(...blocks[block]);
	await expect(app.boxes()).toHaveCount(3);
	const blocks = await Promise.all(
		(await app.boxes().all()).map(async (box) =>
			centreOf(await box.boundingBox()),
		),
	);
	const whole = await imageBox(app);
	await app.field("Scanned text").fill("Total 13.60\n\n[removed]\n\nThank you");
	await app.field("Scanned text").fill("Total 13.60\n\n[removed]");
	await app.field("Scanned text").blur();
	await expect(app.boxes()).toHaveCount(3);
	await expect.poll(() => imageBox(app)).toEqual(whole);
	await tapBlock(0);
	await expect.poll(app.clipboard).toBe("Total 13.60");
	await tapBlock(1);
	await expect.poll(app.clipboard).toBe("[removed]");
	await tapBlock(2);
	await expect(app.words(/^Nothing copied/)).toBeVisible();
	expect(await app.clipboard()).toBe("[removed]");
});

for (const [width, height] of [
	[390, 508],
	[320, 308],
	[844, 390],
])
	test(`at ${width} by ${height}, Check text shows the last line in the editor and on the photo`, async ({
		app,
		page,
	}) => {
		const lines = [
			...Array(6).fill(PAGE_LINES).flat(),
			"Your booking code is KX70P4",
		];
		await app.scan("Text", printed(lines, { height: 1600 }));
		await page.setViewportSize({ width, height });
		await app.press("Check text");
		const editor = app.field("Scanned text");
		while (!(await selected(editor)).startsWith("KX"))
			await app.press("Check text");
		await expect(editor).toBeInViewport({ ratio: 1 });
		expect(
			await editor.evaluate(
				(area) => area.scrollHeight - area.scrollTop - area.clientHeight,
			),
		).toBeLessThan(24);
		await expect(app.boxes()).toHaveCount(1);
		const pane = await page.getByTestId("photo").boundingBox();
		await expect(async () => {
			const outline = await app.boxes().boundingBox();
			expect(outline.height).toBeGreaterThan(20);
			expect(centreOf(outline)[1]).toBeCloseTo(centreOf(pane)[1], -1);
		}).toPass();
	});

test("the enlarged photo zooms by wheel, keys and double tap, and gives selected lines", async ({
	app,
	page,
}) => {
	await app.scan("Text", printed(SPACED));
	await app.press("Enlarge photo");
	await expect.poll(() => imageWidth(app)).toBeCloseTo(390, 0);
	const [x, y] = centreOf(await imageBox(app));
	await page.mouse.click(x, y);
	await page.keyboard.press("Shift+ArrowDown");
	await app.press("Copy");
	await expect
		.poll(app.clipboard)
		.toMatch(new RegExp(`^${PAGE_LINES[1]}\n+${PAGE_LINES[2]}$`));
	await page.mouse.move(x, y);
	for (const zoom of [
		() => page.mouse.wheel(0, -400),
		() => page.keyboard.press("+"),
		() => page.mouse.dblclick(x, y),
	]) {
		await zoom();
		await expect.poll(() => imageWidth(app)).toBeGreaterThan(775);
		await page.keyboard.press("0");
		await expect.poll(() => imageWidth(app)).toBeCloseTo(390, 0);
	}
	await page.keyboard.press("Escape");
	await expect(app.field("Scanned text")).toBeVisible();
});

test("Crop reads one area, and a draft can be widened again", async ({
	app,
	page,
}) => {
	async function readAfterDrag(by) {
		await app.press("Crop");
		const handle = app.role("slider", "Top edge");
		await handle.hover();
		const [x, y] = centreOf(await handle.boundingBox());
		await page.mouse.down();
		await page.mouse.move(x, y + by * (await imageBox(app)).height, {
			steps: 5,
		});
		await page.mouse.up();
		await app.press("Read area");
	}
	await app.scan("Text", printed(SPACED));
	await readAfterDrag(0.67);
	await expect(app.field("Scanned text")).toHaveValue(PAGE_LINES[2]);
	await readAfterDrag(-0.8);
	await expect(app.field("Scanned text")).toHaveValue(
		new RegExp(PAGE_LINES.join("\n+")),
	);
});

test("a long unbroken title leaves Rename on the screen", async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await app.scan("Text", printed());
	await app.save("W".repeat(80));
	for (const control of [
		app.button("Rename"),
		app.button("Revert to original"),
		app.role("switch", "Include image when sharing"),
	])
		await expect(control).toBeInViewport({ ratio: 1 });
});
