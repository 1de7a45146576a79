import { parseJson } from "./records";
import { SCAN_KINDS, type Scan } from "./scan";
import { tidySpaces } from "./typedInput";

/** Raising it has every summary and search text rebuilt, in the background. */
export const SUMMARY_VERSION = 2;

/** What Saved List needs of a scan. It is derived, so it can be rebuilt from the record. */
export type ScanSummary = Pick<
	Scan,
	"id" | "kind" | "title" | "createdAt" | "imagePath"
> & {
	version: number;
	/** The first line of the share text. */
	preview: string;
	/** The lines after it, run together. */
	continuation: string;
	labels: string[];
	/** Those of the labels that the person added or renamed. */
	ownLabels: string[];
};

const PREVIEW_LENGTH = 120;
const ISO_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

/** As much of a text as a row could show. */
export function clipped(text: string): string {
	// The cut may fall inside an emoji.
	return text.slice(0, PREVIEW_LENGTH).replace(/[\ud800-\udbff]$/, "");
}

export function summaryOf(scan: Scan): ScanSummary {
	const { id, kind, title, createdAt, imagePath } = scan;
	const opening = scan.shareText.trimStart().slice(0, 4 * PREVIEW_LENGTH);
	const [firstLine, ...nextLines] = opening.split("\n");
	const labels = scan.kind === "label" ? scan.result.labels : [];
	return {
		version: SUMMARY_VERSION,
		id,
		kind,
		title,
		createdAt,
		imagePath,
		preview: clipped(tidySpaces(firstLine)),
		continuation: clipped(tidySpaces(nextLines.join(" "))),
		labels: labels.map(({ name }) => name),
		ownLabels: labels
			.filter(({ confidence, edited }) => confidence === null || edited)
			.map(({ name }) => name),
	};
}

const isString = (value: unknown) => typeof value === "string";
const areStrings = (value: unknown) =>
	Array.isArray(value) && value.every(isString);

/** Checked by hand: a schema would take longer than all else in opening a long list. */
export function readSummary(stored: string): ScanSummary | undefined {
	const summary = parseJson(stored) as ScanSummary | undefined;
	if (summary?.version === 1) {
		// Enough to show the row until it is rebuilt.
		summary.continuation = "";
		summary.ownLabels = [];
	} else if (summary?.version !== SUMMARY_VERSION) return undefined;
	const whole =
		SCAN_KINDS.includes(summary.kind) &&
		isString(summary.id) &&
		isString(summary.title) &&
		isString(summary.preview) &&
		isString(summary.continuation) &&
		(summary.imagePath === null || isString(summary.imagePath)) &&
		ISO_TIME.test(summary.createdAt) &&
		!Number.isNaN(Date.parse(summary.createdAt)) &&
		areStrings(summary.labels) &&
		areStrings(summary.ownLabels);
	return whole ? summary : undefined;
}

export function newestFirst(a: ScanSummary, b: ScanSummary): number {
	if (a.createdAt === b.createdAt) return a.id < b.id ? -1 : 1;
	return a.createdAt < b.createdAt ? 1 : -1;
}
