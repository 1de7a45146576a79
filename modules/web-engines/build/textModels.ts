import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { encodeModel } from "../src/inference/model";
import { TEXT_FILES } from "../src/text/files";
import { compileKernels } from "./onnx/compileKernels";
import { foldLayers } from "./onnx/foldLayers";
import { packLayers } from "./onnx/packLayers";
import { packageAsset, tunedRecognizer } from "./recognizerWeights";
import { wordLists } from "./wordLists";

/** Derives everything that the text workers load from installed packages and our tuned weights. */
export async function writeTextModels(outDir: string): Promise<void> {
	const detector = foldLayers(await packageAsset("ch_PP-OCRv4_det_infer.onnx"));
	const files = {
		[TEXT_FILES.kernels]: await compileKernels(),
		[TEXT_FILES.detector]: encodeModel(packLayers(detector)),
		[TEXT_FILES.recognizer]: encodeModel(packLayers(await tunedRecognizer())),
		[TEXT_FILES.words]: JSON.stringify(await wordLists()),
	};
	await mkdir(outDir, { recursive: true });
	for (const [name, content] of Object.entries(files))
		await writeFile(path.join(outDir, name), content);
}
