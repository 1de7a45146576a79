import type { CodeFinding } from "@/domain/findings";
import type { Engines } from "@/services/recognition/engine";
import { workerEngine } from "../workerEngine.web";

export const codeEngine: Engines["code"] = {
	...workerEngine<CodeFinding>("code"),
	limit: Infinity,
};
