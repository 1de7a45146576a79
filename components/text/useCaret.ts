import {
	useEffect,
	useEffectEvent,
	useLayoutEffect,
	useRef,
	useState,
} from "react";
import { Keyboard, type TextInput, type TextInputProps } from "react-native";
import { createStore, type StoreApi } from "zustand";
import { t } from "@/config/i18n";
import type { TextRange } from "@/domain/findings";
import type { Quad } from "@/domain/geometry";
import type { TextResult } from "@/domain/scan";
import { firstMatch } from "@/domain/search";
import {
	makeRoom,
	type Place,
	passPlace,
	placesToCheck,
} from "@/domain/text/checks";
import { system } from "@/services/system/system";
import { notify } from "@/stores/feedback";
import type { EditorProps } from "../scan/editing";
import { revealSelection, selectRange, showStart } from "../ui/selectRange";

/** A store of its own, so that a caret move draws only the photo again. */
export type CaretStore = StoreApi<{
	offset?: number;
	unreadLine?: { corners: Quad; typed: number };
}>;

/** The place that Check text selected, and the result before and after room was made for it. */
type Visit = { place: Place; before: TextResult; shown: TextResult };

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
	const [visit, setVisit] = useState<Visit>();
	const blurTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
	useEffect(() => () => clearTimeout(blurTimer.current), []);
	useLayoutEffect(() => showStart(input.current), []);
	useEffect(() => {
		// Android's Back hides the keyboard but leaves the field focused.
		const hiding = Keyboard.addListener("keyboardDidHide", () =>
			input.current?.blur(),
		);
		return () => hiding.remove();
	}, []);

	function follow([start, end]: TextRange): void {
		const place = visit?.place;
		// The photo stays on an unread line while it is typed in. The key may be reported after the caret.
		const typed = visit
			? result.fullText.length - visit.shown.fullText.length + 1
			: 0;
		const isAtPlace =
			place && start >= place.range[0] && end <= place.range[1] + typed;
		const movedEnd = selection.current?.[0] === start ? end : start;
		selection.current = [start, end];
		caret.setState({
			offset: isAtPlace ? (start + end) / 2 : movedEnd,
			unreadLine:
				isAtPlace && place.corners
					? { corners: place.corners, typed: start - place.range[0] }
					: undefined,
		});
	}

	function checkNext(): void {
		// Room that was made for an unread line goes again if nothing was typed.
		const base = visit?.shown === result ? visit.before : result;
		const before = visit ? passPlace(base, visit.place.originalRange) : base;
		const places = placesToCheck(before);
		const [place] = places;
		const room = place?.corners && makeRoom(before, place);
		const shown = room ? room.result : before;
		edit(() => shown);
		setVisit(
			place && {
				place: room ? { ...place, range: [room.caret, room.caret] } : place,
				before,
				shown,
			},
		);
		if (!place) notify(t("text.allChecked"));
		else if (room) notify(t("text.typeUnread"));
		else system.announceUnseen(t("text.places", { count: places.length }));
	}

	// After the field has its text, which moves the caret.
	const select = useEffectEvent((range: TextRange) => {
		selectRange(input.current, range);
		follow(range);
	});
	useLayoutEffect(() => {
		if (visit) select(visit.place.range);
	}, [visit]);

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
		onLayout: () =>
			selection.current && revealSelection(input.current, selection.current),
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
