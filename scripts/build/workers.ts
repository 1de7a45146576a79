import { readdir } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";

const SUFFIX = ".worker.web.ts";

/** Workers are bundled apart from Metro, so no browser engine can reach a phone bundle. */
export async function writeWorkers(outDir: string): Promise<void> {
	const files = await readdir("services", { recursive: true });
	await build({
		entryPoints: files
			.filter((file) => file.endsWith(SUFFIX))
			.map((file) => ({
				in: path.join("services", file),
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
