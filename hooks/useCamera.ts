import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { cameraPermission } from "@/services/camera/cameraPermission";
import type {
	CameraAbilities,
	CameraAccess,
	Shutter,
} from "@/services/camera/types";

const REOPENINGS_IN_A_ROW = 2;
const OPENING_LIMIT_MS = 15_000;

export type CameraSession = ReturnType<typeof useCamera>;

/** The camera's permission and life. It is open only while `wanted`, focused and in the foreground. */
export function useCamera(wanted = true) {
	const shutter = useRef<Shutter>(null);
	const misses = useRef(0);
	const [access, setAccess] = useState<CameraAccess>();
	const [foreground, setForeground] = useState(true);
	const [abilities, setAbilities] = useState<CameraAbilities>();
	const [failed, setFailed] = useState(false);
	const [opening, setOpening] = useState(0);
	const open =
		useIsFocused() && wanted && foreground && access === "granted" && !failed;

	useEffect(() => {
		const check = (ask: boolean) =>
			cameraPermission.check(ask).then(setAccess, () => setAccess("absent"));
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
		const timer = setTimeout(() => setFailed(true), OPENING_LIMIT_MS);
		return () => clearTimeout(timer);
	}, [open, abilities]);

	function reopen(): void {
		setAbilities(undefined);
		setOpening((count) => count + 1);
	}

	return {
		access,
		open,
		failed,
		/** Changes each time that the preview must start afresh. */
		opening,
		/** Undefined until the camera is ready. */
		abilities: open ? abilities : undefined,
		shutter,
		onReady: setAbilities,
		reopen,
		fail: () => setFailed(true),
		async capture() {
			if (!shutter.current) throw new Error("The camera is closed");
			const picture = await shutter.current.capture();
			misses.current = 0;
			return picture;
		},
		/** After a failed or hung capture, whose camera can't be trusted with another. */
		recover: () =>
			++misses.current > REOPENINGS_IN_A_ROW ? setFailed(true) : reopen(),
		retry() {
			misses.current = 0;
			setFailed(false);
		},
	};
}
