import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

/**
 * The path of a file or folder in one of this module's packages. `require.resolve` won't do,
 * since most of them leave their models and fonts out of their `exports`.
 */
export function packageFile(name: string, file = ""): string {
	const folder = createRequire(__filename)
		.resolve.paths(name)
		?.map((packages) => path.join(packages, name))
		.find(existsSync);
	if (!folder) throw new Error(`${name} is not installed. Run npm ci.`);
	return path.join(folder, file);
}
