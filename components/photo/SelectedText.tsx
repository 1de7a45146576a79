import { ScrollView, StyleSheet, View } from "react-native";
import { t } from "@/config/i18n";
import { EDITOR_FONT } from "@/constants/editorFont";
import { textScale } from "@/constants/textSize";
import { palette, RADIUS, space } from "@/constants/theme";
import { copyText, shareScan } from "@/stores/sharing";
import { AppText } from "../ui/AppText";
import { BarAction } from "../ui/buttons";
import { Copy, Share2, X } from "../ui/icons";
import { layout } from "../ui/layout";

type SelectedTextProps = {
	/** Undefined while no line is selected. */
	text?: string;
	beside: boolean;
	onClear(): void;
};

/** It keeps one size, so that selecting never moves the photo under the finger. */
export function SelectedText({ text, beside, onClear }: SelectedTextProps) {
	return (
		<View
			style={[
				styles.panel,
				beside
					? styles.beside
					: [layout.column, { height: 84 + 72 * textScale() }],
			]}
		>
			<ScrollView
				role="region"
				aria-label={t("photo.selected")}
				aria-live="polite"
				tabIndex={0}
				style={layout.fill}
			>
				{text ? (
					<AppText style={EDITOR_FONT}>{text}</AppText>
				) : (
					<AppText tone="muted" centred>
						{t(text === undefined ? "photo.selectHint" : "photo.selectionGone")}
					</AppText>
				)}
			</ScrollView>
			<View style={styles.actions}>
				<BarAction
					icon={Share2}
					label={t("action.share")}
					actsOnce
					disabled={!text}
					onPress={() => text && shareScan(text, null)}
				/>
				<BarAction
					icon={Copy}
					label={t("action.copy")}
					disabled={!text}
					onPress={() => text && copyText(text)}
				/>
				<BarAction
					icon={X}
					label={t("photo.clearSelection")}
					disabled={text === undefined}
					onPress={onClear}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	panel: {
		gap: 4,
		padding: space.m,
		paddingBottom: space.s,
		borderTopLeftRadius: RADIUS,
		borderTopRightRadius: RADIUS,
		backgroundColor: palette.surface,
	},
	beside: {
		width: "36%",
		borderTopRightRadius: 0,
		borderBottomLeftRadius: RADIUS,
	},
	actions: { flexDirection: "row" },
});
