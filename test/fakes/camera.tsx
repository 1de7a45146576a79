import { useEffect, useImperativeHandle, useRef } from "react";
import { Dimensions, Platform, View } from "react-native";
import { nativeObject } from "./manipulator";

export const takePictureAsync = jest.fn();

export const Camera = {
	getCameraPermissionsAsync: jest.fn(),
	requestCameraPermissionsAsync: jest.fn(),
};

/** `bound` is the facing whose picture shows, or null for a black preview. */
export const cameraDevice = { bound: null, broken: new Set<string>() };

const FRAME_MS = 16;

export function allowCamera(granted: boolean): void {
	for (const ask of Object.values(Camera)) ask.mockResolvedValue({ granted });
}

export function cameraPhoto(width: number, height: number) {
	return nativeObject({ width, height, colour: [90, 90, 90, 255] });
}

export function resetCamera(): void {
	allowCamera(true);
	cameraDevice.bound = null;
	cameraDevice.broken.clear();
	takePictureAsync.mockReset().mockImplementation(async () => {
		// Only iOS crops the sensor's 3:4 frame to the preview.
		const { width, height } = Dimensions.get("window");
		const shape = Platform.OS === "ios" ? width / height : 3 / 4;
		return cameraPhoto(Math.round(4000 * shape), 4000);
	});
}

export function CameraView({ ref, onCameraReady, onMountError, ...props }) {
	const atMount = useRef({ onCameraReady, onMountError, ...props });
	useImperativeHandle(ref, () => ({ takePictureAsync }));
	useEffect(() => {
		const { facing, onCameraReady, onMountError } = atMount.current;
		if (cameraDevice.broken.has(facing)) {
			onMountError({ message: "Camera could not be started" });
			return;
		}
		cameraDevice.bound = facing;
		onCameraReady();
		// Android can destroy a view after it has made the next, and then unbinds every camera.
		return () => {
			const unbind = () => Object.assign(cameraDevice, { bound: null });
			if (Platform.OS === "android") setTimeout(unbind, FRAME_MS);
			else unbind();
		};
	}, []);
	return <View testID="camera" {...props} />;
}
