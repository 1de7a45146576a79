import { cp, mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { expo } from "../scripts/build/expo";
import { serve } from "../scripts/serve";
import { appOn } from "./support/app";
import { expect, test } from "./support/test";

const RELEASE = process.env.APP_DIR ?? "dist";

test("About shows each licence, and the site carries them as a file", async ({
	app,
	request,
}) => {
	await app.press("Settings", "Licences", /^PP-OCRv4/);
	await expect(app.role("region", /^PP-OCRv4/)).toContainText(
		/PaddlePaddle Authors.*END OF TERMS AND CONDITIONS/s,
	);
	const file = await request.get(`${process.env.APP_URL}licences.txt`);
	expect(await file.text()).toContain("GNU LESSER GENERAL PUBLIC LICENSE");
});

test("a release holds neither the device check nor its images", async ({
	app,
}) => {
	await app.press("Settings");
	await expect(app.button("Licences")).toBeVisible();
	await expect(app.button("Check this device")).toBeHidden();
	const files = await readdir(RELEASE, { recursive: true });
	expect(files.filter((file) => file.includes("device-check"))).toEqual([]);
	for (const script of files.filter((file) => file.endsWith(".js"))) {
		const code = await readFile(`${RELEASE}/${script}`, "utf8");
		expect(/Check this device|device-check/.test(code), script).toBe(false);
	}
});

test("a development build passes Check this device on the real engines", async ({
	page,
}) => {
	test.slow();
	// Expo exports only into the project.
	const build = await mkdtemp("node_modules/.dev-export-");
	const site = await serve(build);
	try {
		await expo(["export", "--dev", "--platform", "web", "--output-dir", build]);
		await cp(`${RELEASE}/engines`, `${build}/engines`, { recursive: true });
		const app = await appOn(page, site.url);
		await app.press("Settings", "Check this device");
		await expect(app.words(/ of 12 passed/)).toBeVisible({ timeout: 0 });
		await app.press("Copy");
		await expect(app.words("Copied")).toBeVisible();
		const [, ...report] = (await app.clipboard()).split("\n");
		expect(report).toHaveLength(12);
		expect(report.filter((line) => !/ · Pass · \d+ ms$/.test(line))).toEqual(
			[],
		);
	} finally {
		await site.close();
		await rm(build, { recursive: true, force: true });
	}
});
