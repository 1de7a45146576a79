import type { TemporaryImages } from "./types";

export const temporaryImages: TemporaryImages = {
	release: (uri) => URL.revokeObjectURL(uri),
	// They are object URLs, which end with the page.
	sweep: () => {},
};
