type Worker<Api> = {
	call<Result>(task: (api: Api) => Promise<Result>): Promise<Result>;
};

/**
 * Gives each free worker the next job, starting with one each, and answers in the jobs' order.
 * After a failure or an abort no job is started.
 */
export async function shareJobs<Api, Job, Result>(
	workers: Worker<Api>[],
	jobs: Job[],
	task: (api: Api, job: Job) => Promise<Result>,
	signal?: AbortSignal,
): Promise<Result[]> {
	const results: Result[] = [];
	const waiting = [...jobs.entries()];
	await Promise.all(
		workers.map(async (worker) => {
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
