import { strFromU8 } from "fflate";
import { contentKey, copyIdOf } from "@/domain/archive";
import { reasonOf } from "@/domain/failure";
import { imageProblem } from "@/domain/images";
import { parseJson, type RecordProblem, readRecord } from "@/domain/records";
import type { Scan } from "@/domain/scan";
import { measure } from "../images/measure";
import { temporaryImages } from "../images/temporaryImages";
import { logError } from "../logger";
import { crossTab } from "../saved/crossTab";
import { imageFiles } from "../saved/imageFiles";
import { writeScan } from "../saved/repository";
import { drawThumbnail } from "../saved/scanImages";
import { readScan } from "../saved/scanIndex";
import { archiveFiles } from "./archiveFiles";

export type ImportOutcome = "added" | "keptBoth" | "skipped" | RecordProblem;

/** Gives null if the image is missing or damaged. */
type ReadImage = () => Promise<Uint8Array<ArrayBuffer> | null>;

function scanIn(record: Uint8Array): Scan | RecordProblem {
	const json = strFromU8(record);
	const parsed = parseJson(json) as { id?: unknown } | null | undefined;
	return readRecord(String(parsed?.id), json);
}

/** A free id for the scan, or null if it is here already. */
async function freeIdFor(scan: Scan): Promise<string | null> {
	const content = contentKey(scan);
	const free: string[] = [];
	for (const id of [scan.id, copyIdOf(scan.id, content)]) {
		const stored = await readScan(id);
		if (stored === "missing") free.push(id);
		if (typeof stored === "string" || contentKey(stored) !== content) continue;
		const hasImage =
			stored.imagePath && (await imageFiles.has(stored.imagePath));
		if (hasImage || !scan.imagePath) return null;
	}
	// With neither free, an earlier import made the copy, and it has been edited since.
	return free[0] ?? null;
}

/** Null if it is no image. */
async function thumbnailOf(uri: string, bytes: number): Promise<string | null> {
	try {
		const image = await measure(uri);
		return imageProblem({ ...image, bytes })
			? null
			: await drawThumbnail(image);
	} catch (error) {
		if (reasonOf(error, "unreadableImage") === "storageFull") throw error;
		logError("An image in the archive can't be read", error);
		return null;
	}
}

async function writeWithImage(
	scan: Scan,
	readImage: ReadImage,
): Promise<boolean> {
	const jpeg = await readImage();
	if (!jpeg) return false;
	const uri = archiveFiles.temporaryImage(jpeg);
	try {
		const thumbnailUri = await thumbnailOf(uri, jpeg.length);
		if (!thumbnailUri) return false;
		await writeScan({ ...scan, imagePath: null }, { uri, thumbnailUri });
		return true;
	} finally {
		temporaryImages.release(uri);
	}
}

/** Stores the scan whole or not at all, and never over another. Throws if the storage or the file fails. */
export async function importScan(
	record: Uint8Array | null,
	readImage: ReadImage,
): Promise<ImportOutcome> {
	const scan = record ? scanIn(record) : "damaged";
	if (typeof scan === "string") return scan;
	return crossTab.withLock(async () => {
		const id = await freeIdFor(scan);
		if (!id) return "skipped";
		if (!scan.imagePath) await writeScan({ ...scan, id }, null);
		else if (!(await writeWithImage({ ...scan, id }, readImage)))
			return "damaged";
		return id === scan.id ? "added" : "keptBoth";
	});
}
