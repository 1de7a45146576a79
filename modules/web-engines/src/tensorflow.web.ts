import { setWasmPaths } from "@tensorflow/tfjs-backend-wasm";
import { type GraphModel, loadGraphModel } from "@tensorflow/tfjs-converter";
import { env, setBackend } from "@tensorflow/tfjs-core";
import { engineFileUrl } from "./exposeEngine.web";

export async function startTensorflow(): Promise<void> {
	// Threads would need an isolated page and blob: workers.
	env().set("WASM_HAS_MULTITHREAD_SUPPORT", false);
	setWasmPaths(engineFileUrl("./"));
	if (!(await setBackend("wasm"))) throw new Error("TensorFlow did not start");
}

export function loadGraph(name: string): Promise<GraphModel> {
	return loadGraphModel(engineFileUrl(`${name}.json`));
}
