import { readdirSync } from "node:fs";
import path from "node:path";
import { build } from "esbuild";
import { buildEngines } from "web-engines/build";

const SUFFIX = ".worker.web.ts";

/** Writes the app's own workers and the engines' into the folder where `workerClient` looks. */
export async function writeWorkers(siteDir: string): Promise<void> {
	const outDir = path.join(siteDir, "engines");
	const files = readdirSync("services", { recursive: true, encoding: "utf8" });
	await build({
		entryPoints: files
			.filter((file) => file.endsWith(SUFFIX))
			.map((file) => ({
				in: path.join("services", file),
				out: path.basename(file, SUFFIX),
			})),
		outdir: outDir,
		bundle: true,
		// An `import()` becomes a file of its own, which loads only when needed.
		splitting: true,
		format: "esm",
		target: "es2022",
		minify: true,
		logLevel: "error",
	});
	await buildEngines(outDir);
}
