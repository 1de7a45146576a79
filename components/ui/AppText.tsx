import { useEffect } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { palette, typeScale } from "@/constants/theme";
import { system } from "@/services/system/system";

type AppTextProps = TextProps & {
	size?: keyof typeof typeScale;
	tone?: "text" | "muted" | "error";
	centred?: boolean;
};

export function AppText({
	size = "body",
	tone = "text",
	centred,
	style,
	...rest
}: AppTextProps) {
	return (
		<Text
			{...rest}
			style={[
				styles.base,
				sizes[size],
				styles[tone],
				centred && styles.centred,
				style,
			]}
		/>
	);
}

/** Text that a screen reader says when it appears. */
export function AlertText({
	children,
	...rest
}: Omit<AppTextProps, "children"> & { children: string }) {
	useEffect(() => system.announce(children), [children]);
	return (
		<AppText role="alert" tone="error" {...rest}>
			{children}
		</AppText>
	);
}

// A browser turns sheets into classes once, and works inline styles out at every drawing.
const sizes = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
	// In a browser, an unbroken word would otherwise push its neighbours off the screen.
	base: { flexShrink: 1, minWidth: 0 },
	text: { color: palette.text },
	muted: { color: palette.muted },
	error: { color: palette.error },
	centred: { textAlign: "center" },
});
