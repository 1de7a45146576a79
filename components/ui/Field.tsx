import type { Ref } from "react";
import {
	type StyleProp,
	StyleSheet,
	TextInput,
	type TextInputProps,
	View,
	type ViewStyle,
} from "react-native";
import { palette, space, TARGET, typeScale } from "@/constants/theme";
import type { Refusal } from "@/domain/typedInput";
import { refusalMessage } from "@/i18n/messages";
import { AlertText, AppText } from "./AppText";
import { forgetTap } from "./tapGuard";

export type FieldProps = TextInputProps & {
	ref?: Ref<TextInput>;
	label: string;
	caption?: string;
	refusal?: Refusal;
	frameStyle?: StyleProp<ViewStyle>;
};

export function Field({
	label,
	caption,
	refusal,
	frameStyle,
	style,
	...input
}: FieldProps) {
	const error = refusal && (
		<AlertText size="small">{refusalMessage(refusal)}</AlertText>
	);
	return (
		<View style={[styles.frame, frameStyle]}>
			{caption && (
				<AppText aria-hidden size="small" tone="muted">
					{caption}
				</AppText>
			)}
			{/* The foot of a tall field may be off the screen. */}
			{input.multiline && error}
			<TextInput
				aria-label={label}
				aria-invalid={refusal !== undefined}
				placeholderTextColor={palette.muted}
				keyboardAppearance="dark"
				autoComplete="off"
				{...input}
				onChange={forgetTap}
				style={[
					styles.input,
					input.multiline && styles.multiline,
					refusal && styles.refused,
					style,
				]}
			/>
			{!input.multiline && error}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { gap: 4, minWidth: 0 },
	input: {
		fontFamily: typeScale.body.fontFamily,
		fontSize: typeScale.body.fontSize,
		width: "100%",
		minHeight: TARGET,
		paddingHorizontal: space.m,
		paddingVertical: 11,
		color: palette.text,
		backgroundColor: palette.pressed,
		borderRadius: space.m,
		borderWidth: 1,
		borderColor: palette.outline,
	},
	multiline: {
		lineHeight: typeScale.body.lineHeight,
		textAlignVertical: "top",
	},
	refused: { borderColor: palette.error },
});
