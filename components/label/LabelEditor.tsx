import { useCallback, useState } from "react";
import { View } from "react-native";
import { t } from "@/config/i18n";
import { space, TARGET } from "@/constants/theme";
import {
	deleteLabel,
	isShown,
	originalName,
	readLabelName,
	renameLabel,
	undeleteLabel,
} from "@/domain/labels";
import type { LabelItem } from "@/domain/scan";
import { system } from "@/services/system/system";
import { notify } from "@/stores/feedback";
import { CheckedField } from "../scan/CheckedField";
import type { EditorProps } from "../scan/editing";
import { AppText } from "../ui/AppText";
import { Chip } from "../ui/buttons";
import { Undo2 } from "../ui/icons";
import { layout } from "../ui/layout";
import { ConfidenceFilter } from "./ConfidenceFilter";
import { LabelRow } from "./LabelRow";
import { NewLabel } from "./NewLabel";

export function LabelEditor({ result, edit }: EditorProps<"label">) {
	const [renaming, setRenaming] = useState<string[]>([]);
	const [deleted, setDeleted] = useState<LabelItem[]>([]);
	const lastDeleted: LabelItem | undefined = deleted[deleted.length - 1];

	const startRenaming = useCallback(
		(id: string) => setRenaming((ids) => [...ids, id]),
		[],
	);
	const stopRenaming = useCallback(
		(id: string) => setRenaming((ids) => ids.filter((other) => other !== id)),
		[],
	);
	const remove = useCallback(
		(label: LabelItem) => {
			edit((old) => deleteLabel(old, label.id));
			stopRenaming(label.id);
			setDeleted((labels) => [...labels, label]);
			system.announce(t("label.deleted"));
		},
		[edit, stopRenaming],
	);
	const restore = useCallback(
		(id: string, name: string) =>
			edit((old) => {
				const restored = renameLabel(old, id, name);
				if (restored === old) notify(t("label.nameTaken"));
				return restored;
			}),
		[edit],
	);

	function undo(label: LabelItem): void {
		if (undeleteLabel(result, label) === result) notify(t("label.nameTaken"));
		edit((old) => undeleteLabel(old, label));
		setDeleted((labels) => labels.slice(0, -1));
	}

	const shown = result.labels.filter(
		(label) =>
			isShown(label, result.minConfidence) || renaming.includes(label.id),
	);
	const rows = shown.map((label) => (
		<LabelRow
			key={label.id}
			label={label}
			was={label.edited ? originalName(result, label.id) : undefined}
			onRename={startRenaming}
			onRestore={restore}
			onDelete={remove}
		>
			{renaming.includes(label.id) && (
				<CheckedField
					whole
					autoFocus
					selectTextOnFocus
					returnKeyType="done"
					label={t("label.name")}
					value={label.name}
					read={(typed) => readLabelName(result.labels, typed, label.id)}
					onValue={(name) => edit((old) => renameLabel(old, label.id, name))}
					onDone={() => stopRenaming(label.id)}
				/>
			)}
		</LabelRow>
	));
	if (lastDeleted) {
		// Undo takes the deleted row's place and has no time limit.
		rows.splice(
			shown.filter(({ order }) => order < lastDeleted.order).length,
			0,
			<View
				key="undo"
				style={[layout.row, layout.hairline, { minHeight: TARGET + space.m }]}
			>
				<AppText role="status" tone="muted" style={layout.fill}>
					{t("label.deleted")}
				</AppText>
				<Chip
					icon={Undo2}
					label={t("action.undo")}
					onPress={() => undo(lastDeleted)}
				/>
			</View>,
		);
	}

	return (
		<>
			{result.originalLabels.length > 0 && (
				<ConfidenceFilter
					minimum={result.minConfidence}
					hidden={result.labels.length - shown.length}
					onChange={(minConfidence) =>
						edit((old) => ({ ...old, minConfidence }))
					}
				/>
			)}
			{rows.length > 0 && <View>{rows}</View>}
			<NewLabel result={result} edit={edit} />
		</>
	);
}
