import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

/**
 * In a browser the stack gives a covered screen `display: none`. The list then measures its rows as
 * empty, draws none and loses its place. Under a transparent screen it keeps its layout.
 */
export const OVER_LIST_OPTIONS: NativeStackNavigationOptions = {
	presentation: "transparentModal",
};

/** Takes the covered list out of sight and out of the tab order. */
export const COVERED_LIST_STYLE: object = { visibility: "hidden" };
