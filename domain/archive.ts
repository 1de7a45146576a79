import { format } from "date-fns/format";
import { MAX_MEGABYTES } from "./images";
import { parseJson } from "./records";
import { type Scan, scanSchema } from "./scan";

/** The version of the archive's layout. Each record inside has its own. */
export const ARCHIVE_VERSION = 1;
export const MANIFEST_NAME = "multi-mode-scanner.json";

export const ARCHIVE_LIMITS = {
	recordMegabytes: 10,
	fileMegabytes: MAX_MEGABYTES,
	/** How many times its own size a zip may unpack to, once that passes `fileMegabytes`. */
	growth: 100,
} as const;

export type ArchiveProblem =
	| "notAnExport"
	| "cutShort"
	| "newer"
	| "unsafeName"
	| "tooLarge"
	| "encrypted"
	| "unreadableFile";

/** Why a whole file can't be imported. */
export class ArchiveError extends Error {
	readonly problem: ArchiveProblem;

	constructor(problem: ArchiveProblem, options?: ErrorOptions) {
		super(problem, options);
		this.problem = problem;
	}
}

const TIME_IN_NAME = "yyyy-MM-dd-HHmmss";
const SCAN_FILE = /(?:^|\/)(?:[\d-]{17}|undated)_[\w-]+\.(json|jpg)$/;

export function archiveName(now: Date): string {
	return `scans-${format(now, TIME_IN_NAME)}.zip`;
}

/** The name that a scan's files share. A record that can't be read has no date, and any key. */
export function stemOf(id: string, createdAt?: string): string {
	const date = createdAt ? format(createdAt, TIME_IN_NAME) : "undated";
	return `${date}_${id.replace(/[^\w-]/g, "_")}`;
}

export function manifestOf(now: Date): string {
	return JSON.stringify({ version: ARCHIVE_VERSION, exportedAt: now });
}

export function isNewerManifest(json: string): boolean {
	const manifest = parseJson(json) as { version?: unknown } | null | undefined;
	return Number(manifest?.version) > ARCHIVE_VERSION;
}

export type EntryRole =
	| { role: "record" | "image"; stem: string }
	| { role: "manifest" | "unsafe" | "other"; stem?: undefined };

/** Zipping a folder again may add a wrapping folder, backslashes and the system's own files. */
export function roleOf(entryName: string): EntryRole {
	const path = entryName.replace(/\\/g, "/");
	const parts = path.split("/");
	if (/^(\/|[a-z]:)/i.test(path) || parts.includes(".."))
		return { role: "unsafe" };
	if (parts.includes("__MACOSX")) return { role: "other" };
	if (parts.pop() === MANIFEST_NAME) return { role: "manifest" };
	const extension = SCAN_FILE.exec(path)?.[1];
	if (!extension) return { role: "other" };
	return {
		role: extension === "json" ? "record" : "image",
		stem: path.slice(0, path.lastIndexOf(".")),
	};
}

export function isPastLimit(
	role: EntryRole["role"],
	bytes: { entry: number; unpacked: number; zip: number },
): boolean {
	const { recordMegabytes, fileMegabytes, growth } = ARCHIVE_LIMITS;
	const isJson = role === "record" || role === "manifest";
	return (
		bytes.entry > 1e6 * (isJson ? recordMegabytes : fileMegabytes) ||
		bytes.unpacked > Math.max(1e6 * fileMegabytes, growth * bytes.zip)
	);
}

/** Equal for two scans that a person could not tell apart, wherever they are stored. */
export function contentKey(scan: Scan): string {
	// Parsing puts the fields in the schema's order.
	const ordered = scanSchema.parse(scan);
	return JSON.stringify({ ...ordered, id: "", imagePath: "", updatedAt: "" });
}

/** 32-bit FNV-1a. */
function hashOf(text: string): number {
	let hash = 0x811c9dc5;
	for (let at = 0; at < text.length; at++)
		hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
	return hash;
}

/**
 * The id under which a scan is imported beside a different one that has its id. It follows from the
 * content, so a second import finds the copy. Applied to the copy it gives the first id again, so
 * the copy is also recognized when it travels back to the device that it came from.
 */
export function copyIdOf(id: string, content: string): string {
	const tail = Number.parseInt(id.slice(-8), 16) ^ (hashOf(content) || 1);
	return id.slice(0, -8) + (tail >>> 0).toString(16).padStart(8, "0");
}
