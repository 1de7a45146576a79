import type { TemporaryImages } from "./types";

// A blob is handed to a worker at no cost, where fetching its address would copy it.
const blobs = new Map<string, Blob>();

export function addressOf(blob: Blob): string {
	const uri = URL.createObjectURL(blob);
	blobs.set(uri, blob);
	return uri;
}

export function blobAt(uri: string): Blob {
	const blob = blobs.get(uri);
	if (!blob) throw new Error("The image was released");
	return blob;
}

export const temporaryImages: TemporaryImages = {
	release(uri) {
		blobs.delete(uri);
		URL.revokeObjectURL(uri);
	},
	// They are object URLs, which end with the page.
	sweep: () => {},
};
