import type { Size } from "@/domain/geometry";
import type { EngineOptions, Engines } from "@/services/recognition/engine";
import { workerClient } from "@/services/workerClient.web";
import { planMap } from "./bands";
import { readPage } from "./readPage";
import type { TextWorker } from "./text.worker.web";
import { shareJobs } from "./workerPool";

const MAX_WORKERS = 4;
/** The detector sees the image shrunk to this many pixels. Lines are then read at full size. */
const PHOTO_PIXELS = 1_300_000;
const LIVE_PIXELS = 230_000;

const pool = Array.from(
	{ length: Math.min(MAX_WORKERS, navigator.hardwareConcurrency) },
	() => workerClient<TextWorker>("text"),
);

async function detect(image: Size, { signal, live }: EngineOptions) {
	const excess =
		(image.width * image.height) / (live ? LIVE_PIXELS : PHOTO_PIXELS);
	const plan = planMap(image, Math.max(1, Math.sqrt(excess)), pool.length);
	const parts = await shareJobs(
		pool,
		plan.bands,
		(api, band) => api.detect(plan, band),
		signal,
	);
	const chances = new Uint8Array(plan.width * plan.height);
	for (const [at, { keepFrom }] of plan.bands.entries())
		chances.set(parts[at], keepFrom * plan.width);
	return pool[0].call((api) => api.findStrips({ ...plan, chances }));
}

async function scan(uri: string, options: EngineOptions) {
	const { signal } = options;
	const [image] = await shareJobs(pool, pool, (api) => api.open(uri), signal);
	return readPage(await detect(image, options), (strips) =>
		shareJobs(pool, strips, (api, strip) => api.read(strip), signal),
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
