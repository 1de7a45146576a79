import { View } from "react-native";
import { t } from "@/config/i18n";
import { accents } from "@/constants/theme";
import { CONFIDENCE_FLOOR } from "@/domain/labels";
import { wholePercent } from "@/domain/percent";
import { AppText } from "../ui/AppText";
import { Chip } from "../ui/buttons";
import { layout } from "../ui/layout";
import { PercentSlider } from "../ui/PercentSlider";

export function ConfidenceFilter({
	minimum,
	hidden,
	onChange,
}: {
	minimum: number;
	hidden: number;
	onChange(minimum: number): void;
}) {
	const percent = wholePercent(minimum);
	return (
		<View style={[layout.card, { gap: 0, paddingBottom: 4 }]}>
			<View aria-hidden style={layout.row}>
				<AppText style={layout.fill}>{t("label.minimum")}</AppText>
				<AppText size="strong" style={{ color: accents.label }}>
					{percent}%
				</AppText>
			</View>
			<PercentSlider
				label={t("label.minimum")}
				lowest={wholePercent(CONFIDENCE_FLOOR)}
				value={percent}
				color={accents.label}
				onChange={(moved) => onChange(moved / 100)}
			/>
			<View
				style={[
					layout.wrap,
					{ minHeight: 44, justifyContent: "space-between" },
				]}
			>
				<AppText aria-live="polite" tone="muted">
					{hidden > 0
						? t("label.hidden", { count: hidden })
						: t("label.allShown")}
				</AppText>
				{hidden > 0 && (
					<Chip
						label={t("label.showAll")}
						style={{ paddingHorizontal: 4 }}
						onPress={() => onChange(CONFIDENCE_FLOOR)}
					/>
				)}
			</View>
		</View>
	);
}
