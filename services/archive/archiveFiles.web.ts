import { getDocumentAsync } from "expo-document-picker";
import { addressOf } from "../images/temporaryImages.web";
import { createDownload } from "./downloads.web";
import type { ArchiveFiles } from "./types";

export const archiveFiles: ArchiveFiles = {
	create: createDownload,
	async pick() {
		const { assets } = await getDocumentAsync({ base64: false });
		const { file, uri = "" } = assets?.[0] ?? {};
		if (!file) return null;
		return {
			size: file.size,
			read: async (offset, length) =>
				new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
			close: () => URL.revokeObjectURL(uri),
		};
	},
	temporaryImage: (jpeg) => addressOf(new Blob([jpeg], { type: "image/jpeg" })),
};
