import type { SourceImage } from "@/domain/images";
import { measure } from "./measure";
import { addressOf } from "./temporaryImages.web";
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

async function sourceOf(file: File): Promise<SourceImage> {
	const uri = addressOf(file.slice());
	const picture = await measure(uri).catch(() => ({
		uri,
		width: 0,
		height: 0,
	}));
	return { ...picture, bytes: file.size };
}

export const gallery: Gallery = {
	async pick() {
		const file = await chooseFile();
		return file ? sourceOf(file) : null;
	},
	interruptedPick: async () => null,
};
