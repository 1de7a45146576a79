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

export function checkAutolinking(): void {
	for (const platform of PLATFORMS) {
		const { dependencies }: Linked = JSON.parse(
			outputOf(process.execPath, [
				createRequire(__filename).resolve("expo/bin/autolinking"),
				"react-native-config",
				"--json",
				"--platform",
				platform,
			]),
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
