import path from "node:path";
import { generateSW } from "workbox-build";

/** Caches the whole app on the first visit, so that every scanner works offline. */
export async function writeServiceWorker(outDir: string): Promise<void> {
	const { warnings } = await generateSW({
		globDirectory: outDir,
		globPatterns: ["**/*"],
		// The default leaves out node_modules, where Expo puts the fonts.
		globIgnores: ["sw.js", "metadata.json"],
		maximumFileSizeToCacheInBytes: 64 * 2 ** 20,
		swDest: path.join(outDir, "sw.js"),
		clientsClaim: true,
		// An update waits until every tab has closed, so it never interrupts a draft.
		skipWaiting: false,
		cleanupOutdatedCaches: true,
		inlineWorkboxRuntime: true,
		sourcemap: false,
		mode: "production",
	});
	if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
