import { shareJobs } from "./workerPool";

const WORKERS = ["a", "b"].map((name) => ({
	call: <Result>(task: (api: string) => Promise<Result>) => task(name),
}));

test("every worker takes one of the first jobs, and results keep the jobs' order", async () => {
	const results = await shareJobs(
		WORKERS,
		[1, 2, 3],
		async (name, job) => name + job,
	);
	expect(results).toEqual(["a1", "b2", "a3"]);
});

test("an abort starts no more jobs", async () => {
	const controller = new AbortController();
	const task = jest.fn(async () => controller.abort());
	await expect(
		shareJobs(WORKERS, [1, 2, 3, 4], task, controller.signal),
	).rejects.toBeDefined();
	expect(task).toHaveBeenCalledTimes(1);
});

test("one worker's failure stops the others", async () => {
	const task = jest.fn(async (name: string) => {
		if (name === "a") throw new Error("crashed");
	});
	await expect(shareJobs(WORKERS, [1, 2, 3, 4], task)).rejects.toThrow(
		"crashed",
	);
	expect(task).toHaveBeenCalledTimes(2);
});
