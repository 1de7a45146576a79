import { t } from "@/config/i18n";
import { ARCHIVE_LIMITS, ArchiveError } from "@/domain/archive";
import { storageCause } from "@/i18n/messages";
import type { Exported } from "@/services/archive/exportScans";
import type { Imported } from "@/services/archive/importScans";

export type ReportLine = { tone: "done" | "note" | "problem"; text: string };

export type Report = { title: string; lines: ReportLine[] };

const done = (text: string): ReportLine => ({ tone: "done", text });
const note = (text: string): ReportLine => ({ tone: "note", text });
const problem = (text: string): ReportLine => ({ tone: "problem", text });

export function causeOf(error: unknown): string {
	return error instanceof ArchiveError
		? t(`transfer.problem.${error.problem}`, ARCHIVE_LIMITS)
		: storageCause(error);
}

export function failureReport(title: string, cause: string): Report {
	return { title, lines: [problem(cause)] };
}

export function exportReport({ name, scans, unreadable }: Exported): Report {
	const lines = [done(t("transfer.exportedScans", { count: scans, name }))];
	if (unreadable > 0)
		lines.push(
			problem(t("transfer.exportedUnreadable", { count: unreadable })),
		);
	lines.push(note(t("transfer.exportAdvice")));
	return { title: t("transfer.exported"), lines };
}

const OUTCOME_LINES = [
	["keptBoth", note],
	["skipped", note],
	["damaged", problem],
	["newer", problem],
] as const;

export function importReport({ counts, remaining, error }: Imported): Report {
	const lines = error === undefined ? [] : [problem(causeOf(error))];
	const added = counts.added + counts.keptBoth;
	const addedLine = added > 0 ? done : note;
	lines.push(addedLine(t("transfer.outcome.added", { count: added })));
	for (const [outcome, line] of OUTCOME_LINES) {
		const count = counts[outcome];
		if (count > 0)
			lines.push(line(t(`transfer.outcome.${outcome}`, { count })));
	}
	if (remaining === 0) return { title: t("transfer.imported"), lines };
	lines.push(note(t("transfer.remaining", { count: remaining })));
	return { title: t("transfer.importStopped"), lines };
}
