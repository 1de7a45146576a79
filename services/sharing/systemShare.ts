import { AppState, Platform } from "react-native";
import Share, { type ShareOptions } from "react-native-share";

/** An answer that is on its way arrives within this time of the app's return. */
const ANSWER_GRACE_MS = 500;

/**
 * Opens a phone's share sheet. False if it was cancelled. On Android the library never answers
 * when the receiver ends with a result code of its own, so coming back to the app ends the wait too.
 */
export async function systemShare(options: ShareOptions): Promise<boolean> {
	let answer: (shared: boolean) => void;
	let timer: ReturnType<typeof setTimeout> | undefined;
	const appState = AppState.addEventListener("change", (state) => {
		clearTimeout(timer);
		if (state === "active" && Platform.OS === "android")
			timer = setTimeout(() => answer(true), ANSWER_GRACE_MS);
	});
	try {
		return await new Promise((resolve, reject) => {
			answer = resolve;
			Share.open({ ...options, failOnCancel: false }).then(
				({ success }) => resolve(success),
				reject,
			);
		});
	} finally {
		clearTimeout(timer);
		appState.remove();
	}
}
