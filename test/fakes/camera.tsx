import { useEffect, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import { nativeObject } from "./manipulator";

export const takePictureAsync = jest.fn();

export const Camera = {
	getCameraPermissionsAsync: jest.fn(),
	requestCameraPermissionsAsync: jest.fn(),
};

export function allowCamera(granted: boolean): void {
	for (const ask of Object.values(Camera)) ask.mockResolvedValue({ granted });
}

export function resetCamera(): void {
	allowCamera(true);
	takePictureAsync
		.mockReset()
		.mockImplementation(async () =>
			nativeObject({ width: 1080, height: 1920, colour: [90, 90, 90, 255] }),
		);
}

export function CameraView({ ref, onCameraReady, ...props }) {
	const ready = useRef(onCameraReady);
	useImperativeHandle(ref, () => ({ takePictureAsync }));
	useEffect(() => {
		ready.current();
	}, []);
	return <View testID="camera" {...props} />;
}
