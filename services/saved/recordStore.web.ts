import { clear, createStore, get, promisifyRequest } from "idb-keyval";
import type { RecordStore } from "./types";

const store = createStore("scans", "records");

function startingWith(prefix: string): IDBKeyRange {
	return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

async function idsIn(
	records: IDBObjectStore,
	prefix: string,
): Promise<string[]> {
	const keys = await promisifyRequest(records.getAllKeys(startingWith(prefix)));
	return keys.map((key) => String(key).slice(prefix.length));
}

function valuesIn(records: IDBObjectStore, prefix: string): Promise<string[]> {
	return promisifyRequest(records.getAll(startingWith(prefix)));
}

export const recordStore: RecordStore = {
	get: (key) => get(key, store),
	ids: (prefix) => store("readonly", (records) => idsIn(records, prefix)),
	values: (prefix) => store("readonly", (records) => valuesIn(records, prefix)),
	entries: (prefix) =>
		store("readonly", async (records) => {
			const [ids, values] = await Promise.all([
				idsIn(records, prefix),
				valuesIn(records, prefix),
			]);
			return new Map(ids.map((id, position) => [id, values[position]]));
		}),
	write: (writes) =>
		store("readwrite", (records) => {
			try {
				for (const [key, value] of writes) {
					if (value === null) records.delete(key);
					else records.put(value, key);
				}
			} catch (error) {
				records.transaction.abort();
				throw error;
			}
			return promisifyRequest(records.transaction);
		}),
	clear: () => clear(store),
};
