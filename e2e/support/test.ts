import { test as base, expect } from "@playwright/test";
import { appOn } from "./app";

export { expect };

/** Every test also proves that nothing was asked of another origin and that nothing was thrown. */
export const test = base.extend({
	app: async ({ page, context }, use) => {
		const { origin } = new URL(process.env.APP_URL);
		const faults = [];
		context.on("request", (request) => {
			const url = new URL(request.url());
			if (url.protocol !== "data:" && url.origin !== origin)
				faults.push(`A request for ${url}`);
		});
		// A request that the policy stops is reported only here.
		context.on("console", (message) => {
			if (message.text().includes("Content Security Policy"))
				faults.push(message.text());
		});
		context.on("weberror", (thrown) => faults.push(thrown.error().message));
		await use(await appOn(page));
		expect(faults).toEqual([]);
	},
});
