import { execFileSync } from "node:child_process";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { writeTextModels } from "@/modules/web-engines/build/textModels";
import { writeVisionModels } from "@/modules/web-engines/build/visionModels";
import { writeIcons } from "./icons";
import { writeServiceWorker } from "./serviceWorker";
import { writeWorkers } from "./workers";

/** Expo exports only into the project, so the page is made there and then copied. */
async function writePage(outDir: string): Promise<void> {
	const exported = await mkdtemp("node_modules/.web-export-");
	try {
		execFileSync(
			process.execPath,
			[
				createRequire(__filename).resolve("expo/bin/cli"),
				"export",
				"-p",
				"web",
				"--output-dir",
				exported,
			],
			{
				stdio: "inherit",
				env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
			},
		);
		// Only what a build writes is cleared, since the folder is the caller's.
		for (const folder of ["_expo", "assets/node_modules", "engines"])
			await rm(path.join(outDir, folder), { recursive: true, force: true });
		await cp(exported, outDir, { recursive: true });
	} finally {
		await rm(exported, { recursive: true, force: true });
	}
}

async function buildApp(outDir: string): Promise<void> {
	const engines = path.join(outDir, "engines");
	await writePage(outDir);
	await writeWorkers(engines);
	await writeTextModels(engines);
	await writeVisionModels(engines);
	await writeIcons(outDir);
	await writeServiceWorker(outDir);
	console.log(`The browser app is in ${outDir}`);
}

void buildApp(path.resolve(process.argv[2] ?? "dist"));
