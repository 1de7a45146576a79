import type { TextLine } from "@/domain/findings";
import type { Engines } from "@/services/recognition/engine";
import { workerClient } from "@/services/workerClient.web";
import type { TextWorker } from "./text.worker.web";

const pool = Array.from(
	{ length: Math.min(4, navigator.hardwareConcurrency) },
	() => workerClient<TextWorker>("text"),
);

export const textEngine: Engines["text"] = {
	readsAnyWayUp: true,
	warmUp() {
		for (const worker of pool) worker.call((api) => api.load()).catch(() => {});
	},
	async find(uri, { signal, live }) {
		await Promise.all(
			pool.map((worker) => worker.call((api) => api.open(uri))),
		);
		const strips = await pool[0].call((api) => api.detect(live ? 480 : 960));
		const lines: TextLine[] = [];
		const queue = strips.values();
		await Promise.all(
			pool.map(async (worker) => {
				for (const strip of queue) {
					if (signal?.aborted) return;
					lines.push(...(await worker.call((api) => api.read(strip))));
				}
			}),
		);
		return lines;
	},
};
