import { randomUUID } from "node:crypto";
import { draftOf, withResult } from "@/domain/openScan";
import type { Scan, ScanKind } from "@/domain/scan";
import { editText } from "@/domain/text/edits";
import { saveDraft } from "@/services/saved/repository";
import { filesUnder, Paths } from "./fakes/fileSystem";
import { pickedPhoto } from "./fakes/picker";
import { FIXED_RESULTS } from "./standInRecognizer";

export const IMAGE_FOLDER = `${Paths.document}/scan-images`;
export const DAY_MS = 24 * 60 * 60 * 1000;

export const storedImages = () => filesUnder(IMAGE_FOLDER);

export function newDraft(kind: ScanKind = "text", title = "Sample") {
	return draftOf(
		{
			kind,
			source: "gallery",
			image: pickedPhoto(),
			result: FIXED_RESULTS[kind],
		},
		{ id: randomUUID(), title, now: new Date() },
	);
}

export function savedScan(kind?: ScanKind, title?: string): Promise<Scan> {
	const { scan, imageUri } = newDraft(kind, title);
	return saveDraft(scan, imageUri);
}

/** The next revision of a text scan. */
export function withText(scan: Scan, text: string): Scan {
	return {
		...withResult(scan, editText(scan.result, text)),
		updatedAt: new Date(Date.parse(scan.updatedAt) + 1).toISOString(),
	};
}
