import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { t } from "@/config/i18n";
import { SCAN_KINDS, type ScanKind } from "@/domain/scan";
import { Chip } from "../ui/buttons";
import { layout } from "../ui/layout";

/** Below this width the chips close ranks to stay on one line. Larger text wraps them. */
const NARROW = 390;

export const KindFilter = memo(function KindFilter({
	kind,
	onChange,
}: {
	kind: ScanKind | null;
	onChange(kind: ScanKind | null): void;
}) {
	const narrow = useWindowDimensions().width < NARROW;
	return (
		<View style={[layout.wrap, styles.chips, narrow && styles.closeChips]}>
			{[null, ...SCAN_KINDS].map((each) => (
				<Chip
					key={each ?? "all"}
					label={each ? t(`kind.${each}`) : t("list.all")}
					selected={kind === each}
					style={[styles.chip, narrow && styles.narrowChip]}
					onPress={() => onChange(kind === each ? null : each)}
				/>
			))}
		</View>
	);
});

const styles = StyleSheet.create({
	chips: { flexGrow: 1, maxWidth: "100%" },
	closeChips: { gap: 4 },
	chip: { flexGrow: 1, minWidth: 44, paddingHorizontal: 12 },
	narrowChip: { paddingHorizontal: 6 },
});
