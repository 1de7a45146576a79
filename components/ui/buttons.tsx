import type { ReactNode } from "react";
import {
	ActivityIndicator,
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	View,
	type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { palette, RADIUS, space, TARGET } from "@/constants/theme";
import { AppText } from "./AppText";
import type { LucideIcon } from "./icons";
import { KEEP_FOCUS } from "./keepFocus";
import { LineIcon } from "./LineIcon";
import { useTapGuard } from "./tapGuard";

type Common = Omit<PressableProps, "onPress" | "style" | "children"> & {
	label: string;
	onPress(): void;
	disabled?: boolean;
	selected?: boolean;
	/** For an action that stays under the finger yet must not run twice. */
	actsOnce?: boolean;
	/** Pressing it leaves the focus in the field that has it. */
	keepsFocus?: boolean;
	style?: StyleProp<ViewStyle>;
};

export function Tappable({
	label,
	onPress,
	onPressIn,
	disabled,
	selected,
	actsOnce,
	keepsFocus,
	style,
	...rest
}: Common & { children?: ReactNode }) {
	const still = useReducedMotion();
	const guard = useTapGuard(label, actsOnce);
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-pressed={selected}
			accessibilityState={{ selected, disabled }}
			disabled={disabled}
			{...(keepsFocus && KEEP_FOCUS)}
			{...rest}
			onPressIn={(event) => {
				guard.touch(event);
				onPressIn?.(event);
			}}
			onPress={(event) => guard.accepts(event) && onPress()}
			style={({ pressed }) => [
				style,
				pressed && styles.pressed,
				pressed && !still && styles.sunk,
				disabled && styles.disabled,
			]}
		/>
	);
}

const FILLS = {
	primary: palette.primary,
	destructive: palette.destructive,
	quiet: palette.surface,
	dark: palette.pressed,
};

type PillProps = Common & {
	icon?: LucideIcon;
	fill?: keyof typeof FILLS;
	busy?: boolean;
};

export function Pill({
	icon,
	fill = "primary",
	busy,
	style,
	...rest
}: PillProps) {
	return (
		<Tappable
			{...rest}
			style={[styles.pill, { backgroundColor: FILLS[fill] }, style]}
		>
			{busy ? (
				<ActivityIndicator aria-hidden color={palette.text} />
			) : (
				icon && <LineIcon icon={icon} size={20} color={palette.text} />
			)}
			<AppText size="strong" centred>
				{rest.label}
			</AppText>
		</Tappable>
	);
}

export function Chip({
	icon,
	caption,
	style,
	...rest
}: Common & { icon?: LucideIcon; caption?: string }) {
	return (
		<Tappable
			{...rest}
			style={[
				styles.pill,
				styles.chip,
				rest.selected && styles.selected,
				style,
			]}
		>
			{icon && <LineIcon icon={icon} size={18} color={palette.text} />}
			<AppText>{caption ?? rest.label}</AppText>
		</Tappable>
	);
}

export function RoundAction({
	icon,
	color = palette.text,
	style,
	...rest
}: Common & { icon: LucideIcon; color?: string }) {
	return (
		<Tappable
			{...rest}
			style={[styles.round, style, rest.selected && styles.selected]}
		>
			<LineIcon icon={icon} size={24} color={color} />
		</Tappable>
	);
}

/** A round control that lies over a photo. */
export function FloatingAction({
	icon,
	...rest
}: Common & { icon: LucideIcon }) {
	return (
		<Tappable {...rest} style={styles.floating}>
			<View style={styles.disc}>
				<LineIcon icon={icon} size={20} color={palette.text} />
			</View>
		</Tappable>
	);
}

export function BarAction({ icon, ...rest }: Common & { icon: LucideIcon }) {
	return (
		<Tappable {...rest} style={styles.barAction}>
			<LineIcon icon={icon} size={24} color={palette.text} />
			<AppText size="small">{rest.label}</AppText>
		</Tappable>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.7 },
	sunk: { transform: [{ scale: 0.97 }] },
	disabled: { opacity: 0.4 },
	pill: {
		minHeight: TARGET,
		maxWidth: "100%",
		borderRadius: RADIUS,
		paddingHorizontal: space.l,
		paddingVertical: space.s,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.s,
	},
	chip: {
		minHeight: 44,
		paddingHorizontal: space.m,
		backgroundColor: palette.surface,
	},
	selected: { backgroundColor: palette.primary },
	round: {
		width: TARGET,
		height: TARGET,
		borderRadius: RADIUS,
		alignItems: "center",
		justifyContent: "center",
	},
	floating: { padding: 3 },
	disc: { padding: 9, borderRadius: RADIUS, backgroundColor: palette.surface },
	barAction: {
		flexGrow: 1,
		minWidth: TARGET,
		minHeight: TARGET,
		alignItems: "center",
		justifyContent: "center",
		gap: 2,
	},
});
