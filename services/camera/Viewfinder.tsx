import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { Dimensions, Platform, StyleSheet } from "react-native";
import { framedArea, previewAlongFrame } from "@/domain/framing";
import type { Box, Size } from "@/domain/geometry";
import { RECOGNIZER_SIDE } from "@/domain/images";
import { saveRedrawn } from "../images/manipulator";
import { hasCameraPart } from "./cameraPermission";
import type { ViewfinderProps } from "./types";

/** iOS crops to the preview itself. Android's photos turn with the phone even if the screen is locked. */
function cropOf(photo: Size, preview: Size): Box | undefined {
	if (Platform.OS === "ios") return undefined;
	return framedArea(
		photo,
		previewAlongFrame(photo, preview, Dimensions.get("screen")),
	);
}

export function Viewfinder({
	ref,
	purpose,
	size,
	facing,
	light,
	onReady,
	onFailure,
}: ViewfinderProps) {
	const camera = useRef<CameraView>(null);
	const live = purpose === "live";

	useImperativeHandle(ref, () => ({
		async capture() {
			if (!camera.current) throw new Error("The camera is closed");
			// A picture reference writes no file. `skipProcessing` and `exif` would turn rotation off.
			const picture = await camera.current.takePictureAsync({
				pictureRef: true,
				shutterSound: !live,
			});
			return saveRedrawn(picture, {
				crop: cropOf(picture, size),
				longSide: live ? RECOGNIZER_SIDE : undefined,
			}).finally(() => picture.release());
		},
	}));

	async function reportReady() {
		onReady({
			hasLight: (await hasCameraPart("flash")) && facing === "back",
			mirrored: facing === "front",
		});
	}

	return (
		<CameraView
			ref={camera}
			style={StyleSheet.absoluteFill}
			facing={facing}
			flash={light && !live ? "on" : "off"}
			enableTorch={light && live}
			animateShutter={!live}
			pictureSize={live ? "1920x1080" : undefined}
			onCameraReady={() => reportReady().catch(onFailure)}
			onMountError={onFailure}
		/>
	);
}
