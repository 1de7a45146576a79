import type { Size } from "@/domain/geometry";
import { MAX_MEGABYTES } from "@/domain/images";
import { formatOf, withHeicDecoder } from "./heic.web";
import { measure } from "./measure";
import { addressOf } from "./temporaryImages.web";
import type { PickImage } from "./types";

// expo-image-picker goes by a file's name in a browser, and so turns down misnamed images.
function chooseFile(): Promise<File | undefined> {
	const input = Object.assign(document.createElement("input"), {
		type: "file",
		accept: "image/*,.heic,.heif",
		hidden: true,
	});
	document.body.append(input);
	return new Promise<File | undefined>((resolve) => {
		input.onchange = input.oncancel = () => resolve(input.files?.[0]);
		input.click();
	}).finally(() => input.remove());
}

const UNMEASURED = { width: 0, height: 0 };

async function sizeOf(file: File, uri: string): Promise<Size> {
	if (file.size > MAX_MEGABYTES * 1e6) return UNMEASURED;
	return (await formatOf(file)) === "heic"
		? withHeicDecoder((heic) => heic.measure(file))
		: measure(uri);
}

export const pickImage: PickImage = async () => {
	const file = await chooseFile();
	if (!file) return null;
	const uri = addressOf(file.slice());
	// Decoding will fail too, and reports why.
	const size = await sizeOf(file, uri).catch(() => UNMEASURED);
	return { ...size, uri, bytes: file.size };
};
