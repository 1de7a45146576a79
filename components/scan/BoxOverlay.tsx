import { StyleSheet } from "react-native";
import Svg, { Circle, G, Rect, Text } from "react-native-svg";
import { palette, typeScale } from "@/constants/theme";
import type { Box, Size } from "@/domain/geometry";
import { layout } from "../ui/layout";

const BADGE = 10;

/** Boxes are in the overlay's own points. */
export function BoxOverlay({
	boxes,
	size,
	color,
	numbered,
}: {
	boxes: Box[];
	size: Size;
	color: string;
	numbered?: boolean;
}) {
	const marks = boxes.map(([x, y, width, height], position) => ({
		rect: { x, y, width, height },
		number: position + 1,
		cx: Math.max(BADGE, x),
		cy: Math.max(BADGE, y),
	}));
	return (
		<Svg
			aria-hidden
			{...size}
			style={[StyleSheet.absoluteFill, layout.untouchable]}
		>
			{marks.map(({ rect, number, cx, cy }) => (
				<G key={number}>
					<Rect
						{...rect}
						rx={3}
						stroke={color}
						strokeWidth={1.5}
						fill={color}
						fillOpacity={0.12}
					/>
					{numbered && <Circle cx={cx} cy={cy} r={BADGE} fill={color} />}
					{numbered && (
						<Text
							x={cx}
							y={cy + 4}
							textAnchor="middle"
							fontSize={12}
							fontFamily={typeScale.strong.fontFamily}
							fill={palette.ground}
						>
							{number}
						</Text>
					)}
				</G>
			))}
		</Svg>
	);
}
