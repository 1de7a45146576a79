import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { t } from "@/config/i18n";
import { settle } from "@/domain/openScan";
import { failureMessage } from "@/i18n/messages";
import {
	type Autosaver,
	createAutosaver,
	type SaveState,
} from "@/services/saved/autosaver";
import type { ScanStore } from "@/stores/draft";
import { notify } from "@/stores/feedback";

/** Saves edits after a second's rest, and at once on leaving or going to the background. */
export function useAutosave(store: ScanStore): {
	saver: Autosaver;
	state: SaveState;
} {
	const [state, setState] = useState<SaveState>("saved");
	const [saver] = useState(() =>
		createAutosaver(store.getState().scan, {
			onState(next) {
				setState(next);
				if (next !== "saved" && next !== "waiting")
					notify(t("result.notSaved", { cause: failureMessage(next) }));
			},
			onCopied: () => notify(t("detail.copied")),
		}),
	);

	useEffect(() => {
		const unsubscribe = store.subscribe((open, before) => {
			if (open.scan !== before.scan || open.unadded !== before.unadded)
				saver.change(settle(open).scan);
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

	return { saver, state };
}
