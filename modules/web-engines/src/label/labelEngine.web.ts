import type { Engines } from "@/services/recognition/engine";
import { workerEngine } from "../workerEngine.web";

export const labelEngine: Engines["label"] = workerEngine("label");
