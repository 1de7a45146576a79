import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { INPUT_LEVELS } from "./packLayers";

const FOLDER = path.join(__dirname, "../../src/inference/kernels");

/** The sources end in .as so that tsc and Biome, which don't know AssemblyScript, pass them by. */
export async function compileKernels(): Promise<Uint8Array<ArrayBuffer>> {
	const { compileString } = await import("assemblyscript/asc");
	const sources: Record<string, string> = {};
	for (const file of await readdir(FOLDER))
		sources[file.replace(/\.as$/, ".ts")] = await readFile(
			path.join(FOLDER, file),
			"utf8",
		);
	const { binary, stderr } = await compileString(sources, {
		optimizeLevel: 3,
		enable: ["simd"],
		runtime: "minimal",
		noAssert: true,
		use: ["abort=", `INPUT_LEVELS=${INPUT_LEVELS}`],
	});
	if (!binary) throw new Error(stderr.toString());
	return Uint8Array.from(binary);
}
