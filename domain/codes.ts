import { valueTypeOf } from "./codeValues";
import type { CodeFinding } from "./findings";
import { boxWithin, type Size } from "./geometry";
import { type CodeItem, type CodeResult, LENGTH_LIMITS } from "./scan";
import { isBlank, type Parsed, readWithin } from "./typedInput";

/** Top to bottom, and left to right for codes that stand side by side. */
function inReadingOrder(findings: CodeFinding[]): CodeFinding[] {
	const rows: CodeFinding[][] = [];
	for (const finding of [...findings].sort((a, b) => a.box[1] - b.box[1])) {
		const row = rows[rows.length - 1];
		if (row && finding.box[1] < row[0].box[1] + row[0].box[3] / 2)
			row.push(finding);
		else rows.push([finding]);
	}
	return rows.flatMap((row) => row.sort((a, b) => a.box[0] - b.box[0]));
}

export function codeResultOf(
	findings: CodeFinding[],
	image: Size,
	mayHaveMore = false,
): CodeResult {
	const codes: CodeItem[] = [];
	for (const { format, value, box } of inReadingOrder(findings)) {
		// Binary contents can't be compared, so those codes are never merged.
		if (
			codes.some(
				(code) =>
					!code.binary && code.format === format && code.rawValue === value,
			)
		)
			continue;
		const rawValue = value ?? "";
		codes.push({
			id: `code-${codes.length + 1}`,
			format,
			valueType: valueTypeOf(format, rawValue),
			rawValue,
			originalValue: rawValue,
			binary: value === null,
			box: boxWithin(box, image),
			edited: false,
		});
	}
	return { codes, mayHaveMore };
}

export function readCodeValue(code: CodeItem, typed: string): Parsed<string> {
	if (isBlank(typed) && !code.binary) return { refusal: { reason: "blank" } };
	return readWithin(typed, LENGTH_LIMITS.code, code.originalValue);
}

function withValue(code: CodeItem, rawValue: string): CodeItem {
	return {
		...code,
		rawValue,
		valueType: valueTypeOf(code.format, rawValue),
		edited: rawValue !== code.originalValue,
	};
}

export function editCode(
	result: CodeResult,
	id: string,
	rawValue: string,
): CodeResult {
	return {
		...result,
		codes: result.codes.map((code) =>
			code.id === id ? withValue(code, rawValue) : code,
		),
	};
}

export function revertCodes(result: CodeResult): CodeResult {
	return {
		...result,
		codes: result.codes.map((code) => withValue(code, code.originalValue)),
	};
}

export function codeLine({ format, rawValue, binary }: CodeItem): string {
	return `${format.toUpperCase()}: ${binary && rawValue === "" ? "(binary data)" : rawValue}`;
}
