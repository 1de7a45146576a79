import { exposeEngine } from "../exposeEngine.web";
import { loadGraph, startTensorflow } from "../tensorflow.web";
import { loadWeights } from "../weights.web";
import { type FaceModels, findFaces } from "./findFaces";

async function loadModels(): Promise<FaceModels> {
	await startTensorflow();
	const [detector, mesh, iris, expression] = await Promise.all([
		loadGraph("facemesh-detection-full"),
		loadGraph("facemesh"),
		loadGraph("iris"),
		loadWeights("face_expression_model"),
	]);
	return { detector, mesh, iris, expression };
}

exposeEngine(loadModels(), findFaces);
