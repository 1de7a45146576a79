import { ArchiveError } from "@/domain/archive";
import { logError } from "../logger";
import { timeSlicer } from "../system/timeSlice";
import type { IncomingFile } from "./types";
import { loadZipLibrary } from "./zipLibrary";

/** Small enough that a phone inflates it within a frame or two. */
const CHUNK_BYTES = 64 * 1024;

export type ZipEntry = {
	name: string;
	/** Unpacked. No more than this is ever read. */
	size: number;
	encrypted: boolean;
	/** Null if it is damaged. */
	read(): Promise<Uint8Array<ArrayBuffer> | null>;
};

async function readPart(file: IncomingFile, offset: number, length: number) {
	// A damaged zip may point outside itself.
	if (offset < 0 || offset >= file.size) return new Uint8Array();
	try {
		return await file.read(offset, Math.min(length, file.size - offset));
	} catch (cause) {
		throw new ArchiveError("unreadableFile", { cause });
	}
}

async function whyUnlisted(file: IncomingFile, cause: unknown) {
	if (cause instanceof ArchiveError) return cause;
	const start = String.fromCharCode(...(await readPart(file, 0, 4)));
	const isZip = start === "PK\x03\x04";
	return new ArchiveError(isZip ? "cutShort" : "notAnExport", { cause });
}

/**
 * Visits the files in a zip's central directory, keeping none. zip.js reads them because fflate
 * can neither seek nor verify a checksum.
 */
export async function forEachEntry(
	file: IncomingFile,
	signal: AbortSignal,
	visit: (entry: ZipEntry) => Promise<void>,
): Promise<void> {
	const zip = await loadZipLibrary();
	zip.configure({ useWebWorkers: false, chunkSize: CHUNK_BYTES });
	const yieldIfDue = timeSlicer();
	const source = Object.assign(new zip.Reader(file), {
		size: file.size,
		async readUint8Array(offset: number, length: number) {
			await yieldIfDue();
			return readPart(file, offset, length);
		},
	});
	const entries = new zip.ZipReader(source, {
		checkCrc32: true,
		// Some writers' two headers for an entry disagree. The checksum decides.
		checkLocalDirectory: false,
		// The caller judges names, so that it can say what is wrong.
		filenameValidation: "tolerant",
	}).getEntriesGenerator();

	while (!signal.aborted) {
		await yieldIfDue();
		const { done, value: entry } = await entries.next().catch(async (error) => {
			throw await whyUnlisted(file, error);
		});
		if (done) return;
		if (entry.directory) continue;
		await visit({
			name: entry.filename,
			size: entry.uncompressedSize,
			encrypted: entry.encrypted,
			async read() {
				try {
					return await entry.getData(new zip.Uint8ArrayWriter());
				} catch (error) {
					if (error instanceof ArchiveError) throw error;
					logError("An entry of the archive is damaged", error);
					return null;
				}
			},
		});
	}
}
