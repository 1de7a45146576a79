import type {
	ImageView,
	Picture,
	Redrawing,
	SourceImage,
} from "@/domain/images";
import type { ScanKind } from "@/domain/scan";

export const JPEG_QUALITY = 0.92;

/** Every image made here is a temporary JPEG, upright and free of metadata. */
export type ImageProcessor = {
	/** Applies EXIF and the view, shrinks, and puts a ground behind transparency. */
	decode(source: Picture, kind: ScanKind, view: ImageView): Promise<Picture>;
	redraw(uri: string, redrawing: Redrawing): Promise<Picture>;
};

export type TemporaryImages = {
	/** Frees a temporary image. A stored image's file is left alone. */
	release(uri: string): void;
	/** Removes those that were left behind before this time. */
	sweep(before: number): void;
};

/** Null when the person cancels. Rejects when the picker fails. */
export type PickImage = () => Promise<SourceImage | null>;
