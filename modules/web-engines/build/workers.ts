import path from "node:path";
import { build } from "esbuild";

const ENGINES = ["text", "label", "face", "code"];

/** Workers are bundled apart from Metro, so no browser engine can reach a phone bundle. */
export async function writeWorkers(outDir: string): Promise<void> {
	await build({
		entryPoints: ENGINES.map((name) => ({
			in: path.join(__dirname, `../src/${name}/${name}.worker.web.ts`),
			out: name,
		})),
		outdir: outDir,
		bundle: true,
		format: "esm",
		target: "es2022",
		minify: true,
		logLevel: "error",
	});
}
