import { useEffect, useEffectEvent, useRef, useState } from "react";
import {
	type LiveReading,
	startLiveReader,
} from "@/services/camera/liveReader";
import { temporaryImages } from "@/services/images/temporaryImages";
import type { CameraSession } from "./useCamera";

/** The latest reading. Its frame is released when it leaves the screen, unless `keep` was called. */
export function useLiveRead(camera: CameraSession): {
	reading?: LiveReading;
	keep(): void;
} {
	const [reading, setReading] = useState<LiveReading>();
	const frames = useRef<LiveReading[]>([]);
	const stop = useRef(() => {});
	const ready = camera.abilities !== undefined;

	const start = useEffectEvent(() =>
		startLiveReader({
			capture: camera.capture,
			onHang: camera.recover,
			onFailure: camera.fail,
			onReading(latest) {
				frames.current.push(latest);
				setReading(latest);
			},
		}),
	);

	useEffect(() => {
		if (!ready) return;
		stop.current = start();
		return stop.current;
	}, [ready]);

	useEffect(() => {
		const older = frames.current.splice(
			0,
			reading ? frames.current.indexOf(reading) : 0,
		);
		for (const { image } of older) temporaryImages.release(image.uri);
	}, [reading]);

	useEffect(
		() => () => {
			for (const { image } of frames.current.splice(0))
				temporaryImages.release(image.uri);
		},
		[],
	);

	return {
		reading,
		keep() {
			stop.current();
			frames.current = frames.current.filter((frame) => frame !== reading);
		},
	};
}
