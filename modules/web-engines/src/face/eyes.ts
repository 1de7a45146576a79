import type { GraphModel } from "@tensorflow/tfjs-converter";
import { type Tensor, tidy } from "@tensorflow/tfjs-core";
import { modelInput, rgbChannels } from "../modelInput";
import { type Photo, square } from "../photo";
import { sigmoid } from "../sigmoid";
import { distance, midpoint, tiltBetween } from "./faceGeometry";
import { EYE_CORNERS, type EyeSide, type Landmark } from "./landmarks";

const INPUT = square(64);
const CHANNELS = rgbChannels(0, 255);
/** The model was trained on crops of this many eye widths. */
const MARGIN = 2.3;

// The Iris model's indices around the eye's opening.
const CORNERS = [0, 8] as const;
const FACING_LID_POINTS = [
	[3, 11],
	[4, 12],
	[5, 13],
] as const;

/** The eye aspect ratio (lid gap over eye width) is about 0.11 when shut, 0.18 in a wink and 0.32 when open. */
const OPEN_THRESHOLD = 0.2;
const RATIO_PER_LOGIT = 0.025;

export function eyeOpenProbability(
	iris: GraphModel,
	photo: Photo,
	landmarks: Landmark[],
	side: EyeSide,
): number {
	const outer = landmarks[EYE_CORNERS[side].outer];
	const inner = landmarks[EYE_CORNERS[side].inner];
	// The model knows only right eyes.
	const mirrored = side === "left";
	const region = {
		centre: midpoint(outer, inner),
		...square(distance(outer, inner) * MARGIN),
		angle: mirrored ? tiltBetween(inner, outer) : tiltBetween(outer, inner),
		mirrored,
	};
	const values = tidy(() => {
		const input = modelInput(photo.view(region, INPUT), CHANNELS);
		return (iris.execute(input) as Tensor).dataSync();
	});
	const span = ([a, b]: readonly [number, number]) =>
		Math.hypot(
			values[a * 3] - values[b * 3],
			values[a * 3 + 1] - values[b * 3 + 1],
		);
	const aspectRatio = Math.max(...FACING_LID_POINTS.map(span)) / span(CORNERS);
	return sigmoid((aspectRatio - OPEN_THRESHOLD) / RATIO_PER_LOGIT);
}
