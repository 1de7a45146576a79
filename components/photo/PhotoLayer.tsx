import { type ReactNode, useEffect, useRef } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { t } from "@/config/i18n";
import { type Picture, shrunkTo } from "@/domain/images";
import type { Camera } from "@/domain/photo/camera";
import { Photo } from "../scan/Photo";

/** A long screenshot stays within what graphics chips can hold. */
const MAX_TEXTURE_SIDE = 8192;
const GLIDE = { duration: 220 };

/** The photo and its overlays as a camera sees them, centred in the parent. */
export function PhotoLayer({
	image,
	camera,
	zoom = 1,
	children,
}: {
	image: Picture;
	camera: Camera;
	/** How far a parent enlarges it. */
	zoom?: number;
	children?: ReactNode;
}) {
	const pointsPerPixel =
		shrunkTo(image, MAX_TEXTURE_SIDE).height / image.height / PixelRatio.get();
	const [width, height] = [
		image.width * pointsPerPixel,
		image.height * pointsPerPixel,
	];
	// Scaling a bitmap to under half its size makes print ragged, so a far view decodes it smaller.
	const coarseness =
		2 **
		Math.max(0, Math.floor(Math.log2(pointsPerPixel / (camera.scale * zoom))));
	const x = useGlide(width / 2 - camera.x * pointsPerPixel);
	const y = useGlide(height / 2 - camera.y * pointsPerPixel);
	const scale = useGlide(camera.scale / pointsPerPixel);
	const angle = useGlide(camera.angle);
	const transform = useAnimatedStyle(() => ({
		transform: [
			{ rotate: `${angle.get()}rad` },
			{ scale: scale.get() },
			{ translateX: x.get() },
			{ translateY: y.get() },
		],
	}));
	return (
		<Animated.View
			style={[
				styles.layer,
				{ width, height, marginLeft: -width / 2, marginTop: -height / 2 },
				transform,
			]}
		>
			<View
				style={{
					width: width / coarseness,
					height: height / coarseness,
					transform: [{ scale: coarseness }],
					transformOrigin: "left top",
				}}
			>
				<Photo uri={image.uri} label={t("result.image")} />
			</View>
			{children}
		</Animated.View>
	);
}

function useGlide(target: number) {
	const value = useSharedValue(target);
	const last = useRef(target);
	useEffect(() => {
		if (last.current !== target) value.set(withTiming(target, GLIDE));
		last.current = target;
	}, [value, target]);
	return value;
}

const styles = StyleSheet.create({
	layer: {
		position: "absolute",
		left: "50%",
		top: "50%",
		pointerEvents: "none",
	},
});
