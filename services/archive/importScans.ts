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
import { forEachEntry, type ZipEntry } from "./zipReader";

export type Imported = {
	counts: Record<ImportOutcome, number>;
	/** The scans that were not reached, after a cancel or an error. */
	remaining: number;
	/** What stopped the import part way. */
	error?: unknown;
};

/** Goes through the zip's directory alone, so that a wrong file is refused before anything is stored. */
async function survey(file: IncomingFile, signal: AbortSignal) {
	const stems = { record: new Set<string>(), image: new Set<string>() };
	let hasManifest = false;
	let tooLarge = false;
	let unpacked = 0;
	await forEachEntry(file, signal, async ({ name, size, encrypted, read }) => {
		const { role, stem } = roleOf(name);
		if (role === "unsafe") throw new ArchiveError("unsafeName");
		if (encrypted && role !== "other") throw new ArchiveError("encrypted");
		unpacked += size;
		tooLarge ||= isPastLimit(role, { entry: size, unpacked, zip: file.size });
		if (stem !== undefined) stems[role].add(stem);
		if (role !== "manifest") return;
		hasManifest = true;
		const manifest = tooLarge ? null : await read();
		if (manifest && isNewerManifest(strFromU8(manifest)))
			throw new ArchiveError("newer");
	});
	if (signal.aborted) return null;
	if (!hasManifest && stems.record.size === 0)
		throw new ArchiveError("notAnExport");
	if (tooLarge) throw new ArchiveError("tooLarge");
	return stems;
}

/** Throws an ArchiveError, having stored nothing, if the file is refused. Null if cancelled before the first scan. */
export async function importScans(
	file: IncomingFile,
	{ signal, onProgress }: TransferOptions,
): Promise<Imported | null> {
	const stems = await survey(file, signal);
	if (!stems) return null;
	const { record: remaining, image: withImage } = stems;
	const total = remaining.size;
	const counts = { added: 0, keptBoth: 0, skipped: 0, damaged: 0, newer: 0 };
	// A zip made by another program may list a scan's files far apart.
	const unpaired = new Map<string, { record?: ZipEntry; image?: ZipEntry }>();
	onProgress({ done: 0, total });
	try {
		await forEachEntry(file, signal, async (entry) => {
			const { role, stem } = roleOf(entry.name);
			if (stem === undefined || !remaining.has(stem)) return;
			const pair = unpaired.get(stem) ?? {};
			pair[role] = entry;
			unpaired.set(stem, pair);
			if (!pair.record || (withImage.has(stem) && !pair.image)) return;
			unpaired.delete(stem);
			counts[await importScan(pair.record, pair.image)]++;
			remaining.delete(stem);
			onProgress({ done: total - remaining.size, total });
		});
		return { counts, remaining: remaining.size };
	} catch (error) {
		logError("An import stopped part way", error);
		return { counts, remaining: remaining.size, error };
	}
}
