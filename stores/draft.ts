import { randomUUID } from "expo-crypto";
import { createStore, type StoreApi } from "zustand";
import { t } from "@/config/i18n";
import { draftOf, type NewDraft, type OpenScan } from "@/domain/openScan";
import type { ScanKind } from "@/domain/scan";
import { dateAndTime } from "@/i18n/messages";
import { temporaryImages } from "@/services/images/temporaryImages";
import { system } from "@/services/system/system";

export type ScanStore = StoreApi<OpenScan>;

let draft: ScanStore | undefined;

export function currentDraft(): ScanStore | undefined {
	return draft;
}

/** Frees the temporary files of `old` that `kept` does not use. */
export function releaseImages(old: OpenScan, kept?: OpenScan): void {
	const urisOf = (open?: OpenScan) => [
		open?.imageUri,
		open?.original?.photo.uri,
	];
	for (const uri of new Set(urisOf(old)))
		if (uri && !urisOf(kept).includes(uri)) temporaryImages.release(uri);
}

export function closeDraft(): void {
	if (draft) releaseImages(draft.getState());
	draft = undefined;
}

/** The draft owns its image from here on. */
export function openDraft(recognized: NewDraft<ScanKind>): void {
	closeDraft();
	const now = new Date();
	const title = t("result.defaultTitle", {
		kind: t(`kind.${recognized.kind}`),
		date: dateAndTime(now),
	});
	draft = createStore<OpenScan>(() =>
		draftOf(recognized, { id: randomUUID(), title, now }),
	);
	system.announceUnseen(t("processing.done"));
}
