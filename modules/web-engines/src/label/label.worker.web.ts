import { exposeFinder } from "../finder.web";
import { startTensorflow } from "../tensorflow.web";
import { loadWeights } from "../weights.web";
import { findLabels } from "./findLabels";

exposeFinder(
	startTensorflow().then(() => loadWeights("nanodet")),
	findLabels,
);
