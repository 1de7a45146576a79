import { create } from "zustand";
import { newestFirst, searchTextOf, summaryOf } from "@/domain/summaries";
import { onScanChange } from "@/services/saved/changes";
import {
	type Listing,
	listScans,
	readScan,
	readSearchTexts,
} from "@/services/saved/scanIndex";

type SavedListState = Listing & {
	status: "loading" | "ready" | "failed";
	searchable: boolean;
};

export const useSavedList = create<SavedListState>(() => ({
	status: "loading",
	summaries: [],
	problems: new Map(),
	searchTexts: new Map(),
	searchable: false,
}));

const changedIds = new Set<string>();
let needsFullLoad = true;
let watchers = 0;
let queue = Promise.resolve();

async function loadAll(): Promise<void> {
	changedIds.clear();
	useSavedList.setState({ searchable: false });
	const listing = await listScans((summaries) => {
		if (summaries.length > 0)
			useSavedList.setState({ summaries, status: "ready" });
	});
	useSavedList.setState({ ...listing, status: "ready" });
	// The rows show first; the search texts are far larger.
	const searchTexts = await readSearchTexts();
	for (const [id, text] of listing.searchTexts) searchTexts.set(id, text);
	useSavedList.setState({ searchTexts, searchable: true });
}

async function loadOne(id: string): Promise<void> {
	const scan = await readScan(id);
	const { summaries, problems, searchTexts } = useSavedList.getState();
	const next = {
		summaries: summaries.filter((summary) => summary.id !== id),
		problems: new Map(problems),
	};
	next.problems.delete(id);
	searchTexts.delete(id);
	if (typeof scan === "object") {
		next.summaries.push(summaryOf(scan));
		searchTexts.set(id, searchTextOf(scan));
	} else if (scan !== "missing") next.problems.set(id, scan);
	next.summaries.sort(newestFirst);
	useSavedList.setState(next);
}

export function refreshSavedList(): void {
	queue = queue.then(async () => {
		try {
			if (needsFullLoad) {
				needsFullLoad = false;
				await loadAll();
			}
			for (const id of changedIds) {
				changedIds.delete(id);
				await loadOne(id);
			}
		} catch {
			needsFullLoad = true;
			useSavedList.setState({ status: "failed" });
		}
	});
}

/** Keeps the list current until released. Otherwise changes are only noted, so a save costs the same at any length. */
export function watchSavedList(): () => void {
	watchers++;
	refreshSavedList();
	return () => void watchers--;
}

onScanChange(({ id }) => {
	if (id) changedIds.add(id);
	else {
		needsFullLoad = true;
		useSavedList.setState({
			summaries: [],
			problems: new Map(),
			searchTexts: new Map(),
		});
	}
	if (watchers > 0) refreshSavedList();
});
