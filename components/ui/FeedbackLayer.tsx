import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/config/i18n";
import { palette, RADIUS, space } from "@/constants/theme";
import { useFeedback } from "@/stores/feedback";
import { AppText } from "./AppText";
import { Pill } from "./buttons";
import { layout } from "./layout";
import { Dialog } from "./Panel";

/** The notice and the question that any part of the app may raise. */
export function FeedbackLayer() {
	const { notice, question } = useFeedback();
	const { top } = useSafeAreaInsets();
	return (
		<>
			{/* At the top, where the keyboard can't cover it. */}
			<View
				role="status"
				style={[styles.noticePlace, layout.untouchable, { top: top + 60 }]}
			>
				{notice && (
					<View style={styles.notice}>
						<AppText centred style={{ color: palette.ground }}>
							{notice}
						</AppText>
					</View>
				)}
			</View>
			{question && (
				<Dialog title={question.title} onDismiss={() => question.answer(false)}>
					{question.body && <AppText tone="muted">{question.body}</AppText>}
					{question.quote && (
						<ScrollView
							nestedScrollEnabled
							tabIndex={0}
							style={styles.quote}
							contentContainerStyle={{ padding: space.m }}
						>
							<AppText>{question.quote}</AppText>
						</ScrollView>
					)}
					<View style={layout.wrap}>
						<Pill
							fill="dark"
							label={question.no ?? t("action.cancel")}
							style={styles.answer}
							onPress={() => question.answer(false)}
						/>
						<Pill
							fill={question.destructive ? "destructive" : "primary"}
							label={question.yes}
							style={styles.answer}
							onPress={() => question.answer(true)}
						/>
					</View>
				</Dialog>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	noticePlace: {
		position: "absolute",
		left: space.l,
		right: space.l,
		alignItems: "center",
	},
	notice: {
		// Wide enough to hide the line beneath it, and not to cut that line in two.
		minWidth: 220,
		maxWidth: "100%",
		backgroundColor: palette.text,
		borderRadius: RADIUS,
		paddingHorizontal: space.l,
		paddingVertical: 12,
	},
	quote: {
		maxHeight: 240,
		borderRadius: space.m,
		backgroundColor: palette.pressed,
	},
	answer: { flexGrow: 1 },
});
