import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/config/i18n";
import { palette, RADIUS, space } from "@/constants/theme";
import { useFeedback } from "@/stores/feedback";
import { Pill } from "./buttons";
import { layout } from "./layout";
import { Dialog } from "./Panel";
import { Words } from "./Words";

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
						<Words centred style={{ color: palette.ground }}>
							{notice}
						</Words>
					</View>
				)}
			</View>
			{question && (
				<Dialog title={question.title} onDismiss={() => question.answer(false)}>
					{question.body && <Words tone="muted">{question.body}</Words>}
					{question.quote && (
						<ScrollView
							nestedScrollEnabled
							tabIndex={0}
							style={styles.quote}
							contentContainerStyle={{ padding: space.m }}
						>
							<Words>{question.quote}</Words>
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
