import { getDocumentAsync } from "expo-document-picker";
import { archiveFiles } from "@/services/archive/archiveFiles";
import { exportScans } from "@/services/archive/exportScans";
import { importScans } from "@/services/archive/importScans";
import { scanIds } from "@/services/saved/repository";
import { contentOf, Paths, putFile, resetFiles } from "./fakes/fileSystem";
import { resetMmkv } from "./fakes/mmkv";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

export const NO_OUTCOMES = {
	added: 0,
	keptBoth: 0,
	skipped: 0,
	damaged: 0,
	newer: 0,
};

export function unwatched() {
	return { signal: new AbortController().signal, onProgress() {} };
}

export function cancelledAfter(scans: number) {
	const cancelling = new AbortController();
	return {
		signal: cancelling.signal,
		onProgress: ({ done }) => done === scans && cancelling.abort(),
	};
}

export function switchToNewDevice(): void {
	resetFiles();
	resetMmkv();
}

export async function exportedZip(): Promise<Uint8Array> {
	const { name, file } = await exportScans(await scanIds(), unwatched());
	const zip = contentOf(`${Paths.cache}/Shared/${name}`);
	await file.discard();
	return zip;
}

/** Has the next pick give a file with these bytes. */
export function offerFile(bytes: Uint8Array): void {
	const uri = putFile(`${Paths.cache}/DocumentPicker/picked.zip`, bytes);
	getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri }] });
}

export async function importZip(bytes: Uint8Array, options = unwatched()) {
	offerFile(bytes);
	const file = await archiveFiles.pick();
	return importScans(file, options).finally(file.close);
}
