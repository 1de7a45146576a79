import { memo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { t } from "@/config/i18n";
import { space } from "@/constants/theme";
import { SCAN_KINDS, type ScanKind } from "@/domain/scan";
import { Chip } from "../ui/buttons";

export const KindFilter = memo(function KindFilter({
	kind,
	onChange,
}: {
	kind: ScanKind | null;
	onChange(kind: ScanKind | null): void;
}) {
	return (
		<View>
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.chips}
			>
				<Chip
					label={t("list.all")}
					selected={kind === null}
					onPress={() => onChange(null)}
				/>
				{SCAN_KINDS.map((each) => (
					<Chip
						key={each}
						label={t(`kind.${each}`)}
						selected={kind === each}
						onPress={() => onChange(kind === each ? null : each)}
					/>
				))}
			</ScrollView>
		</View>
	);
});

const styles = StyleSheet.create({
	chips: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
});
