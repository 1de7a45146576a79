import { memo, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/config/i18n";
import { accents, palette, RADIUS, space } from "@/constants/theme";
import { labelChoices } from "@/domain/labelsInUse";
import type { ScanSummary } from "@/domain/summaries";
import { AppText } from "../ui/AppText";
import { Tappable } from "../ui/buttons";
import { layout } from "../ui/layout";

const SHOWN_AT_FIRST = 8;

/** The labels of the listed scans as chips with counts, each of which narrows the list further. */
export const LabelFilter = memo(function LabelFilter({
	scans,
	chosen,
	onChange,
}: {
	scans: ScanSummary[];
	chosen: string[];
	onChange(chosen: string[]): void;
}) {
	const [limit, setLimit] = useState(SHOWN_AT_FIRST);
	const choices = useMemo(() => labelChoices(scans, chosen), [scans, chosen]);
	// More labels would itself take the room of the last two.
	const shown =
		choices.length <= limit + 2
			? choices
			: choices.slice(0, Math.max(limit, chosen.length));
	return (
		<View style={[layout.wrap, styles.chips]}>
			{shown.map(({ name, folded, uses }) => {
				const selected = chosen.includes(name);
				const others = chosen.filter((each) => each !== name);
				return (
					<Tappable
						key={folded}
						label={t("list.labelChip", { name, count: uses })}
						selected={selected}
						style={[layout.row, styles.chip, selected && styles.selected]}
						onPress={() => onChange(selected ? others : [...others, name])}
					>
						<AppText numberOfLines={1} style={selected && styles.onAccent}>
							{name}
						</AppText>
						<AppText
							size="small"
							tone="muted"
							style={[styles.count, selected && styles.onAccent]}
						>
							{uses}
						</AppText>
					</Tappable>
				);
			})}
			{shown.length < choices.length && (
				<Tappable
					label={t("list.moreLabels")}
					style={[layout.row, styles.more]}
					onPress={() => setLimit(4 * limit)}
				>
					<AppText style={styles.accent}>{t("list.moreLabels")}</AppText>
				</Tappable>
			)}
		</View>
	);
});

const styles = StyleSheet.create({
	chips: { paddingTop: space.s, gap: 6 },
	chip: {
		minHeight: 44,
		maxWidth: "100%",
		gap: 6,
		paddingHorizontal: 12,
		borderRadius: RADIUS,
		borderWidth: 1,
		borderColor: palette.outline,
	},
	selected: { backgroundColor: accents.label, borderColor: accents.label },
	count: { flexShrink: 0 },
	onAccent: { color: palette.ground },
	more: { minHeight: 44, paddingHorizontal: space.s },
	accent: { color: accents.label },
});
