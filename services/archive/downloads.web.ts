/// <reference lib="dom.asynciterable" />
import { bestEffort } from "../bestEffort";
import { logError } from "../logger";
import type { OutgoingFile } from "./types";

// A page is not told when a download ends, and the browser may first ask where to put it.
const KEPT_MS = 10 * 60 * 1000;
const SLOWEST_BYTES_PER_MS = 5000;
/** Each write is a round trip to another process, so small ones are gathered. */
const WRITE_BYTES = 4 * 2 ** 20;

type Bytes = Uint8Array<ArrayBuffer>;

/** Where a download is put together. */
type Spool = {
	append(bytes: Bytes): unknown;
	close(): Promise<void>;
	blob(): Promise<Blob>;
	remove(): Promise<void>;
};

async function spoolFolder(): Promise<FileSystemDirectoryHandle> {
	const root = await navigator.storage.getDirectory();
	return root.getDirectoryHandle("exports", { create: true });
}

async function spoolOnDisk(name: string): Promise<Spool> {
	const folder = await spoolFolder();
	const file = await folder.getFileHandle(name, { create: true });
	const stream = await file.createWritable();
	return {
		append: (bytes) => stream.write(bytes),
		close: () => stream.close(),
		blob: () => file.getFile(),
		async remove() {
			await bestEffort(() => stream.abort());
			await bestEffort(() => folder.removeEntry(name));
		},
	};
}

function spoolInBlobs(): Spool {
	const parts: Blob[] = [];
	return {
		append: (bytes) => parts.push(new Blob([bytes])),
		close: async () => {},
		blob: async () => new Blob(parts, { type: "application/zip" }),
		remove: async () => void parts.splice(0),
	};
}

/**
 * The site's private file system keeps memory flat. A private window has none, and a full one has no
 * room for a second copy. Those are the scans most in need of a way out, so they go through blobs.
 */
async function openSpool(name: string): Promise<Spool> {
	try {
		const { usage = 0, quota = 0 } = await navigator.storage.estimate();
		if (3 * usage < quota) return await spoolOnDisk(name);
	} catch (error) {
		logError("The private file system is unavailable", error);
	}
	return spoolInBlobs();
}

export async function createDownload(name: string): Promise<OutgoingFile> {
	await bestEffort(sweepDownloads);
	const spool = await openSpool(name);
	const gathered = new Uint8Array(WRITE_BYTES);
	let length = 0;
	async function flush(): Promise<void> {
		await spool.append(gathered.subarray(0, length));
		length = 0;
	}
	return {
		async write(bytes) {
			if (length + bytes.length > WRITE_BYTES) await flush();
			if (bytes.length > WRITE_BYTES) await spool.append(bytes);
			else {
				gathered.set(bytes, length);
				length += bytes.length;
			}
		},
		close: () => flush().then(spool.close),
		async handOver() {
			const href = URL.createObjectURL(await spool.blob());
			Object.assign(document.createElement("a"), {
				href,
				download: name,
			}).click();
			setTimeout(() => {
				URL.revokeObjectURL(href);
				void spool.remove();
			}, KEPT_MS);
			return true;
		},
		discard: spool.remove,
	};
}

/** Removes the exports whose download has had time to end. */
export async function sweepDownloads(): Promise<void> {
	const folder = await spoolFolder();
	for await (const name of folder.keys()) {
		await bestEffort(async () => {
			const file = await (await folder.getFileHandle(name)).getFile();
			if (Date.now() > file.lastModified + file.size / SLOWEST_BYTES_PER_MS)
				await folder.removeEntry(name);
		});
	}
}
