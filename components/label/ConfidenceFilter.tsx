import { StyleSheet, View } from "react-native";
import { t } from "@/config/i18n";
import { textScale } from "@/constants/textSize";
import { accents, TARGET } from "@/constants/theme";
import { CONFIDENCE_FLOOR } from "@/domain/labels";
import { wholePercent } from "@/domain/percent";
import { AppText } from "../ui/AppText";
import { Tappable } from "../ui/buttons";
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
	// Fixed sizes on both sides, so that changing words never move the slider under the finger.
	const scale = textScale();
	const side = (width: number) => ({
		width: width * scale,
		minHeight: Math.max(TARGET, 36 * scale),
	});
	return (
		<View style={[layout.wrap, layout.hairline, styles.row]}>
			<View aria-hidden style={[styles.side, side(84)]}>
				<AppText size="small" tone="muted">
					{t("label.confidence")}
				</AppText>
				<AppText size="small">{t("label.atLeast", { percent })}</AppText>
			</View>
			<PercentSlider
				label={t("label.minimum")}
				lowest={wholePercent(CONFIDENCE_FLOOR)}
				value={percent}
				color={accents.label}
				onChange={(moved) => onChange(moved / 100)}
			/>
			<View aria-live="polite" style={[styles.side, side(68)]}>
				{hidden > 0 ? (
					<Tappable
						label={t("label.showAll")}
						style={[styles.side, layout.fill]}
						onPress={() => onChange(CONFIDENCE_FLOOR)}
					>
						<AppText size="small" tone="muted" style={styles.end}>
							{t("label.hidden", { count: hidden })}
						</AppText>
						<AppText size="small" style={[styles.end, styles.link]}>
							{t("label.showAll")}
						</AppText>
					</Tappable>
				) : (
					<AppText size="small" tone="muted" style={styles.end}>
						{t("label.allShown")}
					</AppText>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { gap: 0 },
	side: { justifyContent: "center" },
	end: { textAlign: "right" },
	link: { color: accents.label },
});
