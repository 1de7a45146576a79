import { StyleSheet, View } from "react-native";
import { palette, TARGET } from "@/constants/theme";
import { AppText } from "./AppText";
import { Tappable } from "./buttons";
import { layout } from "./layout";
import { pressOnSpace } from "./pressOnSpace";

export function Toggle({
	label,
	value,
	onChange,
}: {
	label: string;
	value: boolean;
	onChange(value: boolean): void;
}) {
	const flip = () => onChange(!value);
	return (
		<Tappable
			role="switch"
			label={label}
			aria-checked={value}
			onPress={flip}
			{...pressOnSpace(flip)}
			style={[layout.row, { minHeight: TARGET }]}
		>
			<AppText style={layout.fill}>{label}</AppText>
			<View style={[styles.track, value && styles.on]}>
				<View style={styles.thumb} />
			</View>
		</Tappable>
	);
}

const styles = StyleSheet.create({
	track: {
		width: 50,
		padding: 3,
		borderRadius: 15,
		backgroundColor: palette.outline,
	},
	on: { alignItems: "flex-end", backgroundColor: palette.primary },
	thumb: {
		width: 24,
		height: 24,
		borderRadius: 12,
		backgroundColor: palette.text,
	},
});
