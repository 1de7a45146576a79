import type { TextLine } from "@/domain/findings";
import type { Size } from "@/domain/geometry";
import type {
	ConnectWorker,
	FindOptions,
	WebEngine,
	WorkerClient,
} from "../engine";
import { planMap } from "./bands";
import { readPage } from "./readPage";
import { commonAngle } from "./strip";
import type { TextWorker } from "./text.worker.web";
import { shareJobs } from "./workerPool";

const MAX_WORKERS = 4;
/** The detector sees the image shrunk to this many pixels. Lines are then read at full size. */
const PHOTO_PIXELS = 1_000_000;
const LIVE_PIXELS = 230_000;
/** The detector misses letters that fill the photo, so one with little text is also seen this small. */
const LARGE_PRINT_PIXELS = 60_000;
const FEW_CHARACTERS = 24;
/** Radians. The detector is best on level lines, so a steeper page is levelled and seen again. */
const STEEP = 0.35;

/** A busy worker's heap swells by some 60 MB and stays so. After this many lines the workers are replaced. */
const LINES_PER_POOL = 500;

type Pool = WorkerClient<TextWorker>[];

async function detect(
	pool: Pool,
	image: Size,
	pixels: number,
	angle: number,
	signal?: AbortSignal,
) {
	const scale = Math.max(1, Math.sqrt((image.width * image.height) / pixels));
	const plan = planMap(image, scale, angle, pool.length);
	const parts = await shareJobs(
		pool,
		plan.bands,
		(api, band) => api.detect(plan, band),
		signal,
	);
	const chances = new Uint8Array(plan.width * plan.height);
	for (const [at, { keepFrom }] of plan.bands.entries())
		chances.set(parts[at], keepFrom * plan.width);
	return pool[0].call((api) => api.findLines(plan, chances));
}

const characterCount = (lines: TextLine[]) =>
	lines.reduce((sum, { text }) => sum + text.length, 0);

async function scan(pool: Pool, file: Blob, { signal, live }: FindOptions) {
	const [image] = await shareJobs(pool, pool, (api) => api.open(file), signal);
	const readAt = async (pixels: number) => {
		const strips = await detect(pool, image, pixels, 0, signal);
		const angle = commonAngle(strips);
		return readPage(
			Math.abs(angle) > STEEP && !live
				? await detect(pool, image, pixels, angle, signal)
				: strips,
			(jobs) => shareJobs(pool, jobs, (api, strip) => api.read(strip), signal),
		);
	};
	if (live) return readAt(LIVE_PIXELS);
	const lines = await readAt(PHOTO_PIXELS);
	if (characterCount(lines) >= FEW_CHARACTERS) return lines;
	const large = await readAt(LARGE_PRINT_PIXELS);
	return characterCount(large) > characterCount(lines) ? large : lines;
}

export function textEngine(connect: ConnectWorker): WebEngine<TextLine> {
	const pool = Array.from(
		{ length: Math.min(MAX_WORKERS, navigator.hardwareConcurrency) },
		() => connect<TextWorker>("text"),
	);

	function warmUp(): void {
		for (const worker of pool) worker.call((api) => api.load()).catch(() => {});
	}

	let linesRead = 0;

	function renewWhenWorn(lines: TextLine[]): void {
		linesRead += lines.length;
		if (linesRead < LINES_PER_POOL) return;
		linesRead = 0;
		for (const worker of pool) worker.stop();
		warmUp();
	}

	/** The workers hold one image at a time, so scans take turns. */
	let lastScan: Promise<unknown> = Promise.resolve();

	return {
		warmUp,
		find(image, options) {
			const lines = lastScan.then(() => scan(pool, image, options));
			lastScan = lines.then(renewWhenWorn, () => {});
			return lines;
		},
	};
}
