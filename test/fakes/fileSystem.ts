import { step } from "./faults";

export const Paths = { document: "file:///documents", cache: "file:///cache" };

export const files = new Map<string, { content: unknown; at: number }>();
const folders = new Set<string>();

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf("/"));

export function resetFiles(): void {
	files.clear();
	folders.clear();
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

	write(content: unknown) {
		step(`write ${this.uri}`);
		putFile(this.uri, content);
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
