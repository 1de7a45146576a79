import { useEffect, useRef, useState } from "react";
import { t } from "@/config/i18n";
import { reasonOf } from "@/domain/failure";
import type { Picture } from "@/domain/images";
import { KIND_RULES } from "@/domain/kinds";
import {
	hasEdits,
	type OpenScan,
	replaceResult,
	settle,
	withImage,
} from "@/domain/openScan";
import type { Results, ScanKind } from "@/domain/scan";
import { failureMessage, storageCause } from "@/i18n/messages";
import { pixels } from "@/services/images/pixels";
import { temporaryImages } from "@/services/images/temporaryImages";
import { Recognizer } from "@/services/recognition/recognizer";
import type { Autosaver } from "@/services/saved/autosaver";
import { releaseImageOf, type ScanStore } from "@/stores/draft";
import { ask, notify } from "@/stores/feedback";
import { useOnce } from "./useOnce";

export type Rereading = { busy: boolean; rescan(): void; rotate(): void };

function isEmpty<Kind extends ScanKind>(
	kind: Kind,
	result: Results[Kind],
): boolean {
	return KIND_RULES[kind].isEmpty(result);
}

async function agreeToRescan<Kind extends ScanKind>(
	open: OpenScan<Kind>,
	fresh: Results[Kind],
) {
	const { kind, result } = settle(open).scan;
	const {
		isEdited,
		rescanLoses = isEdited,
		shareText,
		afterRescan,
	} = KIND_RULES[kind];
	const body = `${t(rescanLoses(result) ? "reread.loses" : "reread.losesNothing")} ${t("reread.keeps")}`;
	const agreed = await ask({
		title: t("reread.title"),
		body,
		quote: shareText(fresh),
		yes: t("reread.replace"),
		no: t("reread.keep"),
	});
	return agreed ? replaceResult(open, afterRescan(result, fresh)) : undefined;
}

function agreeToRotate(): Promise<boolean> {
	return ask({
		title: t("reread.rotateTitle"),
		body: t("reread.loses"),
		yes: t("reread.rotate"),
		destructive: true,
	});
}

/** Rescan and Rotate. A saved scan is stored before the screen changes, so a failure changes nothing. */
export function useRereading(store: ScanStore, saver?: Autosaver): Rereading {
	const [busy, setBusy] = useState(false);
	const running = useRef<AbortController>(undefined);
	useEffect(() => () => running.current?.abort(), []);

	async function apply(next: OpenScan, turned?: Picture): Promise<void> {
		try {
			await saver?.replace(next.scan, turned?.uri);
		} catch (error) {
			return notify(t("result.notSaved", { cause: storageCause(error) }));
		}
		if (turned) releaseImageOf(store);
		store.setState(next);
		notify(t("reread.replaced"));
	}

	const reread = useOnce(async (rotating: boolean) => {
		const before = store.getState();
		if (
			!before.imageUri ||
			(rotating && hasEdits(before) && !(await agreeToRotate()))
		)
			return;
		running.current = new AbortController();
		const { signal } = running.current;
		const { kind } = before.scan;
		let turned: Picture | undefined;
		setBusy(true);
		try {
			await saver?.flush();
			if (rotating) turned = await pixels.redraw(before.imageUri, { turn: 90 });
			const fresh = await Recognizer.run(kind, turned?.uri ?? before.imageUri, {
				signal,
			});
			if (signal.aborted) return;
			const open = store.getState();
			if (isEmpty(kind, fresh) && !(turned && isEmpty(kind, open.scan.result)))
				return notify(t("reread.nothing"));
			if (!turned) {
				setBusy(false);
				const next = await agreeToRescan(open, fresh);
				if (next) await apply(next);
			} else if (
				open.scan.result === before.scan.result ||
				(await agreeToRotate())
			) {
				await apply(withImage(replaceResult(open, fresh), turned), turned);
			}
		} catch (error) {
			if (!signal.aborted)
				notify(failureMessage(reasonOf(error, "scanFailed")));
		} finally {
			setBusy(false);
			if (turned && store.getState().imageUri !== turned.uri)
				temporaryImages.release(turned.uri);
		}
	});

	return { busy, rescan: () => reread(false), rotate: () => reread(true) };
}
