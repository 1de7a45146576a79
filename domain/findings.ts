import type { Box, Quad } from "./geometry";

// What an engine reports, before any rule of the app is applied. Positions are image pixels.

export const CODE_FORMATS = [
	"qr",
	"aztec",
	"datamatrix",
	"pdf417",
	"ean13",
	"ean8",
	"upca",
	"upce",
	"code128",
	"code39",
	"code93",
	"codabar",
	"itf",
	"unknown",
] as const;
export type CodeFormat = (typeof CODE_FORMATS)[number];

/** Start and end in UTF-16 code units, as `slice` takes them. */
export type TextRange = [start: number, end: number];

/** One printed line, or one cell of a row. Lines come in any order. */
export type TextLine = {
	/** Empty for print that the engine saw but could not read. */
	text: string;
	corners: Quad;
	/** The words of `text` that the engine is unsure of. Absent where it gives no confidence. */
	doubts?: TextRange[];
};

export type TextBlock = { text: string; box: Box };

export type LabelFinding = { name: string; confidence: number };

/** Sides and signs are ML Kit's, and null is unknown. */
export type FaceFinding = {
	box: Box;
	/** The subject's own left eye. */
	leftEyeOpenProb: number | null;
	rightEyeOpenProb: number | null;
	smilingProb: number | null;
	/** Degrees, positive when turned to the image's right. */
	headEulerY: number | null;
	/** Degrees, positive counter-clockwise. */
	headEulerZ: number | null;
};

/** The value is null for a code that holds bytes and not text. */
export type CodeFinding = {
	format: CodeFormat;
	value: string | null;
	box: Box;
};
