import type { TextStyle } from "react-native";

export const EDITOR_FONT_FILES: Record<string, number> = {};

/** Inter's disambiguated forms, without the contextual ones that show "->" as an arrow. */
export const EDITOR_FONT = {
	fontFeatureSettings: '"ss02", "calt" 0',
} as TextStyle;
