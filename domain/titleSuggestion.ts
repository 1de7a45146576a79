import { LENGTH_LIMITS, type Scan } from "./scan";
import { tidySpaces } from "./typedInput";

/** The first line that holds a letter or digit, cut after a word to fit a title. */
export function suggestTitle({ kind, shareText }: Scan): string | undefined {
	// A face scan's lines are only figures.
	const line =
		kind === "face"
			? undefined
			: shareText.split("\n").find((row) => /[\p{L}\d]/u.test(row));
	if (!line) return undefined;
	const characters = [...tidySpaces(line)];
	if (characters.length <= LENGTH_LIMITS.title) return characters.join("");
	const lastSpace = characters.lastIndexOf(" ", LENGTH_LIMITS.title);
	return characters
		.slice(0, lastSpace > 0 ? lastSpace : LENGTH_LIMITS.title)
		.join("");
}
