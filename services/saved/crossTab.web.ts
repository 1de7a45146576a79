import type { CrossTab } from "./types";

const channel = new BroadcastChannel("scans");

export const crossTab: CrossTab = {
	withLock: async (task) => navigator.locks.request("scans", task),
	broadcast: (id) => channel.postMessage(id),
	listen: (listener) =>
		channel.addEventListener("message", ({ data }) => listener(data)),
};
