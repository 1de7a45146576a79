import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { PLATFORMS, runExpo } from "./commands";

const BROWSER_PACKAGES =
	/node_modules\/(@tensorflow|@vladmandic|@gutenye|onnxruntime-web|tesseract\.js|zxing-wasm|comlink|idb-keyval|react-native-web)\//;
const BROWSER_OR_TEST_CODE =
	/^\/?(test|e2e|scripts|services\/recognition\/browser)\/|\/testing\/|\.(web|test)\.[jt]sx?$/;

// Compiling catches syntax and regular expressions that a browser takes and a phone doesn't.
const HAS_HERMES_COMPILER =
	process.platform !== "linux" || process.arch === "x64";

function isStray(source: string): boolean {
	return (
		source.includes("node_modules/") ? BROWSER_PACKAGES : BROWSER_OR_TEST_CODE
	).test(source);
}

/** A bundle's source map lists every module in it. */
function sourcesIn(folder: string): string[] {
	return fs
		.readdirSync(folder)
		.filter((name) => name.endsWith(".map"))
		.flatMap(
			(name) =>
				JSON.parse(fs.readFileSync(path.join(folder, name), "utf8")).sources,
		);
}

export function checkBundles(output: string): void {
	runExpo([
		"export",
		...PLATFORMS.flatMap((platform) => ["--platform", platform]),
		...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
		"--source-maps",
		"--output-dir",
		output,
	]);
	for (const platform of PLATFORMS) {
		const sources = sourcesIn(path.join(output, "_expo/static/js", platform));
		// Also proves that the paths have the form that `isStray` expects.
		assert(
			sources.some((source) =>
				/^\/?services\/recognition\/engines\.ts$/.test(source),
			),
			`The ${platform} bundle lacks the ML Kit adapter`,
		);
		assert.deepEqual(
			sources.filter(isStray),
			[],
			`The ${platform} bundle holds browser or test code: ${sources.filter(isStray).join(", ")}`,
		);
	}
}
