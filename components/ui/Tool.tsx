import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { palette, RADIUS, TARGET } from "@/constants/theme";
import { AppText } from "./AppText";
import { Tappable } from "./buttons";
import type { LucideIcon } from "./icons";
import { LineIcon } from "./LineIcon";
import { pressOnSpace } from "./pressOnSpace";

type ToolProps = ComponentProps<typeof Tappable> & {
	icon: LucideIcon;
	caption?: string;
	count?: number;
	/** Makes it a switch. */
	checked?: boolean;
};

/** A small pill over its caption, so that four fit across the narrowest phone. */
export function Tool({
	icon,
	caption,
	count = 0,
	checked,
	...rest
}: ToolProps) {
	return (
		<Tappable
			{...(checked !== undefined && {
				role: "switch",
				"aria-checked": checked,
				...pressOnSpace(rest.onPress),
			})}
			{...rest}
			style={styles.tool}
		>
			<View
				style={[
					styles.pill,
					(checked || rest.selected) && styles.on,
					count > 0 && styles.counting,
				]}
			>
				<LineIcon
					icon={icon}
					size={18}
					color={count > 0 ? palette.ground : palette.text}
				/>
				{count > 0 && (
					<AppText size="strong" style={styles.count}>
						{count}
					</AppText>
				)}
			</View>
			<AppText size="small" centred>
				{caption ?? rest.label}
			</AppText>
		</Tappable>
	);
}

const styles = StyleSheet.create({
	tool: {
		flexGrow: 1,
		flexShrink: 1,
		minWidth: TARGET,
		minHeight: TARGET,
		alignItems: "center",
	},
	pill: {
		minWidth: 56,
		minHeight: 30,
		paddingHorizontal: 8,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 4,
		borderRadius: RADIUS,
		backgroundColor: palette.surface,
	},
	on: { backgroundColor: palette.primary },
	counting: { backgroundColor: palette.caution },
	count: { color: palette.ground },
});
