import fc from "fast-check";
import { cornersOf } from "../geometry";
import { samplePage } from "../testing/drafts";
import { editText, toggleJoin } from "../text/edits";
import { cameraOn, focusAtCaret, imagePointAt } from "./camera";
import { pointIn } from "./tiltedBox";

const VIEWPORT = { width: 300, height: 80 };

test("the caret finds its printed line after edits and Join lines", () => {
	const page = samplePage([
		"The ferry leaves the north pier on the hour and\ncalls at each of the three islands before it turns\nfor home.",
	]);
	const result = toggleJoin(editText(page, `My note\n\n${page.fullText}`));
	const cornersAt = (word) =>
		focusAtCaret(result, result.fullText.indexOf(word)).corners;
	expect(["ferry", "calls", "home"].map(cornersAt)).toEqual(
		page.lines.map(({ corners }) => corners),
	);
});

test("in a block of format 1, the caret finds its row", () => {
	const page = samplePage(["aaaa\nbbbb\ncc"]);
	const lines = [{ ...page.lines[0], range: [0, 12], originalRange: [0, 12] }];
	expect(focusAtCaret({ ...page, lines }, 7)).toMatchObject({
		across: 0.5,
		down: 0.5,
	});
});

test("at any tilt and size, the caret's print is in view and legible", () => {
	const between = (min, max) => fc.double({ min, max, noNaN: true });
	fc.assert(
		fc.property(
			between(-3, 3),
			between(8, 300),
			between(1, 60),
			between(0, 1),
			(angle, height, aspect, across) => {
				const box = { x: 900, y: 700, width: aspect * height, height, angle };
				const corners = cornersOf([0, 0, 1, 1]).map(({ x, y }) =>
					pointIn(box, x, y),
				);
				const camera = cameraOn(
					{ corners, across, down: 0.5, rows: 1, columns: 2 * aspect },
					VIEWPORT,
					1,
				);
				const caret = pointIn(box, across, 0.5);
				expect(
					Math.hypot(caret.x - camera.x, caret.y - camera.y) * camera.scale,
				).toBeLessThan(VIEWPORT.width / 2);
				expect(height * camera.scale).toBeGreaterThan(21);
				const right = imagePointAt(camera, VIEWPORT, { x: 300, y: 40 });
				expect(
					Math.cos(Math.atan2(right.y - camera.y, right.x - camera.x) - angle),
				).toBeGreaterThan(0.7);
			},
		),
		{ seed: 16 },
	);
});
