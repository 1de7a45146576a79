import type { TextRange } from "../findings";
import type { Join, LineItem, Mark, TextResult } from "../scan";
import { applySplices, type Splice } from "./splices";

// Moves everything that points into the text along with a change to it.

/** `at` is where the inserted text starts afterwards. */
type Change = Splice & { at: number };

const endOf = ({ at, insert }: Change) => at + insert.length;

function changesOf(splices: Splice[]): Change[] {
	let shift = 0;
	return splices.map((splice) => {
		const at = splice.from + shift;
		shift += splice.insert.length - (splice.to - splice.from);
		return { ...splice, at };
	});
}

/** The index of the first change that ends at or after an offset, by binary search. */
function firstReaching(changes: Change[], offset: number): number {
	let low = 0;
	let high = changes.length;
	while (low < high) {
		const middle = (low + high) >> 1;
		if (changes[middle].to < offset) low = middle + 1;
		else high = middle;
	}
	return low;
}

function touching(changes: Change[], range: TextRange): Change[] {
	const first = firstReaching(changes, range[0]);
	let last = first;
	while (last < changes.length && changes[last].from <= range[1]) last++;
	return changes.slice(first, last);
}

/** `within` places an offset that a change touches. */
function moveOffset(
	changes: Change[],
	offset: number,
	within: (change: Change) => number,
): number {
	const index = firstReaching(changes, offset);
	if (index < changes.length && changes[index].from <= offset)
		return within(changes[index]);
	return index === 0
		? offset
		: offset + endOf(changes[index - 1]) - changes[index - 1].to;
}

type PlacedLine = LineItem & { range: TextRange };

export const isPlaced = (line: LineItem): line is PlacedLine =>
	line.range !== null;

/** The line that takes each change's new text. Text that replaces several whole blocks is nobody's. */
function ownersOf(lines: LineItem[], changes: Change[]): Map<Change, LineItem> {
	const edited = new Map<Change, PlacedLine[]>(
		changes.map((change) => [change, []]),
	);
	for (const line of lines.filter(isPlaced))
		for (const change of touching(changes, line.range)) {
			const [start, end] = line.range;
			const overlaps = change.from < end && change.to > start;
			if (overlaps || (change.from >= start && change.to <= end))
				edited.get(change)?.push(line);
		}
	const owners = new Map<Change, LineItem>();
	for (const [change, hit] of edited) {
		const { from, to, insert } = change;
		const replacedBlocks = new Set(
			hit
				.filter(({ range }) => from <= range[0] && range[1] <= to)
				.map(({ block }) => block),
		);
		// An emptied line keeps its place for what is typed next, unless its line break went too.
		const takesBreak =
			hit.every(({ range }) => from < range[0]) ||
			hit.every(({ range }) => to > range[1]);
		if (hit.length > 0 && replacedBlocks.size < 2 && (insert || !takesBreak))
			owners.set(change, hit[0]);
	}
	return owners;
}

function moveLine(
	line: PlacedLine,
	changes: Change[],
	owners: Map<Change, LineItem>,
): LineItem {
	const [start, end] = line.range;
	if (end < changes[0].from) return line;
	const replacement = touching(changes, line.range).find(
		({ from, to }) => from <= start && end <= to,
	);
	if (replacement)
		return {
			...line,
			range:
				owners.get(replacement) === line
					? [replacement.at, endOf(replacement)]
					: null,
		};
	// At its ends a line grows only as far as a line break.
	const range: TextRange = [
		moveOffset(changes, start, (change) =>
			owners.get(change) === line
				? change.at + change.insert.lastIndexOf("\n") + 1
				: endOf(change),
		),
		moveOffset(changes, end, (change) =>
			owners.get(change) === line
				? change.at + change.insert.split("\n", 1)[0].length
				: change.at,
		),
	];
	return { ...line, range };
}

