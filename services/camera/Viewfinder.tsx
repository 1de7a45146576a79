import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { RECOGNIZER_SIDE } from "@/domain/images";
import { saveRedrawn } from "../images/manipulator";
import { hasCameraPart } from "./cameraPermission";
import type { ViewfinderProps } from "./types";

export function Viewfinder({
	ref,
	purpose,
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
			return saveRedrawn(
				picture,
				live ? { longSide: RECOGNIZER_SIDE } : {},
			).finally(() => picture.release());
		},
	}));

	async function reportReady() {
		const [hasFlash, canSwitch] = await Promise.all([
			hasCameraPart("flash"),
			hasCameraPart("front"),
		]);
		onReady({
			hasLight: hasFlash && facing === "back",
			canSwitch,
			mirrored: facing === "front",
			framesTurn: true,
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
