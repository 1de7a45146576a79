import type { CodeFinding, FaceFinding, LabelFinding } from "@/domain/findings";
import type { ConnectWorker } from "./engine";
import { THINGS } from "./label/things";
import { textEngine } from "./text/textEngine.web";
import { workerEngine } from "./workerEngine.web";

export type { WebEngine } from "./engine";

/** How many things the label engine can name. */
export const KNOWN_THINGS = THINGS.length;

/** No worker starts until its engine is used. */
export function createEngines(connect: ConnectWorker) {
	return {
		text: textEngine(connect),
		label: workerEngine<LabelFinding>(connect, "label"),
		face: workerEngine<FaceFinding>(connect, "face"),
		code: workerEngine<CodeFinding>(connect, "code"),
	};
}
