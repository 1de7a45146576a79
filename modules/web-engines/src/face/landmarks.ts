import { boxAround, type Point } from "@/domain/geometry";
import { type FaceSquare, tiltBetween } from "./faceGeometry";

/** Depth grows away from the camera, in the same pixels as x and y. */
export type Landmark = Point & { z: number };

/** FaceMesh's indices of each eye's corners. Sides are the subject's. */
export const EYE_CORNERS = {
	right: { outer: 33, inner: 133 },
	left: { outer: 263, inner: 362 },
};
export type EyeSide = keyof typeof EYE_CORNERS;

/** Landmarks that mirror each other, right then left: eyes, mouth, temples and cheeks. */
const MIRRORED_PAIRS = [
	[33, 263],
	[133, 362],
	[61, 291],
	[127, 356],
	[234, 454],
];

const DEGREES = 180 / Math.PI;
/** The mesh is flatter than a real face, and so understates a turn. */
const DEPTH_GAIN = 1.2;

/** The direction from the subject's right to their left. */
function acrossFace(landmarks: Landmark[]): Landmark {
	const across = { x: 0, y: 0, z: 0 };
	for (const [right, left] of MIRRORED_PAIRS)
		for (const axis of ["x", "y", "z"] as const)
			across[axis] += landmarks[left][axis] - landmarks[right][axis];
	return across;
}

/** Degrees, with ML Kit's signs. */
export function headAngles(landmarks: Landmark[]) {
	const { x, y, z } = acrossFace(landmarks);
	return {
		headEulerY: Math.atan2(z * DEPTH_GAIN, Math.hypot(x, y)) * DEGREES,
		headEulerZ: -Math.atan2(y, x) * DEGREES,
	};
}

export function squareAround(landmarks: Landmark[]): FaceSquare {
	const [left, top, width, height] = boxAround(landmarks);
	return {
		centre: { x: left + width / 2, y: top + height / 2 },
		side: Math.max(width, height),
		angle: tiltBetween({ x: 0, y: 0 }, acrossFace(landmarks)),
	};
}
