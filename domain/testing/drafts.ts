import { draftOf, type OpenScan } from "../openScan";
import type { Results, ScanKind, TextResult } from "../scan";

export const SAMPLE_IMAGE = {
	uri: "file:///photo.jpg",
	width: 800,
	height: 600,
};

export function sampleId(serial: number): string {
	return `00000000-0000-4000-8000-${String(serial).padStart(12, "0")}`;
}

export function sampleText(fullText: string): TextResult {
	return { fullText, originalText: fullText, blocks: [], joins: null };
}

/** A higher serial number gives a newer scan. */
export function sampleDraft<Kind extends ScanKind>(
	kind: Kind,
	result: Results[Kind],
	title = "A scan",
	serial = 0,
): OpenScan<Kind> {
	return draftOf(
		{ kind, source: "gallery", image: SAMPLE_IMAGE, result },
		{
			id: sampleId(serial),
			title,
			now: new Date(Date.UTC(2025, 0, 1, 0, serial)),
		},
	);
}
