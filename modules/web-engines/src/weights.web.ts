import { io, type NamedTensorMap } from "@tensorflow/tfjs-core";
import { engineFileUrl } from "./exposeEngine.web";

/** The weights alone, for a network whose layers are written out in code. */
export async function loadWeights(name: string): Promise<NamedTensorMap> {
	const manifest = await fetch(engineFileUrl(`${name}-weights_manifest.json`));
	return io.loadWeights(await manifest.json(), engineFileUrl("./"));
}
