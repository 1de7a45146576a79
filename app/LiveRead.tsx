import { useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { BoxOverlay } from "@/components/camera/BoxOverlay";
import { CameraStage } from "@/components/camera/CameraStage";
import { AppText } from "@/components/ui/AppText";
import { Pill } from "@/components/ui/buttons";
import { layout } from "@/components/ui/layout";
import { t } from "@/config/i18n";
import { accents } from "@/constants/theme";
import { boxesInPreview } from "@/domain/framing";
import { useCamera } from "@/hooks/useCamera";
import { useGallery } from "@/hooks/useGallery";
import { useLiveRead } from "@/hooks/useLiveRead";
import { useSideways } from "@/hooks/useSideways";
import { openDraft } from "@/stores/draft";
import type { RouteProps } from "./routes";

export function LiveRead({ navigation }: RouteProps<"LiveRead">) {
	const camera = useCamera();
	const { reading, keep } = useLiveRead(camera);
	const { height } = useWindowDimensions();
	const sideways = useSideways();
	const frozen = useRef(false);
	const openGallery = useGallery("text");
	const text = reading?.result.fullText;
	const mirrored = camera.abilities?.mirrored ?? false;
	const boxes = reading?.result.blocks.map(({ box }) => box) ?? [];

	function freeze(): void {
		if (!reading || frozen.current) return;
		frozen.current = true;
		keep();
		openDraft({ kind: "text", source: "live", ...reading });
		navigation.replace("Result");
	}

	return (
		<CameraStage
			camera={camera}
			purpose="live"
			title={t("action.liveRead")}
			onGallery={openGallery}
			overlay={(preview) => (
				<BoxOverlay
					boxes={
						reading
							? boxesInPreview(boxes, reading.image, preview, mirrored)
							: []
					}
					size={preview}
					color={accents.text}
				/>
			)}
			panel={
				<View style={sideways ? layout.row : layout.stack}>
					<ScrollView
						role="region"
						aria-label={t("camera.liveText")}
						tabIndex={0}
						style={[
							{ height: Math.min(120, height * 0.19) },
							sideways && layout.fill,
						]}
					>
						<AppText tone={text ? "text" : "muted"}>
							{text || t("camera.aim")}
						</AppText>
					</ScrollView>
					<Pill label={t("camera.freeze")} disabled={!text} onPress={freeze} />
				</View>
			}
		/>
	);
}
