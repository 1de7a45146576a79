import { blobAt } from "../images/temporaryImages.web";
import type { ShareSheet } from "./types";

const FILE_NAME = "scan.jpg";

function download(imageUri: string): void {
	Object.assign(document.createElement("a"), {
		href: imageUri,
		download: FILE_NAME,
	}).click();
}

export const shareSheet: ShareSheet = async (text, imageUri) => {
	const image =
		imageUri &&
		new File([blobAt(imageUri)], FILE_NAME, {
			type: "image/jpeg",
		});
	const data = image ? { text, files: [image] } : { text };
	if (!navigator.share || navigator.canShare?.(data) === false) {
		if (imageUri) download(imageUri);
		return "unavailable";
	}
	await navigator.share(data).catch((error) => {
		if (error?.name !== "AbortError") throw error;
	});
	return "offered";
};
