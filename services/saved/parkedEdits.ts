import { z } from "zod";
import { parseScan } from "@/domain/migrations";
import { parseJson } from "@/domain/records";
import type { Scan } from "@/domain/scan";
import { bestEffort } from "../bestEffort";
import { preferences } from "../preferences";
import { WRITES_AT_ONCE } from "./writesAtOnce";

// A closing tab can't wait for IndexedDB, so an unsaved edit is first parked where writes are immediate.
// Phones park nothing, but still take in what version 1.0 left.
const PARKED = "parked:";

const parkedSchema = z.object({
	scan: z.unknown(),
	known: z.array(z.string()),
});

export type ParkedEdit = { scan: Scan; known: string[] };

export function parkEdit(edit: ParkedEdit): void {
	if (WRITES_AT_ONCE) return;
	void bestEffort(() =>
		preferences().set(PARKED + edit.scan.id, JSON.stringify(edit)),
	);
}

export function parkedEdit(id: string): ParkedEdit | undefined {
	const { data } = parkedSchema.safeParse(
		parseJson(preferences().getString(PARKED + id) ?? ""),
	);
	const scan = parseScan(data?.scan);
	return data && scan && { scan, known: data.known };
}

export function forgetParkedEdit(id: string): Promise<void> {
	return bestEffort(() => preferences().remove(PARKED + id));
}

export function parkedIds(): string[] {
	return preferences()
		.getAllKeys()
		.filter((key) => key.startsWith(PARKED))
		.map((key) => key.slice(PARKED.length));
}
