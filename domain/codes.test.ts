import {
	codeLine,
	codeResultOf,
	editCode,
	readCodeValue,
	revertCodes,
} from "./codes";
import { SAMPLE_IMAGE } from "./testing/drafts";

const code = (value, left = 0, top = 0, format = "qr") => ({
	format,
	value,
	box: [left, top, 100, 100],
});
const resultOf = (...findings) => codeResultOf(findings, SAMPLE_IMAGE);
const lines = ({ codes }) => codes.map(codeLine);

test("codes are listed by rows, even when a row is a little uneven", () => {
	expect(
		lines(resultOf(code("c", 0, 200), code("b", 200, 0), code("a", 0, 20))),
	).toEqual(["QR: a", "QR: b", "QR: c"]);
});

test("codes are merged only when both format and value agree", () => {
	expect(
		lines(resultOf(code("a"), code("a", 200), code("a", 400, 0, "code128"))),
	).toEqual(["QR: a", "CODE128: a"]);
});

test("binary codes keep a row each and say what they hold", () => {
	expect(lines(resultOf(code(null), code(null, 200)))).toEqual([
		"QR: (binary data)",
		"QR: (binary data)",
	]);
});

test("the value type follows an edit, and Revert undoes both", () => {
	const result = resultOf(code("https://example.com"));
	const edited = editCode(result, "code-1", "tel:5550100");
	expect(edited.codes[0]).toMatchObject({ valueType: "phone", edited: true });
	expect(revertCodes(edited)).toEqual(result);
});

test("rows that an edit makes alike stay apart", () => {
	expect(
		lines(editCode(resultOf(code("a"), code("b", 200)), "code-2", "a")),
	).toEqual(["QR: a", "QR: a"]);
});

test("a blank value is refused, except for a binary code", () => {
	const [text, binary] = resultOf(code("a"), code(null, 200)).codes;
	expect(readCodeValue(text, " ").refusal).toEqual({ reason: "blank" });
	expect(readCodeValue(binary, "")).toEqual({ value: "" });
});

test("a value past the limit is kept whole and may be corrected, but not lengthened", () => {
	const [long] = resultOf(code("1".repeat(5000))).codes;
	expect(long.rawValue).toHaveLength(5000);
	expect(readCodeValue(long, "2".repeat(5000)).refusal).toBeUndefined();
	expect(readCodeValue(long, "1".repeat(5001)).refusal).toEqual({
		reason: "tooLong",
		limit: 4000,
	});
});
