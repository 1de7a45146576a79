import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { CameraStage } from "@/components/camera/CameraStage";
import { Photo } from "@/components/scan/Photo";
import { Pill, Tappable } from "@/components/ui/buttons";
import { layout } from "@/components/ui/layout";
import { t } from "@/config/i18n";
import { palette } from "@/constants/theme";
import type { Picture } from "@/domain/images";
import { useCamera } from "@/hooks/useCamera";
import { useGallery } from "@/hooks/useGallery";
import { useOnce } from "@/hooks/useOnce";
import { captureInTime } from "@/services/camera/captureInTime";
import { temporaryImages } from "@/services/images/temporaryImages";
import { logError } from "@/services/logger";
import { notify } from "@/stores/feedback";
import type { RouteProps } from "./routes";

const CAPTURE_LIMIT_MS = 10_000;

export function Capture({ navigation, route }: RouteProps<"Capture">) {
	const { kind } = route.params;
	const [shot, setShot] = useState<Picture>();
	const used = useRef(false);
	const camera = useCamera(!shot);
	const openGallery = useGallery(kind);

	useEffect(
		() => () =>
			void (shot && !used.current && temporaryImages.release(shot.uri)),
		[shot],
	);

	const shoot = useOnce(async () => {
		try {
			const picture = await captureInTime(camera.capture(), CAPTURE_LIMIT_MS);
			if (navigation.isFocused()) setShot(picture);
			else temporaryImages.release(picture.uri);
		} catch (error) {
			logError("take a photo", error);
			if (navigation.isFocused()) notify(t("camera.missed"));
			camera.recover();
		}
	});

	function scanShot(image: Picture): void {
		if (used.current) return;
		used.current = true;
		navigation.replace("Processing", {
			kind,
			source: "camera",
			image: { ...image, bytes: 0 },
		});
	}

	return (
		<CameraStage
			camera={camera}
			purpose="photo"
			title={t("action.camera")}
			onGallery={openGallery}
			overlay={() => shot && <Photo uri={shot.uri} label={t("result.image")} />}
		>
			{shot ? (
				<View style={layout.row}>
					<Pill
						fill="quiet"
						label={t("camera.retake")}
						style={layout.fill}
						onPress={() => setShot(undefined)}
					/>
					<Pill
						label={t("camera.use")}
						style={layout.fill}
						onPress={() => scanShot(shot)}
					/>
				</View>
			) : (
				<Tappable
					label={t("camera.shutter")}
					disabled={!camera.abilities}
					style={styles.shutter}
					onPress={shoot}
				>
					<View style={styles.shutterCore} />
				</Tappable>
			)}
		</CameraStage>
	);
}

const styles = StyleSheet.create({
	shutter: {
		alignSelf: "center",
		width: 76,
		height: 76,
		padding: 4,
		borderRadius: 38,
		borderWidth: 4,
		borderColor: palette.text,
		backgroundColor: palette.scrim,
	},
	shutterCore: { flex: 1, borderRadius: 30, backgroundColor: palette.text },
});
