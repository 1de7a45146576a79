import { z } from "zod";
import { cornersOf } from "./geometry";
import { type Scan, scanSchema, type TextResult, textFields } from "./scan";
import { applyJoins, editText, splicesUndoing } from "./text/edits";
import { resultOfLayout } from "./text/result";
import { applySplices } from "./text/splices";

const format1Text = textFields.pick({
	fullText: true,
	originalText: true,
	blocks: true,
	joins: true,
});

/** Format 1 knew only where each block lay on the image, so a block becomes one tall line. */
function upgradeText(old: z.infer<typeof format1Text>): TextResult {
	const { fullText, originalText, blocks, joins } = old;
	let end = 0;
	const lines = blocks.map(({ text, box }, block) => {
		const found = originalText.indexOf(text, end);
		const start = Math.max(found, end);
		if (found >= 0) end = found + text.length;
		return {
			block,
			corners: cornersOf(box),
			range: [start, end] as [number, number],
		};
	});
	const recognized = resultOfLayout({
		fullText: originalText,
		blocks,
		lines,
		doubts: [],
		unread: [],
	});
	// The joins are known exactly, which leaves only the typed edits to find by a diff.
	const unjoined = applySplices(fullText, splicesUndoing(joins ?? []));
	const edited = editText(recognized, unjoined);
	return { ...(joins ? applyJoins(edited, joins) : edited), fullText };
}

const format1 = z
	.looseObject({ version: z.literal(1), kind: z.string(), result: z.unknown() })
	.transform((record) => {
		const text = format1Text.safeParse(record.result).data;
		return {
			...record,
			version: 2,
			result: text ? upgradeText(text) : record.result,
		};
	});

/** A record of this format or an earlier one, or undefined if it is neither. */
export function parseScan(record: unknown): Scan | undefined {
	return scanSchema.safeParse(format1.safeParse(record).data ?? record).data;
}
