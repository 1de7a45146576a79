import {
	clear,
	createStore,
	delMany,
	get,
	keys,
	promisifyRequest,
	set,
} from "idb-keyval";
import { addressOf, blobAt } from "../images/temporaryImages.web";
import type { ImageFiles } from "./types";

// Bytes and not a Blob: Safari's private windows refuse Blobs, and a stored Blob ends with its record.
type StoredImage = { bytes: ArrayBuffer; writtenAt: number };

const store = createStore("scan-images", "images");

export const imageFiles: ImageFiles = {
	async put(name, sourceUri) {
		const image: StoredImage = {
			bytes: await blobAt(sourceUri).arrayBuffer(),
			writtenAt: Date.now(),
		};
		await set(name, image, store);
	},
	async open(name) {
		const image = await get<StoredImage>(name, store);
		return image
			? addressOf(new Blob([image.bytes], { type: "image/jpeg" }))
			: null;
	},
	has: (name) =>
		store(
			"readonly",
			async (images) => (await promisifyRequest(images.count(name))) > 0,
		),
	async read(name) {
		const image = await get<StoredImage>(name, store);
		return image ? new Uint8Array(image.bytes) : null;
	},
	remove: (names) => delMany(names, store),
	names: () => keys<string>(store),
	writtenAt: async (name) =>
		(await get<StoredImage>(name, store))?.writtenAt ?? Date.now(),
	clear: () => clear(store),
};
