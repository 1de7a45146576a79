import type { SourceImage } from "@/domain/images";
import type { Gallery } from "./types";

// expo-image-picker goes by a file's name in a browser, and so turns down misnamed images.
function chooseFile(): Promise<File | undefined> {
	const input = Object.assign(document.createElement("input"), {
		type: "file",
		accept: "image/*",
		hidden: true,
	});
	document.body.append(input);
	return new Promise<File | undefined>((resolve) => {
		input.onchange = input.oncancel = () => resolve(input.files?.[0]);
		input.click();
	}).finally(() => input.remove());
}

/** An image element reads the size from the header, and leaves it at 0 for anything else. */
function sourceOf(file: File): Promise<SourceImage> {
	const uri = URL.createObjectURL(file.slice());
	const image = new Image();
	return new Promise((resolve) => {
		image.onload = image.onerror = () =>
			resolve({
				uri,
				width: image.naturalWidth,
				height: image.naturalHeight,
				bytes: file.size,
			});
		image.src = uri;
	});
}

export const gallery: Gallery = {
	async pick() {
		const file = await chooseFile();
		return file ? sourceOf(file) : null;
	},
	interruptedPick: async () => null,
};
