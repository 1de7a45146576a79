import { looksLikePage } from "./paper";

function whiteWith(colour: number[], pixels: number) {
	const data = new Uint8ClampedArray(400).fill(255);
	for (let pixel = 0; pixel < pixels; pixel++) data.set(colour, pixel * 4);
	return { data, width: 10, height: 10 };
}

test("grey print on white is a page", () => {
	expect(looksLikePage(whiteWith([170, 170, 170], 70))).toBe(true);
});

test("a dark or coloured thing on white is not", () => {
	expect(looksLikePage(whiteWith([30, 30, 30], 30))).toBe(false);
	expect(looksLikePage(whiteWith([240, 200, 40], 30))).toBe(false);
});
