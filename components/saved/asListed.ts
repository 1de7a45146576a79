import { parse } from "date-fns/parse";
import { t } from "@/config/i18n";
import type { ScanSummary } from "@/domain/summaries";

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** A default title is stamped some time before the save, and perhaps in another time zone. */
function hasDefaultTitle({ kind, title, createdAt }: ScanSummary): boolean {
	const date = /\d\d? \w+ \d{4}, \d\d:\d\d/.exec(title)?.[0];
	if (!date) return false;
	const stamped = parse(date, "d MMM yyyy, HH:mm", 0).getTime();
	return (
		title === t("result.defaultTitle", { kind: t(`kind.${kind}`), date }) &&
		Math.abs(stamped - Date.parse(createdAt)) < WEEK_MS
	);
}

/** The scan under its row's heading. A row shows the kind and date anyway, so the first line replaces a default title. */
export function asListed(scan: ScanSummary): ScanSummary {
	return scan.preview !== "" && hasDefaultTitle(scan)
		? { ...scan, title: scan.preview }
		: scan;
}
