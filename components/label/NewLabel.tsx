import { useRef, useState } from "react";
import { type TextInput, View } from "react-native";
import { useStore } from "zustand";
import { t } from "@/config/i18n";
import { palette } from "@/constants/theme";
import { splitAtLastComma } from "@/domain/labelSuggestions";
import { addLabels } from "@/domain/labels";
import { useLabelSuggestions } from "@/hooks/useLabelSuggestions";
import { system } from "@/services/system/system";
import { type EditorProps, useScanStore } from "../scan/editing";
import { useRefusal } from "../scan/refusals";
import { AppText } from "../ui/AppText";
import { Chip, RoundAction } from "../ui/buttons";
import { Field } from "../ui/Field";
import { Plus } from "../ui/icons";
import { layout } from "../ui/layout";

export function NewLabel({ result, edit }: EditorProps<"label">) {
	const store = useScanStore();
	const input = useRef<TextInput>(null);
	const typed = useStore(store, ({ pendingText }) => pendingText);
	const scanId = useStore(store, ({ scan }) => scan.id);
	const [attempt, setAttempt] = useState<"added" | "refused">();
	const suggestions = useLabelSuggestions(
		typed,
		result.labels.map(({ name }) => name),
		scanId,
	);
	// "Dog" may be on its way to "Doghouse", so a duplicate is an error only once it is tried.
	const problem = addLabels(result, typed).refusal;
	const refusal =
		attempt === "refused" || problem?.reason === "tooLong"
			? problem
			: undefined;
	useRefusal(
		{ id: "new label", label: t("label.field") },
		refusal !== undefined && refusal.reason !== "blank",
		input,
	);

	function type(pendingText: string): void {
		store.setState({ pendingText });
		setAttempt(undefined);
	}

	function add(names: string): void {
		// A second tap on Add finds the field that the first one emptied.
		if (attempt === "added" && names === "") return;
		const addition = addLabels(result, names);
		type(addition.leftOver);
		setAttempt(addition.refusal ? "refused" : "added");
		if (addition.result === result) return;
		edit(() => addition.result);
		system.announce(t("label.added"));
	}

	return (
		<View style={layout.stack}>
			<AppText aria-hidden size="small" tone="muted">
				{t("label.field")}
			</AppText>
			<View style={[layout.row, { alignItems: "flex-start" }]}>
				<Field
					label={t("label.field")}
					placeholder={t("label.placeholder")}
					value={typed}
					ref={input}
					refusal={refusal}
					onChangeText={type}
					onSubmitEditing={() => add(typed)}
					// react-native-web knows only the older of these two.
					submitBehavior="submit"
					blurOnSubmit={false}
					returnKeyType="done"
					frameStyle={layout.fill}
				/>
				<RoundAction
					icon={Plus}
					label={t("label.add")}
					style={{ backgroundColor: palette.primary }}
					onPress={() => add(typed)}
				/>
			</View>
			{suggestions.length > 0 && (
				<AppText size="small" tone="muted">
					{t("label.suggestions")}
				</AppText>
			)}
			<View style={layout.wrap}>
				{suggestions.map((name) => (
					<Chip
						key={name}
						icon={Plus}
						caption={name}
						label={t("label.suggest", { name })}
						onPress={() => add(splitAtLastComma(typed)[0] + name)}
					/>
				))}
			</View>
		</View>
	);
}
