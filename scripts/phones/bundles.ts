import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { works } from "@/assets/licences.json";
import { PLATFORMS, runExpo } from "./commands";

const BROWSER_PACKAGES =
	/node_modules\/(@tensorflow|@vladmandic|@gutenye|onnxruntime-web|tesseract\.js|zxing-wasm|libheif-js|comlink|idb-keyval|react-native-web)\//;
const BROWSER_OR_TEST_CODE =
	/^\/?(test|e2e|scripts|modules\/web-engines)\/|\/testing\/|\.(web|test)\.[jt]sx?$/;

const DEVELOPMENT_ONLY = /device-?check/i;
const PACKAGE_NAME = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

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

function unlicensedIn(sources: string[]): string[] {
	const packages = new Set(
		sources.flatMap((source) => PACKAGE_NAME.exec(source)?.[1] ?? []),
	);
	for (const { name } of works) packages.delete(name);
	return [...packages];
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
		const unwanted = {
			"browser or test code": sources.filter(isStray),
			"the device check": sources.filter((source) =>
				DEVELOPMENT_ONLY.test(source),
			),
			"packages that assets/licences.json lacks": unlicensedIn(sources),
		};
		for (const [what, found] of Object.entries(unwanted))
			assert.deepEqual(
				found,
				[],
				`The ${platform} bundle holds ${what}: ${found.join(", ")}`,
			);
	}
}
