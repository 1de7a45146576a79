import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { palette, TARGET, THUMB_SIZE } from "@/constants/theme";
import { layout } from "./layout";
import { SliderInput, type SliderInputProps } from "./SliderInput";

export function PercentSlider({
	color,
	...input
}: Omit<SliderInputProps, "onFocusChange"> & { color: string }) {
	const [focused, setFocused] = useState(false);
	const position =
		`${(100 * (input.value - input.lowest)) / (100 - input.lowest)}%` as const;
	return (
		<View style={styles.slider}>
			<View style={[styles.track, layout.untouchable]}>
				<View
					style={[styles.filled, { width: position, backgroundColor: color }]}
				/>
				<View
					style={[styles.thumb, focused && styles.focused, { left: position }]}
				/>
			</View>
			<SliderInput {...input} onFocusChange={setFocused} />
		</View>
	);
}

const styles = StyleSheet.create({
	slider: { flex: 1, minWidth: 96, height: TARGET, justifyContent: "center" },
	track: {
		height: 6,
		marginHorizontal: THUMB_SIZE / 2,
		borderRadius: 3,
		justifyContent: "center",
		backgroundColor: palette.outline,
	},
	filled: { height: 6, borderRadius: 3 },
	thumb: {
		position: "absolute",
		width: THUMB_SIZE,
		height: THUMB_SIZE,
		marginLeft: -THUMB_SIZE / 2,
		borderRadius: THUMB_SIZE / 2,
		backgroundColor: palette.text,
	},
	focused: {
		outlineWidth: 2,
		outlineOffset: 2,
		outlineStyle: "solid",
		outlineColor: palette.muted,
	},
});
