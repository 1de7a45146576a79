import { step } from "./faults";

type Values = Map<string, string | number | boolean>;

const instances = new Map<string, Values>();

export function valuesIn(id: string): Values {
	if (!instances.has(id)) instances.set(id, new Map());
	return instances.get(id);
}

export function resetMmkv(): void {
	for (const values of instances.values()) values.clear();
}

export function createMMKV({ id }: { id: string }) {
	const values = valuesIn(id);
	const typed = (type: string) => (key: string) =>
		typeof values.get(key) === type ? values.get(key) : undefined;
	return {
		getString: typed("string"),
		getNumber: typed("number"),
		getBoolean: typed("boolean"),
		contains: (key: string) => values.has(key),
		getAllKeys: () => [...values.keys()],
		set(key: string, value: string | number | boolean) {
			step(`set ${id} ${key}`);
			values.set(key, value);
		},
		// The real one reports a failure only by answering false.
		remove(key: string) {
			try {
				step(`remove ${id} ${key}`);
			} catch {
				return false;
			}
			return values.delete(key);
		},
		clearAll() {
			step(`clear ${id}`);
			values.clear();
		},
		trim() {},
	};
}
