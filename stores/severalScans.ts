import { t } from "@/config/i18n";
import { joinedShareText } from "@/domain/savedRows";
import { logError } from "@/services/logger";
import { loadScan } from "@/services/saved/repository";
import { notify } from "./feedback";
import { copyText, shareScan } from "./sharing";

/** Null, having said why, unless every scan opens: a page must not go missing from the middle. */
async function joinedText(ids: string[]): Promise<string | null> {
	try {
		const loaded = await Promise.all(ids.map((id) => loadScan(id)));
		const scans = loaded.filter((scan) => typeof scan === "object");
		if (scans.length === ids.length) return joinedShareText(scans);
		notify(t("selection.unreadable", { count: ids.length - scans.length }));
	} catch (error) {
		logError("The selected scans could not be read", error);
		notify(t("list.failed"));
	}
	return null;
}

export async function copySeveral(ids: string[]): Promise<void> {
	const text = await joinedText(ids);
	if (text) await copyText(text);
}

export async function shareSeveral(ids: string[]): Promise<void> {
	const text = await joinedText(ids);
	if (text) await shareScan(text, null);
}
