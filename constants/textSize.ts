import { PixelRatio } from "react-native";

/** The system applies the person's text size. */
export const textSize = (points: number): number => points;

export const textScale = (): number => PixelRatio.getFontScale();
