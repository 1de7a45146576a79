import { StackActions, useNavigation } from "@react-navigation/native";
import { reasonOf } from "@/domain/failure";
import type { ScanKind } from "@/domain/scan";
import { failureMessage } from "@/i18n/messages";
import { pickImage } from "@/services/images/gallery";
import { temporaryImages } from "@/services/images/temporaryImages";
import { logError } from "@/services/logger";
import { notify } from "@/stores/feedback";
import { useOnce } from "./useOnce";
import type { ScanJob } from "./useRunningScan";

/** Picks a photo and replaces the current screen with its Processing. */
export function useGallery(kind: ScanKind, onCancel?: () => void): () => void {
	const navigation = useNavigation();
	return useOnce(async () => {
		try {
			const image = await pickImage();
			if (!navigation.isFocused())
				return image && temporaryImages.release(image.uri);
			if (!image) return onCancel?.();
			const job: ScanJob = { kind, source: "gallery", image };
			navigation.dispatch(StackActions.replace("Processing", job));
		} catch (error) {
			logError("pick a photo", error);
			notify(failureMessage(reasonOf(error, "pickerFailed")));
			// On iOS the notice would lie under a sheet.
			if (navigation.isFocused()) onCancel?.();
		}
	});
}
