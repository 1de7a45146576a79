import { bestEffort } from "../bestEffort";
import type { SystemIntegration } from "./types";

// Screens have no addresses, so one spare history entry takes the browser's Back.
const SPARE = "spare";
let onBack: (() => void) | undefined;
let droppingSpare = false;

function syncSpareEntry(): void {
	if (droppingSpare || Boolean(onBack) === (history.state === SPARE)) return;
	droppingSpare = !onBack;
	if (onBack) history.pushState(SPARE, "");
	else history.back();
}

// A reload starts on Home, whichever entry it happens on.
history.replaceState(null, "");
addEventListener("popstate", () => {
	if (!droppingSpare && history.state !== SPARE) onBack?.();
	droppingSpare = false;
	setTimeout(syncSpareEntry);
});

export const system: SystemIntegration = {
	// In a browser, the alert role of the text on screen does this.
	announce: () => {},
	// A new node each time, so that the same words are said again.
	announceUnseen: (message) =>
		document.getElementById("spoken")?.replaceChildren(message),
	catchBack(goBack) {
		onBack = goBack;
		syncSpareEntry();
		return () => {
			onBack = undefined;
			setTimeout(syncSpareEntry);
		};
	},
	warnBeforeClosing() {
		const warn = (event: Event) => event.preventDefault();
		addEventListener("beforeunload", warn);
		return () => removeEventListener("beforeunload", warn);
	},
	keepOffline: () => navigator.serviceWorker.register("sw.js"),
	// The worker becomes active only after it has cached every file.
	onReadyOffline: (listener) =>
		void bestEffort(() => navigator.serviceWorker.ready.then(listener)),
	// A timer would wait a second or more while the tab is in the background.
	nextTask: () =>
		new Promise((resolve) => {
			const { port1, port2 } = new MessageChannel();
			port1.onmessage = () => resolve(port1.close());
			port2.postMessage(null);
		}),
	keepStoredData: () => navigator.storage.persist(),
};
