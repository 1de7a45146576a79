/** The first and last selected line, by their index in reading order. */
export type LineSelection = [first: number, last: number] | undefined;

/** A tap outside extends the selection, one inside starts it anew, and one on the only selected line ends it. */
export function selectLine(
	selection: LineSelection,
	line: number,
): LineSelection {
	if (!selection) return [line, line];
	const [first, last] = selection;
	if (line < first || line > last)
		return [Math.min(first, line), Math.max(last, line)];
	return first === last ? undefined : [line, line];
}
