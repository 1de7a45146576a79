import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { palette, space } from "@/constants/theme";
import { AlertText, AppText } from "./AppText";
import type { LucideIcon } from "./icons";
import { layout } from "./layout";

/** An empty or failed state, with what to do next. */
export function EmptyState({
	icon: Icon,
	title,
	body,
	children,
}: {
	icon: LucideIcon;
	title: string;
	body?: string;
	children?: ReactNode;
}) {
	return (
		<View style={styles.container}>
			<View style={[layout.centre, styles.disc]}>
				<Icon size={32} color={palette.muted} />
			</View>
			<AlertText size="title" tone="text" centred>
				{title}
			</AlertText>
			{body && (
				<AppText tone="muted" centred>
					{body}
				</AppText>
			)}
			<View style={layout.stack}>{children}</View>
		</View>
	);
}

/** A spinner over whatever lies beneath it. */
export function Busy({ label }: { label: string }) {
	return (
		<View
			style={[
				StyleSheet.absoluteFill,
				layout.centre,
				layout.stack,
				styles.veil,
			]}
		>
			<ActivityIndicator aria-label={label} size="large" color={palette.text} />
			<AppText aria-live="polite">{label}</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		flexGrow: 1,
		justifyContent: "center",
		gap: space.m,
		paddingVertical: space.m,
	},
	disc: {
		alignSelf: "center",
		width: 72,
		height: 72,
		borderRadius: 36,
		backgroundColor: palette.surface,
	},
	veil: { backgroundColor: palette.scrim },
});
