import type { TextLine } from "../findings";
import { boxWithin, type Size } from "../geometry";
import type { TextResult } from "../scan";
import { joinLines } from "./joinLines";
import { layOutText } from "./layout";

type Join = NonNullable<TextResult["joins"]>[number];

export function textResultOf(lines: TextLine[], image: Size): TextResult {
	const { fullText, blocks } = layOutText(lines);
	return {
		fullText,
		originalText: fullText,
		blocks: blocks.map(({ text, box }) => ({
			text,
			box: boxWithin(box, image),
		})),
		joins: null,
	};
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

/** Joins the lines, or parts them again. Whatever was typed in between stays. */
export function toggleJoin(result: TextResult): TextResult {
	const { fullText, joins } = result;
	if (!joins) {
		const joined = joinLines(fullText);
		return {
			...result,
			fullText: joined,
			joins: joinsBetween(fullText, joined),
		};
	}
	let parted = "";
	let copied = 0;
	for (const { at, now, was } of joins) {
		parted += fullText.slice(copied, at) + was;
		copied = at + now.length;
	}
	return { ...result, fullText: parted + fullText.slice(copied), joins: null };
}

/** Moves the joins along with the text, and forgets those that the edit touched. */
function joinsAfterEdit(joins: Join[], before: string, after: string): Join[] {
	const shorter = Math.min(before.length, after.length);
	let head = 0;
	while (head < shorter && before[head] === after[head]) head++;
	let tail = 0;
	while (
		tail < shorter - head &&
		before[before.length - 1 - tail] === after[after.length - 1 - tail]
	)
		tail++;
	return joins.flatMap((join) => {
		if (join.at + join.now.length <= head) return [join];
		return join.at >= before.length - tail
			? [{ ...join, at: join.at + after.length - before.length }]
			: [];
	});
}

export function editText(result: TextResult, fullText: string): TextResult {
	return {
		...result,
		fullText,
		joins:
			result.joins && joinsAfterEdit(result.joins, result.fullText, fullText),
	};
}
