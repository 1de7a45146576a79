import sharp from "sharp";
import { GROUND_SAMPLE_PIXELS, groundEstimator } from "./ground";
import { longSideWithin } from "./images";

const SIZE = { width: 1200, height: 900 };
const FONT =
	"node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf";

const repeat = (count, shape) =>
	Array.from({ length: count }, (_, index) => shape(index)).join("");

const SHAPES = {
	"nothing else": () => "",
	bars: (colour) =>
		repeat(
			12,
			(i) =>
				`<rect x="${60 + i * 90}" y="${250 + i * 31}" width="70" height="${600 - i * 31}" fill="${colour}"/>`,
		),
	"a pie": (colour) => `<circle cx="600" cy="550" r="310" fill="${colour}"/>`,
	"a rounded card": (colour) =>
		`<rect x="50" y="230" width="1100" height="620" rx="30" fill="${colour}"/>`,
	gridlines: (colour) =>
		repeat(
			10,
			(i) =>
				`<path d="M50 ${250 + i * 63}H1150M${70 + i * 113} 230V860" stroke="${colour}" stroke-width="2"/>`,
		),
	curves: (colour) =>
		repeat(
			5,
			(i) =>
				`<path d="M50 ${400 + i * 90}q300 -300 550 0t550 -40" fill="none" stroke="${colour}" stroke-width="5"/>`,
		),
};

async function groundOf(shapes, inks, fontSize = 36) {
	const svg = `<svg width="${SIZE.width}" height="${SIZE.height}">${shapes}</svg>`;
	const captions = inks.map((ink, line) => ({
		left: 40,
		top: 30 + line * 80,
		input: {
			text: {
				text: `<span color="${ink}">${fontSize > 100 ? "Rainfall" : "Rainfall by month in the upper valley"}</span>`,
				font: `Inter ${fontSize}`,
				fontfile: FONT,
				rgba: true,
			},
		},
	}));
	const drawn = await sharp(Buffer.from(svg)).composite(captions).toBuffer();
	const width = longSideWithin(SIZE, GROUND_SAMPLE_PIXELS);
	const rgba = await sharp(drawn).resize(width).raw().toBuffer();
	const estimator = groundEstimator(width);
	for (let at = 0; at < rgba.length; at += 4 * width)
		estimator.addRow(rgba.subarray(at, at + 4 * width));
	return estimator.ground();
}

describe.each(Object.keys(SHAPES))("beside %s", (name) => {
	test.each([16, 36, 160])(
		"black print of %d px never gets a black ground",
		async (size) => {
			expect(
				await groundOf(SHAPES[name]("#cde8d0"), ["#000"], size),
			).toBeGreaterThanOrEqual(128);
		},
	);

	test.each([16, 36, 160])(
		"white print of %d px never gets a white ground",
		async (size) => {
			expect(
				await groundOf(SHAPES[name]("#1a2850"), ["#fff"], size),
			).toBeLessThanOrEqual(128);
		},
	);
});

test("the print decides, however large the fills", async () => {
	expect(await groundOf(SHAPES.bars("#cde8d0"), ["#222"])).toBe(255);
	expect(await groundOf(SHAPES.bars("#1a2850"), ["#eee"])).toBe(0);
});

test("black and white print together get grey", async () => {
	expect(await groundOf("", ["#000", "#fff"])).toBe(128);
});

test("an empty image gets white, and an opaque one needs no ground", async () => {
	expect(await groundOf("", [])).toBe(255);
	expect(
		await groundOf('<rect width="1200" height="900"/>', ["#fff"]),
	).toBeNull();
});
