import { useEffect, useMemo } from "react";
import { rankOwnFirst, suggestNames } from "@/domain/labelSuggestions";
import { useSavedList, watchSavedList } from "@/stores/savedList";

/**
 * Names from other saved scans, for the comma-separated field that holds `typed`. The open scan's
 * own summary is left out, since it trails its edits.
 */
export function useLabelSuggestions(
	typed: string,
	onScan: string[],
	scanId?: string,
): string[] {
	useEffect(watchSavedList, []);
	const summaries = useSavedList((list) => list.summaries);
	const ranked = useMemo(
		() => rankOwnFirst(summaries.filter(({ id }) => id !== scanId)),
		[summaries, scanId],
	);
	return suggestNames(ranked, onScan, typed);
}
