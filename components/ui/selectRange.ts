import type { TextInput } from "react-native";
import type { TextRange } from "@/domain/findings";

/** Focuses a field, selects part of its text and scrolls that into view. */
export function selectRange(
	input: TextInput | null,
	[start, end]: TextRange,
): void {
	input?.focus();
	input?.setSelection(start, end);
}

/** Android opens a field scrolled to the end of its text, where it puts the caret. */
export function showStart(input: TextInput | null): void {
	input?.setSelection(0, 0);
}

/** Scrolls a focused field back to its selection, as after a change of size. */
export function revealSelection(
	input: TextInput | null,
	[start, end]: TextRange,
): void {
	if (input?.isFocused()) input.setSelection(start, end);
}
