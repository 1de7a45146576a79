const MAX_CAUSES = 5;
const LINK = /\b(https?|tel):[^\n]*/gi;

/**
 * Two kinds of error quote their input, which may be scanned content:
 * JSON's syntax errors, and the system's refusal to open a link.
 */
function safeSummary(error: unknown): string {
	if (typeof error !== "object" || error === null)
		return String(error).replace(LINK, "$1:…");
	const { name, code, message } = error as Record<string, unknown>;
	if (name === "SyntaxError") return name;
	return [name, code, message]
		.filter((part) => typeof part === "string" && part !== "")
		.join(": ")
		.replace(LINK, "$1:…");
}

/** An error and its chain of causes, without scanned content. */
export function describeError(error: unknown): string {
	const chain = [error];
	while (chain.length < MAX_CAUSES) {
		const cause = (chain.at(-1) as Error | undefined)?.cause;
		if (cause === undefined) break;
		chain.push(cause);
	}
	return chain.map(safeSummary).join(", caused by ");
}

/** Logs in development builds only. `operation` is a fixed phrase, never scanned or typed text. */
export function logError(operation: string, error: unknown): void {
	// biome-ignore lint/suspicious/noConsole: the app's only way to the console
	if (__DEV__) console.warn(`[${operation}] ${describeError(error)}`);
}
