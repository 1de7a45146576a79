import { StackActions, useNavigation } from "@react-navigation/native";
import { t } from "@/config/i18n";
import type { Scan } from "@/domain/scan";
import { useGallery } from "@/hooks/useGallery";
import { Chip } from "../ui/buttons";
import { Plus } from "../ui/icons";

/** Goes straight to the scanner and source that made this scan. */
export function ScanAnother({ scan: { kind, source } }: { scan: Scan }) {
	const { dispatch } = useNavigation();
	const open = {
		gallery: useGallery(kind),
		camera: () => dispatch(StackActions.replace("Capture", { kind })),
		live: () => dispatch(StackActions.replace("LiveRead")),
	};
	return (
		<Chip icon={Plus} label={t("result.scanAnother")} onPress={open[source]} />
	);
}
