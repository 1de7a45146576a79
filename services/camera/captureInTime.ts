import type { Picture } from "@/domain/images";
import { temporaryImages } from "../images/temporaryImages";

export class CaptureTimeout extends Error {}

/** Android's capture can hang. A picture that comes after the limit is released. */
export function captureInTime(
	capture: Promise<Picture>,
	limitMs: number,
): Promise<Picture> {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(() => {
			reject(new CaptureTimeout(`No photo came within ${limitMs} ms`));
			capture.then(
				({ uri }) => temporaryImages.release(uri),
				() => {},
			);
		}, limitMs);
		capture.then(resolve, reject).finally(() => clearTimeout(timer));
	});
}
