/** A file of its own, fetched on the first import, so that it adds nothing to start-up. */
export const loadZipLibrary = () =>
	import("@zip.js/zip.js/lib/zip-core-native.js");
