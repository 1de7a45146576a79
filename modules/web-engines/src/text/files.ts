/** What the build writes beside the text worker. */
export const TEXT_FILES = {
	kernels: "text-kernels.wasm",
	detector: "text-detector.bin",
	recognizer: "text-recognizer.bin",
	words: "text-words.json",
};
