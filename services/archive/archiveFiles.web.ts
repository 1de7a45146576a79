import { getDocumentAsync } from "expo-document-picker";
import { addressOf } from "../images/temporaryImages.web";
import { createDownload } from "./downloads.web";
import type { ArchiveFiles, IncomingFile } from "./types";

const READ_AHEAD_BYTES = 2 ** 20;

/** Each read is a round trip to another process, and the next one nearly always follows on. */
function readingAhead(file: Blob): IncomingFile["read"] {
	let held = { start: 0, bytes: new Uint8Array() };
	return async (offset, length) => {
		const end = offset + length;
		if (offset < held.start || end > held.start + held.bytes.length) {
			const part = file.slice(offset, end + READ_AHEAD_BYTES);
			held = { start: offset, bytes: new Uint8Array(await part.arrayBuffer()) };
		}
		return held.bytes.slice(offset - held.start, end - held.start);
	};
}

export const archiveFiles: ArchiveFiles = {
	create: createDownload,
	async pick() {
		const { assets } = await getDocumentAsync({ base64: false });
		const { file, uri = "" } = assets?.[0] ?? {};
		if (!file) return null;
		return {
			size: file.size,
			read: readingAhead(file),
			close: () => URL.revokeObjectURL(uri),
		};
	},
	temporaryImage: (jpeg) => addressOf(new Blob([jpeg], { type: "image/jpeg" })),
};
