import { type Remote, wrap } from "comlink";

export type WorkerClient<Api> = {
	/** Starts the worker if need be. A failure ends it, so that the next call gets a fresh one. */
	call<Result>(task: (api: Remote<Api>) => Promise<Result>): Promise<Result>;
	/** Ends the worker, frees its memory and rejects the calls under way. */
	stop(): void;
};

type Running<Api> = {
	api: Remote<Api>;
	rejections: Set<(cause: Error) => void>;
	end(): void;
};

/** A client for `<name>.worker.web.ts`, which the build bundles as `engines/<name>.js`. */
export function workerClient<Api>(name: string): WorkerClient<Api> {
	let running: Running<Api> | undefined;

	function start(): Running<Api> {
		const url = new URL(`engines/${name}.js`, document.baseURI);
		const worker = new Worker(url, { type: "module" });
		const started: Running<Api> = {
			api: wrap<Api>(worker),
			rejections: new Set(),
			end() {
				worker.terminate();
				if (running === started) running = undefined;
				for (const reject of started.rejections)
					reject(new Error(`The ${name} worker stopped`));
			},
		};
		worker.addEventListener("error", started.end);
		return started;
	}

	return {
		call(task) {
			running ??= start();
			const { api, rejections, end } = running;
			return new Promise((resolve, reject) => {
				rejections.add(reject);
				task(api)
					.then(resolve, (cause) => {
						reject(cause);
						end();
					})
					.finally(() => rejections.delete(reject));
			});
		},
		stop: () => running?.end(),
	};
}
