import { placeBadges } from "./badges";

test("in a group that reaches the photo's edges, no badge covers a face", () => {
	const faces = [0, 70, 160].flatMap((top) =>
		[0, 45, 90, 135].map((left) => [left, top, 40, 40]),
	);
	const badges = placeBadges(faces, 10, { width: 175, height: 200 });
	const covering = badges.filter(({ x, y }) =>
		faces.some(
			([left, top]) =>
				Math.max(Math.abs(x - left - 20), Math.abs(y - top - 20)) < 30,
		),
	);
	expect([badges.length, covering]).toEqual([12, []]);
});
