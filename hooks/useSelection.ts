import { usePreventRemove } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import type { ScanSummary } from "@/domain/summaries";

/** The picked rows of Saved List. They stay picked through searches, and Back ends the picking first. */
export function useSelection(summaries: ScanSummary[]) {
	/** Null unless rows are being picked. */
	const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
	if (ids && summaries.length === 0) setIds(null);
	const scans = useMemo(
		() => (ids ? summaries.filter(({ id }) => ids.has(id)) : []),
		[summaries, ids],
	);
	const toggle = useCallback(
		(id: string) =>
			setIds((before) => {
				const after = new Set(before);
				if (!after.delete(id)) after.add(id);
				return after;
			}),
		[],
	);
	const end = () => setIds(null);
	usePreventRemove(ids !== null, end);
	return { ids, scans, toggle, start: () => setIds(new Set()), end };
}
