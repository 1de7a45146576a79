import { type ReadStrips, readPage } from "./readPage";
import type { Strip } from "./strip";

type Printed = { text: string; accented?: string; angle: number; strip: Strip };

const stripAt = (y: number, length: number, angle = 0): Strip => ({
	centre: { x: 500, y },
	length,
	height: 30,
	angle,
	sag: 0,
});

/** Reads a line only when it faces the way that it was printed. */
function scan(page: Printed[], detected = page) {
	const read: ReadStrips = async (strips) =>
		strips.map((strip) => {
			const line = page.find(
				(printed) => printed.strip.centre.y === strip.centre.y,
			);
			if (!line) return { strip, text: "", accented: "", confidence: 0 };
			return Math.cos(strip.angle - line.angle) > 0.9
				? {
						strip,
						text: line.text,
						accented: line.accented ?? line.text,
						confidence: 0.99,
					}
				: { strip, text: "n", accented: "n", confidence: 0.5 };
		});
	return readPage(
		detected.map(({ strip }) => strip),
		read,
	);
}

const HEADING = { text: "Opening hours", angle: 0, strip: stripAt(100, 400) };

test("an upside-down line starts at its lower right", async () => {
	const [{ text, corners }] = await scan([{ ...HEADING, angle: Math.PI }]);
	expect(text).toBe(HEADING.text);
	expect(corners[0].x).toBeGreaterThan(500);
	expect(corners[0].y).toBeGreaterThan(100);
});

test.each([1, -1])(
	"a sideways page is read, turned by %i quarter",
	async (quarters) => {
		const page = [
			{
				...HEADING,
				angle: (quarters * Math.PI) / 2,
				strip: stripAt(100, 400, Math.PI / 2),
			},
		];
		expect(await scan(page)).toMatchObject([{ text: HEADING.text }]);
	},
);

test("an axis label is turned and a lone 1 is not", async () => {
	const lines = await scan([
		HEADING,
		{
			text: "Sales",
			angle: -Math.PI / 2,
			strip: stripAt(300, 150, Math.PI / 2),
		},
		{ text: "1", angle: 0, strip: stripAt(500, 12) },
	]);
	expect(lines.map(({ text }) => text).sort()).toEqual([
		"1",
		"Opening hours",
		"Sales",
	]);
});

test("digits that the detector missed are found down their column, and nothing else is", async () => {
	const column = ["Qty", "2", "1", "1", "3", "1", "x"].map((text, row) => ({
		text,
		angle: 0,
		strip: stripAt(100 + 40 * row, 30),
	}));
	const lines = await scan(column, [column[0], column[1], column[4]]);
	expect(
		lines
			.sort((a, b) => a.corners[0].y - b.corners[0].y)
			.map(({ text }) => text),
	).toEqual(["Qty", "2", "1", "1", "3", "1"]);
});

test("a lone 1 does not turn the page", async () => {
	const [{ text, corners }] = await scan([
		{ text: "1", angle: 0, strip: stripAt(100, 90, Math.PI / 2) },
	]);
	expect(text).toBe("1");
	expect(corners[0].y).toBeCloseTo(corners[1].y);
});

test("faint accents are kept only beside clear ones", async () => {
	const faint = { ...HEADING, text: "la foret", accented: "la forêt" };
	expect((await scan([faint]))[0].text).toBe("la foret");
	expect(
		(await scan([faint, { text: "été", angle: 0, strip: stripAt(200, 90) }]))[0]
			.text,
	).toBe("la forêt");
});

test("a page with no regions has no lines", async () => {
	expect(await scan([])).toEqual([]);
});
