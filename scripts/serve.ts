import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import handler from "serve-handler";

export type Site = { url: string; close(): Promise<void> };

/** Serves a folder to this machine only. Port 0 takes any free port. */
export async function serve(
	dir: string,
	port = 0,
	headers: Record<string, string> = {},
): Promise<Site> {
	const server = createServer((request, response) => {
		response.setHeaders(new Map(Object.entries(headers)));
		void handler(request, response, {
			public: dir,
			// A redirect from index.html would stop the service worker from caching it as is.
			cleanUrls: false,
			rewrites: [{ source: "/", destination: "/index.html" }],
			directoryListing: false,
		});
	});
	await once(server.listen(port, "127.0.0.1"), "listening");
	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
		async close() {
			server.close();
			server.closeAllConnections();
			await once(server, "close");
		},
	};
}
