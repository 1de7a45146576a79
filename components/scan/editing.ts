import { createContext, type ReactNode, use } from "react";
import type { Box } from "@/domain/geometry";
import type { Picture } from "@/domain/images";
import { type OpenScan, withResult } from "@/domain/openScan";
import type { Results, Scan, ScanKind } from "@/domain/scan";
import type { Rescanner } from "@/hooks/useRescan";
import type { ScanStore } from "@/stores/draft";

export const ScanStoreContext = createContext<ScanStore | null>(null);

export function useScanStore(): ScanStore {
	const store = use(ScanStoreContext);
	if (!store) throw new Error("An editor needs a scan view around it");
	return store;
}

export type EditorProps<Kind extends ScanKind> = {
	result: Results[Kind];
	/** The search that found the scan. */
	query?: string;
	edit(change: (result: Results[Kind]) => Results[Kind]): void;
};

/** What a kind lays out as its screen. */
export type WorkspaceProps<Kind extends ScanKind> = Omit<
	EditorProps<Kind>,
	"result"
> & {
	scan: Scan<Kind>;
	image?: Picture;
	boxes: Box[];
	generation: number;
	frame: { title: string; action: ReactNode; bar: ReactNode };
	status(onlyProblems?: boolean): ReactNode;
	tools: ReactNode;
	rescanner: Rescanner;
	onEnlarge(): void;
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
