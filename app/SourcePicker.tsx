import { useEffect } from "react";
import { View } from "react-native";
import { KIND_VIEWS } from "@/components/scan/kindViews";
import { Pill } from "@/components/ui/buttons";
import { Camera, Images, ScanLine } from "@/components/ui/icons";
import { layout } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { t } from "@/config/i18n";
import { useGallery } from "@/hooks/useGallery";
import { Recognizer } from "@/services/recognition/recognizer";
import type { RouteProps } from "./routes";

export function SourcePicker({
	navigation,
	route,
}: RouteProps<"SourcePicker">) {
	const { kind } = route.params;
	const openGallery = useGallery(kind, navigation.goBack);
	useEffect(() => Recognizer.warmUp(kind), [kind]);
	return (
		<Sheet title={t(`purpose.${kind}`)} onDismiss={navigation.goBack}>
			<View style={layout.stack}>
				<Pill
					icon={Camera}
					label={t("action.camera")}
					onPress={() => navigation.replace("Capture", { kind })}
				/>
				<Pill
					fill="dark"
					icon={Images}
					label={t("action.gallery")}
					onPress={openGallery}
				/>
				{KIND_VIEWS[kind].readsLive && (
					<Pill
						fill="dark"
						icon={ScanLine}
						label={t("action.liveRead")}
						onPress={() => navigation.replace("LiveRead")}
					/>
				)}
				<Pill
					fill="quiet"
					label={t("action.cancel")}
					onPress={navigation.goBack}
				/>
			</View>
		</Sheet>
	);
}
