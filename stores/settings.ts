import { create } from "zustand";
import { parseJson } from "@/domain/records";
import { type Settings, settingsSchema } from "@/domain/settings";
import { preferences } from "@/services/preferences";

const KEY = "settings";

export const useSettings = create<Settings>(() =>
	settingsSchema.parse(undefined),
);

export function loadSettings(): void {
	useSettings.setState(
		settingsSchema.parse(parseJson(preferences().getString(KEY) ?? "")),
		true,
	);
}

/** Throws, and changes nothing, if the settings can't be stored. */
export function changeSettings(change: Partial<Settings>): void {
	preferences().set(
		KEY,
		JSON.stringify({ ...useSettings.getState(), ...change }),
	);
	useSettings.setState(change);
}
