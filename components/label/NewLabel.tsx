import { useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { t } from "@/config/i18n";
import { palette } from "@/constants/theme";
import {
	rankNames,
	splitAtLastComma,
	suggestNames,
} from "@/domain/labelSuggestions";
import { addLabels } from "@/domain/labels";
import { fold, isBlank } from "@/domain/typedInput";
import { system } from "@/services/system/system";
import { refreshSavedList, useSavedList } from "@/stores/savedList";
import { type EditorProps, useScanStore } from "../scan/editing";
import { AppText } from "../ui/AppText";
import { Chip, RoundAction } from "../ui/buttons";
import { Field } from "../ui/Field";
import { Plus } from "../ui/icons";
import { layout } from "../ui/layout";

export function NewLabel({ result, edit }: EditorProps<"label">) {
	const store = useScanStore();
	const typed = useStore(store, ({ unadded }) => unadded);
	const [triedBlank, setTriedBlank] = useState(false);
	const summaries = useSavedList((list) => list.summaries);
	const ranked = useMemo(() => rankNames(summaries), [summaries]);
	const taken = useMemo(
		() => new Set(result.labels.map(({ name }) => fold(name))),
		[result.labels],
	);
	const suggestions = suggestNames(ranked, taken, typed);
	useEffect(refreshSavedList, []);

	function setTyped(unadded: string): void {
		store.setState({ unadded });
		setTriedBlank(false);
	}

	function add(names: string): void {
		const addition = addLabels(result, names);
		setTyped(addition.leftOver);
		setTriedBlank(isBlank(names));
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
					refusal={
						isBlank(typed) && !triedBlank
							? undefined
							: addLabels(result, typed).refusal
					}
					onChangeText={setTyped}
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
