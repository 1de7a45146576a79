/** For tidying and caching, whose failure must not undo or hide the work that succeeded. */
export async function bestEffort(chore: () => unknown): Promise<void> {
	try {
		await chore();
	} catch {
		// A later sweep or rebuild does the chore again.
	}
}
