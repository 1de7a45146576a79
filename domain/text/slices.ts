import type { TextLine, TextRange } from "../findings";

type DoubtedText = Pick<TextLine, "text" | "doubts">;

/** Like `String.slice` for offsets that aren't negative, keeping the doubts on their characters. */
export function sliceText(
	{ text, doubts }: DoubtedText,
	start: number,
	end = text.length,
): DoubtedText {
	const sliced = text.slice(start, end);
	return {
		text: sliced,
		doubts: doubts
			?.map(
				([from, to]): TextRange => [
					Math.max(0, from - start),
					Math.min(sliced.length, to - start),
				],
			)
			.filter(([from, to]) => from < to),
	};
}

export function concatText(
	head: DoubtedText,
	tail: DoubtedText,
	separator = "",
): DoubtedText {
	const offset = head.text.length + separator.length;
	const moved = tail.doubts?.map(
		([from, to]): TextRange => [from + offset, to + offset],
	);
	return {
		text: head.text + separator + tail.text,
		doubts: head.doubts?.concat(moved ?? []) ?? moved,
	};
}
