import { type Detection, mergeDetections } from "./detections";

const book: Detection = {
	format: "ean13",
	value: "9781234567897",
	box: [10, 10, 200, 80],
	scanLines: 60,
};
const valuesOf = (detections: Detection[]) =>
	mergeDetections(detections).map(({ value }) => value);

test("a code read in several passes is one finding, with its fullest box", () => {
	const sliver: Detection = { ...book, box: [10, 40, 200, 5], scanLines: 3 };
	expect(mergeDetections([sliver, book])).toEqual([
		{ format: "ean13", value: book.value, box: book.box },
	]);
});

test("a weak detection is dropped on top of a stronger code and kept elsewhere", () => {
	const weak: Detection = {
		format: "upce",
		value: "01234565",
		box: [10, 70, 90, 9],
		scanLines: 9,
	};
	expect(valuesOf([weak, book])).toEqual([book.value]);
	expect(valuesOf([{ ...weak, box: [10, 300, 90, 9] }, book])).toHaveLength(2);
});

test("two lines are not enough unless another pass agrees", () => {
	const faint = { ...book, scanLines: 2 };
	expect(valuesOf([faint])).toEqual([]);
	expect(valuesOf([faint, faint])).toEqual([book.value]);
});

test("binary codes are told apart by where they are", () => {
	const binary: Detection = {
		format: "qr",
		value: null,
		box: [0, 0, 50, 50],
		scanLines: 0,
	};
	expect(
		valuesOf([binary, binary, { ...binary, box: [90, 0, 50, 50] }]),
	).toEqual([null, null]);
});
