import { StackActions, useNavigation } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ScanKind } from "@/domain/scan";
import { useOnce } from "@/hooks/useOnce";
import type { ScanJob } from "@/hooks/useRunningScan";
import { storageCause } from "@/i18n/messages";
import { pickImage } from "@/services/images/pickImage";
import { notify } from "@/stores/feedback";

export type Routes = {
	Home: undefined;
	SourcePicker: { kind: ScanKind };
	Capture: { kind: ScanKind };
	LiveRead: undefined;
	Processing: ScanJob;
	Result: undefined;
	SavedList: undefined;
	SavedDetail: { id: string };
	Settings: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<
	Routes,
	Name
>;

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
