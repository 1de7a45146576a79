import { useEffect, useEffectEvent, useState } from "react";
import { type FailureReason, reasonOf } from "@/domain/failure";
import type { Picture, SourceImage } from "@/domain/images";
import type { ScanKind } from "@/domain/scan";
import { prepareImage } from "@/services/images/prepareImage";
import { temporaryImages } from "@/services/images/temporaryImages";
import { logError } from "@/services/logger";
import type { Progress } from "@/services/recognition/readPieces";
import { Recognizer } from "@/services/recognition/recognizer";
import { openDraft } from "@/stores/draft";

export type ScanJob = {
	kind: ScanKind;
	source: "gallery" | "camera";
	/** The full-size file. */
	image: SourceImage;
};

type RunningScan = {
	image?: Picture;
	progress?: Progress;
	failure?: FailureReason;
};

/** Prepares and recognizes the job's image, and opens the draft. Leaving cancels it and frees its files. */
export function useRunningScan(
	job: ScanJob,
	onDraft: () => void,
): RunningScan & { retry(): void } {
	const [state, setState] = useState<RunningScan>({});
	const [retry, setRetry] = useState(() => () => {});
	const finish = useEffectEvent(onDraft);

	useEffect(() => {
		const leaving = new AbortController();
		const { signal } = leaving;
		let image: Picture | undefined;
		let drafted = false;

		async function attempt(): Promise<void> {
			setState({ image });
			try {
				image ??= await prepareImage(job.image, job.kind);
				if (signal.aborted) return;
				setState({ image });
				const onProgress = (progress: Progress) =>
					!signal.aborted && setState({ image, progress });
				const result = await Recognizer.run(job.kind, image.uri, {
					signal,
					onProgress,
				});
				if (signal.aborted) return;
				openDraft({ ...job, original: job.image, image, result });
				drafted = true;
				finish();
			} catch (error) {
				if (signal.aborted) return;
				logError("scan", error);
				setState({ image, failure: reasonOf(error, "scanFailed") });
			}
		}

		let running = attempt();
		setRetry(() => () => {
			running = attempt();
		});
		return () => {
			leaving.abort();
			void running.then(() => {
				if (drafted) return;
				temporaryImages.release(job.image.uri);
				if (image) temporaryImages.release(image.uri);
			});
		};
	}, [job]);

	return { ...state, retry };
}
