import type { FaceFinding } from "./findings";
import { boxWithin, clamp, type Size } from "./geometry";
import { wholePercent } from "./percent";
import type { FaceItem, FaceResult } from "./scan";
import { type Parsed, readNumber } from "./typedInput";

const PROBABILITY = {
	unit: "%",
	low: 0,
	high: 100,
	scale: 100,
	write: (value: number) => String(wholePercent(value)),
} as const;

const ANGLE = {
	unit: "°",
	low: -180,
	high: 180,
	scale: 1,
	// Rounding first turns -0.04 into 0.0, not -0.0.
	write: (value: number) => (Math.round(value * 10) / 10).toFixed(1),
} as const;

/** The five values, in the order and under the names of the share text. */
export const FACE_MEASURES = {
	smilingProb: { ...PROBABILITY, shareName: "smile" },
	leftEyeOpenProb: { ...PROBABILITY, shareName: "left eye" },
	rightEyeOpenProb: { ...PROBABILITY, shareName: "right eye" },
	headEulerY: { ...ANGLE, shareName: "yaw" },
	headEulerZ: { ...ANGLE, shareName: "roll" },
} as const;

export type FaceMeasure = keyof typeof FACE_MEASURES;
export const FACE_MEASURE_KEYS = Object.keys(FACE_MEASURES) as FaceMeasure[];
export const UNKNOWN_VALUE = "—";

function clamped(finding: FaceFinding, measure: FaceMeasure): number | null {
	const value = finding[measure];
	const { low, high, scale } = FACE_MEASURES[measure];
	return value === null || !Number.isFinite(value)
		? null
		: clamp(value, low / scale, high / scale);
}

export function faceResultOf(findings: FaceFinding[], image: Size): FaceResult {
	const middle = ({ box: [left, , width] }: FaceFinding) => left + width / 2;
	const faces = [...findings]
		.sort((a, b) => middle(a) - middle(b) || a.box[1] - b.box[1])
		.map((finding, position) => {
			const index = position + 1;
			const face = {
				...finding,
				id: `face-${index}`,
				index,
				box: boxWithin(finding.box, image),
				note: "",
				edited: false,
			};
			for (const measure of FACE_MEASURE_KEYS)
				face[measure] = clamped(finding, measure);
			return face;
		});
	return { faces, originalFaces: faces };
}

export function isSmiling({ smilingProb }: FaceItem): boolean {
	return smilingProb !== null && wholePercent(smilingProb) >= 50;
}

/** The number without its unit, or nothing when it is unknown. */
export function writeMeasure(
	measure: FaceMeasure,
	value: number | null,
): string {
	return value === null ? "" : FACE_MEASURES[measure].write(value);
}

export function readMeasure(
	measure: FaceMeasure,
	typed: string,
): Parsed<number | null> {
	const { low, high, unit, scale, write } = FACE_MEASURES[measure];
	const reading = readNumber(typed, low, high, unit);
	return typeof reading.value === "number"
		? // As it will be shown, so that no hidden digits are stored.
			{ value: Number(write(reading.value / scale)) / scale }
		: reading;
}

function isCorrected(face: FaceItem, { originalFaces }: FaceResult): boolean {
	const original = originalFaces.find(({ id }) => id === face.id);
	return !original || faceLine(face) !== faceLine(original);
}

export function hasCorrectedValues(result: FaceResult): boolean {
	return result.faces.some((face) => isCorrected(face, result));
}

export function editFace(
	result: FaceResult,
	id: string,
	change: Partial<Pick<FaceItem, FaceMeasure | "note">>,
): FaceResult {
	const faces = result.faces.map((old) => {
		if (old.id !== id) return old;
		const face = { ...old, ...change };
		return { ...face, edited: isCorrected(face, result) || face.note !== "" };
	});
	return { ...result, faces };
}

export function faceLine(face: FaceItem): string {
	const values = FACE_MEASURE_KEYS.map((measure) => {
		const { shareName, unit } = FACE_MEASURES[measure];
		const value = face[measure];
		return `${shareName} ${value === null ? UNKNOWN_VALUE : writeMeasure(measure, value) + unit}`;
	});
	return `Face ${face.index}: ${values.join(", ")}`;
}
