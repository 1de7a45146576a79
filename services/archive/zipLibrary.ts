type ZipLibrary = typeof import("@zip.js/zip.js/lib/zip-core-native.js");

/** Loaded on the first import, so that it adds nothing to start-up. */
export async function loadZipLibrary(): Promise<ZipLibrary> {
	return require("@zip.js/zip.js") as ZipLibrary;
}
