import { create } from "zustand";
import { newestFirst, SUMMARY_VERSION } from "@/domain/summaries";
import { logError } from "@/services/logger";
import { onScanChange } from "@/services/saved/changes";
import {
	emptyListing,
	INDEX_BATCH,
	type Listing,
	listFromRecords,
	listScans,
	readSearchTexts,
	rebuildIndex,
} from "@/services/saved/scanIndex";
import { system } from "@/services/system/system";

type SavedListState = Listing & {
	status: "loading" | "ready" | "failed";
	searchable: boolean;
};

export const useSavedList = create<SavedListState>(() => ({
	...emptyListing(),
	status: "loading",
	searchable: false,
}));

const changedIds = new Set<string>();
/** The scans that an earlier release indexed, newest first. */
let outdatedIds: string[] = [];
let needsFullLoad = true;
let watchers = 0;
let queue = Promise.resolve();

async function loadAll(): Promise<void> {
	needsFullLoad = false;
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
	outdatedIds = listing.summaries
		.filter(({ version }) => version < SUMMARY_VERSION)
		.map(({ id }) => id);
}

async function replaceScans(
	ids: string[],
	list: (ids: string[]) => Promise<Listing>,
): Promise<void> {
	if (ids.length === 0) return;
	const fresh = await list(ids);
	const { summaries, problems, searchTexts } = useSavedList.getState();
	const replaced = new Set(ids);
	// Changed in place, as it is large. The new summaries tell the screens.
	for (const id of ids) searchTexts.delete(id);
	for (const [id, text] of fresh.searchTexts) searchTexts.set(id, text);
	useSavedList.setState({
		summaries: summaries
			.filter(({ id }) => !replaced.has(id))
			.concat(fresh.summaries)
			.sort(newestFirst),
		problems: new Map([
			...[...problems].filter(([id]) => !replaced.has(id)),
			...fresh.problems,
		]),
	});
}

export function refreshSavedList(): void {
	queue = queue.then(async () => {
		try {
			// After an import, the index is quicker to read than so many records.
			if (needsFullLoad || changedIds.size > INDEX_BATCH) await loadAll();
			const changed = [...changedIds];
			changedIds.clear();
			await replaceScans(changed, listFromRecords);
			// One batch a turn, so that a delete or an edit shows without waiting for the rest.
			await replaceScans(outdatedIds.splice(0, INDEX_BATCH), rebuildIndex);
			if (outdatedIds.length > 0) void system.nextTask().then(refreshSavedList);
		} catch (error) {
			logError("Saved List could not be loaded", error);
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
		useSavedList.setState(emptyListing());
	}
	if (watchers > 0) refreshSavedList();
});
