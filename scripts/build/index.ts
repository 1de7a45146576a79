import { cp, mkdtemp, rm } from "node:fs/promises";
import path from "node:path";
import { writeLicenceFile } from "../licences/textFile";
import { expo } from "./expo";
import { writeIcons } from "./icons";
import { writeServiceWorker } from "./serviceWorker";
import { writeWorkers } from "./workers";

const remove = (folder: string) => rm(folder, { recursive: true, force: true });

/** Expo exports only into the project, so the page is made there and then copied. */
async function writePage(outDir: string): Promise<void> {
	const exported = await mkdtemp("node_modules/.web-export-");
	try {
		await expo(["export", "--platform", "web", "--output-dir", exported]);
		await cp(exported, outDir, { recursive: true });
	} finally {
		await remove(exported);
	}
}

async function buildApp(outDir: string): Promise<void> {
	// Only what a build writes is cleared, since the folder is the caller's.
	for (const folder of ["_expo", "assets/node_modules", "engines"])
		await remove(path.join(outDir, folder));
	await Promise.all([writePage(outDir), writeWorkers(outDir)]);
	await writeIcons(outDir);
	await writeLicenceFile(outDir);
	await writeServiceWorker(outDir);
	console.log(`The browser app is in ${outDir}`);
}

void buildApp(path.resolve(process.argv[2] ?? "dist"));
