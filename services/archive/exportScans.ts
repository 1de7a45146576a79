import {
	archiveName,
	MANIFEST_NAME,
	manifestOf,
	stemOf,
} from "@/domain/archive";
import { readRecord } from "@/domain/records";
import { crossTab } from "../saved/crossTab";
import { imageFiles } from "../saved/imageFiles";
import { recordStore } from "../saved/recordStore";
import { imageNames } from "../saved/scanImages";
import { RECORD } from "../saved/scanIndex";
import { archiveFiles } from "./archiveFiles";
import type { OutgoingFile, TransferOptions } from "./types";
import { createZipWriter } from "./zipWriter";

type ScanFiles = {
	stem: string;
	record: string;
	image: Uint8Array | null;
	/** Null if this version can't read the record. */
	text: string | null;
};

export type Exported = {
	name: string;
	file: OutgoingFile;
	scans: number;
	/** How many of them are damaged or newer, and went in as they are. */
	unreadable: number;
};

/** Null if the scan has been deleted. */
async function filesOf(id: string): Promise<ScanFiles | null> {
	const stored = await recordStore.get(RECORD + id);
	if (stored === undefined) return null;
	const scan = readRecord(id, stored);
	if (typeof scan === "string") {
		const [first, second] = imageNames(id);
		const image =
			(await imageFiles.read(first)) ?? (await imageFiles.read(second));
		return { stem: stemOf(id), record: String(stored), image, text: null };
	}
	const stem = stemOf(id, scan.createdAt);
	const image = scan.imagePath ? await imageFiles.read(scan.imagePath) : null;
	const record = JSON.stringify({ ...scan, imagePath: image && `${stem}.jpg` });
	return { stem, record, image, text: scan.shareText };
}

/** Writes a zip, one scan at a time. Null if it was cancelled. Only a whole zip is left behind. */
export async function exportScans(
	ids: string[],
	{ signal, onProgress }: TransferOptions,
): Promise<Exported | null> {
	const now = new Date();
	const name = archiveName(now);
	const file = await archiveFiles.create(name);
	const exported: Exported = { name, file, scans: 0, unreadable: 0 };
	let whole = false;
	try {
		const zip = createZipWriter(file);
		await zip.add(MANIFEST_NAME, manifestOf(now));
		for (const [done, id] of ids.entries()) {
			onProgress({ done, total: ids.length });
			if (signal.aborted) return null;
			const files = await crossTab.withLock(() => filesOf(id));
			if (!files) continue;
			const { stem, record, image, text } = files;
			await zip.add(`${stem}.json`, record);
			if (image) await zip.add(`${stem}.jpg`, image);
			if (text === null) exported.unreadable++;
			else await zip.add(`${stem}.txt`, text);
			exported.scans++;
		}
		await zip.finish();
		await file.close();
		whole = !signal.aborted;
		return whole ? exported : null;
	} finally {
		if (!whole) await file.discard();
	}
}
