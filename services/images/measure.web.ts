import type { Picture } from "@/domain/images";

/** Reads only the header. react-native-web's `getSize` decodes the image, and the browser keeps the pixels. */
export function measure(uri: string): Promise<Picture> {
	const image = new Image();
	return new Promise((resolve, reject) => {
		image.onload = () =>
			resolve({ uri, width: image.naturalWidth, height: image.naturalHeight });
		image.onerror = () => reject(new Error("The file is not an image"));
		image.src = uri;
	});
}
