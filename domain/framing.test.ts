import { boxesInPreview, framedArea, previewAlongFrame } from "./framing";

const size = (width, height) => ({ width, height });

test.each([
	["its sides", size(900, 1200), size(300, 600), [150, 0, 600, 1200]],
	["its top and foot", size(1200, 900), size(600, 300), [0, 150, 1200, 600]],
	[
		"most of a wide frame",
		size(1600, 1200),
		size(300, 600),
		[500, 0, 600, 1200],
	],
	["nothing", size(600, 1200), size(300, 600), [0, 0, 600, 1200]],
])("a preview can hide %s", (_, frame, preview, area) => {
	expect(framedArea(frame, preview)).toEqual(area);
});

test("the preview turns with a frame that lies across the screen, whatever its own shape", () => {
	const [screen, preview] = [size(320, 568), size(320, 300)];
	expect(previewAlongFrame(size(900, 1200), preview, screen)).toEqual(preview);
	expect(previewAlongFrame(size(1200, 900), preview, screen)).toEqual(
		size(300, 320),
	);
});

test.each([
	["shrink to the preview", size(300, 600), false, [[25, 50, 50, 20]]],
	[
		"change sides in a mirrored preview",
		size(300, 600),
		true,
		[[225, 50, 50, 20]],
	],
	["have no place in a turned preview", size(600, 300), false, []],
	["have no place in a reshaped preview", size(400, 600), false, []],
])("boxes %s", (_, preview, mirrored, boxes) => {
	expect(
		boxesInPreview([[50, 100, 100, 40]], size(600, 1200), preview, mirrored),
	).toEqual(boxes);
});
