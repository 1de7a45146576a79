import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/config/i18n";
import { accents, palette, space, TARGET } from "@/constants/theme";
import { wholePercent } from "@/domain/percent";
import type { LabelItem } from "@/domain/scan";
import { AppText } from "../ui/AppText";
import { RoundAction, Tappable } from "../ui/buttons";
import { Pencil, Undo2, X } from "../ui/icons";
import { layout } from "../ui/layout";

export const ROW_HEIGHT = 60;

type LabelRowProps = {
	label: LabelItem;
	/** The recognized name, if the label has been renamed. */
	was?: string;
	/** The search that opened the scan matches it. */
	found: boolean;
	onRename(id: string): void;
	onRestore(id: string, name: string): void;
	onDelete(label: LabelItem): void;
};

export const LabelRow = memo(function LabelRow({
	label,
	was,
	found,
	onRename,
	onRestore,
	onDelete,
}: LabelRowProps) {
	const { id, name, confidence } = label;
	const note =
		confidence === null
			? t("label.byHand")
			: was && t("label.was", { name: was });
	return (
		<View style={[layout.hairline, styles.row]}>
			<View style={layout.fill}>
				<View style={styles.line}>
					<Tappable
						label={t("label.rename", { name })}
						onPress={() => onRename(id)}
						style={[layout.row, styles.name]}
					>
						<AppText size="strong" style={found && styles.found}>
							{name}
						</AppText>
						<View>
							<Pencil size={14} color={palette.muted} />
						</View>
					</Tappable>
					{was && (
						<RoundAction
							icon={Undo2}
							color={palette.muted}
							label={t("label.restore", { name: was })}
							onPress={() => onRestore(id, was)}
						/>
					)}
					{confidence !== null && (
						<AppText size="small" tone="muted" style={styles.figure}>
							{wholePercent(confidence)}%
						</AppText>
					)}
				</View>
				{note && (
					<AppText size="small" tone="muted" style={styles.note}>
						{note}
					</AppText>
				)}
				{confidence !== null && (
					<View style={styles.track}>
						<View
							style={[styles.bar, { width: `${wholePercent(confidence)}%` }]}
						/>
					</View>
				)}
			</View>
			<RoundAction
				icon={X}
				color={palette.muted}
				label={t("label.delete", { name })}
				style={styles.remove}
				onPress={() => onDelete(label)}
			/>
		</View>
	);
});

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", minHeight: ROW_HEIGHT },
	line: { flexDirection: "row", alignItems: "center" },
	name: {
		flex: 1,
		minHeight: TARGET - 4,
		paddingVertical: 4,
		paddingRight: space.s,
	},
	found: { color: accents.label },
	figure: { flexShrink: 0 },
	note: { marginTop: -10, marginBottom: 4, pointerEvents: "none" },
	track: {
		height: 4,
		marginBottom: space.s,
		borderRadius: 2,
		backgroundColor: palette.surface,
	},
	bar: { height: 4, borderRadius: 2, backgroundColor: accents.label },
	remove: { alignItems: "flex-end" },
});
