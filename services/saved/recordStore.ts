import { createMMKV, type MMKV } from "react-native-mmkv";
import type { RecordStore } from "./types";

let opened: MMKV | undefined;

function store(): MMKV {
	// By default MMKV throws away the whole file when its checksum is off.
	opened ??= createMMKV({ id: "scans", recoveryStrategy: "recover-on-error" });
	return opened;
}

function ids(prefix: string): string[] {
	return store()
		.getAllKeys()
		.filter((key) => key.startsWith(prefix))
		.map((key) => key.slice(prefix.length));
}

export const recordStore: RecordStore = {
	get: async (key) => store().getString(key),
	ids: async (prefix) => ids(prefix),
	values: async (prefix) =>
		ids(prefix).map((id) => store().getString(prefix + id) ?? ""),
	entries: async (prefix) =>
		new Map(
			ids(prefix).map((id) => [id, store().getString(prefix + id) ?? ""]),
		),
	async write(writes) {
		for (const [key, value] of writes) {
			if (value !== null) store().set(key, value);
			// `remove` answers false both for a key that was never there and when the disk is full.
			else if (!store().remove(key) && store().contains(key))
				throw new Error("The key was not removed");
		}
	},
	async clear() {
		store().clearAll();
		store().trim();
	},
};
