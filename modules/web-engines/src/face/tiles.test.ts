import fc from "fast-check";
import { searchTiles } from "./tiles";

test("every point of a photo lies in one of its smallest tiles", () => {
	const length = fc.integer({ min: 1, max: 2048 });
	const share = fc.double({ min: 0, max: 1, noNaN: true });
	fc.assert(
		fc.property(length, length, share, share, (width, height, across, down) => {
			const tiles = searchTiles({ width, height });
			const side = Math.min(...tiles.map((tile) => tile.width));
			const reaches = tiles
				.filter((tile) => tile.width === side)
				.map(({ centre }) =>
					Math.max(
						Math.abs(centre.x - across * width),
						Math.abs(centre.y - down * height),
					),
				);
			expect(Math.min(...reaches)).toBeLessThan(side / 2 + 0.001);
		}),
		{ seed: 1 },
	);
});
