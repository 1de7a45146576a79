import { existsSync } from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

const COMMANDS = [
	"chromium",
	"chromium-browser",
	"google-chrome",
	"google-chrome-stable",
];
const INSTALL_PLACES = [
	"/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
	"/Applications/Chromium.app/Contents/MacOS/Chromium",
	"C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

/** The browser named by CHROME_PATH, or else the first one installed. */
export function installedChromium(): string | undefined {
	const onPath = (process.env.PATH ?? "")
		.split(path.delimiter)
		.flatMap((folder: string) =>
			COMMANDS.map((command) => path.join(folder, command)),
		);
	return (
		process.env.CHROME_PATH ?? [...onPath, ...INSTALL_PLACES].find(existsSync)
	);
}

export function launchOptions(extraArgs: string[] = []): LaunchOptions {
	return {
		executablePath: installedChromium(),
		args: ["--disable-quic", ...extraArgs],
	};
}
