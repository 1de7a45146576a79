import { Directory, File, Paths } from "expo-file-system";
import { bestEffort } from "../bestEffort";
import type { TemporaryImages } from "./types";

/** Copies handed to other apps, which may go on reading them after the share sheet closes. */
export const SHARE_FOLDER = "Shared";

const FOLDERS = [
	"Camera",
	"DocumentPicker",
	"ImageManipulator",
	"ImagePicker",
	SHARE_FOLDER,
];
const launchedAt = Date.now();

export const temporaryImages: TemporaryImages = {
	release(uri) {
		// The folder's name is compared, since iOS spells one path both with and without /private.
		if (FOLDERS.includes(uri.split("/").slice(-2)[0]))
			void bestEffort(() => new File(uri).delete());
	},
	sweep(before) {
		for (const name of FOLDERS) {
			const folder = new Directory(Paths.cache, name);
			const limit =
				name === SHARE_FOLDER ? Math.max(before, launchedAt) : before;
			for (const entry of folder.exists ? folder.list() : []) {
				if (entry instanceof File && (entry.lastModified ?? 0) < limit)
					entry.delete();
			}
		}
	},
};
