// fflate streams a zip only from its start, guessing where entries end. The central directory
// gives their exact places and checksums, and lets a wrong file be refused without unpacking it.
// The offsets below are those of PKWARE's ZIP format.
import { strFromU8 } from "fflate";
import { ArchiveError } from "@/domain/archive";
import type { IncomingFile } from "./types";

export type ZipEntry = {
	name: string;
	encrypted: boolean;
	method: number;
	crc: number;
	/** Unpacked. */
	size: number;
	packedSize: number;
	headerOffset: number;
};

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const ZIP64_END = { signature: 0x06064b50, length: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const END = { signature: 0x06054b50, length: 22 };
const LONGEST_COMMENT = 0xffff;
const ZIP64_FIELD = 1;
/** Stands for a value that is in the Zip64 field. */
const IN_ZIP64 = 0xffffffff;

function fieldsOf(bytes: Uint8Array) {
	const u16 = (at: number) => bytes[at] | (bytes[at + 1] << 8);
	const u32 = (at: number) => u16(at) + u16(at + 2) * 2 ** 16;
	return { u16, u32, u64: (at: number) => u32(at) + u32(at + 4) * 2 ** 32 };
}

/** Null if no such record lies there. */
async function recordAt(
	file: IncomingFile,
	offset: number,
	{ signature, length }: typeof END,
) {
	if (offset < 0 || offset + length > file.size) return null;
	const fields = fieldsOf(await file.read(offset, length));
	return fields.u32(0) === signature ? fields : null;
}

async function findDirectory(file: IncomingFile) {
	const tailStart = Math.max(0, file.size - END.length - LONGEST_COMMENT);
	const tail = await file.read(tailStart, file.size - tailStart);
	const { u32 } = fieldsOf(tail);
	let at = tail.length - END.length;
	while (at >= 0 && u32(at) !== END.signature) at--;
	if (at < 0) {
		const isZip = await recordAt(file, 0, LOCAL_HEADER);
		throw new ArchiveError(isZip ? "cutShort" : "notAnExport");
	}
	const end = tailStart + at;
	const locator = await recordAt(
		file,
		end - ZIP64_LOCATOR.length,
		ZIP64_LOCATOR,
	);
	// Counted back from its end, since the stated start may have wrapped round at 4 GB.
	if (!locator) return { start: end - u32(at + 12), end, wraps: end > 2 ** 32 };
	const end64 = locator.u64(8);
	const zip64 = await recordAt(file, end64, ZIP64_END);
	if (!zip64) throw new ArchiveError("cutShort");
	return { start: end64 - zip64.u64(40), end: end64, wraps: false };
}

function takeZip64Values(entry: ZipEntry, extra: Uint8Array): void {
	const { u16, u64 } = fieldsOf(extra);
	let at = 0;
	while (at < extra.length && u16(at) !== ZIP64_FIELD) at += 4 + u16(at + 2);
	for (const key of ["size", "packedSize", "headerOffset"] as const) {
		if (entry[key] !== IN_ZIP64 || at >= extra.length) continue;
		entry[key] = u64(at + 4);
		at += 8;
	}
}

export async function forEachEntry(
	file: IncomingFile,
	signal: AbortSignal,
	visit: (entry: ZipEntry) => void,
): Promise<void> {
	const { start, end, wraps } = await findDirectory(file);
	let lastOffset = 0;
	for (let at = start; at < end && !signal.aborted; ) {
		const header = await recordAt(file, at, DIRECTORY_HEADER);
		if (!header) throw new ArchiveError("cutShort");
		const { u16, u32 } = header;
		const [nameLength, extraLength, commentLength] = [28, 30, 32].map(u16);
		at += DIRECTORY_HEADER.length;
		const rest = await file.read(at, nameLength + extraLength);
		at += nameLength + extraLength + commentLength;
		const entry: ZipEntry = {
			// As Latin-1: an export's own names are ASCII, and a wrapping folder's is never shown.
			name: strFromU8(rest.subarray(0, nameLength), true),
			encrypted: (u16(8) & 1) === 1,
			method: u16(10),
			crc: u32(16),
			packedSize: u32(20),
			size: u32(24),
			headerOffset: u32(42),
		};
		takeZip64Values(entry, rest.subarray(nameLength));
		// Some versions of Finder write no Zip64, and let offsets wrap round.
		while (wraps && entry.headerOffset < lastOffset)
			entry.headerOffset += 2 ** 32;
		lastOffset = Math.min(entry.headerOffset, file.size);
		visit(entry);
	}
}

/** Where the entry's packed bytes start. Null if they are not in the file. */
export async function dataOffsetOf(
	file: IncomingFile,
	{ headerOffset, packedSize }: ZipEntry,
): Promise<number | null> {
	const header = await recordAt(file, headerOffset, LOCAL_HEADER);
	if (!header) return null;
	const offset =
		headerOffset + LOCAL_HEADER.length + header.u16(26) + header.u16(28);
	return offset + packedSize <= file.size ? offset : null;
}
