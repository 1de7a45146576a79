import {
	getPendingResultAsync,
	type ImagePickerResult,
	launchImageLibraryAsync,
	requestMediaLibraryPermissionsAsync,
	UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import type { SourceImage } from "@/domain/images";
import { bestEffort } from "../bestEffort";
import type { Gallery } from "./types";

function sourceOf(result: ImagePickerResult): SourceImage | null {
	if (result.canceled) return null;
	const [{ uri, width, height, fileSize }] = result.assets;
	return { uri, width, height, bytes: fileSize ?? 0 };
}

export const gallery: Gallery = {
	async pick() {
		// The system picker hands over only the chosen photo, so a refusal does not stand in its way.
		await bestEffort(() => requestMediaLibraryPermissionsAsync());
		return sourceOf(
			await launchImageLibraryAsync({
				mediaTypes: ["images"],
				quality: 1,
				// iOS then converts formats such as RAW to one that the manipulator reads.
				preferredAssetRepresentationMode:
					UIImagePickerPreferredAssetRepresentationMode.Compatible,
			}),
		);
	},
	async interruptedPick() {
		const result = await getPendingResultAsync();
		return result && "canceled" in result ? sourceOf(result) : null;
	},
};
