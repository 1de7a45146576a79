import { StackActions, useNavigation } from "@react-navigation/native";
import type { ScanKind } from "@/domain/scan";
import { storageCause } from "@/i18n/messages";
import { pickImage } from "@/services/images/pickImage";
import { notify } from "@/stores/feedback";
import { useOnce } from "./useOnce";
import type { ScanJob } from "./useRunningScan";

/** Picks a photo and replaces the current screen with its Processing. */
export function useGallery(kind: ScanKind, onCancel?: () => void): () => void {
	const navigation = useNavigation();
	return useOnce(async () => {
		const image = await pickImage(kind).catch((error) =>
			notify(storageCause(error)),
		);
		if (!image) return onCancel?.();
		navigation.dispatch(
			StackActions.replace("Processing", {
				kind,
				source: "gallery",
				image,
			} satisfies ScanJob),
		);
	});
}
