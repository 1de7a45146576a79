import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { t } from "@/config/i18n";
import { palette, space } from "@/constants/theme";
import type { CameraSession } from "@/hooks/useCamera";
import { cameraPermission } from "@/services/camera/cameraPermission";
import type { Facing } from "@/services/camera/types";
import { Viewfinder } from "@/services/camera/Viewfinder";
import { AlertText } from "../ui/AppText";
import { Pill, RoundAction } from "../ui/buttons";
import { EmptyState } from "../ui/EmptyState";
import { Frame } from "../ui/Frame";
import {
	ArrowLeft,
	CameraOff,
	CircleAlert,
	Images,
	SwitchCamera,
	Zap,
	ZapOff,
} from "../ui/icons";
import { layout } from "../ui/layout";

type CameraStageProps = {
	camera: CameraSession;
	purpose: "photo" | "live";
	title: string;
	onGallery(): void;
	/** Drawn over the preview. */
	overlay?: ReactNode;
	/** The controls at the foot. */
	children: ReactNode;
};

function CameraTrouble({
	camera,
	title,
	onGallery,
}: Pick<CameraStageProps, "camera" | "title" | "onGallery">) {
	const [explaining, setExplaining] = useState(false);
	const gallery = (
		<Pill
			fill="quiet"
			icon={Images}
			label={t("action.gallery")}
			onPress={onGallery}
		/>
	);
	return (
		<Frame title={title}>
			{camera.access === "granted" ? (
				<EmptyState icon={CircleAlert} title={t("failure.scanFailed")}>
					<Pill label={t("action.retry")} onPress={camera.retry} />
					{gallery}
				</EmptyState>
			) : camera.access === "absent" ? (
				<EmptyState
					icon={CameraOff}
					title={t("camera.absentTitle")}
					body={t("camera.absent")}
				>
					{gallery}
				</EmptyState>
			) : (
				<EmptyState
					icon={CameraOff}
					title={t("camera.deniedTitle")}
					body={t("camera.denied")}
				>
					{explaining && (
						<AlertText tone="text" centred>
							{t("camera.siteSettings")}
						</AlertText>
					)}
					<Pill
						label={t("action.settings")}
						onPress={
							cameraPermission.openSettings ?? (() => setExplaining(true))
						}
					/>
					{gallery}
				</EmptyState>
			)}
		</Frame>
	);
}

/** The full-bleed preview with its floating controls, or the reason why there is none. */
export function CameraStage({
	camera,
	purpose,
	title,
	onGallery,
	overlay,
	children,
}: CameraStageProps) {
	const navigation = useNavigation();
	const [facing, setFacing] = useState<Facing>("back");
	const [light, setLight] = useState(false);
	const { abilities } = camera;
	if (camera.failed || (camera.access && camera.access !== "granted"))
		return (
			<CameraTrouble camera={camera} title={title} onGallery={onGallery} />
		);

	function switchCamera(): void {
		setFacing(facing === "back" ? "front" : "back");
		setLight(false);
		camera.reopen();
	}

	return (
		<View
			role="main"
			aria-label={title}
			style={[layout.ground, { overflow: "hidden" }]}
		>
			{camera.open && (
				<Viewfinder
					key={camera.opening}
					ref={camera.shutter}
					purpose={purpose}
					facing={facing}
					light={light}
					onReady={camera.onReady}
					onFailure={camera.fail}
				/>
			)}
			{overlay}
			<SafeAreaView style={styles.controls}>
				<View style={layout.row}>
					<RoundAction
						icon={ArrowLeft}
						label={t("action.back")}
						style={styles.floating}
						onPress={navigation.goBack}
					/>
					<View role="heading" aria-label={title} style={layout.fill} />
					{abilities?.hasLight && (
						<RoundAction
							icon={light ? Zap : ZapOff}
							label={t(purpose === "live" ? "camera.torch" : "camera.flash")}
							selected={light}
							style={styles.floating}
							onPress={() => setLight(!light)}
						/>
					)}
					{abilities?.canSwitch && purpose === "photo" && (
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
	);
}

const styles = StyleSheet.create({
	controls: { flex: 1, justifyContent: "space-between", padding: space.m },
	floating: { backgroundColor: palette.scrim },
});
