import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { t } from "@/config/i18n";
import { lacksContent } from "@/domain/openScan";
import { tidySpaces } from "@/domain/typedInput";
import { failureMessage } from "@/i18n/messages";
import {
	type Autosaver,
	createAutosaver,
	type SaveState,
} from "@/services/saved/autosaver";
import type { ScanStore } from "@/stores/draft";
import { ask, notify } from "@/stores/feedback";
import { useLeaveGuard } from "./useLeaveGuard";

type Autosave = {
	saver: Autosaver;
	waiting: boolean;
	/** Why storage refused the last edit. */
	failure?: string;
	/** The last item was deleted. That is stored only once the person agrees. */
	emptied: boolean;
	liftGuard(): void;
};

function confirmLeave(title: string, body?: string): Promise<boolean> {
	return ask({
		title,
		body,
		yes: t("detail.leave"),
		no: t("result.keepEditing"),
		destructive: true,
	});
}

/** Saves edits as they are made, and asks before the screen is left with any that are not saved. */
export function useAutosave(store: ScanStore): Autosave {
	const {
		scan,
		refusedFields: [refused],
		pendingText,
	} = useStore(store);
	const [opened] = useState(scan);
	const [state, setState] = useState<SaveState>("saved");
	const [saver] = useState(() =>
		createAutosaver(opened, {
			onState: setState,
			onCopied: () => notify(t("detail.copied")),
		}),
	);

	useEffect(() => {
		const unsubscribe = store.subscribe((open, before) => {
			if (open.scan !== before.scan && !lacksContent(open.scan))
				saver.change(open.scan);
		});
		const appState = AppState.addEventListener(
			"change",
			(next) => next !== "active" && saver.flush(),
		);
		return () => {
			unsubscribe();
			appState.remove();
			void saver.flush();
		};
	}, [store, saver]);

	const waiting = state === "waiting";
	const failure =
		state === "saved" || waiting ? undefined : failureMessage(state);
	const emptied = scan !== opened && lacksContent(scan);
	const typed = tidySpaces(pendingText);
	const unsaved = Boolean(failure || emptied || refused || typed);

	// A waiting edit holds the screen too, since its write may yet fail.
	const liftGuard = useLeaveGuard(
		{ guarded: unsaved || waiting, losesWork: unsaved },
		async () => {
			const loss = refused
				? t("detail.leaveRefused", { field: refused.label })
				: typed && t("result.notAdded", { typed });
			const title = t(emptied ? "detail.leaveEmptyTitle" : "detail.leaveTitle");
			if ((loss || emptied) && !(await confirmLeave(title, loss || undefined)))
				return false;
			if (emptied) saver.change(scan);
			const cause = await saver.flush();
			if (!cause) return true;
			if (!(await confirmLeave(t("detail.leaveTitle"), failureMessage(cause))))
				return false;
			await saver.cancel();
			return true;
		},
	);

	return { saver, waiting, failure, emptied, liftGuard };
}
