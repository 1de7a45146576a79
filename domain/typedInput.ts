import { LENGTH_LIMITS } from "./scan";

export type Refusal =
	| { reason: "blank" }
	| { reason: "tooLong"; limit: number }
	| { reason: "duplicate" | "hiddenDuplicate"; name: string }
	| { reason: "comma" }
	| { reason: "notInRange"; low: number; high: number };

/** What typed text means, or why it is refused. */
export type Parsed<Value> =
	| { value: Value; refusal?: undefined }
	| { value?: undefined; refusal: Refusal };

export function tidySpaces(text: string): string {
	return text.replace(/\s+/g, " ").trim();
}

export function isBlank(text: string): boolean {
	return !/\S/.test(text);
}

// Letters that Unicode does not split from their stroke, and the quotes that phone keyboards curl.
const PLAIN_FORMS: Record<string, string> = {
	ø: "o",
	ł: "l",
	đ: "d",
	ß: "ss",
	æ: "ae",
	œ: "oe",
	"‘": "'",
	"’": "'",
	"“": '"',
	"”": '"',
};

/** The form in which two texts are the same if they differ only in case, accents or spacing. */
export function fold(text: string): string {
	return tidySpaces(text.normalize("NFKD").toLowerCase())
		.replace(/[\u0300-\u036f]/g, "")
		.replace(/[øłđßæœ‘’“”]/g, (letter) => PLAIN_FORMS[letter]);
}

/** A value that is already past its limit may still be corrected, so long as it does not grow. */
export function readWithin(
	typed: string,
	limit: number,
	current = "",
): Parsed<string> {
	const allowed = Math.max(limit, current.length);
	// An emoji is two code units but one character to the person counting.
	const fits =
		typed.length <= allowed ||
		(typed.length <= 2 * limit && [...typed].length <= limit);
	return fits ? { value: typed } : { refusal: { reason: "tooLong", limit } };
}

export function readName(typed: string, limit: number): Parsed<string> {
	return isBlank(typed)
		? { refusal: { reason: "blank" } }
		: readWithin(tidySpaces(typed), limit);
}

export function readTitle(typed: string): Parsed<string> {
	return readName(typed, LENGTH_LIMITS.title);
}

/** Accepts a decimal comma, a typographic minus and the unit. A blank or a dash is unknown. */
export function readNumber(
	typed: string,
	low: number,
	high: number,
	unit: "%" | "°",
): Parsed<number | null> {
	const plain = typed
		.normalize("NFKC")
		.trim()
		.replace(/[−–—]/g, "-")
		.replace(",", ".");
	if (plain === "" || typed.trim() === "—") return { value: null };
	const digits = (plain.endsWith(unit) ? plain.slice(0, -1) : plain)
		.trim()
		.replace(/^([+-])\s+/, "$1");
	const value = Number(digits);
	const valid =
		/^[+-]?(\d+\.?\d*|\.\d+)$/.test(digits) && value >= low && value <= high;
	return valid
		? { value: value || 0 }
		: { refusal: { reason: "notInRange", low, high } };
}
