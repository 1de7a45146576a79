import { useLayoutEffect, useMemo } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { create } from "zustand";
import {
	DOUBLE_TAP_MS,
	FINGER_WIDTH,
	isDoubleTap,
	type Tap,
} from "@/domain/doubleTap";
import { KEEP_FOCUS } from "./keepFocus";

// The second tap of a double tap must not act on whatever the first one brought under the finger.
// Buttons ask the guard. Fields and sliders take touches natively, so a shield covers them.

let last: (Tap & { control: object; handledAt: number }) | undefined;

const useShield = create<{ at?: Tap }>(() => ({}));

/** Typing between two taps shows that they are no double tap. */
export function forgetTap(): void {
	last = undefined;
}

/** Covers the place of the last tap for as long as a second one may follow. */
export function raiseTapShield(): void {
	const at = last;
	const remaining = at ? at.handledAt + DOUBLE_TAP_MS - performance.now() : 0;
	if (remaining <= 0) return;
	useShield.setState({ at });
	setTimeout(() => {
		if (useShield.getState().at === at) useShield.setState({ at: undefined });
	}, remaining);
}

type TapGuard = {
	touch(event: GestureResponderEvent): void;
	accepts(event?: GestureResponderEvent): boolean;
};

/** A control that changes its name, as a recycled row does, counts as another control. */
export function useTapGuard(name: string, actsOnce = false): TapGuard {
	const control = useMemo(() => ({ name, touchedAt: 0 }), [name]);
	useLayoutEffect(
		() => () => {
			if (last?.control === control) raiseTapShield();
		},
		[control],
	);
	return {
		touch({ nativeEvent }) {
			control.touchedAt = nativeEvent.timestamp;
		},
		accepts(event) {
			// Keyboards and screen readers press without a position.
			if (!event?.nativeEvent.pageX) return true;
			// The event's own clock, since drawing a new screen can hold up the second tap.
			const {
				pageX: x,
				pageY: y,
				timestamp: time = event.timeStamp,
			} = event.nativeEvent;
			if (last && (actsOnce || last.control !== control)) {
				const began = control.touchedAt > last.time ? control.touchedAt : time;
				if (isDoubleTap(last, { x, y, time: began })) return false;
			}
			last = { x, y, time, control, handledAt: performance.now() };
			return true;
		},
	};
}

/** Goes last in a view that fills the window. */
export function TapShield() {
	const { at } = useShield();
	return (
		at && (
			<View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
				<View
					{...KEEP_FOCUS}
					onStartShouldSetResponder={() => true}
					style={[styles.shield, { left: at.x, top: at.y }]}
				/>
			</View>
		)
	);
}

const styles = StyleSheet.create({
	layer: { overflow: "hidden", pointerEvents: "box-none" },
	shield: {
		position: "absolute",
		width: 2 * FINGER_WIDTH,
		height: 2 * FINGER_WIDTH,
		margin: -FINGER_WIDTH,
		borderRadius: FINGER_WIDTH,
	},
});
