import { createEngines, KNOWN_THINGS, type WebEngine } from "web-engines";
import { blobAt } from "../images/temporaryImages.web";
import { workerClient } from "../workerClient.web";
import type { Engine, Engines } from "./engine";

function takingUris<Finding>(engine: WebEngine<Finding>): Engine<Finding> {
	return {
		warmUp: engine.warmUp,
		find: async (imageUri, options) => engine.find(blobAt(imageUri), options),
	};
}

const { text, label, face, code } = createEngines(workerClient);

export const engines: Engines = {
	text: { ...takingUris(text), readsAnyWayUp: true },
	label: { ...takingUris(label), knownThings: KNOWN_THINGS },
	face: takingUris(face),
	code: { ...takingUris(code), limit: Infinity },
};
