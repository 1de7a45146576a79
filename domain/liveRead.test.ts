import { shouldReplace } from "./liveRead";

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
