import type { TextLine } from "../findings";
import { boxWithin, type Size } from "../geometry";
import type { Join, Mark, TextResult } from "../scan";
import { joinLines } from "./joinLines";
import { layOutText } from "./layout";
import { spliceSpacing, spliceTyped } from "./ranges";
import { resultOfLayout } from "./result";
import { type Splice, splicesBetween } from "./splices";

export function textResultOf(lines: TextLine[], image: Size): TextResult {
	const layout = layOutText(lines, image);
	const blocks = layout.blocks.map(({ text, box }) => ({
		text,
		box: boxWithin(box, image),
	}));
	return resultOfLayout({ ...layout, blocks });
}

/** Joining only takes away spacing and hyphens and puts in spaces, so one pass finds each change. */
function joinsBetween(before: string, after: string): Join[] {
	const joins: Join[] = [];
	const gapEnd = (text: string, start: number) => {
		let end = start;
		while (end < text.length && /[\s\u00ad\u2010¬-]/.test(text[end])) end++;
		return end;
	};
	for (let from = 0, at = 0; from < before.length || at < after.length; ) {
		const [fromEnd, atEnd] = [gapEnd(before, from), gapEnd(after, at)];
		const [was, now] = [before.slice(from, fromEnd), after.slice(at, atEnd)];
		if (was !== now) joins.push({ at, now, was });
		from = fromEnd + 1;
		at = atEnd + 1;
	}
	return joins;
}

export function splicesUndoing(joins: Join[]): Splice[] {
	return joins.map(({ at, now, was }) => ({
		from: at,
		to: at + now.length,
		insert: was,
	}));
}

export function applyJoins(result: TextResult, joins: Join[]): TextResult {
	let shift = 0;
	const splices = joins.map(({ at, now, was }) => {
		const from = at + shift;
		shift += was.length - now.length;
		return { from, to: from + was.length, insert: now };
	});
	return { ...spliceSpacing(result, splices), joins };
}

/** Joins the lines, or parts them again. Whatever was typed in between stays. */
export function toggleJoin(result: TextResult): TextResult {
	const { fullText, joins } = result;
	return joins
		? { ...spliceSpacing(result, splicesUndoing(joins)), joins: null }
		: applyJoins(result, joinsBetween(fullText, joinLines(fullText)));
}

/** `caret` is where the selection began, if that is known. */
export function editText(
	result: TextResult,
	fullText: string,
	caret?: number,
): TextResult {
	return spliceTyped(result, splicesBetween(result.fullText, fullText, caret));
}

export function revertText(result: TextResult): TextResult {
	const unchecked = <Item extends Mark>(mark: Item): Item => ({
		...mark,
		range: mark.originalRange,
		checked: false,
	});
	return {
		...result,
		fullText: result.originalText,
		lines: result.lines.map((line) => ({ ...line, range: line.originalRange })),
		doubts: result.doubts.map(unchecked),
		unread: result.unread.map(unchecked),
		joins: null,
	};
}
