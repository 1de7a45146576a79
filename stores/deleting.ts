import { t } from "@/config/i18n";
import { storageCause } from "@/i18n/messages";
import { logError } from "@/services/logger";
import { deleteScan } from "@/services/saved/repository";
import { ask, notify } from "@/stores/feedback";

type ScanToDelete = { title: string; imagePath: string | null };

function whatGoes(scans: ScanToDelete[]): string {
	const images = scans.filter(({ imagePath }) => imagePath).length;
	if (scans.length > 1) return t("list.deleteSeveral", { count: images });
	const [{ title }] = scans;
	return t(images ? "list.deleteBody" : "list.deleteBodyNoImage", { title });
}

export function confirmDelete(scans: ScanToDelete[]): Promise<boolean> {
	const titles = scans.map(({ title }) => title);
	return ask({
		title: t("list.deleteTitle", { count: scans.length }),
		body: whatGoes(scans),
		quote: titles.length > 1 ? titles.join("\n") : undefined,
		yes: t("action.delete"),
		destructive: true,
	});
}

export async function deleteAndTell(...ids: string[]): Promise<boolean> {
	try {
		for (const id of ids) await deleteScan(id);
		notify(t("list.deleted"));
		return true;
	} catch (error) {
		logError("A scan was not deleted", error);
		notify(t("list.notDeleted", { cause: storageCause(error) }));
		return false;
	}
}
