import type { Remote } from "comlink";

export type FindOptions = {
	/** Once aborted, the engine may stop early and reject. */
	signal?: AbortSignal;
	/** A camera frame: answer quickly, at the cost of small print. */
	live?: boolean;
};

export type WebEngine<Finding> = {
	/** Starts loading the model. It never fails: `find` reports a model that won't load. */
	warmUp(): void;
	/** The image is upright and at most 2,048 px. Finding nothing is not an error. */
	find(image: Blob, options: FindOptions): Promise<Finding[]>;
};

export type WorkerClient<Api> = {
	/** Starts the worker if need be. */
	call<Result>(task: (api: Remote<Api>) => Promise<Result>): Promise<Result>;
	/** Ends the worker and rejects the calls under way. */
	stop(): void;
};

/** Supplied by the app, which knows where the build's `<name>.js` workers are served. */
export type ConnectWorker = <Api>(name: string) => WorkerClient<Api>;
