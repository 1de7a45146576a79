import { format } from "date-fns/format";
import { t } from "@/config/i18n";
import { type FailureReason, reasonOf } from "@/domain/failure";
import { MAX_MEGABYTES, MAX_MEGAPIXELS } from "@/domain/images";
import type { Refusal } from "@/domain/typedInput";

export function failureMessage(reason: FailureReason): string {
	return t(`failure.${reason}`, {
		megabytes: MAX_MEGABYTES,
		megapixels: MAX_MEGAPIXELS,
	});
}

export function storageCause(error: unknown): string {
	return failureMessage(reasonOf(error, "storageFailed"));
}

export function refusalMessage(refusal: Refusal): string {
	if (refusal.reason === "tooLong")
		return t("refusal.tooLong", { limit: refusal.limit.toLocaleString("en") });
	if (refusal.reason === "notInRange") return t("refusal.notInRange", refusal);
	return "name" in refusal
		? t(`refusal.${refusal.reason}`, refusal)
		: t(`refusal.${refusal.reason}`);
}

export function dateAndTime(date: Date | string): string {
	return format(date, "d MMM yyyy, HH:mm");
}
