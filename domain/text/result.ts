import type { TextRange } from "../findings";
import type { Quad } from "../geometry";
import type { Mark, TextResult } from "../scan";
import type { TextLayout } from "./layout";
import { lookAlikeRanges } from "./lookAlikes";

const rounded = (corners: Quad) =>
	// Adding zero turns -0, which JSON can't hold, into 0.
	corners.map(({ x, y }) => ({
		x: Math.round(x) + 0,
		y: Math.round(y) + 0,
	})) as Quad;

function markOf(range: TextRange): Mark {
	return { range, originalRange: range, checked: false };
}

function mergeOverlapping(ranges: TextRange[]): TextRange[] {
	const merged: TextRange[] = [];
	for (const [start, end] of [...ranges].sort((a, b) => a[0] - b[0])) {
		const last = merged[merged.length - 1];
		if (last && start < last[1]) last[1] = Math.max(last[1], end);
		else merged.push([start, end]);
	}
	return merged;
}

export function resultOfLayout({
	fullText,
	blocks,
	lines,
	doubts,
	unread,
}: TextLayout): TextResult {
	return {
		fullText,
		originalText: fullText,
		blocks,
		lines: lines.map(({ block, corners, range }) => ({
			block,
			corners: rounded(corners),
			range,
			originalRange: range,
		})),
		doubts: mergeOverlapping([...doubts, ...lookAlikeRanges(fullText)]).map(
			markOf,
		),
		unread: unread.map(({ corners, at }) => ({
			...markOf([at, at]),
			corners: rounded(corners),
		})),
		joins: null,
	};
}
