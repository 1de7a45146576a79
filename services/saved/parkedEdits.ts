import { z } from "zod";
import { parseJson } from "@/domain/records";
import { type Scan, scanSchema } from "@/domain/scan";
import { bestEffort } from "../bestEffort";
import { preferences } from "../preferences";

// A closing tab can't wait for IndexedDB, so an unsaved edit is first parked where writes are immediate.
const PARKED = "parked:";

const parkedSchema = z.object({ scan: scanSchema, known: z.array(z.string()) });

export type ParkedEdit = { scan: Scan; known: string[] };

export function parkEdit(edit: ParkedEdit): void {
	void bestEffort(() =>
		preferences().set(PARKED + edit.scan.id, JSON.stringify(edit)),
	);
}

export function parkedEdit(id: string): ParkedEdit | undefined {
	return parkedSchema.safeParse(
		parseJson(preferences().getString(PARKED + id) ?? ""),
	).data;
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
