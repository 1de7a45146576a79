import { type ReactNode, useRef } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { t } from "@/config/i18n";
import { palette } from "@/constants/theme";
import type { Box, Point, Size } from "@/domain/geometry";
import { dragArea, type Edge } from "@/domain/photo/crop";
import { useKeys } from "../ui/desktopInput";
import { layout } from "../ui/layout";

export const HANDLE_SIZE = 48;
const SMALLEST_SIDE = 16;
const KEY_STEP = 8;
// Corners come last, so that they win where handles overlap.
const HANDLES: Edge[][] = [
	["left"],
	["top"],
	["right"],
	["bottom"],
	["left", "top"],
	["right", "top"],
	["left", "bottom"],
	["right", "bottom"],
];

type CropFrameProps = {
	/** The photo as it is shown, in points. */
	size: Size;
	area: Box;
	onChange(area: Box): void;
};

function Grip({
	size,
	area,
	onChange,
	edges,
	...view
}: CropFrameProps & ViewProps & { edges: Edge[]; children?: ReactNode }) {
	const grip = useRef<View>(null);
	const start = useRef({ area, x: 0, y: 0 });
	const drag = (from: Box, { x, y }: Point) =>
		onChange(
			dragArea(
				from,
				edges,
				{ x: x / size.width, y: y / size.height },
				{
					width: SMALLEST_SIDE / size.width,
					height: SMALLEST_SIDE / size.height,
				},
			),
		);
	const step = (x: number, y: number) =>
		drag(area, { x: x * KEY_STEP, y: y * KEY_STEP });
	useKeys(
		{
			ArrowLeft: () => step(-1, 0),
			ArrowRight: () => step(1, 0),
			ArrowUp: () => step(0, -1),
			ArrowDown: () => step(0, 1),
		},
		grip,
	);
	// The grip moves with the finger, so only window positions are steady.
	const gesture = Gesture.Pan()
		.runOnJS(true)
		.withTestId(["crop", ...edges].join(" "))
		.minDistance(0)
		.onBegin(({ absoluteX: x, absoluteY: y }) => {
			start.current = { area, x, y };
		})
		.onUpdate(({ absoluteX, absoluteY }) =>
			drag(start.current.area, {
				x: absoluteX - start.current.x,
				y: absoluteY - start.current.y,
			}),
		);
	return (
		<GestureDetector gesture={gesture}>
			<View
				{...view}
				ref={grip}
				collapsable={false}
				onAccessibilityAction={({ nativeEvent }) =>
					nativeEvent.actionName === "increment" ? step(1, 1) : step(-1, -1)
				}
			/>
		</GestureDetector>
	);
}

/** For keyboards and screen readers, each edge is a slider. */
function sliderProps(edge: Edge, [left, top, width, height]: Box): ViewProps {
	return {
		accessible: true,
		// iOS does not know the role "slider".
		accessibilityRole: "adjustable",
		tabIndex: 0,
		"aria-label": t(`crop.${edge}`),
		"aria-valuemin": 0,
		"aria-valuemax": 100,
		"aria-valuenow": Math.round(
			100 * { left, top, right: left + width, bottom: top + height }[edge],
		),
		accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
	};
}

/** The crop rectangle. It is half a handle larger than the photo all round, since Android takes no touch outside a view. */
export function CropFrame(props: CropFrameProps) {
	const { size, area } = props;
	const [left, top] = [area[0] * size.width, area[1] * size.height];
	const [width, height] = [area[2] * size.width, area[3] * size.height];
	const along = (edges: Edge[], near: Edge, far: Edge) =>
		(1 + Number(edges.includes(far)) - Number(edges.includes(near))) / 2;
	return (
		<View
			style={{
				width: size.width + HANDLE_SIZE,
				height: size.height + HANDLE_SIZE,
			}}
		>
			<View
				style={[
					styles.inset,
					styles.shade,
					size,
					{
						borderLeftWidth: left,
						borderTopWidth: top,
						borderRightWidth: Math.max(0, size.width - left - width),
						borderBottomWidth: Math.max(0, size.height - top - height),
					},
				]}
			/>
			<Grip
				{...props}
				edges={[]}
				style={[styles.inset, styles.area, { left, top, width, height }]}
			/>
			{HANDLES.map((edges) => (
				<Grip
					key={edges.join()}
					{...props}
					{...(edges.length === 1 && sliderProps(edges[0], area))}
					edges={edges}
					style={[
						styles.handle,
						layout.centre,
						{
							left: left + width * along(edges, "left", "right"),
							top: top + height * along(edges, "top", "bottom"),
						},
					]}
				>
					<View
						style={[styles.knob, edges.length === 2 && styles.cornerKnob]}
					/>
				</Grip>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	inset: { position: "absolute", margin: HANDLE_SIZE / 2 },
	shade: { borderColor: palette.scrim, pointerEvents: "none" },
	area: { borderWidth: 1.5, borderColor: palette.primary },
	handle: {
		position: "absolute",
		width: HANDLE_SIZE,
		height: HANDLE_SIZE,
		borderRadius: HANDLE_SIZE / 2,
		cursor: "pointer",
	},
	knob: {
		padding: 4,
		borderRadius: 12,
		borderWidth: 2,
		borderColor: palette.text,
		backgroundColor: palette.primary,
	},
	cornerKnob: { padding: 8 },
});
