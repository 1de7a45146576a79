import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/config/i18n";
import { textScale } from "@/constants/textSize";
import { palette, RADIUS, space } from "@/constants/theme";
import { useSideways } from "@/hooks/useSideways";
import { useVisibleHeight } from "@/hooks/useVisibleHeight";
import { useFeedback } from "@/stores/feedback";
import { AppText } from "./AppText";
import { Pill } from "./buttons";
import { layout } from "./layout";
import { Dialog } from "./Panel";
import { TapShield } from "./tapGuard";

const ABOVE_BAR = 76;

/** The notice and the question that any part of the app may raise. */
export function FeedbackLayer() {
	const { notice, question } = useFeedback();
	const { top, bottom } = useSafeAreaInsets();
	const sideways = useSideways();
	// With the keyboard up, the foot of the screen is what is being typed.
	const overHeader = useVisibleHeight() < (sideways ? 300 : 548);
	return (
		<>
			<TapShield />
			{/* Above the action bar and the keyboard, away from the fields and warnings at the top. */}
			<KeyboardStickyView
				enabled={!overHeader}
				offset={{ opened: bottom }}
				style={[
					styles.noticePlace,
					layout.untouchable,
					overHeader
						? { top: top + 4 }
						: { bottom: bottom + ABOVE_BAR * textScale() },
				]}
			>
				<View role="status" style={layout.centre}>
					{notice && (
						<View style={styles.notice}>
							<AppText centred style={{ color: palette.ground }}>
								{notice}
							</AppText>
						</View>
					)}
				</View>
			</KeyboardStickyView>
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
	},
	notice: {
		maxWidth: "100%",
		backgroundColor: palette.text,
		borderRadius: RADIUS,
		paddingHorizontal: space.l,
		paddingVertical: space.s,
	},
	quote: {
		maxHeight: 240,
		borderRadius: space.m,
		backgroundColor: palette.pressed,
	},
	answer: { flexGrow: 1 },
});
