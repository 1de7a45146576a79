import "react-native-gesture-handler/jestSetup";
import { Image, NativeModules } from "react-native";
import { resetCamera } from "./fakes/camera";
import { heal } from "./fakes/faults";
import { resetFiles } from "./fakes/fileSystem";
import { decode, heldNatives } from "./fakes/manipulator";
import { resetMmkv } from "./fakes/mmkv";
import { resetPicker } from "./fakes/picker";
import { resetShare } from "./fakes/share";

jest.mock("@/services/logger", () => ({
	...jest.requireActual("@/services/logger"),
	logError: jest.fn(),
}));
jest.mock("expo-camera", () => require("./fakes/camera"));
jest.mock("expo-clipboard", () => ({
	setStringAsync: jest.fn(async () => true),
}));
jest.mock("expo-crypto", () => ({
	randomUUID: () => require("node:crypto").randomUUID(),
}));
jest.mock("expo-device", () => ({
	isDevice: true,
	hasPlatformFeatureAsync: async () => true,
}));
jest.mock("expo-file-system", () => require("./fakes/fileSystem"));
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("expo-image", () => require("./fakes/image"));
jest.mock("expo-image-manipulator", () => require("./fakes/manipulator"));
jest.mock("expo-image-picker", () => require("./fakes/picker"));
jest.mock("expo-linking", () => ({
	openURL: jest.fn(async () => true),
	openSettings: jest.fn(async () => {}),
}));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-mmkv", () => require("./fakes/mmkv"));
jest.mock("react-native-reanimated", () => ({
	...require("react-native-reanimated/mock"),
	useReducedMotion: () => true,
}));
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-share", () => require("./fakes/share"));
jest.mock("react-native-worklets", () =>
	require("react-native-worklets/lib/module/mock"),
);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const sized = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
	return {
		...jest.requireActual(
			"@shopify/flash-list/dist/recyclerview/utils/measureLayout",
		),
		measureParentSize: sized(900),
		measureFirstChildLayout: sized(900),
		measureItemLayout: sized(80),
	};
});

// ML Kit is replaced below its JavaScript wrappers, which stay real.
Object.assign(NativeModules, {
	TextRecognition: { recognize: jest.fn() },
	ImageLabeling: { label: jest.fn() },
	FaceDetection: { detect: jest.fn() },
	BarcodeScanning: { scan: jest.fn() },
});

Image.getSize = async (uri, onSize, onError) => {
	try {
		const { width, height } = decode(uri);
		onSize(width, height);
	} catch (error) {
		onError(error);
	}
};

beforeEach(() => {
	jest.clearAllMocks();
	heal();
	heldNatives.clear();
	resetCamera();
	resetFiles();
	resetMmkv();
	resetPicker();
	resetShare();
});
