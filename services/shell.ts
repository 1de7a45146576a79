import { AccessibilityInfo } from "react-native";
import type { Shell } from "./shellTypes";

// The system's back button and gestures reach the navigator unaided, and an app is never asked before closing.
export const shell: Shell = {
	announce: (message) => AccessibilityInfo.announceForAccessibility(message),
	catchBack: () => () => {},
	warnBeforeClosing: () => () => {},
	keepOffline: async () => {},
	keepStoredData: async () => {},
};
