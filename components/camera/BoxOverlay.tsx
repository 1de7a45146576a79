import { StyleSheet } from "react-native";
import Svg, { Rect } from "react-native-svg";
import type { Box, Size } from "@/domain/geometry";
import { layout } from "../ui/layout";

/** Boxes are in the overlay's own points. */
export function BoxOverlay({
	boxes,
	size,
	color,
}: {
	boxes: Box[];
	size: Size;
	color: string;
}) {
	return (
		<Svg
			aria-hidden
			{...size}
			style={[StyleSheet.absoluteFill, layout.untouchable]}
		>
			{boxes.map(([x, y, width, height]) => (
				<Rect
					key={`${x} ${y} ${width}`}
					{...{ x, y, width, height }}
					rx={3}
					stroke={color}
					strokeWidth={1.5}
					fill={color}
					fillOpacity={0.12}
				/>
			))}
		</Svg>
	);
}
