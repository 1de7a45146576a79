import fc from "fast-check";
import { type CodePiece, mergeCodePieces, planCodePieces } from "./codePieces";
import type { CodeFinding } from "./findings";

test("a square code of any size, anywhere on a strip, comes out once and in its place", () => {
	fc.assert(
		fc.property(
			fc.integer({ min: 300, max: 1440 }),
			fc.integer({ min: 5000, max: 32_000 }),
			fc.nat(),
			fc.nat(),
			(width, height, sizeSeed, topSeed) => {
				const side = width - (sizeSeed % (width - 20));
				const y = topSeed % (height - side);
				const at = (top: number): CodeFinding => ({
					format: "qr",
					value: null,
					box: [0, top, side, side],
				});
				const pieces = planCodePieces({ width, height }).map((box) => ({
					box,
					scale: 1,
					codes:
						y >= box[1] && y + side <= box[1] + box[3] ? [at(y - box[1])] : [],
				}));
				expect(mergeCodePieces(pieces)).toEqual([at(y)]);
			},
		),
		{ seed: 1 },
	);
});

test("a value cut short by a piece's edge gives way to the whole one", () => {
	const pieces: CodePiece[] = [
		{
			box: [0, 0, 2000, 400],
			scale: 1,
			codes: [{ format: "itf", value: "123456", box: [1800, 50, 200, 90] }],
		},
		{
			box: [1400, 0, 2000, 400],
			scale: 1,
			codes: [{ format: "itf", value: "1234567890", box: [400, 50, 330, 90] }],
		},
	];
	expect(mergeCodePieces(pieces).map(({ value }) => value)).toEqual([
		"1234567890",
	]);
});
