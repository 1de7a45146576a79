import type { Picture } from "@/domain/images";
import { shouldReplace } from "@/domain/liveRead";
import type { TextResult } from "@/domain/scan";
import { temporaryImages } from "../images/temporaryImages";
import { logError } from "../logger";
import { Recognizer } from "../recognition/recognizer";
import { CaptureTimeout, captureInTime } from "./captureInTime";

const PERIOD_MS = 500;
const CAPTURE_LIMIT_MS = 4000;
const FAILURES_IN_A_ROW = 4;

export type LiveReading = { image: Picture; result: TextResult };

export type LiveStep = "camera" | "recognizer";

type LiveReaderOptions = {
	capture(): Promise<Picture>;
	/** The reading's frame now belongs to the caller, who releases it. */
	onReading(reading: LiveReading): void;
	/** A capture never answered. The camera must be reopened, since captures may not overlap. */
	onHang(): void;
	onFailure(step: LiveStep): void;
};

/** Reads one frame at a time until the returned function is called, or it reports a hang or failure. */
export function startLiveReader({
	capture,
	onReading,
	onHang,
	onFailure,
}: LiveReaderOptions): () => void {
	const running = new AbortController();
	const { signal } = running;
	let timer: ReturnType<typeof setTimeout> | undefined;
	let shownText = "";
	let framesHeld = 0;
	let failures = 0;
	let step: LiveStep = "camera";

	async function readFrame(): Promise<void> {
		step = "camera";
		const image = await captureInTime(capture(), CAPTURE_LIMIT_MS);
		step = "recognizer";
		let handedOver = false;
		try {
			if (signal.aborted) return;
			const result = await Recognizer.run("text", image.uri, {
				live: true,
				signal,
			});
			if (signal.aborted) return;
			handedOver = shouldReplace(shownText, result.fullText, framesHeld);
			framesHeld = handedOver ? 0 : framesHeld + 1;
			if (!handedOver) return;
			shownText = result.fullText;
			onReading({ image, result });
		} finally {
			if (!handedOver) temporaryImages.release(image.uri);
		}
	}

	async function tick(): Promise<void> {
		const due = Date.now() + PERIOD_MS;
		try {
			await readFrame();
			failures = 0;
		} catch (error) {
			if (signal.aborted) return;
			logError(`Live Read's ${step}`, error);
			if (error instanceof CaptureTimeout) return onHang();
			if (++failures === FAILURES_IN_A_ROW) return onFailure(step);
		}
		if (!signal.aborted)
			timer = setTimeout(tick, Math.min(PERIOD_MS, due - Date.now()));
	}

	void tick();
	return () => {
		running.abort();
		clearTimeout(timer);
	};
}
