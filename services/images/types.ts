import type { Box, Turn } from "@/domain/geometry";
import type { Picture, SourceImage } from "@/domain/images";

export const JPEG_QUALITY = 0.92;

/** Applied in this order. */
export type Redrawing = { crop?: Box; longSide?: number; turn?: Turn };

/** Every image made here is a temporary JPEG, upright and free of metadata. */
export type ImageProcessor = {
	/** Applies EXIF, shrinks, and puts a ground behind transparency. Null if it is no image. */
	decode(source: SourceImage, longSide: number): Promise<Picture | null>;
	redraw(uri: string, redrawing: Redrawing): Promise<Picture>;
};

export type TemporaryImages = {
	/** Frees a temporary image. A stored image's file is left alone. */
	release(uri: string): void;
	/** Removes those that were left behind before this time. */
	sweep(before: number): void;
};

export type Gallery = {
	/** Null when the person cancels. */
	pick(): Promise<SourceImage | null>;
	/** A pick that finished while the system had stopped the app. */
	interruptedPick(): Promise<SourceImage | null>;
};
