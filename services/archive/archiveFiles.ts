import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { bestEffort } from "../bestEffort";
import { SHARE_FOLDER, temporaryImages } from "../images/temporaryImages";
import { systemShare } from "../sharing/systemShare";
import type { ArchiveFiles } from "./types";

/** Android shares files from the cache only. The folder is emptied at the next launch. */
function cacheFile(name: string): File {
	const folder = new Directory(Paths.cache, SHARE_FOLDER);
	folder.create({ idempotent: true });
	return new File(folder, name);
}

export const archiveFiles: ArchiveFiles = {
	async create(name) {
		const file = cacheFile(name);
		file.create({ overwrite: true });
		const handle = file.open(FileMode.WriteOnly);
		return {
			write: async (bytes) => handle.writeBytes(bytes),
			close: async () => handle.close(),
			handOver: () => systemShare({ url: file.uri, type: "application/zip" }),
			async discard() {
				await bestEffort(() => handle.close());
				temporaryImages.release(file.uri);
			},
		};
	},
	async pick() {
		// Any type, as providers name a zip's in many ways. A copy, as theirs may not allow seeking.
		const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
		if (!assets) return null;
		const file = new File(assets[0].uri);
		const handle = file.open(FileMode.ReadOnly);
		return {
			size: handle.size ?? 0,
			async read(offset, length) {
				handle.offset = offset;
				return handle.readBytes(length);
			},
			close() {
				handle.close();
				temporaryImages.release(file.uri);
			},
		};
	},
	temporaryImage(jpeg) {
		const file = cacheFile(`${randomUUID()}.jpg`);
		file.write(jpeg);
		return file.uri;
	},
};
