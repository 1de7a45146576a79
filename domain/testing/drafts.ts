import type { TextRange } from "../findings";
import { boxAround, cornersOf } from "../geometry";
import { draftOf, type OpenScan } from "../openScan";
import type { Results, ScanKind, TextResult } from "../scan";
import { resultOfLayout } from "../text/result";

export const SAMPLE_IMAGE = {
	uri: "file:///photo.jpg",
	width: 800,
	height: 600,
};

export function sampleId(serial: number): string {
	return `00000000-0000-4000-8000-${String(serial).padStart(12, "0")}`;
}

export function sampleText(fullText: string): TextResult {
	return {
		fullText,
		originalText: fullText,
		blocks: [],
		lines: [],
		doubts: [],
		unread: [],
		joins: null,
	};
}

/** Blocks of lines 30 px apart, each letter 10 px wide. */
export function samplePage(
	texts: string[],
	fullText = texts.join("\n\n"),
): TextResult {
	let [end, top] = [0, 0];
	const lines = texts.flatMap((text, block) =>
		text.split("\n").map((row) => {
			const start = fullText.indexOf(row, end);
			end = start + row.length;
			top += 30;
			const range: TextRange = [start, end];
			return {
				block,
				corners: cornersOf([0, top, 10 * row.length, 20]),
				range,
			};
		}),
	);
	const blocks = texts.map((text, block) => ({
		text,
		box: boxAround(
			lines.flatMap((line) => (line.block === block ? line.corners : [])),
		),
	}));
	return resultOfLayout({ fullText, blocks, lines, doubts: [], unread: [] });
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
