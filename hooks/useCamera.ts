import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { bestEffort } from "@/services/bestEffort";
import { cameraPermission } from "@/services/camera/cameraPermission";
import type { LiveStep } from "@/services/camera/liveReader";
import type {
	CameraAbilities,
	CameraAccess,
	Facing,
	Shutter,
} from "@/services/camera/types";
import { logError } from "@/services/logger";

const REOPENINGS_IN_A_ROW = 2;
const OPENING_LIMIT_MS = 15_000;
/** On Android a closing preview unbinds every camera, so it must be gone before the next one mounts. */
const REOPENING_PAUSE_MS = 250;

export type CameraSession = ReturnType<typeof useCamera>;

/** The camera's permission and life. It is open only while `wanted`, focused and in the foreground. */
export function useCamera(wanted = true) {
	const shutter = useRef<Shutter>(null);
	const misses = useRef(0);
	const [access, setAccess] = useState<CameraAccess>();
	const [facing, setFacing] = useState<Facing>("back");
	const [canSwitch, setCanSwitch] = useState(false);
	const [foreground, setForeground] = useState(true);
	const [abilities, setAbilities] = useState<CameraAbilities>();
	const [failed, setFailed] = useState<LiveStep>();
	const [paused, setPaused] = useState(false);
	const open =
		useIsFocused() &&
		wanted &&
		foreground &&
		access === "granted" &&
		!failed &&
		!paused;

	useEffect(() => {
		async function check(ask: boolean): Promise<void> {
			try {
				setAccess(await cameraPermission.check(ask));
			} catch (error) {
				logError("ask for the camera", error);
				setAccess("absent");
			}
			await bestEffort(() =>
				cameraPermission.hasSecondCamera().then(setCanSwitch),
			);
		}
		void check(true);
		const stopWatching = cameraPermission.watch(() => check(false));
		const appState = AppState.addEventListener("change", (state) =>
			setForeground(state !== "background"),
		);
		return () => {
			stopWatching();
			appState.remove();
		};
	}, []);

	useEffect(() => {
		if (!open) return setAbilities(undefined);
		if (abilities) return;
		const timer = setTimeout(() => {
			logError("start the camera", new Error("It never became ready"));
			setFailed("camera");
		}, OPENING_LIMIT_MS);
		return () => clearTimeout(timer);
	}, [open, abilities]);

	useEffect(() => {
		if (!paused) return;
		const timer = setTimeout(() => setPaused(false), REOPENING_PAUSE_MS);
		return () => clearTimeout(timer);
	}, [paused]);

	function retry(): void {
		misses.current = 0;
		setFailed(undefined);
	}

	return {
		access,
		open,
		facing,
		canSwitch,
		/** The part that stopped working. */
		failed,
		/** Undefined until the camera is ready. */
		abilities: open ? abilities : undefined,
		shutter,
		onReady: setAbilities,
		onStartFailure(cause: unknown) {
			logError("start the camera", cause);
			setFailed("camera");
		},
		fail: setFailed,
		async capture() {
			if (!shutter.current) throw new Error("The camera is closed");
			const picture = await shutter.current.capture();
			misses.current = 0;
			return picture;
		},
		/** After a failed or hung capture, whose camera can't be trusted with another. */
		recover: () =>
			++misses.current > REOPENINGS_IN_A_ROW
				? setFailed("camera")
				: setPaused(true),
		retry,
		switchCamera() {
			setFacing(facing === "back" ? "front" : "back");
			setPaused(true);
			retry();
		},
	};
}
