import {
	useEffect,
	useEffectEvent,
	useImperativeHandle,
	useRef,
	useState,
} from "react";
import { framedArea } from "@/domain/framing";
import { encodeFrame } from "../images/pixels.web";
import { logError } from "../logger";
import { stopStream } from "./cameraPermission.web";
import type { ViewfinderProps } from "./types";

// expo-camera's browser preview is fixed at 640 by 480, too coarse for print, and hides what the camera can do.
const FRAME_SIZES = {
	photo: { width: 1920, height: 1440 },
	live: { width: 1280, height: 720 },
};

type Torch = { torch?: boolean };

export function Viewfinder({
	ref,
	purpose,
	size,
	facing,
	light,
	onReady,
	onFailure,
}: ViewfinderProps) {
	const video = useRef<HTMLVideoElement>(null);
	const [track, setTrack] = useState<MediaStreamTrack>();
	const fail = useEffectEvent(onFailure);
	const mirrored = track?.getSettings().facingMode === "user";
	const hasLight = Boolean(
		(track?.getCapabilities() as Torch | undefined)?.torch,
	);

	useEffect(() => {
		let wanted = true;
		const facingMode = facing === "back" ? "environment" : "user";
		const opening = navigator.mediaDevices.getUserMedia({
			video: { facingMode, ...FRAME_SIZES[purpose] },
		});
		opening.then(
			(stream) => {
				if (!wanted || !video.current) return;
				const [opened] = stream.getVideoTracks();
				opened.onended = () => fail(new Error("The video track ended"));
				video.current.srcObject = stream;
				setTrack(opened);
			},
			(error) => wanted && fail(error),
		);
		return () => {
			wanted = false;
			opening.then(stopStream, () => {});
		};
	}, [facing, purpose]);

	// A browser has no flash, so the torch stands in for it.
	useEffect(() => {
		if (hasLight)
			track
				?.applyConstraints({
					advanced: [{ torch: light } as MediaTrackConstraintSet],
				})
				.catch((error) => logError("switch the torch", error));
	}, [track, hasLight, light]);

	useImperativeHandle(ref, () => ({
		async capture() {
			if (!video.current) throw new Error("The camera is closed");
			const frame = await createImageBitmap(video.current);
			return encodeFrame(frame, framedArea(frame, size));
		},
	}));

	return (
		<video
			ref={video}
			autoPlay
			muted
			playsInline
			aria-hidden
			tabIndex={-1}
			onPlaying={() => onReady({ hasLight, mirrored })}
			style={{
				position: "absolute",
				width: "100%",
				height: "100%",
				objectFit: "cover",
				scale: mirrored ? "-1 1" : "1",
			}}
		/>
	);
}
