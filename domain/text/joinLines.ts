import { isRealHyphen, vocabularyOf } from "./hyphens";
import { median } from "./statistics";
import { clearlyWraps, endsMidWord, fillsWidth } from "./wraps";

/** Lines joined so far: the index of the last, and the two ends of their text. */
type Run = { last: number; sketch: string };
/** How a break is closed: whether the line's last character goes, and what is put between. */
type Joint = { dropsHyphen: boolean; glue: string };

const SKETCH_END = 80;
/** How many lines away a clear wrap still tells the width of the column. */
const NEARBY = 4;

/** Rules see only the ends of a line, which keeps the time linear as paragraphs grow. */
function sketchOf(text: string): string {
	return text.length <= 2 * SKETCH_END
		? text
		: text.slice(0, SKETCH_END) + text.slice(-SKETCH_END);
}

function jointBetween(
	line: string,
	next: string,
	vocabulary: Set<string>,
): Joint {
	if (!endsMidWord(line, next))
		return {
			dropsHyphen: false,
			glue: /\S[—–]$/.test(line.slice(-2)) ? "" : " ",
		};
	if (line.endsWith("\u00ad")) return { dropsHyphen: true, glue: "" };
	// As in "pre- and post-war".
	if (/^(?:and|or|to) \p{L}+-\p{L}/u.test(next))
		return { dropsHyphen: false, glue: " " };
	return {
		dropsHyphen: !isRealHyphen(line.slice(-40, -1), next, vocabulary),
		glue: "",
	};
}

/**
 * Breaks whose own words prove nothing, such as one after a full stop, but whose line is as long
 * as the clearly wrapped lines around it. Joined text has no clear wraps left, so it has none.
 */
function likelyWraps(sketches: string[]): boolean[] {
	const clear = sketches.map((line, index) =>
		clearlyWraps(line, sketches[index + 1] ?? ""),
	);
	return sketches.map((line, index) => {
		if (clear[index] || line === "") return false;
		const widths: number[] = [];
		for (const step of [-1, 1])
			for (
				let at = index + step;
				sketches[at] && Math.abs(at - index) <= NEARBY;
				at += step
			)
				if (clear[at]) widths.push(sketches[at].length);
		return (
			widths.length > 0 &&
			fillsWidth(line, sketches[index + 1] ?? "", median(widths))
		);
	});
}

/** Turns wrapped prose into paragraphs and mends split words. Other line breaks stay. */
export function joinLines(text: string): string {
	const lines = text.split("\n");
	const sketches = lines.map((line) => sketchOf(line.trim()));
	const likely = likelyWraps(sketches);
	const vocabulary = vocabularyOf(text);
	const endings: string[] = lines.map((_, index) =>
		index < lines.length - 1 ? "\n" : "",
	);
	const runs: Run[] = [];
	sketches.forEach((own, last) => {
		let sketch = own;
		// A join can reveal a wrap in the break before it. Taking that too makes a second run a no-op.
		for (let above = runs.pop(); above; above = runs.pop()) {
			if (!likely[above.last] && !clearlyWraps(above.sketch, sketch)) {
				runs.push(above);
				break;
			}
			const { dropsHyphen, glue } = jointBetween(
				above.sketch,
				sketch,
				vocabulary,
			);
			const end = dropsHyphen ? -1 : undefined;
			lines[above.last] = lines[above.last].trimEnd().slice(0, end);
			lines[above.last + 1] = lines[above.last + 1].trimStart();
			endings[above.last] = glue;
			sketch = sketchOf(above.sketch.slice(0, end) + glue + sketch);
		}
		runs.push({ last, sketch });
	});
	return lines.map((line, index) => line + endings[index]).join("");
}
