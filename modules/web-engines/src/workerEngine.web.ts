import type { ConnectWorker, WebEngine } from "./engine";

/** What a worker that handles a whole image in one call exposes. */
export type EngineWorker<Finding> = {
	load(): Promise<void>;
	find(image: Blob): Promise<Finding[]>;
};

export function workerEngine<Finding>(
	connect: ConnectWorker,
	name: string,
): WebEngine<Finding> {
	const worker = connect<EngineWorker<Finding>>(name);
	return {
		warmUp() {
			worker.call((api) => api.load()).catch(() => {});
		},
		async find(image, { signal }) {
			signal?.throwIfAborted();
			// A model can't be interrupted, and the next scan must not wait behind it.
			signal?.addEventListener("abort", worker.stop);
			try {
				return await worker.call((api) => api.find(image));
			} finally {
				signal?.removeEventListener("abort", worker.stop);
			}
		},
	};
}
