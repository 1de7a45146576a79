import {
	launchImageLibraryAsync,
	requestMediaLibraryPermissionsAsync,
	UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { Platform } from "react-native";
import { bestEffort } from "../bestEffort";
import type { PickImage } from "./types";

const IOS_DISMISSAL_MS = 600;

/**
 * iOS's picker answers before it slides away, and reports nothing once it has. Until then UIKit
 * ignores a request to dismiss the sheet beneath it, which would stay on screen for good.
 */
async function pickerDismissal(): Promise<void> {
	if (Platform.OS === "ios")
		await new Promise((done) => setTimeout(done, IOS_DISMISSAL_MS));
}

export const pickImage: PickImage = async () => {
	// The system picker hands over only the chosen photo, so a refusal does not stand in its way.
	await bestEffort(requestMediaLibraryPermissionsAsync);
	const result = await launchImageLibraryAsync({
		mediaTypes: ["images"],
		quality: 1,
		// iOS then converts formats such as RAW to one that the manipulator reads.
		preferredAssetRepresentationMode:
			UIImagePickerPreferredAssetRepresentationMode.Compatible,
	}).finally(pickerDismissal);
	if (result.canceled) return null;
	const [{ uri, width, height, fileSize }] = result.assets;
	return { uri, width, height, bytes: fileSize ?? 0 };
};
