import { parseScan } from "./migrations";
import { FORMAT_VERSION, type Scan } from "./scan";

/** Why a stored record can't be opened. Either way it is kept as it is. */
export type RecordProblem = "damaged" | "newer";

export function parseJson(stored: string): unknown {
	try {
		return JSON.parse(stored);
	} catch {
		return undefined;
	}
}

export function readRecord(id: string, stored: string): Scan | RecordProblem {
	const record = parseJson(stored) as { version?: unknown } | null | undefined;
	if (typeof record?.version === "number" && record.version > FORMAT_VERSION)
		return "newer";
	const scan = parseScan(record);
	return scan?.id === id ? scan : "damaged";
}
