import { AccessibilityInfo } from "react-native";
import type { SystemIntegration } from "./types";

const announce = (message: string) =>
	AccessibilityInfo.announceForAccessibility(message);

// The system's back button and gestures reach the navigator unaided, and an app is never asked before closing.
export const system: SystemIntegration = {
	announce,
	announceUnseen: announce,
	catchBack: () => () => {},
	warnBeforeClosing: () => () => {},
	keepOffline: async () => {},
	onReadyOffline: () => {},
	nextTask: () => new Promise((resolve) => setTimeout(resolve)),
	keepStoredData: async () => {},
};
