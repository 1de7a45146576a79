import type { Box } from "@/domain/geometry";

// What scripts/drawSamples.ts draws into assets/device-check.

export const SAMPLE_LINES = [
	"The ferry leaves at seven",
	"Please keep your ticket",
];
export const SAMPLE_SIZE = { width: 640, height: 320 };

export const SAMPLE_CODES = {
	qr: { value: "https://example.com", box: [40, 50, 150, 150] as Box },
	ean13: { value: "4006381333931", box: [290, 150, 285, 120] as Box },
};
