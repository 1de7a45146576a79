import { type RecordProblem, readRecord } from "@/domain/records";
import type { Scan } from "@/domain/scan";
import {
	newestFirst,
	readSummary,
	type ScanSummary,
	searchTextOf,
	summaryOf,
} from "@/domain/summaries";
import { bestEffort } from "../bestEffort";
import { crossTab } from "./crossTab";
import { recordStore } from "./recordStore";

// Beside each record lie its summary and search text, so that listing never parses whole scans.
// A summary is removed before its record changes and written last: where one exists, both are current.
export const RECORD = "scan:";
export const SUMMARY = "summary:";
export const SEARCH = "search:";

export function writeIndex(scan: Scan): Promise<void> {
	return bestEffort(() =>
		recordStore.write([
			[SEARCH + scan.id, searchTextOf(scan)],
			[SUMMARY + scan.id, JSON.stringify(summaryOf(scan))],
		]),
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
	/** The search texts of the scans whose index was rebuilt, in case it could not be written. */
	searchTexts: Map<string, string>;
};

/** `onIndexed` gets the scans that have a summary, before the slower search for those that lack one. */
export function listScans(
	onIndexed?: (summaries: ScanSummary[]) => void,
): Promise<Listing> {
	return crossTab.withLock(async () => {
		const indexed = new Map<string, ScanSummary>();
		for (const stored of await recordStore.values(SUMMARY)) {
			const summary = readSummary(stored);
			if (summary) indexed.set(summary.id, summary);
		}
		onIndexed?.([...indexed.values()].sort(newestFirst));
		const listing: Listing = {
			summaries: [],
			problems: new Map(),
			searchTexts: new Map(),
		};
		for (const id of await recordStore.ids(RECORD)) {
			const summary = indexed.get(id);
			if (summary) {
				listing.summaries.push(summary);
				continue;
			}
			const scan = await readScan(id);
			if (typeof scan === "string") {
				if (scan !== "missing") listing.problems.set(id, scan);
				continue;
			}
			await writeIndex(scan);
			listing.summaries.push(summaryOf(scan));
			listing.searchTexts.set(id, searchTextOf(scan));
		}
		listing.summaries.sort(newestFirst);
		return listing;
	});
}

export function readSearchTexts(): Promise<Map<string, string>> {
	return recordStore.entries(SEARCH);
}
