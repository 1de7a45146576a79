import { readFile } from "node:fs/promises";
import path from "node:path";
import { serve } from "./serve";

const POLICY = /"Content-Security-Policy"\s+content="([^"]+)"/;

async function start(dir: string, port: number): Promise<void> {
	const page = await readFile(path.join(dir, "index.html"), "utf8");
	const policy = POLICY.exec(page)?.[1];
	if (!policy) throw new Error("index.html has no content security policy");
	// A worker takes its policy from its own response, not from the page's meta tag.
	const headers = { "Content-Security-Policy": policy };
	const { url } = await serve(dir, port, headers).catch((error) => {
		if (error.code !== "EADDRINUSE") throw error;
		console.log(
			`Port ${port} is taken, so another is used. A browser keeps saved scans apart for each port.`,
		);
		return serve(dir, 0, headers);
	});
	console.log(`Multi Mode Scanner is running at ${url}`);
}

void start(process.env.APP_DIR ?? "dist", Number(process.env.PORT || 8080));
