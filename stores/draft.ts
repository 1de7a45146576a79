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

export function releaseImageOf(store: ScanStore): void {
	const { imageUri } = store.getState();
	if (imageUri) temporaryImages.release(imageUri);
}

export function closeDraft(): void {
	if (draft) releaseImageOf(draft);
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
