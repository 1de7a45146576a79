import { codeResultOf } from "@/domain/codes";
import { faceResultOf } from "@/domain/faces";
import { cornersOf } from "@/domain/geometry";
import { labelResultOf } from "@/domain/labels";
import type { Results } from "@/domain/scan";
import { textResultOf } from "@/domain/text/edits";

const IMAGE = { width: 800, height: 600 };

export function textReading(text: string) {
	const lines = text ? [{ text, corners: cornersOf([40, 40, 600, 40]) }] : [];
	return textResultOf(lines, IMAGE);
}

function face(left: number, smilingProb: number) {
	return {
		box: [left, 100, 150, 150],
		smilingProb,
		leftEyeOpenProb: 0.98,
		rightEyeOpenProb: 0.95,
		headEulerY: 4.2,
		headEulerZ: -1.5,
	};
}

export const FIXED_RESULTS: Results = {
	text: textReading("The quick brown fox"),
	label: labelResultOf([
		{ name: "Dog", confidence: 0.93 },
		{ name: "Grass", confidence: 0.81 },
		{ name: "Ball", confidence: 0.62 },
	]),
	face: faceResultOf([face(50, 0.87), face(300, 0.12)], IMAGE),
	code: codeResultOf(
		[
			{ format: "qr", value: "https://example.com", box: [40, 40, 200, 200] },
			{ format: "ean13", value: "4006381333931", box: [40, 300, 300, 120] },
		],
		IMAGE,
	),
};

/** Takes the place of services/recognition/recognizer in a `jest.mock`. */
export const Recognizer = { run: jest.fn(), warmUp: jest.fn() };

const delay = (ms: number) => new Promise((done) => setTimeout(done, ms));

export function recognizeAs(results: Partial<Results> = {}, afterMs = 0): void {
	Recognizer.run.mockImplementation(async (kind) => {
		if (afterMs) await delay(afterMs);
		return results[kind] ?? FIXED_RESULTS[kind];
	});
}

export function failRecognition(afterMs: number): void {
	Recognizer.run.mockImplementation(async () => {
		await delay(afterMs);
		throw new Error("The model did not load");
	});
}
