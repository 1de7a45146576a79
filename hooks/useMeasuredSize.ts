import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "@/domain/geometry";

/** A view's size, once known, and its `onLayout`. */
export function useMeasuredSize(): [
	Size | undefined,
	(event: LayoutChangeEvent) => void,
] {
	const [size, setSize] = useState<Size>();
	return [
		size,
		({
			nativeEvent: {
				layout: { width, height },
			},
		}) => {
			// In a browser, a screen under another measures zero.
			if (width > 0 && height > 0) setSize({ width, height });
		},
	];
}
