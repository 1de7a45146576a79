import { exposeFinder } from "../finder.web";
import { wholeOf } from "../photo";
import { startTensorflow } from "../tensorflow.web";
import { loadWeights } from "../weights.web";
import { scoreThings } from "./nanoDet";
import { THINGS } from "./things";
import { viewSize } from "./views";

exposeFinder(
	startTensorflow().then(() => loadWeights("nanodet")),
	(weights, photo) => {
		const [large, small] = [384, 256].map((side) =>
			scoreThings(weights, photo.view(wholeOf(photo), viewSize(photo, side))),
		);
		return THINGS.map((name, index) => ({
			name,
			confidence: Math.min(0.99, ((large[index] + small[index]) / 2) * 1.25),
		}));
	},
);
