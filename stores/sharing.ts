import { setStringAsync } from "expo-clipboard";
import { t } from "@/config/i18n";
import { logError } from "@/services/logger";
import { shareSheet } from "@/services/sharing/shareSheet";
import { notify } from "@/stores/feedback";

export async function copyText(
	text: string,
	doneNotice: string = t("result.copied"),
): Promise<void> {
	const copied = await setStringAsync(text).catch((error) =>
		logError("copy", error),
	);
	notify(copied ? doneNotice : t("result.copyFailed"));
}

export async function shareScan(
	text: string,
	imageUri: string | null,
): Promise<void> {
	try {
		if ((await shareSheet(text, imageUri)) === "unavailable")
			await copyText(text, t("result.shareCopied"));
	} catch (error) {
		logError("share", error);
		notify(t("result.shareFailed"));
	}
}
