import type { GraphModel } from "@tensorflow/tfjs-converter";
import { type Tensor, tidy } from "@tensorflow/tfjs-core";
import { modelInput, rgbChannels } from "../modelInput";
import { type Photo, pointInPhoto, square } from "../photo";
import type { FaceSquare } from "./faceGeometry";
import type { Landmark } from "./landmarks";

const INPUT = square(192);
const CHANNELS = rgbChannels(0, 255);
/** The model was trained with a quarter of the face's size around it. */
const MARGIN = 1.5;

export type Mesh = {
	/** From 0 to 1: how sure the model is that it was given a face. */
	presence: number;
	landmarks: Landmark[];
};

/** FaceMesh's 468 landmarks, in pixels of the photo. */
export function fitMesh(
	model: GraphModel,
	photo: Photo,
	{ centre, side, angle }: FaceSquare,
): Mesh {
	const region = { centre, angle, ...square(side * MARGIN) };
	const [[presence], values] = tidy(() => {
		const input = modelInput(photo.view(region, INPUT), CHANNELS);
		const outputs = model.execute(input, ["Identity_1", "Identity_2"]);
		return (outputs as Tensor[]).map((output) => output.dataSync());
	});
	const landmarks = Array.from({ length: values.length / 3 }, (_, index) => {
		const [x, y, z] = values.subarray(index * 3);
		return {
			...pointInPhoto({ x, y }, INPUT, region),
			z: (z * region.width) / INPUT.width,
		};
	});
	return { presence, landmarks };
}
