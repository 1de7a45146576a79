import { Image } from "react-native";
import type { Picture } from "@/domain/images";

export function measure(uri: string): Promise<Picture> {
	return new Promise((resolve, reject) =>
		Image.getSize(
			uri,
			(width, height) => resolve({ uri, width, height }),
			reject,
		),
	);
}
