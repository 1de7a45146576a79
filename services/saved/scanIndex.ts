import { type RecordProblem, readRecord } from "@/domain/records";
import {
	readSearchText,
	type SearchText,
	searchTextOf,
	storedSearchText,
} from "@/domain/savedRows";
import type { Scan } from "@/domain/scan";
import {
	newestFirst,
	readSummary,
	type ScanSummary,
	summaryOf,
} from "@/domain/summaries";
import { bestEffort } from "../bestEffort";
import { timeSlicer } from "../system/timeSlice";
import { crossTab } from "./crossTab";
import { recordStore } from "./recordStore";
import type { Write } from "./types";

// Beside each record lie its summary and search text, so that listing never parses whole scans.
// A summary is removed before its record changes and written last: where one exists, both are current.
export const RECORD = "scan:";
export const SUMMARY = "summary:";
export const SEARCH = "search:";

/** How many scans are indexed in one hold of the lock, for which a save or an opening scan may wait. */
export const INDEX_BATCH = 100;

function indexWrites(summary: ScanSummary, searchText: SearchText): Write[] {
	return [
		[SEARCH + summary.id, storedSearchText(searchText)],
		[SUMMARY + summary.id, JSON.stringify(summary)],
	];
}

export function writeIndex(scan: Scan): Promise<void> {
	return bestEffort(() =>
		recordStore.write(indexWrites(summaryOf(scan), searchTextOf(scan))),
	);
}

export async function readScan(
	id: string,
): Promise<Scan | RecordProblem | "missing"> {
	const stored = await recordStore.get(RECORD + id);
	return stored === undefined ? "missing" : readRecord(id, stored);
}

export type Listing = {
	summaries: ScanSummary[];
	problems: Map<string, RecordProblem>;
	/** Only of the scans whose records were read, in case their index could not be written. */
	searchTexts: Map<string, SearchText>;
};

export function emptyListing(): Listing {
	return { summaries: [], problems: new Map(), searchTexts: new Map() };
}

/** Lists these scans from their records. Those that are gone are left out. */
export async function listFromRecords(ids: string[]): Promise<Listing> {
	const listing = emptyListing();
	const yieldIfDue = timeSlicer();
	for (const id of ids) {
		await yieldIfDue();
		const scan = await readScan(id);
		if (typeof scan === "object") {
			listing.summaries.push(summaryOf(scan));
			listing.searchTexts.set(id, searchTextOf(scan));
		} else if (scan !== "missing") listing.problems.set(id, scan);
	}
	return listing;
}

export function rebuildIndex(ids: string[]): Promise<Listing> {
	return crossTab.withLock(async () => {
		const listing = await listFromRecords(ids);
		const writes: Write[] = [];
		for (const id of listing.problems.keys()) writes.push([SUMMARY + id, null]);
		for (const summary of listing.summaries) {
			const searchText = listing.searchTexts.get(summary.id);
			if (searchText) writes.push(...indexWrites(summary, searchText));
		}
		await bestEffort(() => recordStore.write(writes));
		return listing;
	});
}

/** `onIndexed` gets the scans that have a summary, before the slower search for those that lack one. */
export async function listScans(
	onIndexed?: (summaries: ScanSummary[]) => void,
): Promise<Listing> {
	const indexed = new Map<string, ScanSummary>();
	for (const stored of await recordStore.values(SUMMARY)) {
		const summary = readSummary(stored);
		if (summary) indexed.set(summary.id, summary);
	}
	onIndexed?.([...indexed.values()].sort(newestFirst));
	const listing = emptyListing();
	const unindexed: string[] = [];
	for (const id of await recordStore.ids(RECORD)) {
		const summary = indexed.get(id);
		if (summary) listing.summaries.push(summary);
		else unindexed.push(id);
	}
	const yieldIfDue = timeSlicer();
	while (unindexed.length > 0) {
		await yieldIfDue();
		const rebuilt = await rebuildIndex(unindexed.splice(0, INDEX_BATCH));
		listing.summaries.push(...rebuilt.summaries);
		for (const entry of rebuilt.problems) listing.problems.set(...entry);
		for (const entry of rebuilt.searchTexts) listing.searchTexts.set(...entry);
	}
	listing.summaries.sort(newestFirst);
	return listing;
}

export async function readSearchTexts(): Promise<Map<string, SearchText>> {
	const searchTexts = new Map<string, SearchText>();
	for (const [id, stored] of await recordStore.entries(SEARCH))
		searchTexts.set(id, readSearchText(stored));
	return searchTexts;
}
