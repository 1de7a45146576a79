import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
	KeyboardAwareScrollView,
	KeyboardStickyView,
} from "react-native-keyboard-controller";
import {
	SafeAreaView,
	useSafeAreaInsets,
} from "react-native-safe-area-context";
import { t } from "@/config/i18n";
import { textScale } from "@/constants/textSize";
import { palette, space, TARGET } from "@/constants/theme";
import { AppText } from "./AppText";
import { RoundAction } from "./buttons";
import { ArrowLeft } from "./icons";
import { layout } from "./layout";
import { raiseTapShield } from "./tapGuard";

type FrameProps = {
	/** Without a title there is no header. */
	title?: string;
	action?: ReactNode;
	/** Takes the place of the title and action, where height is scarce. */
	toolbar?: ReactNode;
	/** Stays under the header while the rest scrolls, unless large type needs the room. */
	banner?: ReactNode;
	/** Actions that stay above the keyboard. */
	bar?: ReactNode;
	scrolls?: boolean;
	children?: ReactNode;
};

/** Owns a screen's safe area, header, keyboard and scrolling. */
export function Frame({
	title,
	action,
	toolbar,
	banner,
	bar,
	scrolls = true,
	children,
}: FrameProps) {
	const navigation = useNavigation();
	const { bottom } = useSafeAreaInsets();
	const [barHeight, setBarHeight] = useState(0);
	const largeType = textScale() >= 1.5;
	useFocusEffect(raiseTapShield);
	return (
		<SafeAreaView style={layout.ground}>
			<View role="main" style={[layout.fill, layout.column]}>
				{title !== undefined && (
					<View style={styles.header}>
						<RoundAction
							icon={ArrowLeft}
							actsOnce
							label={t("action.back")}
							onPress={navigation.goBack}
						/>
						{toolbar ?? (
							<>
								<AppText
									role="heading"
									size={title.length > 14 || largeType ? "strong" : "title"}
									centred
									numberOfLines={largeType ? 1 : 2}
									style={layout.fill}
								>
									{title}
								</AppText>
								{action ?? <View style={{ width: TARGET }} />}
							</>
						)}
					</View>
				)}
				{!largeType && banner}
				{scrolls ? (
					<KeyboardAwareScrollView
						style={layout.fill}
						bottomOffset={barHeight + space.xl}
						extraKeyboardSpace={-bottom}
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={styles.content}
					>
						{largeType && banner}
						{children}
					</KeyboardAwareScrollView>
				) : (
					children
				)}
				{bar && (
					<KeyboardStickyView offset={{ opened: bottom }}>
						<View
							style={[layout.wrap, styles.bar]}
							onLayout={({ nativeEvent }) =>
								setBarHeight(nativeEvent.layout.height)
							}
						>
							{bar}
						</View>
					</KeyboardStickyView>
				)}
			</View>
		</SafeAreaView>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		paddingHorizontal: 12,
		paddingVertical: 4,
	},
	content: { flexGrow: 1, gap: space.m, padding: space.l, paddingTop: space.s },
	bar: {
		paddingHorizontal: space.m,
		paddingVertical: space.s,
		borderTopWidth: 1,
		borderTopColor: palette.hairline,
		backgroundColor: palette.ground,
	},
});
