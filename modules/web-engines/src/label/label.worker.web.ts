import { exposeEngine } from "../exposeEngine.web";
import { startTensorflow } from "../tensorflow.web";
import { loadWeights } from "../weights.web";
import { findLabels } from "./findLabels";

exposeEngine(
	startTensorflow().then(() => loadWeights("nanodet")),
	findLabels,
);
