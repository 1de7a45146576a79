import { readdirSync } from "node:fs";
import path from "node:path";
import { build } from "esbuild";

const SUFFIX = ".worker.web.ts";
const FOLDERS = ["services", "modules/web-engines/src"];

/** Workers are bundled apart from Metro, so no browser engine can reach a phone bundle. */
export async function writeWorkers(outDir: string): Promise<void> {
	const files = FOLDERS.flatMap((folder) =>
		readdirSync(folder, { recursive: true, encoding: "utf8" }).map((file) =>
			path.join(folder, file),
		),
	);
	await build({
		entryPoints: files
			.filter((file) => file.endsWith(SUFFIX))
			.map((file) => ({
				in: file,
				out: path.basename(file, SUFFIX),
			})),
		outdir: outDir,
		bundle: true,
		format: "esm",
		target: "es2022",
		minify: true,
		logLevel: "error",
	});
}
