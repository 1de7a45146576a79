import { mkdir, rename } from "node:fs/promises";
import path from "node:path";
import { drawText } from "./drawText";

const FRAME = path.resolve("node_modules/.cache/camera/label.mjpeg");

export const LABEL_LINES = [
	"Orange Marmalade",
	"Net weight 340 g",
	"Best before June 2031",
];

/** With these, Chromium has one camera, pointed at the label. */
export const CAMERA_ARGS = [
	"--use-fake-device-for-media-stream",
	`--use-file-for-fake-video-capture=${FRAME}`,
];

export async function drawCameraLabel(): Promise<void> {
	await mkdir(path.dirname(FRAME), { recursive: true });
	const label = await drawText(LABEL_LINES, { size: 30 });
	// Renamed into place, since another browser may be reading the file.
	await label.jpeg({ quality: 92 }).toFile(`${FRAME}.${process.pid}`);
	await rename(`${FRAME}.${process.pid}`, FRAME);
}
