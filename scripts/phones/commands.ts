import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";

export const ROOT = path.resolve(__dirname, "../..");
export const PLATFORMS = ["android", "ios"] as const;

/** Returns the program's output. A failure throws, with its error output in the message. */
export function outputOf(program: string, args: string[], cwd = ROOT): string {
	return execFileSync(program, args, {
		cwd,
		encoding: "utf8",
		stdio: "pipe",
		maxBuffer: 64 * 1024 * 1024,
		env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
	});
}

export function runExpo(args: string[], cwd = ROOT): void {
	outputOf(
		process.execPath,
		[createRequire(__filename).resolve("expo/bin/cli"), ...args],
		cwd,
	);
}
