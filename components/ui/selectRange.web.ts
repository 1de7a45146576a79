import type { TextInput } from "react-native";
import type { TextRange } from "@/domain/findings";

const elementOf = (input: TextInput | null) =>
	input as unknown as HTMLTextAreaElement | null;

export function selectRange(
	input: TextInput | null,
	[start, end]: TextRange,
): void {
	elementOf(input)?.setSelectionRange(start, end);
	elementOf(input)?.focus();
	revealSelection(input, [start, end]);
}

export function showStart(input: TextInput | null): void {
	elementOf(input)?.setSelectionRange(0, 0);
}

/** A text area neither scrolls to a selection made in code nor tells where it is, so a copy is measured. */
export function revealSelection(
	input: TextInput | null,
	[, end]: TextRange,
): void {
	const area = elementOf(input);
	if (!area || area !== document.activeElement) return;
	const copy = area.cloneNode() as HTMLTextAreaElement;
	const restOfWord = area.value.slice(end).search(/\s|$/);
	copy.value = area.value.slice(0, end + restOfWord);
	copy.style.cssText += `;position:fixed;overflow:hidden;border:0;padding-bottom:0;height:0;min-height:0;width:${area.clientWidth}px`;
	area.after(copy);
	const bottom = copy.scrollHeight;
	copy.remove();
	const top = bottom - Number.parseFloat(getComputedStyle(area).lineHeight);
	if (top < area.scrollTop || bottom > area.scrollTop + area.clientHeight)
		area.scrollTop = (top + bottom - area.clientHeight) / 2;
}
