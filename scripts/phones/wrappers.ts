import assert from "node:assert/strict";
import fs from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { outputOf, PLATFORMS, ROOT } from "./commands";

const WRAPPERS = [
	"text-recognition",
	"image-labeling",
	"face-detection",
	"barcode-scanning",
].map((name) => `@react-native-ml-kit/${name}`);

type Linked = {
	dependencies: Record<
		string,
		{ platforms: Record<string, unknown> } | undefined
	>;
};

function autolinking(command: string, platform: string) {
	return JSON.parse(
		outputOf(process.execPath, [
			createRequire(__filename).resolve("expo/bin/autolinking"),
			command,
			"--json",
			"--platform",
			platform,
		]),
	);
}

/** The prebuilt expo-camera depends on Play services' code scanner, whatever app.json says. */
export function checkCameraFromSource(): void {
	assert(
		autolinking("resolve", "android").configuration?.buildFromSource?.includes(
			"expo-camera",
		),
		"Android must build expo-camera from source",
	);
}

/** CocoaPods needs one version for all four, and 8.0.0 is reported not to link from Xcode 26 on. */
export function checkPodVersions(): void {
	for (const name of WRAPPERS) {
		const folder = path.join(ROOT, "node_modules", name);
		const [podspec] = fs
			.readdirSync(folder)
			.filter((file) => file.endsWith(".podspec"));
		const pins = fs
			.readFileSync(path.join(folder, podspec), "utf8")
			.matchAll(/GoogleMLKit\/\w+["'], ["']([^"']+)/g);
		assert.deepEqual(
			[...pins].map(([, version]) => version),
			["9.0.0"],
			`${name} must use GoogleMLKit 9.0.0`,
		);
	}
}

export function checkAutolinking(): void {
	for (const platform of PLATFORMS) {
		const { dependencies }: Linked = autolinking(
			"react-native-config",
			platform,
		);
		for (const name of WRAPPERS)
			assert(
				dependencies[name]?.platforms[platform],
				`${name} does not autolink on ${platform}`,
			);
	}
}

export function checkPatches(): void {
	for (const name of WRAPPERS) {
		const { version } = JSON.parse(
			fs.readFileSync(
				path.join(ROOT, "node_modules", name, "package.json"),
				"utf8",
			),
		);
		// A patch can be taken back only where all of it is applied.
		outputOf("git", [
			"apply",
			"--reverse",
			"--check",
			`patches/${name.replace("/", "+")}+${version}.patch`,
		]);
	}
}
