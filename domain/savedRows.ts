import { startOfMonth } from "date-fns/startOfMonth";
import { KIND_RULES } from "./kinds";
import type { Scan, ScanKind } from "./scan";
import {
	bestLine,
	earliestMatch,
	foldForSearch,
	matching,
	relaxedFor,
	type Term,
} from "./search";
import { clipped, type ScanSummary } from "./summaries";
import { tidySpaces } from "./typedInput";

export type SearchText = {
	/** The title on the first line, and then the content line for line. */
	folded: string;
	/** As it is written, to show the line that matches. */
	content: string;
};

// Folding turns every tab into a space.
const SEPARATOR = "\t";

export function searchTextOf<Kind extends ScanKind>({
	title,
	kind,
	result,
}: Scan<Kind>): SearchText {
	const content = KIND_RULES[kind].searchText(result);
	return { folded: foldForSearch(`${tidySpaces(title)}\n${content}`), content };
}

export function storedSearchText({ folded, content }: SearchText): string {
	return folded + SEPARATOR + content;
}

/** One of summary version 1 has no content, and finds its scan all the same. */
export function readSearchText(stored: string): SearchText {
	const cut = stored.indexOf(SEPARATOR);
	return cut < 0
		? { folded: stored, content: "" }
		: { folded: stored.slice(0, cut), content: stored.slice(cut + 1) };
}

export function findScans(
	summaries: ScanSummary[],
	searchTexts: ReadonlyMap<string, SearchText>,
	terms: Term[],
): ScanSummary[] {
	return matching(
		summaries,
		({ id }) => searchTexts.get(id)?.folded ?? "",
		terms,
	);
}

/** A scan, or the start of the month (in ISO form) that heads the scans after it. */
export type ListItem = ScanSummary | string;

export function withMonthHeadings(newestFirst: ScanSummary[]): ListItem[] {
	const items: ListItem[] = [];
	let month: string | undefined;
	for (const scan of newestFirst) {
		if (month === undefined || scan.createdAt < month) {
			month = startOfMonth(scan.createdAt).toISOString();
			items.push(month);
		}
		items.push(scan);
	}
	return items;
}

/** How many characters a row is sure to show on a small phone, and how many of them may come before a match. */
const IN_SIGHT = 20;
const LEAD_IN = 10;

function excerptOf(line: string, terms: Term[]): string {
	const [start, end] = earliestMatch(line, terms) ?? [0, 0];
	if (end <= IN_SIGHT || start <= LEAD_IN) return clipped(line);
	const space = line.indexOf(" ", start - LEAD_IN - 1);
	const from = space >= 0 && space < start ? space + 1 : start - LEAD_IN;
	return `…${clipped(line.slice(from)).replace(/^[\udc00-\udfff]/, "")}`;
}

export type RowText = {
	heading: string;
	detail: string;
	/** The terms to mark in both. */
	terms: Term[];
	/** False if a search found the scan by its title alone. */
	matchesContent: boolean;
};

const NO_TEXT: SearchText = { folded: "", content: "" };

/** A row says each thing once: where the first line is the heading, the lines after it follow. */
export function rowTextOf(
	scan: ScanSummary,
	searchedTerms: Term[],
	searchText = NO_TEXT,
): RowText {
	const { folded, content } = searchedTerms.length > 0 ? searchText : NO_TEXT;
	const terms = relaxedFor(folded, searchedTerms);
	const line =
		content.split("\n")[bestLine(folded.split("\n").slice(1), terms)];
	const match = tidySpaces(line ?? "");
	const excerpt = excerptOf(match, terms);
	const row = (heading: string, detail: string): RowText => ({
		heading,
		detail,
		terms,
		matchesContent: match !== "",
	});
	const { title, preview, continuation } = scan;
	if (title !== preview) return row(title, excerpt || preview);
	return clipped(match) === preview
		? row(excerpt, continuation)
		: row(preview, excerpt || continuation);
}

/** Oldest first, so that pages come in the order in which they were scanned. */
export function joinedShareText(
	scans: Pick<Scan, "createdAt" | "shareText">[],
): string {
	return [...scans]
		.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
		.map(({ shareText }) => shareText)
		.filter((text) => text !== "")
		.join("\n\n");
}
