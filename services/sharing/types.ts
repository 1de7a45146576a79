/** Where there is no share sheet, the text is to be copied instead. Cancelling counts as "offered". */
export type ShareSheet = (
	text: string,
	imageUri: string | null,
) => Promise<"offered" | "unavailable">;

/** Hands a checked http, https or tel link to the system. */
export type OpenLink = (link: string) => Promise<unknown>;
