import { cp, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { expo } from "./build/expo";
import { writeIcons } from "./build/icons";
import { writeWorkers } from "./build/workers";

/** A copy of public/ with the workers added, since phone exports take in all of public/ itself. */
const PUBLIC_DIR = ".expo/web-public";

async function writePublicDir(): Promise<void> {
	await rm(PUBLIC_DIR, { recursive: true, force: true });
	await cp("public", PUBLIC_DIR, { recursive: true });
	await writeWorkers(PUBLIC_DIR);
	await writeIcons(PUBLIC_DIR);
	// Fast refresh evaluates each changed module as a string.
	const page = await readFile("public/index.html", "utf8");
	await writeFile(
		path.join(PUBLIC_DIR, "index.html"),
		page.replace("'wasm-unsafe-eval'", "'unsafe-eval'"),
	);
	// A service worker that caches nothing, so that no edit is hidden.
	await writeFile(path.join(PUBLIC_DIR, "sw.js"), "");
}

void writePublicDir().then(() =>
	expo(["start", "--web", "--localhost", ...process.argv.slice(2)], {
		EXPO_PUBLIC_FOLDER: PUBLIC_DIR,
	}),
);
