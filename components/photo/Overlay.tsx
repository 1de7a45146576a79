import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import type { Box, Size } from "@/domain/geometry";

const percent = (part: number, whole: number) =>
	`${(100 * part) / whole}%` as const;

/** Draws in image pixels. It spans only `bounds`, since phones keep a drawing as one bitmap. */
export function Overlay({
	bounds,
	image,
	children,
}: {
	bounds: Box;
	image: Size;
	children: ReactNode;
}) {
	const [left, top, width, height] = bounds;
	return (
		<View
			aria-hidden
			style={{
				position: "absolute",
				left: percent(left, image.width),
				top: percent(top, image.height),
				width: percent(width, image.width),
				height: percent(height, image.height),
			}}
		>
			<Svg
				width="100%"
				height="100%"
				viewBox={bounds.join(" ")}
				preserveAspectRatio="none"
			>
				{children}
			</Svg>
		</View>
	);
}
