import { blobAt } from "@/services/images/temporaryImages.web";
import type { Engine } from "@/services/recognition/engine";
import { workerClient } from "@/services/workerClient.web";

/** What a worker that handles a whole image in one call exposes. */
export type Finder<Finding> = {
	load(): Promise<void>;
	find(image: Blob): Promise<Finding[]>;
};

export function workerEngine<Finding>(name: string): Engine<Finding> {
	const worker = workerClient<Finder<Finding>>(name);
	return {
		warmUp() {
			worker.call((finder) => finder.load()).catch(() => {});
		},
		async find(imageUri, { signal }) {
			signal?.throwIfAborted();
			const image = blobAt(imageUri);
			// A model can't be interrupted, and the next scan must not wait behind it.
			signal?.addEventListener("abort", worker.stop);
			try {
				return await worker.call((finder) => finder.find(image));
			} finally {
				signal?.removeEventListener("abort", worker.stop);
			}
		},
	};
}
