import { Inflate, ZipPassThrough } from "fflate";
import { ArchiveError } from "@/domain/archive";
import { logError } from "../logger";
import { timeSlicer } from "../system/timeSlice";
import type { IncomingFile } from "./types";
import { dataOffsetOf, type ZipEntry } from "./zipDirectory";

/** Small enough that a phone inflates it within a frame. */
const CHUNK_BYTES = 32 * 1024;
const READ_AHEAD_BYTES = 512 * 1024;
const STORED = 0;

/** The file with reads that free the screen, and look ahead: in a browser each is a round trip to another process. */
export function buffered(file: IncomingFile): IncomingFile {
	const yieldIfDue = timeSlicer();
	let start = 0;
	let held: Uint8Array = new Uint8Array();
	return {
		...file,
		async read(offset, length) {
			await yieldIfDue();
			if (offset < start || offset + length > start + held.length) {
				held = await file
					.read(offset, length + READ_AHEAD_BYTES)
					.catch((cause) => {
						throw new ArchiveError("unreadableFile", { cause });
					});
				start = offset;
			}
			return held.subarray(offset - start, offset - start + length);
		},
	};
}

/** Null if the entry is damaged. It never unpacks past its stated size, which the caller has checked. */
export async function readEntry(
	file: IncomingFile,
	entry: ZipEntry,
): Promise<Uint8Array<ArrayBuffer> | null> {
	const start = await dataOffsetOf(file, entry);
	if (start === null) return null;
	const bytes = new Uint8Array(entry.size);
	// fflate offers its CRC-32 only through this class.
	const checksum = new ZipPassThrough("");
	checksum.ondata = () => {};
	function take(chunk: Uint8Array): void {
		// Throws if the chunk runs past the end.
		bytes.set(chunk, checksum.size);
		checksum.push(chunk);
	}
	const decoder = entry.method === STORED ? { push: take } : new Inflate(take);
	for (let at = 0; at < entry.packedSize; at += CHUNK_BYTES) {
		const left = entry.packedSize - at;
		const chunk = await file.read(start + at, Math.min(left, CHUNK_BYTES));
		try {
			decoder.push(chunk, left <= CHUNK_BYTES);
		} catch (error) {
			logError("An entry of the archive is damaged", error);
			return null;
		}
	}
	checksum.push(new Uint8Array(), true);
	const whole =
		checksum.size === entry.size && checksum.crc >>> 0 === entry.crc;
	return whole ? bytes : null;
}
