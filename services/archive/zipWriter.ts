import { strToU8, Zip, ZipPassThrough } from "fflate";
import { timeSlicer } from "../system/timeSlice";
import type { OutgoingFile } from "./types";

/** Small enough that a phone checksums it within a frame. */
const CHUNK_BYTES = 64 * 1024;

/** Unasked, fflate sets this bit in the local header but not in the directory, which strict readers refuse. */
const HAS_DATA_DESCRIPTOR: object = { flag: 4 };

export type ZipWriter = {
	add(name: string, content: Uint8Array | string): Promise<void>;
	finish(): Promise<void>;
};

/** Entries are stored uncompressed, since nearly all their bytes are JPEG. */
export function createZipWriter(file: Pick<OutgoingFile, "write">): ZipWriter {
	const yieldIfDue = timeSlicer();
	const unwritten: Uint8Array<ArrayBuffer>[] = [];
	const zip = new Zip((error, bytes) => {
		if (error) throw error;
		unwritten.push(bytes);
	});
	async function drain(): Promise<void> {
		for (const bytes of unwritten.splice(0))
			if (bytes.length > 0) await file.write(bytes);
		await yieldIfDue();
	}
	return {
		async add(name, content) {
			const bytes = typeof content === "string" ? strToU8(content) : content;
			const entry = Object.assign(
				new ZipPassThrough(name),
				HAS_DATA_DESCRIPTOR,
			);
			zip.add(entry);
			let at = 0;
			do {
				const chunk = bytes.subarray(at, at + CHUNK_BYTES);
				at += CHUNK_BYTES;
				entry.push(chunk, at >= bytes.length);
				await drain();
			} while (at < bytes.length);
		},
		async finish() {
			zip.end();
			await drain();
		},
	};
}
