import { mkdir, rename } from "node:fs/promises";
import path from "node:path";
import type { Sharp } from "sharp";
import { drawText } from "./drawText";

const feedFile = (name: string) =>
	path.resolve(`node_modules/.cache/camera/${name}.mjpeg`);

export const LABEL_LINES = [
	"Orange Marmalade",
	"Net weight 340 g",
	"Best before June 2031",
];

/** With these, Chromium has one camera, which shows the feed of that name. */
export const cameraArgs = (name: string) => [
	"--use-fake-device-for-media-stream",
	`--use-file-for-fake-video-capture=${feedFile(name)}`,
];

export const CAMERA_ARGS = cameraArgs("label");

export async function writeFeed(name: string, frame: Sharp): Promise<void> {
	const file = feedFile(name);
	await mkdir(path.dirname(file), { recursive: true });
	// Renamed into place, since another browser may be reading the file.
	await frame.jpeg({ quality: 92 }).toFile(`${file}.${process.pid}`);
	await rename(`${file}.${process.pid}`, file);
}

export async function drawCameraLabel(): Promise<void> {
	await writeFeed("label", await drawText(LABEL_LINES, { size: 30 }));
}
