import fc from "fast-check";
import { randomFrom } from "@/domain/text/testing/drawing";
import { findBridges } from "./bridges";
import { inkGaps } from "./inkGaps";

const WIDTH = 1000;
const HEIGHT = 28;
const PITCH = 32;
const GUTTER = { from: 490, to: 510 };

/** Words from `from` to `to`, as [start, end]. The last is stretched to the margin. */
function justified(random, from, to, space) {
	const words = [];
	for (let start = from; start < to; start = words.at(-1)[1] + space) {
		const end = start + 25 + 80 * random();
		words.push([start, end > to - 45 ? to : end]);
	}
	return words;
}

/** Each line is one strip, as if the detector had joined all that stands on it. */
function bridgesOn(lines, { ink = 20, paper = () => 240 } = {}) {
	const height = PITCH * lines.length;
	const data = new Uint8Array(4 * WIDTH * height);
	for (let y = 0; y < height; y++) {
		const words =
			Math.abs((y % PITCH) - PITCH / 2) < 6 ? lines[Math.floor(y / PITCH)] : [];
		for (let x = 0; x < WIDTH; x++) {
			const inked = words.some(([start, end]) => x >= start && x < end);
			const at = 4 * (y * WIDTH + x);
			data.fill(inked ? ink : paper(x), at, at + 4);
		}
	}
	const strips = lines.map((words, line) => {
		const [start, end] = [words[0][0], words.at(-1)[1]];
		return {
			centre: { x: (start + end) / 2, y: PITCH * (line + 0.5) },
			length: end - start + 8,
			height: HEIGHT,
			angle: 0,
		};
	});
	return findBridges(strips, (line) =>
		inkGaps({ width: WIDTH, height, data }, line),
	);
}

function twoColumns(seed, count) {
	const random = randomFrom(seed);
	return Array.from({ length: count }, () => [
		...justified(random, 20, GUTTER.from, 8),
		...justified(random, GUTTER.to, 980, 8),
	]);
}

const forSeeds = (check) =>
	fc.assert(fc.property(fc.nat(1e6), check), { seed: 3, numRuns: 8 });

test.each([
	["white paper", {}],
	["a dark screen", { ink: 230, paper: () => 15 }],
	["paper in shadow", { paper: (x) => 240 - x / 6 }],
	[
		"paper ruled down the gutter",
		{ paper: (x) => (Math.abs(x - 500) < 2 ? 20 : 240) },
	],
])(
	"on %s, every line is parted at a narrow gutter and nowhere else",
	(_, look) => {
		forSeeds((seed) => {
			const bridges = bridgesOn(twoColumns(seed, 6), look);
			expect(bridges).toHaveLength(6);
			for (const { centre } of bridges)
				expect(Math.abs(centre.x - 500)).toBeLessThan(4);
		});
	},
);

test("two wide spaces, one under the other, are no gutter", () => {
	expect(bridgesOn(twoColumns(1, 2))).toEqual([]);
});

test("a line that runs across the columns stays whole", () => {
	const across = [
		[20, 496],
		[504, 980],
	];
	expect(
		bridgesOn([across, ...twoColumns(1, 4)]).map(({ centre }) =>
			Math.floor(centre.y / PITCH),
		),
	).toEqual([1, 2, 3, 4]);
});

test("a typewriter's spaces are no gutter, even where they line up", () => {
	const typed = Array.from({ length: 9 }, (_, word) => [
		20 + 100 * word,
		100 + 100 * word,
	]);
	expect(bridgesOn(Array(12).fill(typed))).toEqual([]);
});

test("a list's markers stay with their items", () => {
	forSeeds((seed) => {
		const random = randomFrom(seed);
		const items = Array.from({ length: 8 }, () => [
			[20, 40],
			...justified(random, 62, 980, 8),
		]);
		expect(bridgesOn(items)).toEqual([]);
	});
});
