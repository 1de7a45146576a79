import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

/** For a screen that opens over Saved List. A phone's stack keeps a covered screen's layout unaided. */
export const OVER_LIST_OPTIONS: NativeStackNavigationOptions = {};

export const COVERED_LIST_STYLE: object = {};
