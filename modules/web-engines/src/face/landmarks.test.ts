import { EYE_CORNERS, headAngles } from "./landmarks";

/** A face whose left eye, on the image's right, is this far below and behind the rest. */
function faceWithLeftEye(y: number, z: number) {
	const landmarks = Array.from({ length: 468 }, () => ({ x: 0, y: 0, z: 0 }));
	landmarks[EYE_CORNERS.left.outer] = { x: 10, y, z };
	return landmarks;
}

test("a head turned to the image's right has a positive Y", () => {
	expect(headAngles(faceWithLeftEye(0, 5)).headEulerY).toBeGreaterThan(20);
	expect(headAngles(faceWithLeftEye(0, -5)).headEulerY).toBeLessThan(-20);
});

test("a head tilted counter-clockwise has a positive Z", () => {
	expect(headAngles(faceWithLeftEye(-10, 0)).headEulerZ).toBeCloseTo(45);
});
