import { step } from "./faults";

export const Paths = { document: "file:///documents", cache: "file:///cache" };

export const FileMode = {
	ReadOnly: "r",
	ReadWrite: "rw",
	WriteOnly: "w",
	Append: "wa",
};

export const openHandles = new Set<unknown>();
export const files = new Map<string, { content: unknown; at: number }>();
const folders = new Set<string>();

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf("/"));

export function resetFiles(): void {
	files.clear();
	folders.clear();
	openHandles.clear();
}

export function putFile(uri: string, content: unknown, at = Date.now()) {
	folders.add(parentOf(uri));
	files.set(uri, { content, at });
	return uri;
}

export function contentOf(uri: string) {
	if (!files.has(uri)) throw new Error(`No such file: ${uri}`);
	return files.get(uri).content;
}

export function filesUnder(folder: string): string[] {
	return [...files.keys()].filter((uri) => uri.startsWith(`${folder}/`)).sort();
}

/** A made-up photo is an object, which has no bytes. */
function bytesOf(uri: string): Uint8Array {
	const content = contentOf(uri);
	return ArrayBuffer.isView(content) ? content : new Uint8Array();
}

const PHOTO_MARK = "made-up photo ";

/** Read whole, a made-up photo gives marked JSON, so that it can travel through an archive. */
function photoIn(content: unknown) {
	const text = ArrayBuffer.isView(content) ? String(Buffer.from(content)) : "";
	return text.startsWith(PHOTO_MARK)
		? JSON.parse(text.slice(PHOTO_MARK.length))
		: undefined;
}

class FileHandle {
	offset = 0;
	uri: string;

	constructor(uri: string, mode: string) {
		this.uri = uri;
		const { size } = this;
		if (mode === FileMode.Append) this.offset = size;
		openHandles.add(this);
	}

	get size() {
		return bytesOf(this.uri).length;
	}

	readBytes(length: number) {
		if (!openHandles.has(this)) throw new Error("The handle is closed");
		const bytes = bytesOf(this.uri).subarray(this.offset, this.offset + length);
		this.offset += bytes.length;
		return new Uint8Array(bytes);
	}

	writeBytes(bytes: Uint8Array) {
		if (!openHandles.has(this)) throw new Error("The handle is closed");
		step(`write ${this.uri}`);
		const end = this.offset + bytes.length;
		const content = new Uint8Array(Math.max(this.size, end));
		content.set(bytesOf(this.uri));
		content.set(bytes, this.offset);
		this.offset = end;
		putFile(this.uri, content);
	}

	close() {
		openHandles.delete(this);
	}
}

class Entry {
	uri: string;

	constructor(...parts: (string | Entry)[]) {
		this.uri = parts
			.map((part) => (typeof part === "string" ? part : part.uri))
			.join("/");
	}

	get name() {
		return this.uri.split("/").pop();
	}
}

export class File extends Entry {
	get exists() {
		return files.has(this.uri);
	}

	get lastModified() {
		return files.get(this.uri)?.at ?? null;
	}

	async arrayBuffer() {
		return contentOf(this.uri);
	}

	async bytes() {
		const content = contentOf(this.uri);
		if (!content.colour) return bytesOf(this.uri);
		return new Uint8Array(Buffer.from(PHOTO_MARK + JSON.stringify(content)));
	}

	create({ overwrite = false } = {}) {
		if (this.exists && !overwrite) throw new Error("The file exists");
		this.write(new Uint8Array());
	}

	open(mode = FileMode.ReadWrite) {
		return new FileHandle(this.uri, mode);
	}

	write(content: unknown) {
		step(`write ${this.uri}`);
		putFile(this.uri, photoIn(content) ?? content);
	}

	async copy(target: File, { overwrite = false } = {}) {
		const content = contentOf(this.uri);
		if (!folders.has(parentOf(target.uri))) throw new Error("No such folder");
		if (target.exists && !overwrite) throw new Error("The file exists");
		// A copy that fails leaves part of a file behind.
		putFile(target.uri, "partial");
		step(`copy ${target.uri}`);
		putFile(target.uri, content);
	}

	delete() {
		contentOf(this.uri);
		step(`delete ${this.uri}`);
		files.delete(this.uri);
	}
}

export class Directory extends Entry {
	get exists() {
		return folders.has(this.uri);
	}

	create({ idempotent = false } = {}) {
		if (this.exists && !idempotent) throw new Error("The folder exists");
		step(`create ${this.uri}`);
		folders.add(this.uri);
	}

	list() {
		if (!this.exists) throw new Error("No such folder");
		return filesUnder(this.uri).map((uri) => new File(uri));
	}

	delete() {
		const inside = this.list();
		step(`delete ${this.uri}`);
		for (const { uri } of inside) files.delete(uri);
		folders.delete(this.uri);
	}
}
