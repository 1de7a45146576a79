import { type RefObject, useEffect, useEffectEvent } from "react";
import type { View } from "react-native";
import type { Point } from "@/domain/geometry";
import type { KeyActions } from "./desktopInput";

const elementOf = (view: RefObject<View | null>) =>
	view.current as unknown as HTMLElement;

export function useKeys(
	actions: KeyActions,
	view?: RefObject<View | null>,
): void {
	const onKey = useEffectEvent((event: KeyboardEvent) => {
		const action =
			(event.shiftKey && actions[`Shift+${event.key}`]) || actions[event.key];
		if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
		event.preventDefault();
		action();
	});
	useEffect(() => {
		const target = view ? elementOf(view) : document.body;
		target.addEventListener("keydown", onKey);
		return () => target.removeEventListener("keydown", onKey);
	}, [view]);
}

export function useWheelZoom(
	view: RefObject<View | null>,
	onZoom: (factor: number, at: Point) => void,
): void {
	const onWheel = useEffectEvent((event: WheelEvent) => {
		event.preventDefault();
		const { left, top } = elementOf(view).getBoundingClientRect();
		// A trackpad's pinch comes as small steps with Ctrl held.
		const factor = Math.exp(-event.deltaY / (event.ctrlKey ? 100 : 400));
		onZoom(factor, { x: event.clientX - left, y: event.clientY - top });
	});
	useEffect(() => {
		const target = elementOf(view);
		target.addEventListener("wheel", onWheel, { passive: false });
		return () => target.removeEventListener("wheel", onWheel);
	}, [view]);
}
