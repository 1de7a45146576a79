import type { Remote } from "comlink";
import type { Size } from "@/domain/geometry";
import type { EngineOptions, Engines } from "@/services/recognition/engine";
import { workerClient } from "@/services/workerClient.web";
import { planMap } from "./bands";
import { readPage } from "./readPage";
import type { TextWorker } from "./text.worker.web";

const MAX_WORKERS = 4;
const SIDE = 960;
const MINSCALE = 1;

const pool = Array.from(
	{ length: Math.min(MAX_WORKERS, navigator.hardwareConcurrency) },
	() => workerClient<TextWorker>("text"),
);

/** Each free worker takes the next job. After a failure or an abort none is started. */
async function share<Job, Result>(
	jobs: Job[],
	signal: AbortSignal | undefined,
	task: (api: Remote<TextWorker>, job: Job) => Promise<Result>,
): Promise<Result[]> {
	const results: Result[] = [];
	const waiting = [...jobs.entries()];
	await Promise.all(
		pool.map(async (worker) => {
			try {
				for (let next = waiting.shift(); next; next = waiting.shift()) {
					const [at, job] = next;
					signal?.throwIfAborted();
					results[at] = await worker.call((api) => task(api, job));
				}
			} finally {
				waiting.length = 0;
			}
		}),
	);
	return results;
}

async function detect(image: Size, scale: number, signal?: AbortSignal) {
	const plan = planMap(image, scale, pool.length);
	const parts = await share(plan.bands, signal, (api, band) =>
		api.detect(plan, band),
	);
	const chances = new Uint8Array(plan.width * plan.height);
	parts.forEach((part, at) =>
		chances.set(part, plan.bands[at].keepFrom * plan.width),
	);
	return pool[0].call((api) => api.findStrips({ ...plan, chances }));
}

async function scan(uri: string, { signal, live }: EngineOptions) {
	const [image] = await share(pool, signal, (api) => api.open(uri));
	const scale = Math.max(
		MINSCALE,
		Math.sqrt(image.width * image.height) / (live ? 480 : SIDE),
	);
	const strips = await detect(image, scale, signal);
	return readPage(strips, (jobs) =>
		share(jobs, signal, (api, strip) => api.read(strip)),
	);
}

/** The workers hold one image at a time, so scans take turns. */
let lastScan: Promise<unknown> = Promise.resolve();

export const textEngine: Engines["text"] = {
	readsAnyWayUp: true,
	warmUp() {
		for (const worker of pool) worker.call((api) => api.load()).catch(() => {});
	},
	find(uri, options) {
		const lines = lastScan.then(() => scan(uri, options));
		lastScan = lines.catch(() => {});
		return lines;
	},
};
