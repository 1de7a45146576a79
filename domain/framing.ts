import { type Box, type Size, turnedSize } from "./geometry";

/** The part of a frame that shows in a preview which it covers, centred. */
export function framedArea(frame: Size, preview: Size): Box {
	const scale = Math.min(
		frame.width / preview.width,
		frame.height / preview.height,
	);
	const width = Math.max(1, Math.round(preview.width * scale));
	const height = Math.max(1, Math.round(preview.height * scale));
	return [
		Math.floor((frame.width - width) / 2),
		Math.floor((frame.height - height) / 2),
		width,
		height,
	];
}

/** The preview's size along the frame's own sides, for a frame that may have turned while the screen did not. */
export function previewAlongFrame(
	frame: Size,
	preview: Size,
	screen: Size,
): Size {
	const turned = frame.width > frame.height !== screen.width > screen.height;
	return turnedSize(preview, turned ? 90 : 0);
}

const SHAPE_TOLERANCE = 0.02;

/** Where a framed image's boxes lie in the preview. There are none if either has turned or changed shape since. */
export function boxesInPreview(
	boxes: Box[],
	image: Size,
	preview: Size,
	mirrored: boolean,
): Box[] {
	const scale = preview.width / image.width;
	if (Math.abs((image.height * scale) / preview.height - 1) > SHAPE_TOLERANCE)
		return [];
	return boxes.map(([left, top, width, height]) => [
		(mirrored ? image.width - left - width : left) * scale,
		top * scale,
		width * scale,
		height * scale,
	]);
}
