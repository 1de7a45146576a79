import { setStringAsync } from "expo-clipboard";
import { t } from "@/config/i18n";
import { storageCause } from "@/i18n/messages";
import { deleteScan } from "@/services/saved/repository";
import { shareSheet } from "@/services/sharing/shareSheet";
import { ask, notify } from "@/stores/feedback";

export async function copyText(
	text: string,
	doneNotice: string = t("result.copied"),
): Promise<void> {
	const copied = await setStringAsync(text).catch(() => false);
	notify(copied ? doneNotice : t("result.copyFailed"));
}

export async function shareScan(
	text: string,
	imageUri: string | null,
): Promise<void> {
	try {
		if ((await shareSheet(text, imageUri)) === "unavailable")
			await copyText(text, t("result.shareCopied"));
	} catch {
		notify(t("result.shareFailed"));
	}
}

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
