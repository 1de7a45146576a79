import { seed } from "../scripts/bench/historyPage";
import { everydayScan } from "../scripts/bench/historyScans";
import { expect, test } from "./support/test";

const row = (app, title) => app.button(new RegExp(`^${title} `));

async function scrollTo(page, target) {
	await page.mouse.move(200, 500);
	await expect(async () => {
		await page.mouse.wheel(0, 400);
		await expect(target).toBeInViewport({ ratio: 1, timeout: 500 });
	}).toPass({ intervals: [0] });
}

test.beforeEach(async ({ app, page }) => {
	const scans = Array.from({ length: 60 }, (_, serial) => ({
		...everydayScan(serial),
		version: 1,
	}));
	scans[20].title = "Zebra";
	await seed(page, scans);
	await app.press("Saved");
	await expect(row(app, "Scan 59")).toBeVisible();
});

const CHANGES = {
	async deleting(app) {
		await app.press("Delete");
		await app.answer("Delete");
	},
	async renaming(app) {
		await app.press("Rename");
		await app.field("Title").fill("Horse");
		await app.answer("Save");
		await app.press("Back");
	},
};

for (const [name, change] of Object.entries(CHANGES)) {
	test(`the rows come back after ${name} a search's only match`, async ({
		app,
	}) => {
		await app.field("Search").fill("zebra");
		await row(app, "Zebra").click();
		await change(app);
		await expect(app.words("No scans match")).toBeVisible();
		await app.field("Search").fill("");
		await expect(row(app, "Scan 59")).toBeInViewport();
		await expect(row(app, "Scan 55")).toBeInViewport();
	});
}

test("a search after scrolling starts at its first result, and keeps the keyboard", async ({
	app,
	page,
}) => {
	await scrollTo(page, row(app, "Scan 40"));
	await app.field("Search").click();
	await page.keyboard.type("scan", { delay: 150 });
	await expect(app.field("Search")).toHaveValue("scan");
	await expect(row(app, "Scan 59")).toBeInViewport();
});

test("coming back from an edited scan keeps the place in the list", async ({
	app,
	page,
}) => {
	const opened = row(app, "Scan 40");
	await scrollTo(page, opened);
	await opened.hover();
	const { y } = await opened.boundingBox();
	await opened.click();
	await app.field("Scanned text").fill("Edited");
	await expect(page.getByPlaceholder("Search")).toBeHidden();
	await app.press("Back");
	await expect(opened).toContainText("Edited");
	expect((await opened.boundingBox()).y).toBeCloseTo(y, 0);
});

test("a long press picks rows, whose texts are copied oldest first", async ({
	app,
}) => {
	await row(app, "Scan 59").click({ delay: 1000 });
	await app.role("checkbox", /^Scan 58 /).press("Space");
	await expect(app.words("2 selected")).toBeVisible();
	await app.press("Copy");
	await expect
		.poll(app.clipboard)
		.toBe(`${everydayScan(58).shareText}\n\n${everydayScan(59).shareText}`);
});

test("on a small phone every kind chip and all of Home can be seen", async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 320, height: 568 });
	const kinds = ["Text", "Face", "Label", "Codes"];
	for (const name of ["All", ...kinds])
		await expect(app.button(name)).toBeInViewport({ ratio: 1 });
	await app.press("Back");
	for (const name of [...kinds, "Saved", "Settings"])
		await expect(app.button(name)).toBeInViewport({ ratio: 1 });
	await expect(app.words(/^Sharp, well-lit/)).toBeInViewport({ ratio: 1 });
});