/** A line that turns up elsewhere letter for letter, as when it is cut and pasted, is placed there. */
function placePastedLines(
	{ lines, fullText, originalText }: TextResult,
	changes: Change[],
): LineItem[] {
	const pasted = changes
		.filter(({ insert }) => insert.length > 1)
		.map((change) => ({ ...change, from: change.at, to: endOf(change) }));
	if (pasted.length === 0) return lines;
	const rowStarts = new Map<string, number[]>();
	for (const { 0: row, index } of fullText.matchAll(/\S(.*\S)?/g))
		if (touching(pasted, [index, index + row.length]).length > 0)
			rowStarts.set(row, [...(rowStarts.get(row) ?? []), index]);

	const printed = (line: LineItem) => originalText.slice(...line.originalRange);
	const isIntact = (line: LineItem) =>
		isPlaced(line) && fullText.slice(...line.range) === printed(line);
	const taken = new Set(lines.filter(isIntact).map(({ range }) => range?.[0]));
	const moved = new Map<LineItem, TextRange>();
	for (const line of lines.filter((each) => !isIntact(each))) {
		const text = printed(line);
		const start = rowStarts
			.get(text.split("\n", 1)[0])
			?.find(
				(offset) => !taken.has(offset) && fullText.startsWith(text, offset),
			);
		if (start === undefined) continue;
		taken.add(start);
		moved.set(line, [start, start + text.length]);
	}

	// A line that took in the paste gives those lines up.
	const claims = [...moved.values()].sort((a, b) => a[0] - b[0]);
	return lines.map((line) => {
		const range = moved.get(line);
		if (range) return { ...line, range };
		if (!isPlaced(line)) return line;
		const [start, end] = line.range;
		const claim = claims.find(([from, to]) => from < end && to > start);
		if (!claim) return line;
		const { length } = fullText.slice(start, claim[0]).trimEnd();
		return { ...line, range: length > 0 ? [start, start + length] : null };
	});
}

function moveDoubt(mark: Mark, changes: Change[], clearsEdited: boolean): Mark {
	const [start, end] = mark.range;
	if (end < changes[0].from) return mark;
	const edited = touching(changes, mark.range).some(
		({ from, to, insert }) => (from < end && to > start) || /\S/.test(insert),
	);
	const from = moveOffset(changes, start, (change) =>
		change.to === start ? endOf(change) : change.at,
	);
	const to = moveOffset(changes, end, (change) =>
		change.from === end ? change.at : endOf(change),
	);
	return {
		...mark,
		range: [from, Math.max(from, to)],
		checked: mark.checked || (clearsEdited && edited),
	};
}

/** Words typed where unread lines belong, clear of other words, stand for the first of those lines. */
function moveUnread(
	{ unread, fullText }: TextResult,
	changes: Change[],
): TextResult["unread"] {
	return unread.map((mark, index) => {
		const [at] = mark.range;
		const typedIn =
			unread[index - 1]?.range[0] !== at &&
			!/\S/.test(fullText.slice(Math.max(0, at - 1), at + 1)) &&
			touching(changes, mark.range).some(({ insert }) => /\S/.test(insert));
		const offset = moveOffset(changes, at, endOf);
		return {
			...mark,
			range: [offset, offset],
			checked: mark.checked || typedIn,
		};
	});
}

/** Forgets the joins that an edit touched. A mended word is split again only while all of it is unchanged. */
function moveJoins(joins: Join[], changes: Change[], text: string): Join[] {
	return joins.flatMap((join) => {
		let start = join.at;
		let end = start + join.now.length;
		const mendsWord = !/\s/.test(join.now);
		while (mendsWord && /\S/.test(text[start - 1] ?? "")) start--;
		while (mendsWord && /\S/.test(text[end] ?? "")) end++;
		const edited = touching(changes, [start, end]).some(
			({ from, to }) => from < end && to > start,
		);
		return edited ? [] : { ...join, at: moveOffset(changes, join.at, endOf) };
	});
}

/** Applies a change that the person typed. */
export function spliceTyped(result: TextResult, splices: Splice[]): TextResult {
	if (splices.length === 0) return result;
	const changes = changesOf(splices);
	const moved = withChanges(result, changes, true);
	const joins = moveJoins(result.joins ?? [], changes, result.fullText);
	return {
		...moved,
		lines: placePastedLines(moved, changes),
		// With nothing left to undo, Join lines is off again.
		joins: joins.length > 0 ? joins : null,
	};
}

/** Applies a change of spacing and hyphens alone, which checks no word. */
export function spliceSpacing(
	result: TextResult,
	splices: Splice[],
): TextResult {
	return splices.length === 0
		? result
		: withChanges(result, changesOf(splices), false);
}

function withChanges(
	result: TextResult,
	changes: Change[],
	clearsEdited: boolean,
): TextResult {
	const owners = ownersOf(result.lines, changes);
	return {
		...result,
		fullText: applySplices(result.fullText, changes),
		lines: result.lines.map((line) =>
			isPlaced(line) ? moveLine(line, changes, owners) : line,
		),
		doubts: result.doubts.map((mark) => moveDoubt(mark, changes, clearsEdited)),
		unread: moveUnread(result, changes),
	};
}
