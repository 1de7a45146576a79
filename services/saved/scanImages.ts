import { type Picture, THUMBNAIL_SIDE, thumbnailCrop } from "@/domain/images";
import { bestEffort } from "../bestEffort";
import { pixels } from "../images/pixels";
import { temporaryImages } from "../images/temporaryImages";
import { imageFiles } from "./imageFiles";

/** A scan has two names, so that a turned image is whole before the record lets go of the old one. */
export function imageNames(id: string): [string, string] {
	return [`${id}.jpg`, `${id}.b.jpg`];
}

export function thumbnailName(imagePath: string): string {
	return imagePath.replace(/\.jpg$/, ".thumb.jpg");
}

export function ownerOf(fileName: string): string {
	return fileName.split(".")[0];
}

/** The ids that have a file under their second name. */
export function turnedOwners(fileNames: string[]): Set<string> {
	return new Set(fileNames.filter((name) => name.includes(".b.")).map(ownerOf));
}

export type NewImage = { uri: string; thumbnailUri: string };

export async function drawThumbnail(image: Picture): Promise<string> {
	const { uri } = await pixels.redraw(image.uri, {
		crop: thumbnailCrop(image),
		longSide: THUMBNAIL_SIDE,
	});
	return uri;
}

/** Writes the image and its thumbnail under whichever name is not in use, and returns that name. Releases the thumbnail. */
export async function writeImage(
	id: string,
	{ uri, thumbnailUri }: NewImage,
	inUse: string | null,
): Promise<string> {
	const [first, second] = imageNames(id);
	const name = inUse === first ? second : first;
	try {
		await imageFiles.put(name, uri);
		await imageFiles.put(thumbnailName(name), thumbnailUri);
	} finally {
		temporaryImages.release(thumbnailUri);
	}
	return name;
}

export function removeImages(
	id: string,
	keep: string | null = null,
): Promise<void> {
	const unwanted = imageNames(id).filter((name) => name !== keep);
	return bestEffort(() =>
		imageFiles.remove(unwanted.flatMap((name) => [name, thumbnailName(name)])),
	);
}
