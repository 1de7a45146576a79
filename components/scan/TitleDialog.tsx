import { useForm } from "@tanstack/react-form";
import { useRef } from "react";
import { type TextInput, View } from "react-native";
import { t } from "@/config/i18n";
import { palette } from "@/constants/theme";
import { readTitle } from "@/domain/typedInput";
import { AlertText } from "../ui/AppText";
import { Chip, Pill } from "../ui/buttons";
import { FOCUSES_AT_ONCE } from "../ui/dialogFocus";
import { Field } from "../ui/Field";
import { TextQuote } from "../ui/icons";
import { layout } from "../ui/layout";
import { Dialog } from "../ui/Panel";

type Submit = (title: string) => Promise<void> | void;

type TitleDialogProps = {
	heading: string;
	title: string;
	/** A title to take with one tap. */
	suggestion?: string;
	failure?: string;
	onSubmit: Submit;
	/** Another way to submit, offered after a failure. */
	fallback?: { label: string; onSubmit: Submit };
	onDismiss(): void;
};

export function TitleDialog({
	heading,
	title,
	suggestion,
	failure,
	onSubmit,
	fallback,
	onDismiss,
}: TitleDialogProps) {
	const field = useRef<TextInput>(null);
	const form = useForm({
		defaultValues: { title },
		onSubmitMeta: { submit: onSubmit },
		onSubmit: ({ value, meta }) =>
			meta.submit(readTitle(value.title).value ?? title),
	});
	const submit = () => form.handleSubmit({ submit: onSubmit });
	return (
		<Dialog
			title={heading}
			onDismiss={onDismiss}
			onShow={() => field.current?.focus()}
		>
			<form.Field
				name="title"
				validators={{ onChange: ({ value }) => readTitle(value).refusal }}
			>
				{({ state, handleChange }) => (
					<Field
						ref={field}
						label={t("result.titleField")}
						caption={t("result.titleField")}
						value={state.value}
						refusal={state.meta.errors[0]}
						onChangeText={handleChange}
						onSubmitEditing={submit}
						returnKeyType="done"
						autoFocus={FOCUSES_AT_ONCE}
						selectTextOnFocus
					/>
				)}
			</form.Field>
			{suggestion && suggestion !== title && (
				<Chip
					icon={TextQuote}
					label={t("result.useFirstLine", { line: suggestion })}
					caption={suggestion}
					keepsFocus
					style={{ alignSelf: "flex-start", backgroundColor: palette.pressed }}
					onPress={() => form.setFieldValue("title", suggestion)}
				/>
			)}
			{failure && <AlertText>{failure}</AlertText>}
			<View style={layout.wrap}>
				<Pill
					fill="dark"
					label={t("action.cancel")}
					style={{ flexGrow: 1 }}
					onPress={onDismiss}
				/>
				<form.Subscribe selector={({ isSubmitting }) => isSubmitting}>
					{(busy) => (
						<Pill
							label={t("action.save")}
							busy={busy}
							style={{ flexGrow: 1 }}
							onPress={submit}
						/>
					)}
				</form.Subscribe>
			</View>
			{failure && fallback && (
				<Pill
					fill="dark"
					label={fallback.label}
					onPress={() => form.handleSubmit({ submit: fallback.onSubmit })}
				/>
			)}
		</Dialog>
	);
}
