import type { Peers } from "./types";

const channel = new BroadcastChannel("scans");

export const peers: Peers = {
	exclusively: async (task) => navigator.locks.request("scans", task),
	tell: (id) => channel.postMessage(id),
	listen: (listener) =>
		channel.addEventListener("message", ({ data }) => listener(data)),
};
