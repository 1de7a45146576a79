import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { CropFrame, HANDLE_SIZE } from "@/components/photo/CropFrame";
import { Photo } from "@/components/scan/Photo";
import { AppText } from "@/components/ui/AppText";
import { Pill } from "@/components/ui/buttons";
import { useKeys } from "@/components/ui/desktopInput";
import { Frame } from "@/components/ui/Frame";
import { layout } from "@/components/ui/layout";
import { t } from "@/config/i18n";
import { space } from "@/constants/theme";
import { fitScale } from "@/domain/photo/camera";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { type CropRequest, currentCropRequest } from "@/stores/crop";
import type { RouteProps } from "./routes";

function Cropping({
	request,
	onClose,
}: {
	request: CropRequest;
	onClose(): void;
}) {
	const { photo, answer } = request;
	const [area, setArea] = useState(request.area);
	const [room, onLayout] = useMeasuredSize();
	const scale = room
		? fitScale(photo, {
				width: room.width - HANDLE_SIZE,
				height: room.height - HANDLE_SIZE,
			})
		: 0;
	const size = { width: photo.width * scale, height: photo.height * scale };
	useEffect(() => () => answer(), [answer]);
	useKeys({ Escape: onClose });
	return (
		<Frame
			title={t("crop.title")}
			scrolls={false}
			bar={
				<>
					<Pill
						fill="quiet"
						label={t("action.close")}
						actsOnce
						style={styles.action}
						onPress={onClose}
					/>
					<Pill
						label={t("crop.read")}
						actsOnce
						style={styles.action}
						onPress={() => {
							answer(area);
							onClose();
						}}
					/>
				</>
			}
		>
			<AppText size="small" tone="muted" centred style={styles.inset}>
				{t("crop.hint")}
			</AppText>
			<View
				testID="crop"
				onLayout={onLayout}
				style={[layout.fill, layout.centre, styles.inset]}
			>
				{scale > 0 && (
					<>
						<View style={[styles.photo, size]}>
							<Photo uri={photo.uri} label={t("result.image")} />
						</View>
						<CropFrame size={size} area={area} onChange={setArea} />
					</>
				)}
			</View>
		</Frame>
	);
}

export function Crop({ navigation }: RouteProps<"Crop">) {
	const [request] = useState(currentCropRequest);
	return request ? (
		<Cropping request={request} onClose={navigation.goBack} />
	) : null;
}

const styles = StyleSheet.create({
	action: { flexGrow: 1 },
	// Keeps the handles clear of the system's back gesture.
	inset: { marginHorizontal: space.m },
	photo: { position: "absolute" },
});
