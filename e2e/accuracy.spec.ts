import {
	exactWordError,
	levelled,
} from "../modules/web-engines/bench/textMeasures";
import { drawText } from "../scripts/drawText";
import { expect, test } from "./support/test";
import { photographed, warped } from "./support/wear";

// The recognizer's training saw none of these families.
const FAMILIES = ["PT Serif", "Crimson Text", "PT Sans", "PT Mono"];
const MAX_ERROR = 0.02;

const PROSE = [
	"When the tide falls off the flats, the first boats are left on the mud",
	"and their crews find half a day to spare. Some mend the nets; others",
	"walk to the office, where a stiff breeze shuffles the notices, and ask",
	"about the price of fuel (it was 1.48 a litre in June). It is difficult",
	"to make a profit, they say, with fewer fish in the bay, yet no skip-",
	'per has sold up. "We float or we sink together," said Mrs. Duffield.',
];
const repeated = (lines, count) =>
	Array.from({ length: count }, (_, at) => lines[at % lines.length]);

async function read(app, image) {
	await app.scan("Text", image);
	return app.field("Scanned text").inputValue();
}

async function expectNearly(app, image, lines) {
	const text = await read(app, image);
	expect(exactWordError(lines.join("\n"), text), text).toBeLessThanOrEqual(
		MAX_ERROR,
	);
}

async function expectExactly(app, image, lines) {
	expect(levelled(await read(app, image))).toBe(lines.join(" "));
}

for (const family of FAMILIES)
	test(`a tilted page in ${family} is read to within 2% of its words`, async ({
		app,
	}) => {
		const lines = repeated(PROSE, 18);
		const sheet = await drawText(lines, { family, size: 26, height: 1000 });
		await expectNearly(app, photographed(sheet, -12), lines);
	});

test("every line of a creased page is read", async ({ app }) => {
	const lines = repeated(PROSE, 24);
	const sheet = await drawText(lines, {
		family: "PT Serif",
		size: 24,
		width: 900,
		height: 1200,
	});
	const creased = await warped(
		sheet,
		(x, y) => 130 * Math.abs(x - 0.3 - 0.2 * y) - 170 * Math.max(0, x - 0.7),
	);
	await expectNearly(app, photographed(creased), lines);
});

test("a page of very small print is read", async ({ app }) => {
	const lines = repeated(PROSE, 102);
	const sheet = await drawText(lines, {
		family: "PT Sans",
		size: 10,
		width: 2000,
		height: 2040,
	});
	await expectNearly(app, sheet.png().toBuffer(), lines);
});

const COPIED_EXACTLY = {
	fractions: ["PT Serif", "¼ tsp pepper", "¾ pint stock", "2½ cups rice"],
	accents: [
		"PT Serif",
		"Renée Núñez paid £12 in Köln",
		"and €9 for a crêpe in Besançon.",
	],
	passwords: ["PT Mono", "User: night_owl", "Secret: m4$Tz_8&hK!"],
	serials: ["PT Sans", "9c0e-0a0f-41d0-b7e0", "Model RX40B-7K02"],
};
for (const [kind, [family, ...lines]] of Object.entries(COPIED_EXACTLY))
	test(`${kind} are read exactly`, async ({ app }) => {
		const sheet = await drawText(lines, {
			family,
			size: 36,
			width: 800,
			height: 400,
		});
		await expectExactly(app, photographed(sheet), lines);
	});

test("an image no higher than its one line is read whole", async ({ app }) => {
	const lines = [
		"Parcel 70352 left our depot on 9 May and should reach you within three days.",
	];
	const sheet = await drawText(lines, {
		family: "PT Sans",
		size: 14,
		width: 480,
		height: 30,
	});
	await expectExactly(app, sheet.png().toBuffer(), lines);
});

test("large tilted print is read in whole lines", async ({ app }) => {
	const lines = ["Best before May", "Net weight 750 g"];
	const sheet = await drawText(lines, { family: "PT Mono", size: 110 });
	await expectExactly(app, photographed(sheet, 6), lines);
});

test("each title of a table of contents keeps its page", async ({ app }) => {
	const entries = [
		["Setting out", "1"],
		["The coast", "7"],
		["Hill farms", "11"],
		["Maps", "104"],
	];
	const sheet = await drawText(
		entries.map(
			([title, page]) => `${`${title} `.padEnd(34 - page.length, ".")} ${page}`,
		),
		{ family: "PT Mono", size: 32 },
	);
	expect((await read(app, photographed(sheet))).split(/\n+/)).toEqual(
		entries.map((entry) => entry.join(" ")),
	);
});

test("Cyrillic gives the empty message, not Latin nonsense", async ({
	app,
}) => {
	const sheet = await drawText(
		["Магазин открыт с девяти утра.", "Вход со стороны реки."],
		{ family: "PT Sans" },
	);
	await app.scan("Text", sheet.png().toBuffer());
	await expect(app.words(/No printed Latin-alphabet text found/)).toBeVisible();
});
