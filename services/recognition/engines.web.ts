import { codeEngine } from "./browser/code/codeEngine.web";
import { faceEngine } from "./browser/face/faceEngine.web";
import { labelEngine } from "./browser/label/labelEngine.web";
import { textEngine } from "./browser/text/textEngine.web";
import type { Engines } from "./engine";

export const engines: Engines = {
	text: textEngine,
	label: labelEngine,
	face: faceEngine,
	code: codeEngine,
};
