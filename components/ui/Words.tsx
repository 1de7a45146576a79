import { useEffect } from "react";
import { Text, type TextProps } from "react-native";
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
				typeScale[size],
				{ color: palette[tone], flexShrink: 1 },
				centred && { textAlign: "center" },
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
