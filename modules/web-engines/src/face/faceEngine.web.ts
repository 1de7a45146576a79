import type { Engines } from "@/services/recognition/engine";
import { workerEngine } from "../workerEngine.web";

export const faceEngine: Engines["face"] = workerEngine("face");
