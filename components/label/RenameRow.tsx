import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/config/i18n";
import { TARGET } from "@/constants/theme";
import { readLabelName } from "@/domain/labels";
import type { LabelItem, LabelResult } from "@/domain/scan";
import { CheckedField } from "../scan/CheckedField";
import { Chip } from "../ui/buttons";
import { layout } from "../ui/layout";
import { ROW_HEIGHT } from "./LabelRow";

type RenameRowProps = {
	label: LabelItem;
	result: LabelResult;
	onName(name: string): void;
	onDone(): void;
};

export function RenameRow({ label, result, onName, onDone }: RenameRowProps) {
	const [initialName] = useState(label.name);

	function cancel(): void {
		onName(initialName);
		onDone();
	}

	return (
		<View style={[layout.row, layout.hairline, styles.row]}>
			<CheckedField
				whole
				autoFocus
				selectTextOnFocus
				returnKeyType="done"
				label={t("label.name")}
				value={label.name}
				read={(typed) => readLabelName(result, typed, label.id)}
				onValue={onName}
				onDone={onDone}
				onKeyPress={({ nativeEvent }) =>
					nativeEvent.key === "Escape" && cancel()
				}
				frameStyle={layout.fill}
			/>
			<Chip
				label={t("action.cancel")}
				keepsFocus
				style={styles.cancel}
				onPress={cancel}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	// As high as the row that it replaces, so that nothing moves when it closes.
	row: { alignItems: "flex-start", minHeight: ROW_HEIGHT, paddingVertical: 5 },
	cancel: { minHeight: TARGET },
});
