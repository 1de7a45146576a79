import type { Photo } from "./photo";

export async function openPhoto(
	image: Blob,
): Promise<Photo & { close(): void }> {
	const bitmap = await createImageBitmap(image);
	return {
		width: bitmap.width,
		height: bitmap.height,
		view(region, { width, height }, ground = "black") {
			const context = new OffscreenCanvas(width, height).getContext("2d", {
				willReadFrequently: true,
			});
			if (!context) throw new Error("The browser gave no canvas");
			context.fillStyle = ground;
			context.fillRect(0, 0, width, height);
			context.imageSmoothingQuality = "high";
			context.translate(width / 2, height / 2);
			context.scale(
				(region.mirrored ? -width : width) / region.width,
				height / region.height,
			);
			context.rotate(-(region.angle ?? 0));
			context.drawImage(bitmap, -region.centre.x, -region.centre.y);
			return context.getImageData(0, 0, width, height);
		},
		close: () => bitmap.close(),
	};
}
