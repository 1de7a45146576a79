import type { TextLine } from "@/domain/findings";
import type {
	ConnectWorker,
	FindOptions,
	WebEngine,
	WorkerClient,
} from "../engine";
import { joinBands, planMap } from "./bands";
import { scanLiveFrame, scanPhoto } from "./scanImage";
import type { TextWorker } from "./text.worker.web";
import { shareJobs } from "./workerPool";

const MAX_WORKERS = 4;

type Pool = WorkerClient<TextWorker>[];

async function scan(pool: Pool, file: Blob, { signal, live }: FindOptions) {
	const [image] = await shareJobs(pool, pool, (api) => api.open(file), signal);
	return (live ? scanLiveFrame : scanPhoto)(image, {
		async detect(scale, angle) {
			const plan = planMap(image, scale, angle, pool.length);
			const parts = await shareJobs(
				pool,
				plan.bands,
				(api, band) => api.detect(plan, band),
				signal,
			);
			return pool[0].call((api) => api.findLines(plan, joinBands(plan, parts)));
		},
		// Two calls wait at each worker, so that it need not idle while the page is busy.
		// The worker with the longest line gets the shortest as its second.
		read: (strips) =>
			shareJobs(
				[...pool, ...[...pool].reverse()],
				strips,
				(api, strip) => api.read(strip, !live),
				signal,
			),
	});
}

export function textEngine(connect: ConnectWorker): WebEngine<TextLine> {
	const pool = Array.from(
		{ length: Math.min(MAX_WORKERS, navigator.hardwareConcurrency) },
		() => connect<TextWorker>("text"),
	);

	function warmUp(): void {
		for (const worker of pool) worker.call((api) => api.load()).catch(() => {});
	}

	/** The workers hold one image at a time, so scans take turns. */
	let lastScan: Promise<unknown> = Promise.resolve();

	return {
		warmUp,
		find(image, options) {
			const lines = lastScan.then(() => scan(pool, image, options));
			lastScan = lines.catch(() => {});
			return lines;
		},
	};
}
