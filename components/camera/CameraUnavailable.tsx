import { useState } from "react";
import { t } from "@/config/i18n";
import type { CameraSession } from "@/hooks/useCamera";
import { cameraPermission } from "@/services/camera/cameraPermission";
import { AlertText } from "../ui/AppText";
import { Pill } from "../ui/buttons";
import { EmptyState } from "../ui/EmptyState";
import { Frame } from "../ui/Frame";
import { CameraOff, CircleAlert, Images, SwitchCamera } from "../ui/icons";

/** Why there is no preview, and what to do about it. */
export function CameraUnavailable({
	camera,
	title,
	onGallery,
}: {
	camera: CameraSession;
	title: string;
	onGallery(): void;
}) {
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
			{camera.failed === "camera" && camera.access === "granted" ? (
				<EmptyState
					icon={CameraOff}
					title={t("camera.failedTitle")}
					body={t("camera.failed")}
				>
					<Pill label={t("action.retry")} onPress={camera.retry} />
					{camera.canSwitch && (
						<Pill
							fill="quiet"
							icon={SwitchCamera}
							label={t("camera.flip")}
							onPress={camera.switchCamera}
						/>
					)}
					{gallery}
				</EmptyState>
			) : camera.access === "granted" ? (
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
