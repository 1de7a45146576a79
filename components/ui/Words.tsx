import { useEffect } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { palette, typeScale } from "@/constants/theme";
import { shell } from "@/services/shell";

type WordsProps = TextProps & {
	size?: keyof typeof typeScale;
	tone?: "text" | "muted" | "error";
	centred?: boolean;
};

export function Words({
	size = "body",
	tone = "text",
	centred,
	style,
	...rest
}: WordsProps) {
	return (
		<Text
			{...rest}
			style={[
				styles.words,
				sizes[size],
				styles[tone],
				centred && styles.centred,
				style,
			]}
		/>
	);
}

/** Text that a screen reader says when it appears. */
export function Alarm({
	children,
	...rest
}: Omit<WordsProps, "children"> & { children: string }) {
	useEffect(() => shell.announce(children), [children]);
	return (
		<Words role="alert" tone="error" {...rest}>
			{children}
		</Words>
	);
}

// A browser turns sheets into classes once, and works inline styles out at every drawing.
const sizes = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
	words: { flexShrink: 1 },
	text: { color: palette.text },
	muted: { color: palette.muted },
	error: { color: palette.error },
	centred: { textAlign: "center" },
});
