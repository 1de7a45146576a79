import { useCallback, useState } from "react";
import { View } from "react-native";
import { t } from "@/config/i18n";
import {
	deleteLabel,
	isShown,
	originalName,
	renameLabel,
	undeleteLabel,
} from "@/domain/labels";
import type { LabelItem, LabelResult } from "@/domain/scan";
import { firstMatch } from "@/domain/search";
import { engines } from "@/services/recognition/engines";
import { system } from "@/services/system/system";
import { notify } from "@/stores/feedback";
import type { EditorProps } from "../scan/editing";
import { AlertText, AppText } from "../ui/AppText";
import { Chip } from "../ui/buttons";
import { Undo2 } from "../ui/icons";
import { layout } from "../ui/layout";
import { ConfidenceFilter } from "./ConfidenceFilter";
import { LabelRow, ROW_HEIGHT } from "./LabelRow";
import { NewLabel } from "./NewLabel";
import { RenameRow } from "./RenameRow";

/** A label that gets its recognized name back is under the filter again. */
function tellIfHidden(result: LabelResult, id: string): LabelResult {
	const label = result.labels.find((each) => each.id === id);
	if (label && !isShown(label, result.minConfidence))
		notify(t("label.isHidden", { name: label.name }));
	return result;
}

export function LabelEditor({ result, edit, query }: EditorProps<"label">) {
	const [renaming, setRenaming] = useState<string>();
	const [deleted, setDeleted] = useState<LabelItem[]>([]);
	const lastDeleted = deleted.at(-1);
	const { knownThings } = engines.label;

	const remove = useCallback(
		(label: LabelItem) => {
			edit((old) => deleteLabel(old, label.id));
			setDeleted((labels) => [...labels, label]);
			system.announce(t("label.deleted", { name: label.name }));
		},
		[edit],
	);
	const restore = useCallback(
		(id: string, name: string) =>
			edit((old) => {
				const restored = renameLabel(old, id, name);
				if (restored === old) notify(t("label.nameTaken", { name }));
				return tellIfHidden(restored, id);
			}),
		[edit],
	);

	function stopRenaming(id: string): void {
		setRenaming((open) => (open === id ? undefined : open));
		edit((now) => tellIfHidden(now, id));
	}

	function undo(label: LabelItem): void {
		const restored = undeleteLabel(result, label);
		if (restored === result) {
			notify(t("label.nameTaken", { name: label.name }));
			return;
		}
		edit(() => tellIfHidden(restored, label.id));
		setDeleted((labels) => labels.slice(0, -1));
	}

	const isFound = ({ name }: LabelItem) =>
		Boolean(query && firstMatch(name, query));
	const shown = result.labels.filter(
		(label) => isShown(label, result.minConfidence) || renaming === label.id,
	);
	const hiddenMatch = shown.some(isFound)
		? undefined
		: result.labels.find(isFound);
	const rows = shown.map((label) =>
		renaming === label.id ? (
			<RenameRow
				key={label.id}
				label={label}
				result={result}
				onName={(name) => edit((old) => renameLabel(old, label.id, name))}
				onDone={() => stopRenaming(label.id)}
			/>
		) : (
			<LabelRow
				key={label.id}
				label={label}
				was={label.edited ? originalName(result, label.id) : undefined}
				found={isFound(label)}
				onRename={setRenaming}
				onRestore={restore}
				onDelete={remove}
			/>
		),
	);
	if (lastDeleted) {
		const { name } = lastDeleted;
		// Undo takes the deleted row's place and has no time limit.
		rows.splice(
			shown.filter(({ order }) => order < lastDeleted.order).length,
			0,
			<View
				key="undo"
				style={[layout.row, layout.hairline, { minHeight: ROW_HEIGHT }]}
			>
				<AppText role="status" tone="muted" style={layout.fill}>
					{t("label.deleted", { name })}
				</AppText>
				<Chip
					icon={Undo2}
					caption={t("action.undo")}
					label={t("label.undo", { name })}
					onPress={() => undo(lastDeleted)}
				/>
			</View>,
		);
	}

	const recognizedAny = result.originalLabels.length > 0;
	return (
		<>
			{!recognizedAny && rows.length === 0 && (
				<AlertText tone="muted">
					{knownThings
						? `${t("empty.labelInBrowser")} ${t("label.knownThings", { things: knownThings })}`
						: t("empty.label")}
				</AlertText>
			)}
			<View>
				{recognizedAny && (
					<ConfidenceFilter
						minimum={result.minConfidence}
						hidden={result.labels.length - shown.length}
						onChange={(minConfidence) =>
							edit((old) =>
								old.minConfidence === minConfidence
									? old
									: { ...old, minConfidence },
							)
						}
					/>
				)}
				{rows}
			</View>
			{hiddenMatch && (
				<AppText size="small" tone="muted">
					{t("label.isHidden", { name: hiddenMatch.name })}
				</AppText>
			)}
			<NewLabel result={result} edit={edit} />
			{knownThings && (recognizedAny || rows.length > 0) && (
				<AppText size="small" tone="muted">
					{t("label.knownThings", { things: knownThings })}
				</AppText>
			)}
		</>
	);
}
