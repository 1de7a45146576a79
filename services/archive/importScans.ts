import { strFromU8 } from "fflate";
import {
	ArchiveError,
	isNewerManifest,
	isPastLimit,
	roleOf,
} from "@/domain/archive";
import { logError } from "../logger";
import { type ImportOutcome, importScan } from "./importScan";
import type { IncomingFile, TransferOptions } from "./types";
import { forEachEntry, type ZipEntry } from "./zipDirectory";
import { buffered, readEntry } from "./zipReader";

export type Imported = {
	counts: Record<ImportOutcome, number>;
	/** The scans that were not reached, after a cancel or an error. */
	remaining: number;
	/** What stopped the import part way. */
	error?: unknown;
};

/** Finds each scan's entries by their stem, so that a wrong file is refused before anything is stored. */
async function survey(file: IncomingFile, signal: AbortSignal) {
	const records = new Map<string, ZipEntry>();
	const images = new Map<string, ZipEntry>();
	const manifests: ZipEntry[] = [];
	let tooLarge = false;
	let unpacked = 0;
	await forEachEntry(file, signal, (entry) => {
		const { role, stem } = roleOf(entry.name);
		if (role === "unsafe") throw new ArchiveError("unsafeName");
		if (entry.encrypted && role !== "other")
			throw new ArchiveError("encrypted");
		unpacked += entry.size;
		tooLarge ||= isPastLimit(role, {
			entry: entry.size,
			unpacked,
			zip: file.size,
		});
		if (role === "manifest") manifests.push(entry);
		if (role === "record") records.set(stem, entry);
		if (role === "image") images.set(stem, entry);
	});
	if (signal.aborted) return null;
	if (manifests.length + records.size === 0)
		throw new ArchiveError("notAnExport");
	if (tooLarge) throw new ArchiveError("tooLarge");
	for (const entry of manifests) {
		const manifest = await readEntry(file, entry);
		if (manifest && isNewerManifest(strFromU8(manifest)))
			throw new ArchiveError("newer");
	}
	return { records, images };
}

/** Throws an ArchiveError, having stored nothing, if the file is refused. Null if cancelled before the first scan. */
export async function importScans(
	picked: IncomingFile,
	{ signal, onProgress }: TransferOptions,
): Promise<Imported | null> {
	const file = buffered(picked);
	const entries = await survey(file, signal);
	if (!entries) return null;
	const total = entries.records.size;
	const counts = { added: 0, keptBoth: 0, skipped: 0, damaged: 0, newer: 0 };
	let done = 0;
	try {
		for (const [stem, record] of entries.records) {
			onProgress({ done, total });
			if (signal.aborted) break;
			const image = entries.images.get(stem);
			const readImage = async () => (image ? readEntry(file, image) : null);
			counts[await importScan(await readEntry(file, record), readImage)]++;
			done++;
		}
		return { counts, remaining: total - done };
	} catch (error) {
		logError("An import stopped part way", error);
		return { counts, remaining: total - done, error };
	}
}
