import type { TextRange } from "../findings";
import type { Quad } from "../geometry";
import type { Mark, TextResult } from "../scan";
import { spliceTyped } from "./ranges";

/** A doubtful word, or a line that could not be read, which has corners and an empty range. */
export type Place = Mark & { corners?: Quad };

/** The places that still deserve a look, in the text's order. */
export function placesToCheck({ doubts, unread }: TextResult): Place[] {
	return [...unread, ...doubts]
		.filter(({ checked }) => !checked)
		.sort((a, b) => a.range[0] - b.range[0]);
}

/** A place is known by its `originalRange`, which stays the same object through every edit. */
export function passPlace(result: TextResult, place: TextRange): TextResult {
	const pass = <Item extends Mark>(mark: Item): Item =>
		mark.originalRange === place ? { ...mark, checked: true } : mark;
	return {
		...result,
		doubts: result.doubts.map(pass),
		unread: result.unread.map(pass),
	};
}

/** Parts an unread line's place from the words beside it, so that the line can be typed in. */
export function makeRoom(
	result: TextResult,
	place: Place,
): { result: TextResult; caret: number } {
	const [at] = place.range;
	const [before = "\n", after = "\n"] = [
		result.fullText[at - 1],
		result.fullText[at],
	];
	const separator = before === "\n" || after === "\n" ? "\n" : " ";
	const [lead, tail] = [before, after].map((side) =>
		/\S/.test(side) ? separator : "",
	);
	const parted = spliceTyped(result, [
		{ from: at, to: at, insert: lead + tail },
	]);
	const caret = at + lead.length;
	const range: TextRange = [caret, caret];
	const unread = parted.unread.map((mark) =>
		mark.originalRange === place.originalRange ? { ...mark, range } : mark,
	);
	return { result: { ...parted, unread }, caret };
}
