import { KIND_RULES } from "./kinds";
import { parseJson } from "./records";
import { FORMAT_VERSION, SCAN_KINDS, type Scan, type ScanKind } from "./scan";
import { fold } from "./typedInput";

/** What Saved List needs of a scan. It is derived, so it can be rebuilt from the record. */
export type ScanSummary = Pick<
	Scan,
	"version" | "id" | "kind" | "title" | "createdAt" | "imagePath"
> & {
	preview: string;
	labels: string[];
};

const PREVIEW_LENGTH = 120;

export function summaryOf<Kind extends ScanKind>(
	scan: Scan<Kind>,
): ScanSummary {
	const { version, id, kind, title, createdAt, imagePath } = scan;
	const [preview] = scan.shareText
		.trimStart()
		.slice(0, PREVIEW_LENGTH)
		// The cut may fall inside an emoji.
		.replace(/[\ud800-\udbff]$/, "")
		.split("\n");
	const labels = KIND_RULES[kind].labelNames?.(scan.result) ?? [];
	return { version, id, kind, title, createdAt, imagePath, preview, labels };
}

/** Checked by hand: a schema would take longer than all else in opening a long list. */
export function readSummary(stored: string): ScanSummary | undefined {
	const summary = parseJson(stored) as ScanSummary | undefined;
	const whole =
		summary?.version === FORMAT_VERSION &&
		SCAN_KINDS.includes(summary.kind) &&
		typeof summary.id === "string" &&
		typeof summary.title === "string" &&
		typeof summary.preview === "string" &&
		typeof summary.createdAt === "string" &&
		Array.isArray(summary.labels);
	return whole ? summary : undefined;
}

export function searchTextOf<Kind extends ScanKind>({
	title,
	kind,
	result,
}: Scan<Kind>): string {
	// A folded query has no line break, so it can't match across the title's end.
	return `${fold(title)}\n${fold(KIND_RULES[kind].searchText(result))}`;
}

export function newestFirst(a: ScanSummary, b: ScanSummary): number {
	if (a.createdAt === b.createdAt) return a.id < b.id ? -1 : 1;
	return a.createdAt < b.createdAt ? 1 : -1;
}

export function findScans(
	summaries: ScanSummary[],
	searchTexts: ReadonlyMap<string, string>,
	{ kind, query }: { kind: ScanKind | null; query: string },
): ScanSummary[] {
	const wanted = fold(query);
	if (!kind && !wanted) return summaries;
	return summaries.filter(
		(scan) =>
			(!kind || scan.kind === kind) &&
			(!wanted || searchTexts.get(scan.id)?.includes(wanted)),
	);
}
