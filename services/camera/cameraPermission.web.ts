import type { CameraPermission } from "./types";

const permissionStatus = () => navigator.permissions.query({ name: "camera" });

export function stopStream(stream: MediaStream): void {
	for (const track of stream.getTracks()) track.stop();
}

async function countCameras(): Promise<number> {
	return (await navigator.mediaDevices.enumerateDevices()).filter(
		({ kind }) => kind === "videoinput",
	).length;
}

export const cameraPermission: CameraPermission = {
	async check(ask) {
		const { state } = await permissionStatus();
		if (state === "denied") return "denied";
		if ((await countCameras()) === 0) return "absent";
		if (state === "granted") return "granted";
		if (!ask) return "denied";
		try {
			stopStream(await navigator.mediaDevices.getUserMedia({ video: true }));
			return "granted";
		} catch (error) {
			// A camera that another program holds is allowed; the preview reports its failure.
			return error instanceof DOMException && error.name === "NotReadableError"
				? "granted"
				: "denied";
		}
	},
	hasSecondCamera: async () => (await countCameras()) > 1,
	watch(listener) {
		const status = permissionStatus();
		void status.then((known) => known.addEventListener("change", listener));
		return () =>
			void status.then((known) =>
				known.removeEventListener("change", listener),
			);
	},
	openSettings: null,
};
