import { useEffect, useLayoutEffect, useRef, useState } from "react";
import type { TextInput, TextInputProps } from "react-native";
import { createStore, type StoreApi } from "zustand";
import { t } from "@/config/i18n";
import type { TextRange } from "@/domain/findings";
import type { Quad } from "@/domain/geometry";
import { firstMatch } from "@/domain/search";
import { type Place, passPlace, placesToCheck } from "@/domain/text/checks";
import { system } from "@/services/system/system";
import { notify } from "@/stores/feedback";
import type { EditorProps } from "../scan/editing";
import { selectRange, showStart } from "../ui/selectRange";

/** A store of its own, so that a caret move draws only the photo again. */
export type CaretStore = StoreApi<{ offset?: number; unreadCorners?: Quad }>;

/** A tap elsewhere must land before the photo moves back to the whole page. */
const BLUR_DELAY_MS = 400;

/** Tracks the editor's caret, and walks it through the places that deserve a look. */
export function useCaret({ result, edit, query }: EditorProps<"text">) {
	const input = useRef<TextInput>(null);
	const [caret] = useState<CaretStore>(() =>
		createStore(() => ({
			offset: query ? firstMatch(result.fullText, query)?.[0] : undefined,
		})),
	);
	const selection = useRef<TextRange>(undefined);
	const current = useRef<Place & { textLength: number }>(undefined);
	const blurTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
	useEffect(() => () => clearTimeout(blurTimer.current), []);
	useLayoutEffect(() => showStart(input.current), []);

	function follow([start, end]: TextRange): void {
		const place = current.current;
		// The photo stays on an unread line while it is typed in. The key may be reported after the caret.
		const typed = place ? result.fullText.length - place.textLength + 1 : 0;
		const isAtPlace =
			place && start >= place.range[0] && end <= place.range[1] + typed;
		const movedEnd = selection.current?.[0] === start ? end : start;
		selection.current = [start, end];
		caret.setState({
			offset: isAtPlace ? (start + end) / 2 : movedEnd,
			unreadCorners: isAtPlace ? place.corners : undefined,
		});
	}

	function checkNext(): void {
		const passed = current.current?.originalRange;
		const rest = passed ? passPlace(result, passed) : result;
		if (passed) edit(() => rest);
		const places = placesToCheck(rest);
		current.current = places[0] && {
			...places[0],
			textLength: rest.fullText.length,
		};
		if (places.length === 0) {
			notify(t("text.allChecked"));
			return;
		}
		selectRange(input.current, places[0].range);
		follow(places[0].range);
		if (places[0].corners) notify(t("text.typeUnread"));
		else system.announceUnseen(t("text.places", { count: places.length }));
	}

	const fieldProps = {
		onSelectionChange: ({
			nativeEvent: {
				selection: { start, end },
			},
		}) => {
			// Phones also report a selection when the text is set, and just before a focus.
			if (input.current?.isFocused()) follow([start, end]);
			else selection.current = [start, end];
		},
		onFocus() {
			clearTimeout(blurTimer.current);
			if (selection.current) follow(selection.current);
		},
	} satisfies TextInputProps;

	return {
		input,
		caret,
		checkNext,
		selectionStart: () => selection.current?.[0],
		fieldProps,
		onLeave() {
			blurTimer.current = setTimeout(
				() => caret.setState({}, true),
				BLUR_DELAY_MS,
			);
		},
	};
}
