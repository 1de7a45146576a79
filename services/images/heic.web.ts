import type { Remote } from "comlink";
import {
	type FileFormat,
	fileFormatOf,
	SIGNATURE_BYTES,
} from "@/domain/fileFormats";
import { workerClient } from "../workerClient.web";
import type { HeicApi } from "./heic.worker.web";

export async function formatOf(file: Blob): Promise<FileFormat | undefined> {
	const start = await file.slice(0, SIGNATURE_BYTES).arrayBuffer();
	return fileFormatOf(new Uint8Array(start));
}

/** Loads the decoder for one task, since WebAssembly gives memory back only when its worker ends. */
export function withHeicDecoder<Result>(
	task: (api: Remote<HeicApi>) => Promise<Result>,
): Promise<Result> {
	const worker = workerClient<HeicApi>("heic");
	return worker.call(task).finally(worker.stop);
}
