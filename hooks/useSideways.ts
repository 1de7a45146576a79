import { Dimensions, useWindowDimensions } from "react-native";

/** A phone on its side, which has width to spare and little height. */
export function useSideways(): boolean {
	const { width, height } = useWindowDimensions();
	const screen = Dimensions.get("screen");
	// In a browser the keyboard shortens the window, and a tablet must not change its layout mid-edit.
	return (
		width >= 560 && height < 500 && Math.min(screen.width, screen.height) < 560
	);
}
