import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/config/i18n";
import { accents, palette, space } from "@/constants/theme";
import { wholePercent } from "@/domain/percent";
import type { LabelItem } from "@/domain/scan";
import { AppText } from "../ui/AppText";
import { RoundAction, Tappable } from "../ui/buttons";
import { Pencil, Undo2, X } from "../ui/icons";
import { layout } from "../ui/layout";

type LabelRowProps = {
	label: LabelItem;
	/** The recognized name, if the label has been renamed. */
	was?: string;
	onRename(id: string): void;
	onRestore(id: string, name: string): void;
	onDelete(label: LabelItem): void;
	/** The field that stands in for the name while it is being changed. */
	children?: ReactNode;
};

export const LabelRow = memo(function LabelRow({
	label,
	was,
	onRename,
	onRestore,
	onDelete,
	children,
}: LabelRowProps) {
	const { id, name, confidence } = label;
	return (
		<View style={[layout.hairline, styles.row]}>
			<View style={layout.fill}>
				{children || (
					<Tappable
						label={t("label.rename", { name })}
						onPress={() => onRename(id)}
						style={[layout.row, styles.name]}
					>
						<AppText size="strong">{name}</AppText>
						<Pencil size={14} color={palette.muted} />
					</Tappable>
				)}
				{confidence === null ? (
					<AppText size="small" tone="muted">
						{t("label.byHand")}
					</AppText>
				) : (
					<View style={layout.row}>
						<View style={styles.track}>
							<View
								style={[styles.bar, { width: `${wholePercent(confidence)}%` }]}
							/>
						</View>
						<AppText size="small" tone="muted" style={styles.percent}>
							{wholePercent(confidence)}%
						</AppText>
					</View>
				)}
				{was && (
					<AppText size="small" tone="muted">
						{t("label.was", { name: was })}
					</AppText>
				)}
			</View>
			{was && (
				<RoundAction
					icon={Undo2}
					color={palette.muted}
					label={t("label.restore", { name: was })}
					onPress={() => onRestore(id, was)}
				/>
			)}
			<RoundAction
				icon={X}
				color={palette.muted}
				label={t("label.delete", { name })}
				onPress={() => onDelete(label)}
			/>
		</View>
	);
});

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingBottom: space.s },
	name: { minHeight: 44 },
	track: {
		flex: 1,
		height: 6,
		borderRadius: 3,
		backgroundColor: palette.surface,
	},
	bar: { height: 6, borderRadius: 3, backgroundColor: accents.label },
	percent: { minWidth: 32, textAlign: "right" },
});
