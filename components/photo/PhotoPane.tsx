import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { t } from "@/config/i18n";
import { textScale } from "@/constants/textSize";
import { palette, space, TARGET } from "@/constants/theme";
import type { Point } from "@/domain/geometry";
import type { Picture } from "@/domain/images";
import {
	cameraOn,
	imagePointAt,
	type PrintFocus,
	wholeImage,
} from "@/domain/photo/camera";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { AppText } from "../ui/AppText";
import { FloatingAction } from "../ui/buttons";
import { Busy } from "../ui/EmptyState";
import { ImageOff, Maximize2 } from "../ui/icons";
import { layout } from "../ui/layout";
import { PhotoLayer } from "./PhotoLayer";

/** How far from print a tap still counts as on it, in points. */
export const FINGER_REACH = 16;

type PhotoPaneProps = {
	image: Picture;
	/** Without it, the whole photo shows. */
	focus?: PrintFocus;
	busy: boolean;
	/** Float below Enlarge photo, in a margin that the photo keeps clear. */
	controls?: ReactNode;
	onEnlarge(): void;
	/** Both are in image pixels. */
	onTap?(point: Point, reach: number): void;
	style?: StyleProp<ViewStyle>;
	/** The overlays, at this many screen points per image pixel. */
	children(scale: number): ReactNode;
};

/** The photo on Result and Saved Detail. */
export function PhotoPane({
	image,
	focus,
	busy,
	controls,
	onEnlarge,
	onTap,
	style,
	children,
}: PhotoPaneProps) {
	const [viewport, onLayout] = useMeasuredSize();
	const camera =
		viewport &&
		(focus
			? cameraOn(focus, viewport, textScale())
			: wholeImage(image, viewport));
	// A strip has no room for a column of controls, and a row would hide the print being followed.
	const isStrip = viewport && viewport.height < 2.8 * TARGET;
	const gesture = Gesture.Race(
		Gesture.Pinch()
			.runOnJS(true)
			.withTestId("photo pinch")
			.onStart(() => busy || onEnlarge()),
		Gesture.Tap()
			.runOnJS(true)
			.withTestId("photo tap")
			.maxDistance(FINGER_REACH)
			.onStart((tap) => {
				if (camera && !busy)
					onTap?.(
						imagePointAt(camera, viewport, tap),
						FINGER_REACH / camera.scale,
					);
			}),
	);
	return (
		<View style={[styles.pane, style]}>
			<GestureDetector gesture={gesture} touchAction="pan-y">
				<View
					testID="photo"
					onLayout={onLayout}
					style={[layout.fill, controls !== undefined && styles.besideControls]}
				>
					{camera && (
						<PhotoLayer key={image.uri} image={image} camera={camera}>
							{children(camera.scale)}
						</PhotoLayer>
					)}
				</View>
			</GestureDetector>
			<View style={styles.controls}>
				<FloatingAction
					icon={Maximize2}
					label={t("photo.enlarge")}
					disabled={busy}
					onPress={onEnlarge}
				/>
				{!(isStrip && focus) && controls}
			</View>
			{busy && (
				<View style={[StyleSheet.absoluteFill, layout.untouchable]}>
					<Busy label={t("processing.busy")} />
				</View>
			)}
		</View>
	);
}

export function MissingPhoto({ style }: { style?: StyleProp<ViewStyle> }) {
	return (
		<View style={[styles.pane, layout.centre, styles.missing, style]}>
			<ImageOff size={24} color={palette.muted} />
			<AppText tone="muted" centred>
				{t("result.imageMissing")}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	pane: {
		borderRadius: space.m,
		overflow: "hidden",
		backgroundColor: palette.pressed,
	},
	besideControls: { marginRight: TARGET },
	// Where the pane is too low for a column, they wrap leftwards.
	controls: {
		position: "absolute",
		top: 2,
		right: 2,
		bottom: 0,
		left: 0,
		flexWrap: "wrap-reverse",
		alignContent: "flex-start",
		pointerEvents: "box-none",
	},
	missing: { padding: space.s },
});
