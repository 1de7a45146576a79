import { codeEngine, faceEngine, labelEngine, textEngine } from "web-engines";
import type { Engines } from "./engine";

export const engines: Engines = {
	text: textEngine,
	label: labelEngine,
	face: faceEngine,
	code: codeEngine,
};
