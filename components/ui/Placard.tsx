import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { palette, space } from "@/constants/theme";
import type { LucideIcon } from "./icons";
import { layout } from "./layout";
import { Alarm, Words } from "./Words";

/** An empty or failed state, with what to do next. */
export function Placard({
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
		<View style={styles.placard}>
			<View style={[layout.centre, styles.disc]}>
				<Icon size={32} color={palette.muted} />
			</View>
			<Alarm size="title" tone="text" centred>
				{title}
			</Alarm>
			{body && (
				<Words tone="muted" centred>
					{body}
				</Words>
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
			<Words aria-live="polite">{label}</Words>
		</View>
	);
}

const styles = StyleSheet.create({
	placard: {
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
