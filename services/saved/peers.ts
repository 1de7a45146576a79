import type { Peers } from "./types";

let queue: Promise<unknown> = Promise.resolve();

// A phone runs one copy of the app, so there is nobody to tell.
export const peers: Peers = {
	exclusively(task) {
		const outcome = queue.then(task);
		queue = outcome.catch(() => {});
		return outcome;
	},
	tell: () => {},
	listen: () => {},
};
