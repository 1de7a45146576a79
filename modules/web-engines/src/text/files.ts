/** What the build writes beside the text worker. */
export const TEXT_FILES = {
	kernels: "text-kernels.wasm",
	detector: "text-detector.bin",
	reader: "text-reader.bin",
	latinHead: "text-latin-head.bin",
	language: "text-language.json",
};
