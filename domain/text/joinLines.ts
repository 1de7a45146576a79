import { isRealHyphen, vocabularyOf } from "./hyphens";
import { median } from "./statistics";
import { clearlyWraps, endsMidWord, fillsWidth } from "./wraps";

/** Lines joined so far: the index of the last, and the two ends of their text. */
type Run = { last: number; excerpt: string };
/** How a break is closed: whether the line's last character goes, and what is put between. */
type Junction = { dropsHyphen: boolean; separator: string };

const EXCERPT_END = 80;
/** How many lines away a clear wrap still tells the width of the column. */
const NEARBY = 4;

/** Rules see only the ends of a line, which keeps the time linear as paragraphs grow. */
function excerptOf(text: string): string {
	return text.length <= 2 * EXCERPT_END
		? text
		: text.slice(0, EXCERPT_END) + text.slice(-EXCERPT_END);
}

function junctionBetween(
	line: string,
	next: string,
	vocabulary: Set<string>,
): Junction {
	if (!endsMidWord(line, next))
		return {
			dropsHyphen: false,
			separator: /\S(?:[—–]|--)$/.test(line.slice(-3)) ? "" : " ",
		};
	if (line.endsWith("\u00ad")) return { dropsHyphen: true, separator: "" };
	// As in "pre- and post-war".
	if (/^(?:and|or|to) \p{L}+-\p{L}/u.test(next))
		return { dropsHyphen: false, separator: " " };
	return {
		dropsHyphen: !isRealHyphen(line.slice(-40, -1), next, vocabulary),
		separator: "",
	};
}

/**
 * Breaks whose own words prove nothing, such as one after a full stop, but whose line is as long
 * as the clearly wrapped lines around it. Joined text has no clear wraps left, so it has none.
 */
function likelyWraps(excerpts: string[]): boolean[] {
	const clear = excerpts.map((line, index) =>
		clearlyWraps(line, excerpts[index + 1] ?? ""),
	);
	return excerpts.map((line, index) => {
		if (clear[index] || line === "") return false;
		const widths: number[] = [];
		for (const step of [-1, 1])
			for (
				let at = index + step;
				excerpts[at] && Math.abs(at - index) <= NEARBY;
				at += step
			)
				if (clear[at]) widths.push(excerpts[at].length);
		return (
			widths.length > 0 &&
			fillsWidth(line, excerpts[index + 1] ?? "", median(widths))
		);
	});
}

/** Turns wrapped prose into paragraphs and mends split words. Other line breaks stay. */
export function joinLines(text: string): string {
	const lines = text.split("\n");
	const excerpts = lines.map((line) => excerptOf(line.trim()));
	const likely = likelyWraps(excerpts);
	const vocabulary = vocabularyOf(text);
	const endings: string[] = lines.map((_, index) =>
		index < lines.length - 1 ? "\n" : "",
	);
	const runs: Run[] = [];
	excerpts.forEach((own, last) => {
		let excerpt = own;
		// A join can reveal a wrap in the break before it. Taking that too makes a second run a no-op.
		for (let above = runs.pop(); above; above = runs.pop()) {
			if (!likely[above.last] && !clearlyWraps(above.excerpt, excerpt)) {
				runs.push(above);
				break;
			}
			const { dropsHyphen, separator } = junctionBetween(
				above.excerpt,
				excerpt,
				vocabulary,
			);
			const end = dropsHyphen ? -1 : undefined;
			lines[above.last] = lines[above.last].trimEnd().slice(0, end);
			lines[above.last + 1] = lines[above.last + 1].trimStart();
			endings[above.last] = separator;
			excerpt = excerptOf(above.excerpt.slice(0, end) + separator + excerpt);
		}
		runs.push({ last, excerpt });
	});
	return lines.map((line, index) => line + endings[index]).join("");
}
