import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import {
	ResumableZoom,
	type ResumableZoomRefType,
} from "react-native-zoom-toolkit";
import { t } from "@/config/i18n";
import { space } from "@/constants/theme";
import { DOUBLE_TAP_MS, type Tap } from "@/domain/doubleTap";
import { clamp, type Point, type Size } from "@/domain/geometry";
import type { Picture } from "@/domain/images";
import { imagePointAt, wholeImage } from "@/domain/photo/camera";
import { FloatingAction } from "../ui/buttons";
import { useKeys, useWheelZoom } from "../ui/desktopInput";
import { ZoomIn, ZoomOut } from "../ui/icons";
import { PhotoLayer } from "./PhotoLayer";
import { FINGER_REACH } from "./PhotoPane";

const ZOOM_STEP = 2;
const DOUBLE_TAP_ZOOM = 3;
const PAN_STEP = 80;
const MAX_POINTS_PER_PIXEL = 3;
/** Tighter than a finger, since quick taps on neighbouring lines must select them. */
const DOUBLE_TAP_SLOP = 20;

type ZoomablePhotoProps = {
	image: Picture;
	viewport: Size;
	/** Both are in image pixels. It answers at once, and returns how to take that back if a second tap follows. */
	onTap?(point: Point, reach: number): () => void;
	/** The overlays, at this many screen points per image pixel. */
	children(scale: number): ReactNode;
};

export function ZoomablePhoto({
	image,
	viewport,
	onTap,
	children,
}: ZoomablePhotoProps) {
	const view = useRef<View>(null);
	const zoom = useRef<ResumableZoomRefType>(null);
	const lastTap = useRef<Tap & { undo?(): void }>(undefined);
	const [settledZoom, setSettledZoom] = useState(1);
	const whole = wholeImage(image, viewport);
	const fitted = {
		width: image.width * whole.scale,
		height: image.height * whole.scale,
	};
	const maxZoom = Math.max(DOUBLE_TAP_ZOOM, MAX_POINTS_PER_PIXEL / whole.scale);
	const transform = () =>
		zoom.current?.getState() ?? { translateX: 0, translateY: 0, scale: 1 };

	/** The print under `at` stays where it is. */
	function zoomBy(factor: number, at?: Point, animate = true): void {
		const now = transform();
		const scale = clamp(now.scale * factor, 1, maxZoom);
		const [x, y] = at
			? [at.x - viewport.width / 2, at.y - viewport.height / 2]
			: [0, 0];
		const growth = scale / now.scale;
		zoom.current?.setTransformState(
			{
				scale,
				translateX: x + (now.translateX - x) * growth,
				translateY: y + (now.translateY - y) * growth,
			},
			animate,
		);
		setSettledZoom(scale);
	}

	function pan(right: number, down: number): void {
		const { scale, translateX, translateY } = transform();
		zoom.current?.setTransformState(
			{
				scale,
				translateX: translateX - right * PAN_STEP,
				translateY: translateY - down * PAN_STEP,
			},
			false,
		);
	}

	function tap({ x, y }: Point): void {
		const { scale: zoomed, translateX, translateY } = transform();
		const time = performance.now();
		const first = lastTap.current;
		lastTap.current = undefined;
		if (
			first &&
			time - first.time < DOUBLE_TAP_MS &&
			Math.hypot(x - first.x, y - first.y) < DOUBLE_TAP_SLOP
		) {
			first.undo?.();
			// A long screenshot zooms until it fills the width.
			const closer = Math.max(DOUBLE_TAP_ZOOM, viewport.width / fitted.width);
			zoomBy(zoomed > 1.1 ? 0 : closer, { x, y });
			return;
		}
		const scale = whole.scale * zoomed;
		const camera = {
			...whole,
			scale,
			x: whole.x - translateX / scale,
			y: whole.y - translateY / scale,
		};
		const undo = onTap?.(
			imagePointAt(camera, viewport, { x, y }),
			FINGER_REACH / scale,
		);
		lastTap.current = { x, y, time, undo };
	}

	const zoomIn = () => zoomBy(ZOOM_STEP);
	const zoomOut = () => zoomBy(1 / ZOOM_STEP);
	useWheelZoom(view, (factor, at) => zoomBy(factor, at, false));
	useKeys({
		"+": zoomIn,
		"=": zoomIn,
		"-": zoomOut,
		0: () => zoomBy(0),
		ArrowLeft: () => pan(-1, 0),
		ArrowRight: () => pan(1, 0),
		ArrowUp: () => pan(0, -1),
		ArrowDown: () => pan(0, 1),
	});

	// The library's own tap waits out a double tap, and its double tap jumps to the largest zoom.
	const gesture = Gesture.Tap()
		.runOnJS(true)
		.withTestId("enlarged tap")
		.maxDistance(10)
		.onStart(tap);
	return (
		<View ref={view} style={styles.clip}>
			<GestureDetector gesture={gesture}>
				<View collapsable={false} style={styles.clip}>
					<ResumableZoom
						ref={zoom}
						extendGestures
						tapsEnabled={false}
						maxScale={maxZoom}
						onGestureEnd={() => setSettledZoom(transform().scale)}
					>
						<View style={fitted}>
							<PhotoLayer image={image} camera={whole} zoom={settledZoom}>
								{children(whole.scale * settledZoom)}
							</PhotoLayer>
						</View>
					</ResumableZoom>
				</View>
			</GestureDetector>
			<View style={styles.controls}>
				<FloatingAction
					icon={ZoomOut}
					label={t("photo.zoomOut")}
					onPress={zoomOut}
				/>
				<FloatingAction
					icon={ZoomIn}
					label={t("photo.zoomIn")}
					onPress={zoomIn}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	clip: { flex: 1, overflow: "hidden" },
	controls: {
		position: "absolute",
		top: space.s,
		right: space.s,
		flexDirection: "row",
		gap: 4,
	},
});
