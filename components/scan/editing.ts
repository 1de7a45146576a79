import { createContext, use } from "react";
import { type OpenScan, withResult } from "@/domain/openScan";
import type { Results, Scan, ScanKind } from "@/domain/scan";
import type { ScanStore } from "@/stores/draft";

export const ScanStoreContext = createContext<ScanStore | null>(null);

export function useScanStore(): ScanStore {
	const store = use(ScanStoreContext);
	if (!store) throw new Error("An editor needs a scan view around it");
	return store;
}

export type EditorProps<Kind extends ScanKind> = {
	result: Results[Kind];
	edit(change: (result: Results[Kind]) => Results[Kind]): void;
};

/** A store keeps one kind for its whole life, so the change always fits its result. */
export function editResult<Kind extends ScanKind>(
	store: ScanStore,
	change: (result: Results[Kind]) => Results[Kind],
): void {
	store.setState((open) => {
		const { scan } = open as OpenScan<Kind>;
		return { scan: withResult(scan, change(scan.result)) as Scan };
	});
}
