import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";

/** Runs an Expo command in this terminal, without its calls to Expo's servers. */
export async function expo(
	args: string[],
	env: Record<string, string> = {},
): Promise<void> {
	const child = spawn(
		process.execPath,
		[createRequire(__filename).resolve("expo/bin/cli"), ...args],
		{
			stdio: "inherit",
			env: {
				...process.env,
				EXPO_OFFLINE: "1",
				EXPO_NO_TELEMETRY: "1",
				...env,
			},
		},
	);
	const [code] = await once(child, "exit");
	if (code !== 0) throw new Error(`expo ${args[0]} failed`);
}
