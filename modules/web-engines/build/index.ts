import { writeTextModels } from "./textModels";
import { writeVisionModels } from "./visionModels";
import { writeWorkers } from "./workers";

/** Writes the four workers and every file that they load. They must be served from one folder. */
export async function buildEngines(outDir: string): Promise<void> {
	await Promise.all([
		writeWorkers(outDir),
		writeVisionModels(outDir),
		writeTextModels(outDir),
	]);
}
