import { sweepDownloads } from "../archive/downloads";
import { bestEffort } from "../bestEffort";
import { temporaryImages } from "../images/temporaryImages";
import { preferences } from "../preferences";
import { crossTab } from "./crossTab";
import { imageFiles } from "./imageFiles";
import { forgetParkedEdit, parkedEdit, parkedIds } from "./parkedEdits";
import { recordStore } from "./recordStore";
import { saveEdit } from "./repository";
import { ownerOf, removeImages, turnedOwners } from "./scanImages";
import { RECORD, readScan } from "./scanIndex";

const DAY_MS = 24 * 60 * 60 * 1000;
const SWEPT_AT = "sweptAt";

/** Stores the edits that were waiting when the app last closed. */
export async function saveParkedEdits(): Promise<void> {
	for (const id of parkedIds()) {
		const edit = parkedEdit(id);
		// One that does not parse may be a newer version's, and is left for it.
		if (!edit) continue;
		await saveEdit(edit.scan, edit.known);
		await forgetParkedEdit(id);
	}
}

/** Removes files over a day old that no record's key claims. If the store won't open, it throws first. */
export async function sweepFiles(now = Date.now()): Promise<void> {
	await recordStore.get(RECORD);
	temporaryImages.sweep(now - DAY_MS);
	await bestEffort(sweepDownloads);
	// Listing thousands of images stalls a phone, and a file takes a day to qualify anyway.
	if (Math.abs(now - (preferences().getNumber(SWEPT_AT) ?? 0)) < DAY_MS) return;
	await crossTab.withLock(async () => {
		const claimed = new Set(await recordStore.ids(RECORD));
		const names = await imageFiles.names();
		for (const name of names) {
			if (
				!claimed.has(ownerOf(name)) &&
				(await imageFiles.writtenAt(name)) < now - DAY_MS
			)
				await imageFiles.remove([name]);
		}
		// An interrupted replacement leaves a second image under a claimed id.
		for (const id of turnedOwners(names)) {
			const scan = await readScan(id);
			if (typeof scan !== "string") await removeImages(id, scan.imagePath);
		}
	});
	preferences().set(SWEPT_AT, now);
}
