import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { palette } from "@/constants/theme";
import { Trash } from "../ui/icons";
import { layout } from "../ui/layout";

const REACH = 88;
/** Seconds for which a flick is taken to carry on. */
const CARRY = 0.05;

/**
 * A row that slides back when let go, so a list can recycle it. The library's Swipeable stays
 * open and must be built anew for each scan, which slows every search key.
 */
export function SwipeToDelete({
	enabled,
	onDrag,
	onSwipe,
	children,
}: {
	enabled: boolean;
	onDrag(): void;
	onSwipe(): void;
	children: ReactNode;
}) {
	const shift = useSharedValue(0);
	const [everDragged, setEverDragged] = useState(false);
	const sliding = useAnimatedStyle(() => ({
		transform: [{ translateX: shift.get() }],
	}));
	const pan = Gesture.Pan()
		.withTestId("swipe")
		.enabled(enabled)
		.activeOffsetX(-10)
		.onStart(() => {
			scheduleOnRN(setEverDragged, true);
			scheduleOnRN(onDrag);
		})
		.onUpdate(({ translationX }) => {
			shift.set(Math.max(-REACH, Math.min(0, translationX)));
		})
		.onEnd(({ translationX, velocityX }, completed) => {
			shift.set(withTiming(0));
			if (completed && translationX + CARRY * velocityX < -REACH / 2)
				scheduleOnRN(onSwipe);
		});
	return (
		<View>
			{everDragged && (
				<View style={[layout.centre, styles.backing]}>
					<Trash size={24} color={palette.text} />
				</View>
			)}
			<GestureDetector gesture={pan} touchAction="pan-y">
				<Animated.View style={[styles.row, sliding]}>{children}</Animated.View>
			</GestureDetector>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { backgroundColor: palette.ground },
	backing: {
		position: "absolute",
		top: 0,
		bottom: 0,
		right: 0,
		width: REACH,
		backgroundColor: palette.destructive,
	},
});
