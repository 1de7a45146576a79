import { Children, type ReactNode, useId } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { palette, RADIUS, space, TARGET } from "@/constants/theme";
import { AppText } from "../ui/AppText";
import { Tappable } from "../ui/buttons";
import type { LucideIcon } from "../ui/icons";
import { layout } from "../ui/layout";

/** A titled card, with a line between each child and the next. */
export function SettingsSection({
	title,
	children,
}: {
	title: string;
	children: ReactNode;
}) {
	return (
		<View style={layout.stack}>
			<AppText role="heading" aria-level={2} size="strong" tone="muted">
				{title}
			</AppText>
			<View style={styles.card}>
				{Children.map(children, (child, position) => (
					<View style={[styles.item, position > 0 && styles.parted]}>
						{child}
					</View>
				))}
			</View>
		</View>
	);
}

export function SettingsAction({
	icon: Icon,
	label,
	help,
	tone = "text",
	busy,
	onPress,
}: {
	icon: LucideIcon;
	label: string;
	help?: string;
	tone?: "text" | "error";
	busy?: boolean;
	onPress(): void;
}) {
	const helpId = useId();
	return (
		<Tappable
			label={label}
			// Phones read the hint, and browsers the description.
			accessibilityHint={help}
			aria-describedby={help && helpId}
			style={[layout.row, styles.action]}
			onPress={onPress}
		>
			<Icon size={24} color={palette[tone]} />
			<View style={layout.fill}>
				<AppText tone={tone}>{label}</AppText>
				{help && (
					<AppText id={helpId} size="small" tone="muted">
						{help}
					</AppText>
				)}
			</View>
			{busy && <ActivityIndicator aria-hidden color={palette.text} />}
		</Tappable>
	);
}

const styles = StyleSheet.create({
	card: {
		paddingHorizontal: space.m,
		borderRadius: RADIUS,
		backgroundColor: palette.pressed,
	},
	item: { paddingVertical: 12 },
	parted: { borderTopWidth: 1, borderTopColor: palette.hairline },
	action: { minHeight: TARGET, gap: space.m },
});
