import type { RefObject } from "react";
import type { View } from "react-native";
import type { Point } from "@/domain/geometry";

/** By `KeyboardEvent.key`, with "Shift+" before a shifted arrow. */
export type KeyActions = Record<string, (() => void) | undefined>;

// Phones have gestures, buttons and screen reader actions for all of this.

/** Acts on keys while the view has the focus, or anywhere if none is given. */
export function useKeys(
	_actions: KeyActions,
	_view?: RefObject<View | null>,
): void {}

/** Reports the wheel as a zoom factor, at a point of the view. */
export function useWheelZoom(
	_view: RefObject<View | null>,
	_onZoom: (factor: number, at: Point) => void,
): void {}
