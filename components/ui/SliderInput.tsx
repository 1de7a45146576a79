import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { THUMB_SIZE } from "@/constants/theme";
import { clamp } from "@/domain/geometry";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";

export type SliderInputProps = {
	label: string;
	lowest: number;
	value: number;
	onChange(value: number): void;
	/** Whether a keyboard is on it. */
	onFocusChange(focused: boolean): void;
};

const SCREEN_READER_STEP = 5;

/** The invisible part of a slider, which takes touches and screen reader actions. */
export function SliderInput({
	label,
	lowest,
	value,
	onChange,
}: SliderInputProps) {
	const [size, onLayout] = useMeasuredSize();
	const change = (percent: number) =>
		onChange(clamp(Math.round(percent), lowest, 100));
	const slideTo = ({ x }: { x: number }) => {
		if (size)
			change(
				lowest +
					((100 - lowest) * (x - THUMB_SIZE / 2)) / (size.width - THUMB_SIZE),
			);
	};
	const gesture = Gesture.Race(
		// A vertical drag is left to the list.
		Gesture.Pan()
			.runOnJS(true)
			.withTestId("slider")
			.activeOffsetX([-4, 4])
			.onUpdate(slideTo),
		Gesture.Tap().runOnJS(true).onStart(slideTo),
	);
	return (
		<GestureDetector gesture={gesture}>
			<View
				accessible
				accessibilityRole="adjustable"
				accessibilityLabel={label}
				accessibilityValue={{ text: `${value}%` }}
				accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
				onAccessibilityAction={({ nativeEvent }) =>
					change(
						value +
							(nativeEvent.actionName === "increment" ? 1 : -1) *
								SCREEN_READER_STEP,
					)
				}
				onLayout={onLayout}
				style={StyleSheet.absoluteFill}
			/>
		</GestureDetector>
	);
}
