import { boxInPreview, liesLikePreview, shouldReplace } from "./liveRead";

const LABEL = "Best before March\nKeep in a cool place";
const GARBLED = "Bost bcfore Morch\nKeap im o coo1 plaee";

/** The panel's text after each frame. */
function panelAfter(frames) {
	let shown = "";
	let held = 0;
	return frames.map((latest) => {
		if (shouldReplace(shown, latest, held)) [shown, held] = [latest, 0];
		else held++;
		return shown;
	});
}

test.each(["", "Best", GARBLED])(
	"one frame read as %j does not make the panel flicker",
	(blurred) => {
		expect(panelAfter([LABEL, blurred, LABEL, blurred, LABEL])).toEqual(
			Array(5).fill(LABEL),
		);
	},
);

test("text clears on the third empty frame", () => {
	expect(panelAfter([LABEL, "", "", ""])).toEqual([LABEL, LABEL, LABEL, ""]);
});

test("more of the same text shows at once", () => {
	expect(panelAfter(["Best before", LABEL])).toEqual(["Best before", LABEL]);
});

test("other text shows on its second frame", () => {
	const other = "Platform nine for all northbound trains";
	expect(panelAfter([LABEL, other, other])).toEqual([LABEL, LABEL, other]);
});

describe("a box in the preview", () => {
	const upright = { width: 300, height: 600 };
	const frame = { width: 900, height: 1200 };

	test("moves with the sides that are cropped away", () => {
		expect(boxInPreview([200, 100, 100, 40], frame, upright, false)).toEqual([
			25, 50, 50, 20,
		]);
	});

	test("changes sides in a mirrored preview", () => {
		expect(boxInPreview([200, 100, 100, 40], frame, upright, true)).toEqual([
			225, 50, 50, 20,
		]);
	});

	test("moves with the cropped top in landscape", () => {
		expect(
			boxInPreview(
				[100, 200, 100, 40],
				{ width: 1200, height: 900 },
				{ width: 600, height: 300 },
				false,
			),
		).toEqual([50, 25, 50, 20]);
	});

	test("stays centred when a wide frame fills a tall preview", () => {
		expect(
			boxInPreview(
				[750, 550, 100, 100],
				{ width: 1600, height: 1200 },
				upright,
				false,
			),
		).toEqual([125, 275, 50, 50]);
	});

	test("has no place when the frame lies the other way", () => {
		expect(liesLikePreview(frame, upright)).toBe(true);
		expect(liesLikePreview({ width: 1200, height: 900 }, upright)).toBe(false);
	});
});
