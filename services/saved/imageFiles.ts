import { Directory, File, Paths } from "expo-file-system";
import type { ImageFiles } from "./types";

const folder = () => new Directory(Paths.document, "scan-images");
const fileNamed = (name: string) => new File(folder(), name);

export const imageFiles: ImageFiles = {
	async put(name, sourceUri) {
		folder().create({ idempotent: true });
		await new File(sourceUri).copy(fileNamed(name), { overwrite: true });
	},
	async open(name) {
		const file = fileNamed(name);
		return file.exists ? file.uri : null;
	},
	has: async (name) => fileNamed(name).exists,
	async read(name) {
		const file = fileNamed(name);
		return file.exists ? file.bytes() : null;
	},
	async remove(names) {
		for (const file of names.map(fileNamed)) if (file.exists) file.delete();
	},
	names: async () =>
		folder().exists
			? folder()
					.list()
					.map(({ name }) => name)
			: [],
	writtenAt: async (name) => fileNamed(name).lastModified ?? Date.now(),
	async clear() {
		if (folder().exists) folder().delete();
	},
};
