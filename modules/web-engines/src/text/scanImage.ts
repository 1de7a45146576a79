import type { TextLine } from "@/domain/findings";
import type { Size } from "@/domain/geometry";
import { type Detect, finestScale, locateLines, scaleFor } from "./locateLines";
import { type ReadStrips, readPage } from "./readPage";

/** The two networks, wherever they run. */
export type Stages = { detect: Detect; read: ReadStrips };

const LIVE_CELLS = 230_000;
/** The detector misses letters that fill the photo, so one with little text is also seen this small. */
const HUGE_PRINT_CELLS = 60_000;
const FEW_CHARACTERS = 10;

const characterCount = (lines: TextLine[]) =>
	lines.reduce((sum, { text }) => sum + text.length, 0);

const longer = (first: TextLine[], second: TextLine[]) =>
	characterCount(second) > characterCount(first) ? second : first;

export async function scanPhoto(
	image: Size,
	{ detect, read }: Stages,
): Promise<TextLine[]> {
	const lines = await readPage(await locateLines(image, detect), read);
	if (characterCount(lines) >= FEW_CHARACTERS) return lines;
	const readAt = async (scale: number) =>
		readPage(await detect(Math.max(1, scale), 0), read);
	const best = longer(lines, await readAt(scaleFor(image, HUGE_PRINT_CELLS)));
	// Print can also be too small to show as lines in a shrunken image.
	return characterCount(best) > 0
		? best
		: longer(best, await readAt(finestScale(image)));
}

/** One coarse detection, and one reading of each line. */
export async function scanLiveFrame(
	image: Size,
	{ detect, read }: Stages,
): Promise<TextLine[]> {
	const scale = Math.max(1, scaleFor(image, LIVE_CELLS));
	return readPage(await detect(scale, 0), read, { retries: false });
}
