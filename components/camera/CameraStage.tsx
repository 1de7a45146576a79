import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Dimensions, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { t } from "@/config/i18n";
import { palette, space } from "@/constants/theme";
import type { Size } from "@/domain/geometry";
import type { CameraSession } from "@/hooks/useCamera";
import { Viewfinder } from "@/services/camera/Viewfinder";
import { RoundAction } from "../ui/buttons";
import { ArrowLeft, SwitchCamera, Zap, ZapOff } from "../ui/icons";
import { layout } from "../ui/layout";
import { CameraUnavailable } from "./CameraUnavailable";

type CameraStageProps = {
	camera: CameraSession;
	purpose: "photo" | "live";
	title: string;
	onGallery(): void;
	/** Drawn over the preview. */
	overlay(preview: Size): ReactNode;
	/** Lies below the preview, since print behind it would be scanned unseen. */
	panel?: ReactNode;
	/** The controls that float at the preview's foot. */
	children?: ReactNode;
};

/** The full-bleed preview with its floating controls, or the reason why there is none. */
export function CameraStage({
	camera,
	purpose,
	title,
	onGallery,
	overlay,
	panel,
	children,
}: CameraStageProps) {
	const navigation = useNavigation();
	const [preview, setPreview] = useState<Size>(Dimensions.get("window"));
	const [light, setLight] = useState(false);
	if (camera.failed || (camera.access && camera.access !== "granted"))
		return (
			<CameraUnavailable camera={camera} title={title} onGallery={onGallery} />
		);

	function switchCamera(): void {
		setLight(false);
		camera.switchCamera();
	}

	// Live Read uses the front camera only after the back one failed.
	const offersSwitch = purpose === "photo" || camera.facing === "front";

	return (
		<View role="main" aria-label={title} style={layout.ground}>
			<View
				testID="preview"
				style={styles.preview}
				onLayout={({
					nativeEvent: {
						layout: { width, height },
					},
				}) => setPreview({ width, height })}
			>
				{camera.open && (
					<Viewfinder
						ref={camera.shutter}
						purpose={purpose}
						size={preview}
						facing={camera.facing}
						light={light}
						onReady={camera.onReady}
						onFailure={camera.onStartFailure}
					/>
				)}
				{overlay(preview)}
				<SafeAreaView style={styles.controls}>
					<View style={layout.row}>
						<RoundAction
							icon={ArrowLeft}
							label={t("action.back")}
							style={styles.floating}
							onPress={navigation.goBack}
						/>
						<View role="heading" aria-label={title} style={layout.fill} />
						{camera.abilities?.hasLight && (
							<RoundAction
								icon={light ? Zap : ZapOff}
								label={t(purpose === "live" ? "camera.torch" : "camera.flash")}
								selected={light}
								style={styles.floating}
								onPress={() => setLight(!light)}
							/>
						)}
						{camera.canSwitch && offersSwitch && camera.abilities && (
							<RoundAction
								icon={SwitchCamera}
								label={t("camera.flip")}
								style={styles.floating}
								onPress={switchCamera}
							/>
						)}
					</View>
					<View style={layout.column}>{children}</View>
				</SafeAreaView>
			</View>
			{panel && (
				<SafeAreaView edges={["left", "right", "bottom"]} style={styles.panel}>
					<View style={layout.column}>{panel}</View>
				</SafeAreaView>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	preview: { flex: 1, overflow: "hidden" },
	controls: { flex: 1, justifyContent: "space-between", padding: space.m },
	floating: { backgroundColor: palette.scrim },
	panel: { padding: space.m, backgroundColor: palette.surface },
});
