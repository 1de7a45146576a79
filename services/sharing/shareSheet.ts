import { Directory, File, Paths } from "expo-file-system";
import { SHARE_FOLDER } from "../images/temporaryImages";
import { systemShare } from "./systemShare";
import type { ShareSheet } from "./types";

/** Android shares files from the cache only. */
async function cacheCopy(imageUri: string): Promise<string> {
	const folder = new Directory(Paths.cache, SHARE_FOLDER);
	folder.create({ idempotent: true });
	const copy = new File(folder, `scan-${Date.now()}.jpg`);
	await new File(imageUri).copy(copy, { overwrite: true });
	return copy.uri;
}

export const shareSheet: ShareSheet = async (message, imageUri) => {
	const image = imageUri
		? { url: await cacheCopy(imageUri), type: "image/jpeg" }
		: {};
	await systemShare({ message, ...image });
	return "offered";
};
