import { create } from "zustand";
import { t } from "@/config/i18n";
import { archiveFiles } from "@/services/archive/archiveFiles";
import { type Exported, exportScans } from "@/services/archive/exportScans";
import { importScans } from "@/services/archive/importScans";
import type { Progress, TransferOptions } from "@/services/archive/types";
import { bestEffort } from "@/services/bestEffort";
import { logError } from "@/services/logger";
import { scanIds } from "@/services/saved/repository";
import { system } from "@/services/system/system";
import { notify } from "./feedback";
import { changeSettings } from "./settings";
import {
	causeOf,
	exportReport,
	failureReport,
	importReport,
	type Report,
} from "./transferReports";

export type RunningTransfer = {
	title: string;
	/** Unknown until the scans have been counted. */
	progress?: Progress;
	start(): void;
	cancel(): void;
};

/** The export or import under way, or how the last one ended. */
export const useTransfer = create<{
	running: RunningTransfer | null;
	report: Report | null;
}>(() => ({ running: null, report: null }));

const PROGRESS_EVERY_MS = 250;

function showReport(report: Report | null): void {
	useTransfer.setState({ running: null, report });
}

export const closeReport = () => showReport(null);

function showFailure(title: string, error: unknown): void {
	logError("An export or import failed", error);
	showReport(failureReport(title, causeOf(error)));
}

/** Null if it was cancelled. Otherwise the dialog stays, for the caller's report. */
async function withProgress<Outcome>(
	title: string,
	transfer: (options: TransferOptions) => Promise<Outcome | null>,
): Promise<Outcome | null> {
	const cancelling = new AbortController();
	// iOS can't present the dialog once a share sheet is up, so the work waits until it has been shown.
	const running = await new Promise<RunningTransfer>((resolve) => {
		const waiting: RunningTransfer = {
			title,
			start: () => resolve(waiting),
			cancel() {
				cancelling.abort();
				resolve(waiting);
			},
		};
		useTransfer.setState({ running: waiting, report: null });
	});
	let shownAt = 0;
	const allowClosing = system.warnBeforeClosing();
	const outcome = await transfer({
		signal: cancelling.signal,
		onProgress(progress) {
			if (Math.abs(Date.now() - shownAt) < PROGRESS_EVERY_MS) return;
			shownAt = Date.now();
			useTransfer.setState({ running: { ...running, progress } });
		},
	}).finally(allowClosing);
	if (!outcome) {
		closeReport();
		notify(t("transfer.cancelled"));
	}
	return outcome;
}

async function handOver(exported: Exported): Promise<boolean> {
	// The dialog stays up, since iOS would close the share sheet along with it.
	showReport(exportReport(exported));
	try {
		if (await exported.file.handOver()) return true;
		closeReport();
	} catch (error) {
		logError("An export was not handed over", error);
		await exported.file.discard();
		showReport(
			failureReport(t("transfer.notExported"), t("result.shareFailed")),
		);
	}
	return false;
}

/** Without `selectedIds` it exports every scan, and only that counts as the last export. */
export async function exportAndTell(selectedIds?: string[]): Promise<void> {
	try {
		const ids = selectedIds ?? (await scanIds());
		if (ids.length === 0) return notify(t("list.empty"));
		if (useTransfer.getState().running) return;
		const exported = await withProgress(t("transfer.exporting"), (options) =>
			exportScans(ids, options),
		);
		if (exported && (await handOver(exported)) && !selectedIds)
			await bestEffort(() =>
				changeSettings({ lastExportAt: new Date().toISOString() }),
			);
	} catch (error) {
		showFailure(t("transfer.notExported"), error);
	}
}

export async function importAndTell(): Promise<void> {
	try {
		const file = await archiveFiles.pick();
		if (!file) return;
		const imported = await withProgress(t("transfer.importing"), (options) =>
			importScans(file, options),
		).finally(() => bestEffort(file.close));
		if (!imported) return;
		showReport(importReport(imported));
		void bestEffort(system.keepStoredData);
	} catch (error) {
		showFailure(t("transfer.notImported"), error);
	}
}
