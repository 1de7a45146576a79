import { Camera } from "expo-camera";
import { hasPlatformFeatureAsync, isDevice } from "expo-device";
import { openSettings } from "expo-linking";
import { AppState, Platform } from "react-native";
import type { CameraPermission } from "./types";

export async function hasCameraPart(
	part: "any" | "front" | "flash",
): Promise<boolean> {
	if (Platform.OS !== "ios")
		return hasPlatformFeatureAsync(`android.hardware.camera.${part}`);
	// iOS can't be asked through expo-camera. Simulators have no camera, and most iPads no flash.
	return isDevice && !(part === "flash" && Platform.isPad);
}

export const cameraPermission: CameraPermission = {
	async check(ask) {
		if (!(await hasCameraPart("any"))) return "absent";
		const { granted } = await (ask
			? Camera.requestCameraPermissionsAsync()
			: Camera.getCameraPermissionsAsync());
		return granted ? "granted" : "denied";
	},
	hasSecondCamera: () => hasCameraPart("front"),
	watch(listener) {
		const subscription = AppState.addEventListener(
			"change",
			(state) => state === "active" && listener(),
		);
		return () => subscription.remove();
	},
	openSettings,
};
