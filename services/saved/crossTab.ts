import type { CrossTab } from "./types";

let queue: Promise<unknown> = Promise.resolve();

// A phone runs one copy of the app, so there is nobody to tell.
export const crossTab: CrossTab = {
	withLock(task) {
		const outcome = queue.then(task);
		queue = outcome.catch(() => {});
		return outcome;
	},
	broadcast: () => {},
	listen: () => {},
};
