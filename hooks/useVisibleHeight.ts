import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

/** What a phone's keyboard covers. In a browser it is 0, and the window shrinks instead. */
export function useKeyboardHeight(): number {
	return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}

export function useVisibleHeight(): number {
	return useWindowDimensions().height - useKeyboardHeight();
}
