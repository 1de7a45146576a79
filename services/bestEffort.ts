import { logError } from "./logger";

/** For cleanup and caching, whose failure must not undo or hide the work that succeeded. */
export async function bestEffort(task: () => unknown): Promise<void> {
	try {
		await task();
	} catch (error) {
		logError(task.name || "background task", error);
	}
}
