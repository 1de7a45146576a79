import { defineConfig } from "@playwright/test";
import { launchOptions } from "./scripts/chromium";
import { CAMERA_ARGS } from "./scripts/fakeCamera";

export default defineConfig({
	testDir: "e2e",
	globalSetup: "./e2e/support/setUp.ts",
	fullyParallel: true,
	forbidOnly: true,
	workers: 2,
	reporter: "list",
	// These only end a hang. Speed is the benchmarks' concern.
	timeout: 180_000,
	expect: { timeout: 60_000 },
	use: {
		actionTimeout: 60_000,
		viewport: { width: 390, height: 844 },
		permissions: ["camera", "clipboard-read", "clipboard-write"],
		// Caching every engine is slow, so only the offline test allows it.
		serviceWorkers: "block",
		screenshot: "only-on-failure",
		launchOptions: launchOptions(CAMERA_ARGS),
	},
});
