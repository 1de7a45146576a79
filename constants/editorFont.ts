import type { TextStyle } from "react-native";

// Inter's disambiguated forms (ss02) tell I from l and O from 0. React Native drops stylistic sets
// on iOS, so phones load a copy with them frozen in; see scripts/freeze_editor_font.py.
export const EDITOR_FONT_FILES: Record<string, number> = {
	InterDisambiguated:
		require("../assets/fonts/InterDisambiguated.ttf") as number,
};

export const EDITOR_FONT: TextStyle = { fontFamily: "InterDisambiguated" };
