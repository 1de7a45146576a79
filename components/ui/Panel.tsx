import {
	type ReactNode,
	useEffect,
	useEffectEvent,
	useLayoutEffect,
} from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette, RADIUS, space } from "@/constants/theme";
import { AppText } from "./AppText";
import { layout } from "./layout";
import { raiseTapShield, TapShield, useTapGuard } from "./tapGuard";

export type PanelProps = {
	title: string;
	onDismiss(): void;
	children: ReactNode;
};

export function PanelBody({ title, onDismiss, children }: PanelProps) {
	const { top, bottom } = useSafeAreaInsets();
	const scrim = useTapGuard(title, true);
	useLayoutEffect(raiseTapShield, []);
	return (
		<KeyboardAvoidingView
			behavior="padding"
			style={[styles.scrim, { paddingTop: top + space.m }]}
		>
			<View
				aria-hidden
				style={StyleSheet.absoluteFill}
				onStartShouldSetResponder={() => true}
				onResponderGrant={scrim.touch}
				onResponderRelease={(event) => scrim.accepts(event) && onDismiss()}
			/>
			<Animated.View
				entering={FadeIn.duration(120)}
				style={[layout.column, styles.panel]}
				onAccessibilityEscape={onDismiss}
			>
				<ScrollView
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={[
						styles.content,
						{ paddingBottom: bottom + space.l },
					]}
				>
					<AppText role="heading" size="title">
						{title}
					</AppText>
					{children}
				</ScrollView>
			</Animated.View>
			<TapShield />
		</KeyboardAvoidingView>
	);
}

const openDialogs = new Set<() => void>();

/** For a browser's Back, which no dialog hears by itself. False if none is open. */
export function dismissTopDialog(): boolean {
	const dismiss = [...openDialogs].at(-1);
	dismiss?.();
	return dismiss !== undefined;
}

/** A bottom panel over a screen, which holds focus. */
export function Dialog({ onShow, ...props }: PanelProps & { onShow?(): void }) {
	const onDismiss = useEffectEvent(props.onDismiss);
	useEffect(() => {
		const dismiss = () => onDismiss();
		openDialogs.add(dismiss);
		return () => void openDialogs.delete(dismiss);
	}, []);
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			supportedOrientations={["portrait", "landscape"]}
			aria-label={props.title}
			onShow={onShow}
			onRequestClose={props.onDismiss}
		>
			<PanelBody {...props} />
		</Modal>
	);
}

const styles = StyleSheet.create({
	scrim: {
		flex: 1,
		justifyContent: "flex-end",
		backgroundColor: palette.scrim,
	},
	panel: {
		flexShrink: 1,
		backgroundColor: palette.surface,
		borderTopLeftRadius: RADIUS,
		borderTopRightRadius: RADIUS,
	},
	content: { padding: space.l, gap: space.m },
});
