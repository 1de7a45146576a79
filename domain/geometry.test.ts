import { boxAround, boxWithin, cornersOf } from "./geometry";

test("a box that passes the image's edge is cut to it", () => {
	expect(boxWithin([-10.4, 90, 50, 50], { width: 100, height: 100 })).toEqual([
		0, 90, 40, 10,
	]);
});

test("a box survives the trip through its corners", () => {
	expect(boxAround(cornersOf([3, 4, 20, 10]))).toEqual([3, 4, 20, 10]);
});
