import { textSize } from "./textSize";

export const palette = {
	ground: "#020617",
	surface: "#1d293d",
	pressed: "#0f172b",
	hairline: "#1e293b",
	outline: "#64748b",
	primary: "#155dfc",
	destructive: "#c10007",
	error: "#ffa2a2",
	caution: "#ffb900",
	text: "#ffffff",
	muted: "#a3b1c6",
	scrim: "rgba(2, 6, 23, 0.72)",
} as const;

export const accents = {
	text: "#51a2ff",
	face: "#ffb900",
	label: "#00d492",
	code: "#c4b4ff",
} as const;

export const space = { s: 8, m: 16, l: 24, xl: 32 } as const;
export const RADIUS = 24;
export const TARGET = 48;
export const THUMB_SIZE = 22;
export const COLUMN_WIDTH = 640;

const face = (fontFamily: string, size: number, line: number) => ({
	fontFamily,
	fontSize: textSize(size),
	lineHeight: textSize(line),
});

export const typeScale = {
	title: face("Inter_700Bold", 24, 30),
	strong: face("Inter_700Bold", 16, 24),
	body: face("Inter_400Regular", 16, 24),
	small: face("Inter_400Regular", 12, 18),
};
