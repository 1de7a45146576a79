import { useRef } from "react";
import type { TextResult } from "@/domain/scan";
import { editText } from "@/domain/text/edits";

const REMEMBERED = 20;

/** Applies typed text. When the keyboard's undo takes back a cut or paste, the ranges and marks come back too. */
export function useTyping(): typeof editText {
	const earlier = useRef<TextResult[]>([]);
	return (result, text, caret) => {
		if (Math.abs(text.length - result.fullText.length) <= 1)
			return editText(result, text, caret);
		const undone = earlier.current.find(({ fullText }) => fullText === text);
		earlier.current = [result, ...earlier.current].slice(0, REMEMBERED);
		return undone ?? editText(result, text, caret);
	};
}
