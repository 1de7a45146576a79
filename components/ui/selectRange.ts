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

/** Phones keep the caret in view when a field changes its size. */
export function revealCaret(_input: TextInput | null): void {}
