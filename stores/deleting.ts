import { t } from "@/config/i18n";
import { storageCause } from "@/i18n/messages";
import { deleteScan } from "@/services/saved/repository";
import { ask, notify } from "@/stores/feedback";

export function agreeToDelete(title: string): Promise<boolean> {
	return ask({
		title: t("list.deleteTitle"),
		body: t("list.deleteBody", { title }),
		yes: t("action.delete"),
		destructive: true,
	});
}

export async function deleteAndTell(id: string): Promise<boolean> {
	try {
		await deleteScan(id);
		notify(t("list.deleted"));
		return true;
	} catch (error) {
		notify(t("list.notDeleted", { cause: storageCause(error) }));
		return false;
	}
}
