import { randomUUID } from "expo-crypto";
import type { Scan } from "@/domain/scan";
import { sweepDownloads } from "../archive/downloads";
import { bestEffort } from "../bestEffort";
import { temporaryImages } from "../images/temporaryImages";
import { announceChange } from "./changes";
import { crossTab } from "./crossTab";
import { imageFiles } from "./imageFiles";
import { forgetParkedEdit, parkedIds } from "./parkedEdits";
import { recordStore } from "./recordStore";
import {
	drawThumbnail,
	type NewImage,
	removeImages,
	writeImage,
} from "./scanImages";
import { RECORD, readScan, SEARCH, SUMMARY, writeIndex } from "./scanIndex";

/** Image first, then the record: until the record is written, the old state is whole. The caller holds the lock. */
export async function writeScan(
	scan: Scan,
	image: NewImage | null,
): Promise<Scan> {
	let stored = scan;
	try {
		const next = image
			? { ...scan, imagePath: await writeImage(scan.id, image, scan.imagePath) }
			: scan;
		await recordStore.write([
			[SUMMARY + scan.id, null],
			[RECORD + scan.id, JSON.stringify(next)],
		]);
		stored = next;
	} finally {
		if (image) await removeImages(scan.id, stored.imagePath);
	}
	await writeIndex(stored);
	announceChange(stored.id);
	return stored;
}

async function commit(scan: Scan, uri: string | null): Promise<Scan> {
	if (!uri) return writeScan(scan, null);
	const size = { width: scan.imageWidth, height: scan.imageHeight };
	const thumbnailUri = await drawThumbnail({ uri, ...size });
	return writeScan(scan, { uri, thumbnailUri });
}

export function saveDraft(draft: Scan, imageUri: string | null): Promise<Scan> {
	const now = new Date().toISOString();
	return crossTab.withLock(() =>
		commit(
			{ ...draft, status: "saved", createdAt: now, updatedAt: now },
			imageUri,
		),
	);
}

async function commitCopy(
	scan: Scan,
	newImageUri: string | null,
): Promise<Scan> {
	const oldImageUri = scan.imagePath && (await imageFiles.open(scan.imagePath));
	try {
		return await commit(
			{ ...scan, id: randomUUID(), imagePath: null },
			newImageUri ?? oldImageUri,
		);
	} finally {
		if (oldImageUri) temporaryImages.release(oldImageUri);
	}
}

/**
 * `known` holds each `updatedAt` that the edit may replace. If the stored scan has another, it was
 * changed or deleted elsewhere, and the edit is stored under a new id so that neither is lost.
 */
export function saveEdit(
	scan: Scan,
	known: string[],
	newImageUri: string | null = null,
): Promise<Scan> {
	return crossTab.withLock(async () => {
		const current = await readScan(scan.id);
		if (typeof current === "string") return commitCopy(scan, newImageUri);
		if (current.updatedAt === scan.updatedAt) return current;
		if (!known.includes(current.updatedAt))
			return commitCopy(scan, newImageUri);
		return commit({ ...scan, imagePath: current.imagePath }, newImageUri);
	});
}

export async function loadScan(id: string): ReturnType<typeof readScan> {
	const scan = await crossTab.withLock(() => readScan(id));
	if (scan === "damaged" || scan === "newer") {
		// Without its summary, Saved List reads the record itself and reports it.
		await bestEffort(() => recordStore.write([[SUMMARY + id, null]]));
		announceChange(id);
	}
	return scan;
}

/** The record goes before the image, so a failure never leaves a scan without its image. */
export function deleteScan(id: string): Promise<void> {
	return crossTab.withLock(async () => {
		await recordStore.write(
			[SUMMARY, SEARCH, RECORD].map((prefix) => [prefix + id, null]),
		);
		await forgetParkedEdit(id);
		await removeImages(id);
		announceChange(id);
	});
}

/** Those of damaged and newer records too. */
export function scanIds(): Promise<string[]> {
	return recordStore.ids(RECORD);
}

export async function countScans(): Promise<number> {
	return (await scanIds()).length;
}

export function clearScans(): Promise<void> {
	return crossTab.withLock(async () => {
		await recordStore.clear();
		announceChange(null);
		await Promise.all(parkedIds().map(forgetParkedEdit));
		await imageFiles.clear();
		temporaryImages.sweep(Infinity);
		await bestEffort(sweepDownloads);
	});
}
