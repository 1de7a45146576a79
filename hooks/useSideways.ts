import { useWindowDimensions } from "react-native";

/** A phone on its side, which has width to spare and little height. An open keyboard alone does not count. */
export function useSideways(): boolean {
	const { width, height } = useWindowDimensions();
	return width >= 560 && height < 500;
}
